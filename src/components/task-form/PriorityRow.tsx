import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PRIORITIES, type Priority } from "@/domain/task/task";
import { priorityTones, spacing, tones } from "@/theme";

import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { SegmentedPicker } from "../SegmentedPicker";

type PriorityRowProps = { priority: Priority; onChange: (priority: Priority) => void };

export function PriorityRow({ priority, onChange }: PriorityRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <Icon
          name={priority === "high" ? "flag" : "flag-outline"}
          color={tones[priorityTones[priority]].foreground}
        />
        <AppText>{t("task.form.priority")}</AppText>
      </View>
      <View style={styles.picker}>
        <SegmentedPicker
          options={PRIORITIES.map((value) => ({ value, label: t(`task.priority.${value}`) }))}
          value={priority}
          onChange={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.lg,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  label: { flexDirection: "row", alignItems: "center", gap: spacing.md, minHeight: 36 },
  picker: { flexGrow: 1, flexShrink: 1, flexBasis: 210 },
});
