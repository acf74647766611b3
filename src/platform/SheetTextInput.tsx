import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";

import type { StyledTextInputProps } from "@/lib/services/styled-text-input";

/** The phone's text input shows styled children in place of `value`; it accepts only one of them. */
export function SheetTextInput(props: StyledTextInputProps): ReactNode {
  return <BottomSheetTextInput {...props} value={undefined} />;
}
