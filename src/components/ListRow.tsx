import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing, type ColorName, type Tone } from "@/theme";

import { AppText } from "./AppText";
import { Chip } from "./Chip";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

/** The accessory moves to a line of its own when it would leave the label less than this. */
const MIN_LABEL_WIDTH = 108;
const CHARACTER_WIDTH = 9;
const ICON_AND_PADDING_WIDTH = 60;

export type ListRowProps = {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** A second, quieter line. */
  detail?: string;
  /** The current setting, shown at the trailing edge. A pressable row with one gets a chevron. */
  value?: string;
  /** Shows the value as a tinted badge, without the chevron. */
  valueTone?: Tone;
  /** A control of its own at the trailing edge. */
  accessory?: ReactNode;
  /** Shows a chevron without a value. */
  isLink?: boolean;
  /** Makes the row one of several choices, with a tick when chosen. */
  isSelected?: boolean;
  isDestructive?: boolean;
  /** A smaller, secondary label. */
  isQuiet?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
};

/** One row of a settings or form card. */
export function ListRow({
  label,
  icon,
  iconColor = "primary",
  detail,
  value,
  valueTone,
  accessory,
  isLink = false,
  isSelected,
  isDestructive = false,
  isQuiet = false,
  isDisabled,
  onPress,
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const textWidth = Math.max(label.length, detail?.length ?? 0) * CHARACTER_WIDTH;
  const labelWidth = Math.min(textWidth, MIN_LABEL_WIDTH) * fontScale;
  const contentStyle = [styles.content, { flexBasis: labelWidth + ICON_AND_PADDING_WIDTH }];
  const hasChevron =
    isLink || (onPress !== undefined && value !== undefined && !accessory && !valueTone);
  const textColor = isQuiet ? "textSecondary" : "textPrimary";
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "error" : iconColor} />}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <AppText
            variant={isQuiet ? "callout" : "body"}
            color={isDestructive ? "error" : textColor}
          >
            {label}
          </AppText>
          {detail !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
        {value !== undefined && valueTone && <Chip label={value} tone={valueTone} />}
        {value !== undefined && !valueTone && (
          <AppText color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="checkmark" />}
      {hasChevron && <Icon name="chevron-forward" size={17} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={[label, value, detail].filter(Boolean).join(", ")}
          role={isSelected === undefined ? "button" : "radio"}
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  // The value moves below the label when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  labels: { flexShrink: 1 },
  value: { flexShrink: 1 },
  accessory: {
    maxWidth: "100%",
    marginLeft: -spacing.sm,
    paddingRight: 14,
    paddingVertical: spacing.xs,
  },
});
