import { act } from "@testing-library/react-native";

import { ALLOWANCE_KEY } from "@/lib/capture/allowance-counters";

import type { TestRuntime } from "./load-test-runtime";
import { press } from "./render-app";
import { InMemoryKeyValueStore } from "../fakes/InMemoryKeyValueStore";

export function createStorageWithCounts(counts: { scanSaved?: number; voiceSaved?: number }) {
  const record = JSON.stringify({ scanSaved: 0, voiceSaved: 0, ...counts });
  return new InMemoryKeyValueStore({ [ALLOWANCE_KEY]: record });
}

export async function openSpeakTab(): Promise<void> {
  await press("Capture a task");
  await press(/^Speak/);
}

/** Starts a recording in the open Speak tab and leaves it running. */
export async function speakText(runtime: TestRuntime, text: string): Promise<void> {
  await press("Start recording");
  await act(async () => runtime.services.speechRecognizer.emitSegment(text));
}

/** Captures `text` in the Speak tab and continues to Review. */
export async function captureSpeech(runtime: TestRuntime, text: string): Promise<void> {
  await openSpeakTab();
  await speakText(runtime, text);
  await press("Continue");
}
