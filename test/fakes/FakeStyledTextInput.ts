import { createElement, type ReactNode } from "react";

import type { StyledTextInputProps } from "@/lib/services/styled-text-input";

/** The host element itself, so that tests outside React Native can build the services too. */
export function FakeStyledTextInput(props: StyledTextInputProps): ReactNode {
  return createElement("TextInput", props);
}
