import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import type { Task } from "@/domain/task/task";
import { createThemedStyles } from "@/hooks/use-theme";
import { spacing } from "@/theme";

import { UnscheduledHeading } from "./UnscheduledHeading";
import { UnscheduledList } from "./UnscheduledList";

/** The unscheduled list beside the timeline, in a wide window. */
export function UnscheduledColumn({ tasks }: { tasks: readonly Task[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View accessible role="heading" style={styles.heading}>
        <UnscheduledHeading taskCount={tasks.length} />
      </View>
      {tasks.length > 0 ? (
        <UnscheduledList tasks={tasks} />
      ) : (
        <EmptyState icon="file-tray-outline" title={t("timeline.noUnscheduled")} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { width: 380, borderLeftWidth: 1, borderLeftColor: colors.border },
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
