import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useColors } from "@/hooks/use-theme";
import { radius, sizes, spacing, tones, type Tone } from "@/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { LiveRegion } from "./LiveRegion";

const MIN_TEXT_WIDTH = 84;
const MAX_TEXT_WIDTH = 220;
const CHARACTER_WIDTH = 7;

/** About the width at which each text fills two lines. With less, the action goes below them. */
function estimateTextWidth(text: string, detail = ""): number {
  const width = (Math.max(text.length, detail.length) * CHARACTER_WIDTH) / 2;
  return Math.min(Math.max(width, MIN_TEXT_WIDTH), MAX_TEXT_WIDTH);
}

export type BannerProps = {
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
      style={[
        styles.banner,
        { backgroundColor: colors[tones[tone].container] },
        onDismiss === undefined && { paddingRight: action ? 6 : spacing.md },
      ]}
    >
      <Icon name={icon} color={tones[tone].foreground} />
      <View style={styles.content}>
        <LiveRegion
          text={text}
          detail={detail}
          style={[styles.texts, { flexBasis: estimateTextWidth(text, detail) * fontScale }]}
        >
          <AppText variant="callout">{text}</AppText>
          {detail !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
        </LiveRegion>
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
