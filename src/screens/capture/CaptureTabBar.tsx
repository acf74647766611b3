import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { CaptureTab } from "@/hooks/capture-store";
import { createThemedStyles } from "@/hooks/use-theme";
import { radius, sizes, spacing } from "@/theme";

const TABS = [
  { tab: "type", icon: "create-outline" },
  { tab: "speak", icon: "mic-outline" },
  { tab: "scan", icon: "scan-outline" },
] as const;

type CaptureTabBarProps = {
  selectedTab: CaptureTab;
  /** Looks disabled. A tap still selects it, so that it can show the reason. */
  unavailableTab?: CaptureTab;
  onSelect: (tab: CaptureTab) => void;
};

/** Not a SegmentedPicker, whose segments can have neither an icon nor a state of their own. */
export function CaptureTabBar({
  selectedTab,
  unavailableTab,
  onSelect,
}: CaptureTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({ tab, icon }) => {
        const label = t(`capture.tab.${tab}`);
        const isSelected = tab === selectedTab;
        const isUnavailable = tab === unavailableTab;
        const color = isUnavailable && !isSelected ? "textSecondary" : "textPrimary";
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            label={isUnavailable ? t("capture.unavailable", { label }) : label}
            onPress={() => onSelect(tab)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={isUnavailable ? "ban-outline" : icon} size={17} color={color} />
            <AppText variant="callout" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: "row", borderRadius: radius.card, backgroundColor: colors.track },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
    paddingHorizontal: spacing.xs,
    minHeight: sizes.touchTarget,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.track,
  },
  selectedTab: { backgroundColor: colors.thumb },
}));
