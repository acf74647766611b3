import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/Icon";
import { createThemedStyles, useColors } from "@/hooks/use-theme";
import { fonts, spacing } from "@/theme";

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: "index", labelKey: "common.tabs.today", icon: "today" },
  { name: "tasks", labelKey: "common.tabs.tasks", icon: "list" },
  { name: "settings", labelKey: "common.tabs.settings", icon: "settings" },
] as const;

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        // Like the system's own tab bar, this one keeps its size under large text.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ name, labelKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? "primary" : "textSecondary"}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: spacing.xs / 2,
    backgroundColor: colors.surface,
  },
  label: { fontFamily: fonts.semibold, fontWeight: "normal", fontSize: 11, lineHeight: 14 },
}));
