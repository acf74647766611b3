import { useColors } from "@/hooks/use-theme";
import type { StyledTextInputProps } from "@/lib/services/styled-text-input";
import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

/** A browser's text area cannot style parts of its text, so the styled copy lies behind it. */
export function PreviewStyledTextInput({
  children,
  style,
  ...inputProps
}: StyledTextInputProps): ReactNode {
  const colors = useColors();
  const { maxHeight, ...textStyle } = StyleSheet.flatten(style);
  return (
    <div style={{ maxHeight: Number(maxHeight), overflowY: "auto", caretColor: colors.primary }}>
      <View>
        <Text aria-hidden style={textStyle}>
          {children}{" "}
        </Text>
        <BottomSheetTextInput {...inputProps} style={[textStyle, styles.input]} />
      </View>
    </div>
  );
}

const styles = StyleSheet.create({
  input: {
    position: "absolute",
    inset: 0,
    height: "100%",
    overflow: "hidden",
    color: "transparent",
  },
});
