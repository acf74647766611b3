import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import type { Task } from "@/domain/task/task";
import { getTaskStatus } from "@/domain/task/task-status";
import { toLocalDate } from "@/domain/time/local-date";
import { useFormatters } from "@/hooks/use-locale";
import { useNow } from "@/hooks/use-now";
import { spacing } from "@/theme";

const STATUS_TONES = {
  open: "info",
  scheduled: "primary",
  missed: "error",
  done: "primary",
} as const;

export function TaskStatusLine({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const status = getTaskStatus(task, useNow());
  if (status === "deleted") return null;

  const date = formatDate(toLocalDate(task.createdAt), "short");
  return (
    <View style={styles.line}>
      <Chip
        label={t(`task.status.${status}`)}
        tone={STATUS_TONES[status]}
        icon={status === "done" ? "checkmark" : undefined}
      />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t(`taskDetail.created.${task.source}`, { date })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  text: { flexShrink: 1 },
});
