import { StyleSheet } from "react-native";

import { sizes, spacing } from "@/theme";

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Buttons in a footer. They share a line, or each fills its own when their labels are long. */
  primaryButton: { flexGrow: 4, flexShrink: 1 },
  secondaryButton: { flexGrow: 1, flexShrink: 1 },
  /** A centred column with the screen's side margins, no wider than is comfortable to read. */
  column: {
    width: "100%",
    maxWidth: sizes.readableWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.md,
  },
});
