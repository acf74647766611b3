import { router } from "expo-router";
import { create } from "zustand";

import type { PhraseKind } from "@/domain/suggestions/suggestion";
import type { Capture } from "@/lib/capture/build-review";

import { dismissMessage } from "./message-store";
import { closeSheet, openSheet, useSheetStore } from "./sheet-store";

export type CaptureTab = "type" | "speak" | "scan";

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
export function reviewCapture(capture: Capture, method: "navigate" | "replace" = "navigate"): void {
  const { presetFields } = useCaptureStore.getState();
  useCaptureStore.setState({ reviewedCapture: { presetFields, ...capture } });
  // The Undo of an earlier, discarded capture would replace this one.
  dismissMessage();
  closeSheet();
  router[method]("/review");
}

/** Opens Review from the Capture sheet, which still takes taps while it slides out. */
export function continueToReview(capture: Capture): void {
  if (useSheetStore.getState().appSheet?.kind === "capture") reviewCapture(capture);
}

/** Called when Review has closed. Unless `capture` was saved or discarded, its sheet opens again. */
export function returnToCapture(capture: Capture): void {
  if (useCaptureStore.getState().reviewedCapture !== capture) return;
  useCaptureStore.setState({ reviewedCapture: null });
  // A scan's editor is the screen behind Review, and the assistant has no draft to go back to.
  if (capture.source === "typed" || capture.source === "voice") openSheet({ kind: "capture" });
}

/** Typed text outlives a voice capture or a scan, because it was neither saved nor discarded. */
export function resetCapture(): void {
  const { reviewedCapture, typedText } = useCaptureStore.getState();
  const isTypedTextKept = reviewedCapture !== null && reviewedCapture.source !== "typed";
  useCaptureStore.setState({ ...EMPTY_STATE, typedText: isTypedTextKept ? typedText : "" });
}
