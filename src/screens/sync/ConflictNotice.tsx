import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { layoutStyles } from "@/components/layout-styles";
import {
  CONFLICT_FIELD_NAMES,
  discardConflictText,
  restoreConflictText,
} from "@/domain/sync/conflict";
import type { EditStamp } from "@/domain/task/create-task";
import type { Task } from "@/domain/task/task";
import { useRuntime } from "@/hooks/use-runtime";
import { createThemedStyles } from "@/hooks/use-theme";
import { useWriteGuard } from "@/hooks/use-write-guard";
import { radius, spacing } from "@/theme";

type ConflictNoticeProps = {
  task: Task;
  onRestore: (restoredText: NonNullable<Task["conflictText"]>) => void;
};

function ConflictCard({ task, onRestore }: ConflictNoticeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tasks } = useRuntime();
  const guardWrite = useWriteGuard();

  const resolveConflict = (resolve: (task: Task, stamp: EditStamp) => Task): void =>
    void guardWrite(() =>
      tasks.write((stamp) => {
        const currentTask = tasks.getTask(task.id);
        return { tasks: currentTask ? [resolve(currentTask, stamp)] : [] };
      }),
    );

  return (
    <Card stripeTone="warning" isPadded>
      <View style={styles.row}>
        <Icon name="git-compare-outline" color="priorityHigh" />
        <AppText role="heading" variant="bodyStrong" style={layoutStyles.fill}>
          {t("task.syncState.conflict")}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {t("sync.conflict.message")}
      </AppText>
      {CONFLICT_FIELD_NAMES.filter((name) => task.conflictText?.[name] !== undefined).map(
        (name) => (
          <View key={name} style={styles.quote}>
            <AppText variant="label" color="textSecondary">
              {t(`sync.conflict.${name}`)}
            </AppText>
            <AppText selectable>
              {task.conflictText?.[name] || t("sync.conflict.emptyNotes")}
            </AppText>
          </View>
        ),
      )}
      <View style={styles.row}>
        <Button
          label={t("sync.conflict.restore")}
          isCompact
          onPress={() => {
            onRestore(task.conflictText ?? {});
            resolveConflict(restoreConflictText);
          }}
        />
        <Button
          label={t("sync.conflict.discard")}
          variant="secondary"
          isCompact
          onPress={() => resolveConflict(discardConflictText)}
        />
      </View>
    </Card>
  );
}

/** Shows this device's text that lost to a later edit, and the reason for a refusal. */
export function ConflictNotice({ task, onRestore }: ConflictNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {task.rejectionMessage !== undefined && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          text={t("sync.rejection.title")}
          detail={t("sync.rejection.detail", { message: task.rejectionMessage })}
        />
      )}
      {task.conflictText !== undefined && <ConflictCard task={task} onRestore={onRestore} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  quote: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radius.block,
    backgroundColor: colors.surfaceSecondary,
  },
}));
