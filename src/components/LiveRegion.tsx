import { useEffect, useEffectEvent, type ReactNode } from "react";
import { AccessibilityInfo, Platform, View, type StyleProp, type ViewStyle } from "react-native";

type LiveRegionProps = {
  /** Announced when the region appears, and whenever it changes. */
  text: string;
  /** Announced after `text`. A change to it alone, such as a running count, is not. */
  detail?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A view whose content the screen reader announces. iOS has no live regions, so it is told. */
export function LiveRegion({ text, detail, style, children }: LiveRegionProps): ReactNode {
  const announceText = useEffectEvent((currentText: string) => {
    const announcement = [currentText, detail].filter(Boolean).join("\n");
    AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
  });
  useEffect(() => {
    if (Platform.OS === "ios") announceText(text);
  }, [text]);

  return (
    <View aria-live="polite" style={style}>
      {children}
    </View>
  );
}
