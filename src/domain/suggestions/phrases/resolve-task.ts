import type { Dayjs } from "dayjs";

import { clampDuration } from "@/domain/task/clamp-duration";
import { DEFAULT_DURATION_MIN } from "@/domain/task/task";
import { toLocalDate } from "@/domain/time/local-date";

import { getGrammar } from "../grammar/grammar";
import type { Language } from "../languages/language";
import type { ParseContext, PhraseKind, TaskSuggestion } from "../suggestion";
import { choosePhrases, type ChosenPhrases, listUsedPhrases } from "./choose-phrases";
import { type Clock, createClock } from "./clock";
import { hasDateFields, resolveDate } from "./resolve-date";
import { resolveRecurrence } from "./resolve-recurrence";
import { resolveMinutes, resolveTime } from "./resolve-time";
import type { TaskPhrase } from "./select-phrases";

type TaskValues = Omit<TaskSuggestion, "title" | "notes" | "titleWithoutPhrases">;

type Schedule = { date: Dayjs | null; minuteOfDay?: number; length?: number };

const MS_PER_MINUTE = 60_000;
const SATURDAY = 6;
const SUNDAY = 0;
/** "Tonight at 1" is on the next calendar day. */
const END_OF_NIGHT_MINUTE = 6 * 60;

/** The first day from `startDate` on that the repeat names, or `startDate` if it names none. */
function resolveFirstOccurrence({ date, recurrence }: ChosenPhrases, startDate: Dayjs): Dayjs {
  const occurrences = (date?.dayPhrases ?? [date]).flatMap(
    (day) =>
      resolveDate({ ...day?.fields, ...recurrence?.fields, includesToday: true }, startDate) ?? [],
  );
  return occurrences.sort((first, second) => first.diff(second))[0] ?? startDate;
}

function resolveStatedDate(chosen: ChosenPhrases, today: Dayjs): Dayjs | null {
  const { date, time, recurrence, startMonth } = chosen;
  if (startMonth?.date) return resolveFirstOccurrence(chosen, startMonth.date);
  const repeatsOnDay = recurrence && hasDateFields(recurrence.fields);
  if (repeatsOnDay) {
    // "Every Friday from 1 March" starts on the first Friday from then on.
    return resolveDate({ ...recurrence.fields, includesToday: Boolean(date) }, date?.date ?? today);
  }
  if (date && recurrence?.fields.frequency === "monthly") {
    return resolveDate({ ...date.fields, frequency: "monthly" }, today);
  }
  return (
    date?.date ?? (time && hasDateFields(time.fields) ? resolveDate(time.fields, today) : null)
  );
}

function resolveSchedule(
  chosen: ChosenPhrases,
  phrases: readonly TaskPhrase[],
  { now, today, currentMinute }: Clock,
  language: Language,
): Schedule {
  const date = resolveStatedDate(chosen, today);
  const { time } = chosen;
  if (!time) return { date: date ?? (chosen.recurrence ? today : null) };
  if (time.fields.isFromNow) {
    const start = createClock(
      new Date(now.getTime() + resolveMinutes(time.fields) * MS_PER_MINUTE),
    );
    return { date: start.today, minuteOfDay: start.currentMinute };
  }

  const isToday = !date || date.valueOf() === today.valueOf();
  const dayPart =
    chosen.date?.fields.dayPart ??
    phrases.find(({ kind, fields }) => kind !== "time" && fields.dayPart)?.fields.dayPart;
  const { minuteOfDay, length } = resolveTime(
    { end: chosen.duration?.fields.end, ...time.fields },
    {
      dayPart,
      likelyMeridiem: phrases.find(({ fields }) => fields.likelyMeridiem)?.fields.likelyMeridiem,
      lastAfternoonHour: language.lastAfternoonHour,
      currentMinute: isToday && !chosen.recurrence ? currentMinute : undefined,
    },
  );
  const isAfterMidnight =
    minuteOfDay === 0 || (dayPart === "night" && minuteOfDay < END_OF_NIGHT_MINUTE);
  const isTomorrow = isToday && minuteOfDay <= currentMinute && (!date || isAfterMidnight);
  return { date: isTomorrow ? today.add(1, "day") : (date ?? today), minuteOfDay, length };
}

function skipWeekend(date: Dayjs): Dayjs {
  return date.day() === SATURDAY || date.day() === SUNDAY ? skipWeekend(date.add(1, "day")) : date;
}

function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, "0")).join(":");
}

/** A duration such as "until 4pm" means nothing without the time before it. */
function isIgnored({ kind, fields }: TaskPhrase, ignoredKinds: readonly PhraseKind[]): boolean {
  if (kind === "duration" && fields.end && ignoredKinds.includes("time")) return true;
  return kind !== "context" && ignoredKinds.includes(kind);
}

/** Turns the phrases of one task, in the order of the text, into its values. */
export function resolveTask(
  allPhrases: readonly TaskPhrase[],
  { locale, ignoredKinds }: ParseContext,
  clock: Clock,
): TaskValues {
  const { language } = getGrammar(locale);
  const phrases = ignoredKinds
    ? allPhrases.filter((phrase) => !isIgnored(phrase, ignoredKinds))
    : allPhrases;
  const chosen = choosePhrases(phrases);
  const { date, minuteOfDay, length } = resolveSchedule(chosen, phrases, clock, language);
  const isOnWeekdays = chosen.recurrence?.fields.frequency === "weekdays";
  const dueDate = date && isOnWeekdays ? skipWeekend(date) : date;
  const statedMinutes =
    chosen.duration && !chosen.duration.fields.end
      ? resolveMinutes(chosen.duration.fields)
      : length || DEFAULT_DURATION_MIN;
  const durationMin = clampDuration(statedMinutes);
  return {
    dueDate: dueDate && toLocalDate(dueDate.toDate()),
    startTime: minuteOfDay === undefined ? null : formatMinuteOfDay(minuteOfDay),
    durationMin,
    isDurationClamped: durationMin !== statedMinutes,
    priority: chosen.priority ? "high" : "medium",
    recurrence: dueDate && resolveRecurrence(chosen, dueDate),
    phrases: listUsedPhrases(phrases, chosen).map(({ kind, start, end }) => ({ kind, start, end })),
  };
}
