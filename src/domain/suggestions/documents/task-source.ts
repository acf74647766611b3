import dayjs, { type Dayjs } from "dayjs";

import type { TaskPhrase } from "../phrases/select-phrases";

/** What every step of the extraction needs. `today` is the start of the day of `now`. */
export type Capture = { text: string; now: Dayjs; today: Dayjs };

/** One task as found in a capture. `start` and `end` are offsets into its text. */
export type TaskSource = {
  title: string;
  phrases: readonly TaskPhrase[];
  start: number;
  end: number;
};

export function createCapture(text: string, now: Date): Capture {
  return { text, now: dayjs(now), today: dayjs(now).startOf("day") };
}

export function findDatePhrase(phrases: readonly TaskPhrase[]): TaskPhrase | undefined {
  return phrases.find(({ kind }) => kind === "date");
}

export function findTimePhrase(phrases: readonly TaskPhrase[]): TaskPhrase | undefined {
  return phrases.find(({ kind }) => kind === "time");
}
