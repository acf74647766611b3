import type { RuleDefinition } from "../grammar/fields";

const CALENDAR_RULES = {
  year: "{year 1900-2099}",
  monthDay: "{day 1-31} | {ordinal day 1-31}",
  dayNumber: "{monthDay} | {day 1-31} ~ . [º | °]", // 5, 5th, 5., 1.º
  nth: { "{ordinal nth 1-31} | {nth 1-5} ~ .": {}, "{last}": { nth: -1 } },
  dateSeparator: "/ | - | ~ . [º | °] [{of}] | , &({year} | {ordinal day 1-31}) | {of} | {the}",
  joinedSeparator: "~ (/ | - | .)",
  /** The 2 of "Quiz 2 March 5", where months come first. */
  itemNumber:
    "{monthFirst} {day 1-31} !{hyphenated} !~ {month} {monthDay} !{timeUnit} !(~ (: | . {digits}))",
  /** Shapes that are a date wherever they stand. */
  dateShape: [
    "!{itemNumber} {monthDay} [{dateSeparator}] {month} [[{dateSeparator}] {year}]", // 5 March 2027
    "{month} [{dateSeparator}] {monthDay} !({month} !{number} | {clockWord}) [[{dateSeparator}] {year}]", // March 5, 2027
    "{digits} (~ [/ | .] | {hyphenated}) {month} [{joinedSeparator}] ~ {twoDigits}", // 5-Mar-27
    "{year} [{dateSeparator}] {month} [{dateSeparator}] {monthDay} !([,] {year})", // 2027/Mar/5
    "{year} {joinedSeparator} {digits} ({joinedSeparator} ~ {digits} | [/] {month})", // 2027-03-05
    "{month} ~ - {year} ~ - {digits} | {digits} ~ - {year} {hyphenated} {month}", // Mar-2027-5
    "{digits} / {digits} [/ ({year} | {twoDigits})]", // 5/3, 5/3/27
    "{digits} (~ . | -) {digits} (~ . | -) {year}", // 5. 3. 2027
    "{digits} ~ (. | -) ~ {digits} ~ (. | -) ~ {twoDigits}", // 5.3.27
  ],
  /** Shapes that are a date only after a lead-in or a weekday, or as the whole text. */
  looseDateShape: [
    "{digits} (~ . | - | {of}) {digits} [[{of}] {year}]", // 5.3, 5 del 3
    "{digits} {digits} [{year} | {twoDigits}] | {digits} - {digits} - {twoDigits}", // 5 3 27
  ],
  looseDate: "{looseDateShape via chrono} [~ .] !{timeUnit} !(~ :)",
  yearSuffix: {
    "[' | {of}] &{twoDigits} {shortYear 13-99} &{end}": {}, // '27
    "{of} {year 1000-1899}": {}, // Without "of", such a number is a time or an amount.
    "[, | {of}] {century} {yearOfCentury 10-99}": {}, // twenty twenty-seven
    "[, | {of}] [{the}] ({next} {yearUnit} | {yearUnit} {next})": { yearOffset: 1 },
    "[, | {of}] {this} {yearUnit}": { yearOffset: 0 },
  },
  nextMonth: { "[{the}] ({next} {monthUnit} | {monthUnit} {next})": { monthOffset: 1 } },
  relativeMonth: {
    "[{this} | {the}] {monthUnit}": { monthOffset: 0 },
    "{nextMonth}": {},
  },
  namedMonth: "{month} [[{of}] {year}] | {relativeMonth}",
  /** Text recognition reads a final 1 as "l", which only a month tells from a litre. */
  misreadDay: { l: { day: 1 }, "1 ~ l": { day: 11 }, "2 ~ l": { day: 21 }, "3 ~ l": { day: 31 } },
  calendarDate: [
    "{misreadDay} [{of}] {month} [[{of}] {year}]",
    "{dateShape via chrono} [{yearSuffix}]",
    "{nextMonth} [,] ({dateLeadIn} [{the}] | {the}) {dayNumber} &{numberEnd}", // next month on the 20th
    "{dayNumber} {of} {relativeMonth}", // 20th of next month
    "{nth} ({anyWeekday} [{dayPart}] | {dayUnit}) ({of} | {in}) {namedMonth}", // last Monday in May
  ],
  /** The 14 of "Montag 14 bis 16 Uhr" is an hour. */
  dayNumberEnd: "!(!{at} {rangeTo} {number}) {numberEnd}",
  weekdayAndDate: [
    "{anyWeekday} [,] [{dateLeadIn}] [{the}] {calendarDate}", // Friday, 5 March
    "{anyWeekday} [,] [{the}] &({digits} ~ . ~ {digits} ~ .) {looseDate}", // Fr, 5.3.
    "{anyWeekday} [,] [{the}] {ordinal day 1-31} &{phraseEnd}", // Friday the 5th
    "{anyWeekday} [,] ({the} [{dayUnit}] {dayNumber} | {day 13-31}) &{dayNumberEnd}", // Friday 19
    "{calendarDate} , {anyWeekday} &{boundary}", // March 5, Friday
  ],
} satisfies Record<string, RuleDefinition>;

const RELATIVE_RULES = {
  anyWeekday: "{weekday} | {shortWeekday}",
  relativeDay: {
    "{today}": { dayOffset: 0 },
    "{tomorrow}": { dayOffset: 1 },
    "{dayAfterTomorrow}": { dayOffset: 2 },
    "{dayWithPart}": {},
  },
  nextWeek: { "{next} {weekUnit} | {weekUnit} {next}": { weekOffset: 1 } },
  relativeWeek: { "{this} {weekUnit}": { weekOffset: 0 }, "{nextWeek}": {} },
  count: "{count 1-999}",
  dateSpan: {
    "{count} {dayUnit}": { unitDays: 1 },
    "{count} {weekUnit} [{and} {extraDays 1-6} {dayUnit}]": { unitDays: 7 },
    "{count} {monthUnit}": { unitMonths: 1 },
    "{count} {yearUnit}": { unitMonths: 12 },
  },
  singleDay: "{calendarDate} | {weekdayAndDate} | {relativeDay} | {weekday}",
  shiftedDay: {
    "{in} [{about}] {dateSpan} | {dateSpan} {later}": {}, // in 3 days
    "[{in}] {dateSpan} {after} [{the}] {singleDay}": {}, // a week from Friday
    "{relativeDay} {in} {dateSpan}": {}, // heute in einer Woche
    "{dateSpan} {before} [{the}] {singleDay}": { isSubtracted: true },
  },
  rangeEndDate: "[{the}] [{anyWeekday as target}] {calendarDate as end}",
  dayRange: [
    "{singleDay} {rangeTo} [{the}] {singleDay as end}", // 30 May to 2 June
    "{anyWeekday} {rangeTo} {anyWeekday as end}", // Mon-Fri
    "[{anyWeekday}] {dayNumber} ({rangeTo} | {and}) {rangeEndDate}", // 12 to 14 March
    "&{month} {calendarDate} ~ - ~ {digits} !{timeUnit} !(~ :) [[,] {year}]", // March 12-14
  ],
  weekdayOfWeek: [
    "{anyWeekday} [,] [{of}] [{the}] {relativeWeek}", // Tuesday of next week
    "{relativeWeek} [,] [{dateLeadIn} | {the}] {anyWeekday}", // next week on Tuesday
    "{anyWeekday as target} [,] {shiftedDay}", // Tuesday in two weeks
    "{shiftedDay} {dateLeadIn} {weekday as target}", // in two weeks on Tuesday
    "{next} {weekday} | {weekday} {next} | {endOf} [{the} | {this}] {weekday}",
  ],
  weekdayFromDate: {
    "[{ordinal nth 1-5}] {weekday} !{dateLeadIn} {after} [{the}] {calendarDate as origin}": {}, // first Monday after 1 March
    "{weekday} {before} [{the}] {calendarDate as origin}": { isSubtracted: true },
  },
  endOfDay: "{endOf} [{the} | {this}] {dayUnit}",
  edgeOfPeriod: {
    "{endOfDay}": { dayOffset: 0 },
    "{endOf} [{the} | {this}] {weekUnit}": { weekday: 5, includesToday: true },
    "{endOf} [{the}] {nextWeek}": { weekday: 5 },
    "{endOf} {namedMonth}": { nth: -1 },
    "{endOf} [{the} | {this}] {yearUnit}": { month: 12, day: 31 },
    "[{startOf} [{the}]] {nextWeek}": {},
    "{startOf} {namedMonth}": { day: 1 },
    "{middleOf} {namedMonth}": { day: 15 },
    "{nextMonth}": { day: 1 },
  },
} satisfies Record<string, RuleDefinition>;

export const DATE_RULES = {
  ...CALENDAR_RULES,
  ...RELATIVE_RULES,
  day: {
    "{dateIdiom} | {singleDay} | {shiftedDay} | [{rangeFrom}] {dayRange}": {},
    "{weekdayOfWeek} | {weekdayFromDate} | {edgeOfPeriod}": {},
    "{this} {anyWeekday}": { includesToday: true },
    "({this} | {next}) {weekend} | {weekend} {next}": { weekday: 6, includesToday: true },
  },
  /** "Sat" and "Do" are weekdays only where the words around them say so. */
  supportedShortWeekday: [
    "{shortWeekday} [,] &({timeAfterDate} | {timeRange} | {dayPartPhrase} | {dayPart} | {at} {number})", // Sat 9am
    "!{upperCase} {shortWeekday} &({end} | {duration} | {urgent})", // gym sat, but not "take the SAT"
    "&{start} &{dotted} {shortWeekday}", // Sat. gym
  ],
  leadIn: {
    "{deadlineLeadIn} [:] [{dateLeadIn}]": { role: "deadline" },
    "{dateLeadIn}": {},
    "{attributeLeadIn}": { role: "attribute" },
  },
  dateWithLeadIn: {
    "[{leadIn}] [{the}] ({day} | {supportedShortWeekday} | {dayOfMonth}) !{possessive}": {},
    "!{of} {leadIn} !{upperCase} {shortWeekday} &{phraseEnd}": {}, // on sat
    "&{start} [{the}] {looseDate} &{end}": {},
    "{leadIn} [{the}] {weekend}": { weekday: 6, includesToday: true },
    "[{deadlineLeadIn}] {day} {possessive}": { role: "possessive" }, // Monday's
  },
  date: "[{dayPartPhrase}] {dateWithLeadIn} [{dayPartPhrase} | {dayPart} | [{deadlineLeadIn}] {endOfDay}]",
} satisfies Record<string, RuleDefinition>;
