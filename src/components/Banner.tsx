import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useColors } from "@/hooks/use-theme";
import { radius, sizes, spacing, tones, type Tone } from "@/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";

const MIN_TEXT_WIDTH = 110;

type BannerProps = {
  tone: Tone;
  icon: IconName;
  text: string;
  /** A second, quieter line. */
  detail?: string;
  action?: { label: string; icon?: IconName; isBusy?: boolean; onPress: () => void };
  onDismiss?: () => void;
};

export function Banner({ tone, icon, text, detail, action, onDismiss }: BannerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      aria-live="polite"
      style={[
        styles.banner,
        { backgroundColor: colors[tones[tone].container] },
        onDismiss === undefined && styles.trailingPadding,
      ]}
    >
      <Icon name={icon} color={tones[tone].foreground} />
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="callout">{text}</AppText>
          {detail !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
        {action && <Button {...action} variant="surface" isCompact style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton icon="close" label={t("common.dismiss")} isPlain onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
  },
  trailingPadding: { paddingRight: 6 },
  // The action moves below the text when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    marginLeft: 10,
  },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  action: { maxWidth: "100%" },
});
