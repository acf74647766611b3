import type { RuleDefinition } from "../grammar/fields";

export const RECURRENCE_RULES = {
  interval: "{interval 1-99} [~ .] | {ordinal interval 1-99}",
  period: {
    "{dayUnit} | {dayPart}": { frequency: "daily" },
    "{weekUnit} | {anyWeekday} [{dayPart}]": { frequency: "weekly" },
    "{weekend}": { frequency: "weekly", weekday: 6 },
    "{monthUnit}": { frequency: "monthly" },
    "{yearUnit}": { frequency: "yearly" },
  },
  everyPeriod: "{every} [{interval}] {period} | {recurrenceIdiom}",
  /** A repeat whose day follows: "monthly on the". */
  periodLeadIn: "({everyPeriod} | {frequencyAdverb}) [,] [{dateLeadIn}] [{the}]",
  dayOfEveryMonth: [
    "[{dateLeadIn}] [{the}] [{dayUnit}] {dayNumber} [{of}] {every} {monthUnit}", // the 1st of every month
    "{every} {dayNumber} {of} [{the}] {monthUnit}", // every 1st of the month
    "{every} &{digits} {ordinal day 1-31} &{end}", // every 15th
  ],
  endOfEveryMonth: [
    "([{dateLeadIn}] [{the}] {last} {dayUnit} [{of}] | {endOf}) {every} {monthUnit}",
    "{every} ({last} {dayUnit} ({of} | {in}) | {endOf}) [{the}] {monthUnit}",
    "{periodLeadIn} {last} {dayUnit} ({of} [{the}] {monthUnit} | !{of} &{phraseEnd})",
  ],
  repeatWeekday: "{anyWeekday} | {habitualWeekday}",
  listSeparator: ", [{and}] | {and} | / | + | {ampersand}",
  nextWeekday: "{listSeparator} [{every} | {the}] {repeatWeekday}",
  otherWeekdays: "{nextWeekday} [{nextWeekday} [{nextWeekday} [{nextWeekday} [{nextWeekday}]]]]",
  severalRepeatDays: {
    // Mondays and Fridays
    "(({every} | {periodLeadIn}) {repeatWeekday} | [{periodLeadIn}] {habitualDay}) {otherWeekdays} [{dayPart}]":
      {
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
    "{every} {nth} {repeatWeekday} ({of} | {in}) ([{the}] {monthUnit} | {month})": {},
    "{periodLeadIn} {nth} {anyWeekday} [({of} | {in}) {namedMonth}]": {}, // monthly on the third Friday
    "({every} {repeatWeekday} | {habitualDay}) {rangeTo} {repeatWeekday as end}": {},
  },
  startMonth:
    "{startMonthLeadIn} [{this} | {next}] !{calendarDate} {month} [{next} &{phraseEnd} | [{of}] {year} | {yearSuffix}] !{possessive}",
  recurrence: {
    "{habitualDay} [{dayPart}]": { frequency: "weekly" },
    "{everyPeriod}": {},
    // every two weeks on Tuesdays
    "{periodLeadIn} {habitualDay} [{dayPart}] | {habitualDay} [{dayPart}] [,] {everyPeriod}": {},
    "{frequencyAdverb} &{phraseEnd}": {}, // weekly, but not "weekly report"
    "{dayOfEveryMonth}": { frequency: "monthly" },
    "{endOfEveryMonth}": { frequency: "monthly", nth: -1 },
    "{every} !({nth} ({anyWeekday} | {dayUnit})) {calendarDate}": { frequency: "yearly" },
  },
} satisfies Record<string, RuleDefinition>;
