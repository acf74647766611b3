import { TextInput } from "react-native";

/** BottomSheetTextInput calls this function on blur, and react-native-web lacks it. */
export function installTextInputState(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}
