import type { ReactNode } from "react";
import type { TextInputProps } from "react-native";

/** A text input for use in a sheet. `children` is `value` again, as styled text. */
export type StyledTextInputProps = TextInputProps & { value: string; children: ReactNode };
