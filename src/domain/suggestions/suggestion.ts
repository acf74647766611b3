import type { Priority, Recurrence } from "@/domain/task/task";
import type { ClockTime, LocalDate } from "@/domain/time/local-date";

export type PhraseKind = "date" | "time" | "duration" | "priority" | "recurrence";

/** A half-open range of UTF-16 offsets. It includes the lead-in word, such as "on" or "at". */
export type Phrase = { kind: PhraseKind; start: number; end: number };

export type ParseContext = {
  now: Date;
  /** A BCP 47 tag. It selects the language and the order of numeric dates. */
  locale: string;
  /** An ignored kind gives no value and no phrase, and its words stay in the title. */
  ignoredKinds?: readonly PhraseKind[];
};

export type TaskSuggestion = {
  title: string;
  notes: string;
  /** Equals `title` when the phrases are all that the title holds. */
  titleWithoutPhrases: string;
  dueDate: LocalDate | null;
  startTime: ClockTime | null;
  durationMin: number;
  isDurationClamped: boolean;
  priority: Priority;
  /** Its `anchorDate` equals `dueDate`, unless that month is too short for the repeat's day. */
  recurrence: Recurrence | null;
  /** Sorted and without overlaps. */
  phrases: Phrase[];
};

/** One of several tasks in a capture. Its `phrases` index into `sourceText`. */
export type TaskCandidate = TaskSuggestion & { sourceText: string };
