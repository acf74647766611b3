import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { layoutStyles } from "@/components/layout-styles";
import { ListRow } from "@/components/ListRow";
import { ProgressBar } from "@/components/ProgressBar";
import { Section } from "@/components/Section";
import { StackScreen } from "@/components/StackScreen";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { MAX_BACKUP_MEGABYTES, MAX_CSV_MEGABYTES } from "@/lib/import/limits";
import type { Progress } from "@/lib/import/run-in-batches";

import { ImportPreview } from "./ImportPreview";
import { countTasksToSave, useFileImport } from "./use-file-import";

const SOURCES = [
  { format: "todoist", icon: "list-outline" },
  { format: "ticktick", icon: "checkmark-done-outline" },
  { format: "backup", icon: "leaf-outline" },
] as const;

function ImportInstructions(): ReactNode {
  const { t } = useTranslation();
  const limits = { csvMegabytes: MAX_CSV_MEGABYTES, backupMegabytes: MAX_BACKUP_MEGABYTES };
  return (
    <>
      <EmptyState title={t("data.start.title")} message={t("data.start.message")} />
      <Section title={t("data.start.sources")} footer={t("data.start.limits", limits)}>
        {SOURCES.map(({ format, icon }) => (
          <ListRow
            key={format}
            icon={icon}
            label={t(`data.format.${format}`)}
            detail={t(`data.start.${format}`)}
          />
        ))}
      </Section>
    </>
  );
}

function ImportProgress({ title, progress }: { title: string; progress?: Progress }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="document-text-outline"
      title={title}
      message={progress && t("data.progress.count", progress)}
    >
      <ProgressBar
        label={title}
        value={progress?.doneCount ?? 0}
        maxValue={progress?.totalCount ?? 1}
      />
    </EmptyState>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { state, chooseFile, setOptions, saveTasks, undoImport } = useFileImport();
  // Leaving would hide a failure, and lose the Undo.
  useLeaveGuard(state.step === "saving", async () => false);

  const renderContent = (): ReactNode => {
    switch (state.step) {
      case "start":
        return <ImportInstructions />;
      case "reading":
      case "saving":
        return (
          <ImportProgress title={t(`data.progress.${state.step}`)} progress={state.progress} />
        );
      case "refused":
        return (
          <EmptyState
            icon="alert-circle-outline"
            tone="error"
            title={t("data.problem.title")}
            message={t(`data.problem.${state.problem.cause}`, { replace: state.problem })}
          />
        );
      case "preview":
        return (
          <ImportPreview state={state} onOptionsChange={(options) => setOptions(state, options)} />
        );
      case "done": {
        const { undo, taskCount: count } = state;
        return (
          <EmptyState
            icon="checkmark"
            title={t(undo ? "data.done.imported" : "data.done.restored", { count })}
          >
            <Button label={t("data.done.viewTasks")} onPress={() => router.dismissTo("/tasks")} />
            {undo && (
              <Button
                variant="text"
                label={t("common.undo")}
                onPress={() => void undoImport(undo)}
              />
            )}
          </EmptyState>
        );
      }
    }
  };

  const renderFooter = (): ReactNode => {
    if (state.step === "reading" || state.step === "saving") return null;
    if (state.step === "preview" && countTasksToSave(state) > 0) {
      const action = state.preview.format === "backup" ? "restore" : "import";
      return (
        <Button
          label={t(`data.preview.${action}`, { count: countTasksToSave(state) })}
          onPress={() => void saveTasks(state)}
          style={layoutStyles.fill}
        />
      );
    }
    return (
      <Button
        label={t(state.step === "start" ? "data.chooseFile" : "data.chooseAnother")}
        variant={state.step === "done" ? "secondary" : "primary"}
        onPress={() => void chooseFile()}
        style={layoutStyles.fill}
      />
    );
  };

  return (
    <StackScreen title={t("data.import.label")} footer={renderFooter()}>
      {renderContent()}
    </StackScreen>
  );
}
