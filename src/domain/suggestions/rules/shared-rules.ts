import { CONTEXT_RULES } from "./context-rules";
import { DATE_RULES } from "./date-rules";
import { DURATION_RULES, TIME_RULES } from "./time-rules";
import type { RuleDefinition } from "../grammar/fields";

const RECURRENCE_RULES = {
  interval: "{interval 1-99} [~ .] | {ordinal interval 1-99}",
  period: {
    "{dayUnit} | {dayPart}": { frequency: "daily" },
    "{weekUnit} | {anyWeekday} [{dayPart}]": { frequency: "weekly" },
    "{weekend}": { frequency: "weekly", weekday: 6 },
    "{monthUnit}": { frequency: "monthly" },
    "{yearUnit}": { frequency: "yearly" },
  },
  dayOfEveryMonth: [
    "[{dateLeadIn}] [{the}] [{dayUnit}] {dayNumber} [{of}] {every} {monthUnit}", // the 1st of every month
    "{every} {dayNumber} {of} [{the}] {monthUnit}", // every 1st of the month
  ],
  repeatWeekday: "{anyWeekday} | {habitualWeekday}",
  listSeparator: ", [{and}] | {and} | / | + | {ampersand}",
  nextWeekday: "{listSeparator} [{every} | {the}] {repeatWeekday}",
  otherWeekdays: "{nextWeekday} [{nextWeekday} [{nextWeekday} [{nextWeekday} [{nextWeekday}]]]]",
  /** One day of a repeat that has several. */
  repeatDay: "{repeatWeekday} | {monthDay}",
  severalRepeatDays: {
    // Mondays and Fridays
    "({every} {repeatWeekday} | {habitualDay}) {otherWeekdays} [{dayPart}]": {
      frequency: "weekly",
    },
    // the 1st and 15th of every month
    "[{dateLeadIn}] [{the}] {dayNumber} {and} {dayOfEveryMonth}": { frequency: "monthly" },
    // on Monday and Thursday, once each
    "!{start} [{dateLeadIn}] [{the}] {weekday} {otherWeekdays} &([{time}] [.] {end})": {},
  },
  unsupportedRepeat: {
    "{severalRepeatDays}": { hasSeveralDays: true },
    "[{dateLeadIn}] [{the}] {nth} {anyWeekday} {of} {every} {monthUnit}": {},
    "{every} {nth} {anyWeekday} ({of} | {in}) [{the}] {monthUnit}": {},
  },
  recurrence: {
    "{habitualDay} [{dayPart}]": { frequency: "weekly" },
    "{every} [{interval}] {period} | {recurrenceIdiom}": {},
    "{frequencyAdverb} &{phraseEnd}": {}, // weekly, but not "weekly report"
    "{dayOfEveryMonth}": { frequency: "monthly" },
    "{every} {calendarDate}": { frequency: "yearly" },
  },
} satisfies Record<string, RuleDefinition>;

/**
 * How every language combines its words, which are in languages/, into phrases. The syntax of the
 * templates is in docs/phrases.md.
 */
export const SHARED_RULES = {
  ...DATE_RULES,
  ...TIME_RULES,
  ...DURATION_RULES,
  ...RECURRENCE_RULES,
  ...CONTEXT_RULES,
  priority: "{urgent} | {important} &{phraseEnd} | {afterBoundary} &{upperCase} {important}",
  /** Of two equally long matches, the earlier alternative wins. */
  anyPhrase: {
    "{recurrence}": { kind: "recurrence" },
    "{unsupportedRepeat}": { kind: "date", isUnsupportedRepeat: true },
    "{context}": { kind: "context" },
    "{date}": { kind: "date" },
    "{time}": { kind: "time" },
    "{duration}": { kind: "duration" },
    "{priority}": { kind: "priority" },
  },
  phraseEdge: "{edge} !({afterAmount} {quantityUnit})",
  /** The two rules at which matching starts. */
  phrase: "{edge} {anyPhrase} {phraseEdge}",
  phraseAfterDate: {
    "{timeAfterDate} {phraseEdge}": { kind: "time" },
    "{anyPhrase} {phraseEdge}": {},
  },
} satisfies Record<string, RuleDefinition>;

export type SharedRuleName = keyof typeof SHARED_RULES;
