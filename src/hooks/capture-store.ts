import { router } from "expo-router";
import { create } from "zustand";

import type { PhraseKind } from "@/domain/suggestions/suggestion";
import type { TaskSource } from "@/domain/task/task";

import { closeSheet, openSheet } from "./sheet-store";

export type CaptureTab = "type" | "speak" | "scan";

/** Text on its way to Review. */
export type Capture = {
  source: TaskSource;
  text: string;
  /** The number of scanned pages. */
  pageCount?: number;
  /** Values that were given apart from the text, by a tap on the timeline or by the assistant. */
  presetFields?: { dueDate?: string; scheduledStart?: string; durationMin?: number };
  /** The kinds of phrase whose chip the user dismissed. */
  ignoredKinds?: readonly PhraseKind[];
};

type CaptureState = Pick<Capture, "presetFields"> & {
  tab: CaptureTab;
  typedText: string;
  transcript: string;
  ignoredKinds: readonly PhraseKind[];
  reviewedCapture: Capture | null;
};

const EMPTY_STATE: CaptureState = {
  tab: "type",
  typedText: "",
  transcript: "",
  ignoredKinds: [],
  presetFields: undefined,
  reviewedCapture: null,
};

export const useCaptureStore = create<CaptureState>(() => EMPTY_STATE);

export function startCapture(options: Partial<Pick<CaptureState, "tab" | "presetFields">>): void {
  useCaptureStore.setState({ tab: options.tab ?? "type", presetFields: options.presetFields });
  openSheet({ kind: "capture" });
}

/** Opens Review. The draft stays in the store, so that going back shows it again. */
export function reviewCapture(capture: Capture): void {
  const { presetFields } = useCaptureStore.getState();
  useCaptureStore.setState({ reviewedCapture: { presetFields, ...capture } });
  closeSheet();
  router.navigate("/review");
}

export function resetCapture(): void {
  useCaptureStore.setState(EMPTY_STATE);
}
