import { choosePhrases } from "../phrases/choose-phrases";
import type { Clock } from "../phrases/clock";
import type { TaskPhrase } from "../phrases/select-phrases";

/** What every step of the extraction needs. */
export type CaptureContext = Clock & { text: string };

/** One task as found in a capture. `start` and `end` are offsets into its text. */
export type TaskSource = {
  title: string;
  phrases: readonly TaskPhrase[];
  start: number;
  end: number;
};

export function findDatePhrase(phrases: readonly TaskPhrase[]): TaskPhrase | undefined {
  return choosePhrases(phrases).date;
}

export function findTimePhrase(phrases: readonly TaskPhrase[]): TaskPhrase | undefined {
  return choosePhrases(phrases).time;
}
