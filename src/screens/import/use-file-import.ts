import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showMessage } from "@/hooks/message-store";
import { useRuntime } from "@/hooks/use-runtime";
import { useWriteGuard } from "@/hooks/use-write-guard";
import { restoreTasks } from "@/lib/backup/restore-tasks";
import { FileProblemError, type FileProblem } from "@/lib/import/file-problem";
import { importRows } from "@/lib/import/import-rows";
import { BYTES_PER_MEGABYTE, MAX_BACKUP_MEGABYTES } from "@/lib/import/limits";
import { includeCopyRows, previewFile, type FilePreview } from "@/lib/import/preview-file";
import type { Progress } from "@/lib/import/run-in-batches";
import type { Undo } from "@/lib/tasks/task-repository";

export type PreviewOptions = { includesDeleted: boolean; includesCopies: boolean };

export type PreviewState = PreviewOptions & {
  step: "preview";
  fileName: string;
  preview: FilePreview;
  hasSaveFailed: boolean;
};

export type ImportState =
  | { step: "start" }
  | { step: "reading" | "saving"; progress?: Progress }
  | { step: "refused"; problem: FileProblem }
  | PreviewState
  /** A restore has no Undo: it would delete the tasks on the account's other devices too. */
  | { step: "done"; taskCount: number; undo: Undo | null };

type FileImport = {
  state: ImportState;
  chooseFile: () => Promise<void>;
  setOptions: (previewState: PreviewState, options: Partial<PreviewOptions>) => void;
  saveTasks: (previewState: PreviewState) => Promise<void>;
  undoImport: (undo: Undo) => Promise<void>;
};

export function getChosenPreview({ preview, includesCopies }: PreviewState): FilePreview {
  return includesCopies && preview.format !== "backup" ? includeCopyRows(preview) : preview;
}

export function countTasksToSave(state: PreviewState): number {
  const preview = getChosenPreview(state);
  if (preview.format !== "backup") return preview.rows.length;
  const deletedCount = state.includesDeleted ? preview.deletedTasks.length : 0;
  return preview.addedTasks.length + preview.updatedTasks.length + deletedCount;
}

export function useFileImport(): FileImport {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const guardWrite = useWriteGuard();
  const [state, setState] = useState<ImportState>({ step: "start" });

  const readChosenFile = async (): Promise<ImportState> => {
    const { textFiles, getNow } = runtime.services;
    const file = await textFiles.pickFile(MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE);
    if (file.status === "cancelled") return state;
    if (file.status !== "read") {
      throw new FileProblemError({ cause: file.status, maxMegabytes: MAX_BACKUP_MEGABYTES });
    }
    const preview = await previewFile(runtime.tasks, file.text, {
      now: getNow(),
      reportProgress: (progress) => setState({ step: "reading", progress }),
    });
    return {
      step: "preview",
      fileName: file.name,
      preview,
      includesDeleted: false,
      includesCopies: false,
      hasSaveFailed: false,
    };
  };

  const writeTasks = async (previewState: PreviewState): Promise<Undo | null> => {
    const preview = getChosenPreview(previewState);
    const { includesDeleted } = previewState;
    const reportProgress = (progress: Progress): void => setState({ step: "saving", progress });
    if (preview.format !== "backup") return importRows(runtime, preview.rows, reportProgress);
    const backupTasks = [...preview.addedTasks, ...preview.updatedTasks, ...preview.deletedTasks];
    await restoreTasks(runtime.tasks, backupTasks, { includesDeleted, reportProgress });
    return null;
  };

  return {
    state,
    chooseFile: () => {
      setState({ step: "reading" });
      return readChosenFile().then(setState, (error: unknown) =>
        setState({
          step: "refused",
          problem: error instanceof FileProblemError ? error.problem : { cause: "unreadable" },
        }),
      );
    },
    setOptions: (previewState, options) => setState({ ...previewState, ...options }),
    saveTasks: (previewState) =>
      writeTasks(previewState).then(
        (undo) => setState({ step: "done", taskCount: countTasksToSave(previewState), undo }),
        () => setState({ ...previewState, hasSaveFailed: true }),
      ),
    undoImport: async (undo) => {
      if (!(await guardWrite(undo))) return;
      setState({ step: "start" });
      showMessage({ text: t("data.done.undone") });
    },
  };
}
