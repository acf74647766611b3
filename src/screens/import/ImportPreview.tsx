import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { ListRow, type ListRowProps } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { SwitchRow } from "@/components/SwitchRow";
import type { TaskDraft } from "@/domain/task/create-task";
import { useFormatters } from "@/hooks/use-locale";
import { useToday } from "@/hooks/use-now";
import { formatRecurrence } from "@/i18n/format-recurrence";
import type { RowReport } from "@/lib/import/imported-row";

import { PagedSection } from "./PagedSection";
import {
  countTasksToSave,
  getChosenPreview,
  type PreviewOptions,
  type PreviewState,
} from "./use-file-import";

type ListedTask = Omit<TaskDraft, "id">;

function TaskSection({ title, tasks }: { title: string; tasks: readonly ListedTask[] }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();

  const getRowProps = (task: ListedTask): ListRowProps => {
    const { completedAt, scheduledStart, dueDate, recurrence, priority } = task;
    const details = [
      completedAt && t("task.status.done"),
      scheduledStart
        ? formatters.formatRelativeTime(new Date(scheduledStart), today)
        : dueDate && formatters.formatRelativeDate(dueDate, today),
      recurrence && formatRecurrence(recurrence, t, formatters),
      priority && priority !== "medium" && t(`task.priorityLabel.${priority}`),
    ];
    return {
      icon: completedAt ? "checkmark-circle" : "add-circle-outline",
      label: task.title,
      detail: details.filter(Boolean).join(" · ") || undefined,
    };
  };
  return <PagedSection title={title} items={tasks} getRowProps={getRowProps} />;
}

type ReportSectionProps = Pick<ListRowProps, "icon" | "iconColor"> & {
  title: string;
  reports: readonly RowReport[];
};

function ReportSection({ title, reports, ...iconProps }: ReportSectionProps): ReactNode {
  const { t } = useTranslation();
  const getRowProps = ({ rowNumber, title: rowTitle, reason }: RowReport): ListRowProps => ({
    ...iconProps,
    label: rowTitle || t("data.preview.untitled"),
    detail: [rowNumber && t("data.preview.row", { rowNumber }), t(`data.reason.${reason}`)]
      .filter(Boolean)
      .join(" · "),
  });
  return <PagedSection title={title} items={reports} getRowProps={getRowProps} />;
}

type ImportPreviewProps = {
  state: PreviewState;
  onOptionsChange: (options: Partial<PreviewOptions>) => void;
};

export function ImportPreview({ state, onOptionsChange }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const preview = getChosenPreview(state);
  const hasDeletedTasks = preview.format === "backup" && preview.deletedTasks.length > 0;

  return (
    <>
      {state.hasSaveFailed && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          text={t("data.preview.saveFailed")}
          detail={t("data.preview.saveFailedDetail")}
        />
      )}
      <Section>
        <ListRow
          icon="document-text-outline"
          label={state.fileName}
          detail={t(`data.format.${preview.format}`)}
        />
        {hasDeletedTasks && (
          <SwitchRow
            icon="arrow-undo-outline"
            label={t("data.preview.includeDeleted")}
            isOn={state.includesDeleted}
            onChange={(includesDeleted) => onOptionsChange({ includesDeleted })}
          />
        )}
        {preview.format !== "backup" && preview.copyRows.length > 0 && (
          <SwitchRow
            icon="copy-outline"
            label={t("data.preview.includeCopies")}
            detail={t("data.preview.includeCopiesDetail")}
            isOn={state.includesCopies}
            onChange={(includesCopies) => onOptionsChange({ includesCopies })}
          />
        )}
      </Section>
      {countTasksToSave(state) === 0 && !hasDeletedTasks && (
        <Banner tone="info" icon="information-circle-outline" text={t("data.preview.nothingNew")} />
      )}
      {preview.format === "backup" ? (
        <>
          <TaskSection title={t("data.preview.added")} tasks={preview.addedTasks} />
          <TaskSection title={t("data.preview.updated")} tasks={preview.updatedTasks} />
          <TaskSection title={t("data.preview.deleted")} tasks={preview.deletedTasks} />
        </>
      ) : (
        <>
          <TaskSection
            title={t("data.preview.added")}
            tasks={preview.rows.map(({ draft }) => draft)}
          />
          <ReportSection
            title={t("data.preview.changed")}
            icon="alert-circle-outline"
            iconColor="priorityHigh"
            reports={preview.rows.flatMap(({ changes }) => changes)}
          />
        </>
      )}
      <ReportSection
        title={t("data.preview.skipped")}
        icon="remove-circle-outline"
        iconColor="textSecondary"
        reports={preview.skippedRows}
      />
    </>
  );
}
