import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createThemedStyles, useColors } from "@/hooks/use-theme";
import { radius, sizes, spacing, tones, type Tone } from "@/theme";

type CardProps = {
  children: ReactNode;
  /** Adds the stripe on the leading edge. */
  stripeTone?: Tone;
  isPadded?: boolean;
  /** Draws a line between the children. */
  hasDividers?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, stripeTone, isPadded, hasDividers, style }: CardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.card, isPadded && styles.padded, style]}>
      {stripeTone && (
        <View style={[styles.stripe, { backgroundColor: colors[tones[stripeTone].foreground] }]} />
      )}
      {hasDividers
        ? Children.toArray(children)
            .filter(isValidElement)
            .map((child, childIndex) => (
              <Fragment key={child.key}>
                {childIndex > 0 && <View style={styles.divider} />}
                {child}
              </Fragment>
            ))
        : children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: 14, gap: spacing.sm },
  stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: sizes.stripe },
  divider: { height: 1, backgroundColor: colors.border },
}));
