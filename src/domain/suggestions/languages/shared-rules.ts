import type { RuleDefinition } from "../grammar/fields";

// How every language combines its words into phrases. The syntax is in grammar/parse-template.ts.

const DATE_RULES = {
  dayNumber: "{day 1-31} [~ . [º | °]] | {ordinal day 1-31}",
  year: "{year 1900-2099}",
  nth: { "{ordinal nth 1-31} | {nth 1-5} ~ .": {}, "{last}": { nth: -1 } },
  anyWeekday: "{weekday} | {shortWeekday}",
  dateSeparator: "/ | - | ~ . [º | °] [{of}] | , &({year} | {ordinal day 1-31}) | {of} | {the}",
  monthDay: "{day 1-31} | {ordinal day 1-31}",
  /** Shapes that are a date wherever they stand. */
  dateShape: `({monthDay} [{dateSeparator}] {month} | {month} [{dateSeparator}] {monthDay}) [[{dateSeparator}] {year}]
    | {digits} (~ [/ | .] | {hyphenated}) {month} [~ (/ | - | .)] ~ {twoDigits}
    | {year} ({dateSeparator} | {hyphenated}) {month} {dateSeparator} {monthDay}
    | {year} ~ (/ | - | .) {digits} (~ (/ | - | .) ~ {digits} | [/] {month})
    | {month} ~ - {year} ~ - {digits} | {digits} ~ - {year} {hyphenated} {month}
    | {digits} / {digits} [/ ({year} | {twoDigits})] | {digits} (~ . | -) {digits} (~ . | -) {year}
    | {digits} ~ (. | -) ~ {digits} ~ (. | -) ~ {twoDigits}`,
  /** Shapes that are a date only after a lead-in or a weekday, or as the whole text. */
  looseDateShape: `{digits} (~ . | - | {of}) {digits} [[{of}] {year}] | {digits} {digits} [{year} | {twoDigits}]
    | {digits} - {digits} - {twoDigits}`,
  looseDate: "{looseDateShape via chrono} [~ .] !{timeUnit} !(~ :)",
  yearSuffix:
    "[' | {of}] &{twoDigits} {shortYear 13-99} &{end} | [, | {of}] {century} {shortYear 10-99}",
  calendarDate: `{dateShape via chrono} [{yearSuffix}] | {dayNumber} {of} {relativeMonth}
    | {nth} ({anyWeekday} [{dayPart}] | {dayUnit}) ({of} | {in}) {namedMonth}`,
  weekdayAndDate: `{anyWeekday} [,] [{dateLeadIn}] [{the}] {calendarDate}
    | {anyWeekday} [,] [{the}] &({digits} ~ . ~ {digits} ~ .) {looseDate}
    | {anyWeekday} [,] [{the}] {ordinal day 1-31} &{phraseEnd}
    | {anyWeekday} [,] ({the} [{dayUnit}] {dayNumber} | {day 13-31}) &{numberEnd}
    | {calendarDate} , {anyWeekday} &{boundary}`,
  relativeDay: {
    "{today}": { dayOffset: 0 },
    "{tomorrow}": { dayOffset: 1 },
    "{dayAfterTomorrow}": { dayOffset: 2 },
    "{dayWithPart}": {},
  },
  relativeWeek: {
    "{this} {weekUnit}": { weekOffset: 0 },
    "{nextWeek}": {},
  },
  nextWeek: { "{next} {weekUnit} | {weekUnit} {next}": { weekOffset: 1 } },
  relativeMonth: {
    "({this} | {the}) {monthUnit} | {monthUnit}": { monthOffset: 0 },
    "[{the}] ({next} {monthUnit} | {monthUnit} {next})": { monthOffset: 1 },
  },
  namedMonth: "{month} [[{of}] {year}] | {relativeMonth}",
  count: "{count 1-999}",
  dateSpan: {
    "{count} {dayUnit}": { unitDays: 1 },
    "{count} {weekUnit}": { unitDays: 7 },
    "{count} {monthUnit}": { unitMonths: 1 },
    "{count} {yearUnit}": { unitMonths: 12 },
  },
  singleDay: "{calendarDate} | {weekdayAndDate} | {relativeDay} | {weekday}",
  shiftedDay: {
    "{in} [{about}] {dateSpan} | {dateSpan} {later}": {},
    "[{in}] {dateSpan} {after} [{the}] {singleDay} | {relativeDay} {in} {dateSpan}": {},
    "{dateSpan} {before} [{the}] {singleDay}": { isSubtracted: true },
  },
  dayRange: `{singleDay} {rangeTo} [{the}] {singleDay as end}
    | {anyWeekday} {rangeTo} {anyWeekday as end}
    | [{anyWeekday}] {dayNumber} ({rangeTo} | {and}) [{the}] [{anyWeekday as target}] {calendarDate as end}
    | &{month} {calendarDate} ~ - ~ {digits} !{timeUnit} !(~ :) [[,] {year}]`,
  day: {
    "{dateIdiom} | {singleDay} | {shiftedDay} | {nextWeek} | [{rangeFrom}] {dayRange}": {},
    "{anyWeekday} [,] [{of}] [{the}] {relativeWeek}": {},
    "{relativeWeek} [,] [{dateLeadIn}] {anyWeekday}": {},
    "{anyWeekday as target} [,] {shiftedDay} | {shiftedDay} {dateLeadIn} {weekday as target}": {},
    "{next} {weekday} | {weekday} {next} | {endOf} [{the} | {this}] {weekday}": {},
    "{this} {anyWeekday}": { includesToday: true },
    "({this} | {next}) {weekend} | {weekend} {next}": { weekday: 6, includesToday: true },
    "{endOf} [{the} | {this}] {weekUnit}": { weekday: 5, includesToday: true },
    "{nth} {anyWeekday} {of} {every} {monthUnit}": {},
    "{endOf} [{the}] {nextWeek}": { weekday: 5 },
    "{startOf} [{the}] {nextWeek}": {},
    "{endOf} {namedMonth}": { nth: -1 },
    "{startOf} {namedMonth}": { day: 1 },
    "{next} {monthUnit} | {monthUnit} {next}": { monthOffset: 1, day: 1 },
    "{endOf} [{the} | {this}] {yearUnit}": { month: 12, day: 31 },
    "{endOf} [{the} | {this}] {dayUnit}": { dayOffset: 0 },
  },
  /** "Sat" and "Do" are weekdays only where the words around them say so. */
  supportedShortWeekday: `{shortWeekday} [,] &({clearTime} | {timeAfterDate} | {dayPartPhrase} | {dayPart} | {at} {number})
    | !{upperCase} {shortWeekday} &({end} | {duration} | {urgent}) | &{start} &{dotted} {shortWeekday}`,
  leadIn: {
    "{deadlineLeadIn} [:] [{dateLeadIn}]": { role: "deadline" },
    "{dateLeadIn}": {},
    "{attributeLeadIn}": { role: "attribute" },
  },
  dateCore: {
    "[{leadIn}] [{the}] ({day} | {supportedShortWeekday}) | [{leadIn}] [{the}] {dayOfMonth}": {},
    "!{of} {leadIn} !{upperCase} {shortWeekday} &{phraseEnd} | &{start} [{the}] {looseDate} &{end}":
      {},
    "{leadIn} [{the}] {weekend}": { weekday: 6, includesToday: true },
    "[{leadIn}] ({relativeDay} | {weekday}) s": { role: "possessive" },
  },
  date: "[{dayPartPhrase}] {dateCore} [{dayPartPhrase} | {dayPart}]",
} satisfies Record<string, RuleDefinition>;

const TIME_RULES = {
  hour: { "&{leadingZero} {hour 0-9}": { isLiteralHour: true }, "!{leadingZero} {hour 0-24}": {} },
  minute: "&{twoDigits} {minute 0-59}",
  spokenMinute: "{minute 10-59} | &{leadingZero} {minute 0-9} | {minute 0-0} {minute 1-9}",
  dayPart: {
    "{morning}": { dayPart: "morning" },
    "{afternoon}": { dayPart: "afternoon" },
    "{evening}": { dayPart: "evening" },
    "{night}": { dayPart: "night" },
  },
  dayPartPhrase: "{dayPartLeadIn} {dayPart}",
  timeUnit: "{meridiem} | {clockWord} | h | {hourUnit} | {minuteUnit}",
  /** The hour that an idiom counts from: "quarter past three". */
  clockBase: "{hour} [h] | {namedClock}",
  /** A time only with a lead-in, or with a marker such as "pm". */
  bareClock: {
    "!{notHour} {hour} [{spokenMinute} | {minuteSuffix}] | {clockIdiom}": {},
    "{hour} ~ . ~ {minute}": { isDigital: true },
  },
  /** "2h" is a duration unless a lead-in or a range makes it a time. */
  hourMarkClock: {
    "{hour} (h | {hourUnit}) [{spokenMinute} | {minuteSuffix}]": { isDigital: true },
  },
  compactClock: {
    "&{leadingZero} &{endsInMinutes} {compactTime 0-959}": { isLiteralHour: true },
    "!{leadingZero} &{endsInMinutes} {compactTime 600-2359} !{month}": {},
  },
  digitalClock: {
    "{hour} ~ : ~ {minute} [~ : ~ {twoDigits}] [{clockWord} | h | hrs | hs]": { isDigital: true },
    "({hour} | {hour} ~ . ~ {minute}) {clockWord} [{spokenMinute} !{timeUnit}]": {
      isDigital: true,
    },
    "&({hour 13-23} h | {hour 9-12} h {minute} !{timeUnit} | {leadingZero} h) {hourMarkClock}": {},
    "{hour 9-23} ~ . ~ {minute} h": { isDigital: true },
  },
  namedClock: {
    "[{hour 12-12}] {noon} [{spokenMinute} | {minuteSuffix}]": { hour: 12, meridiem: "pm" },
    "[{hour 12-12}] {midnight} [{spokenMinute} | {minuteSuffix}]": { hour: 12, meridiem: "am" },
  },
  /** A time wherever it stands. */
  clearTime: `({digitalClock} | {namedClock} | {clockIdiom} {clockWord}) [{dayPartPhrase}]
    | ({bareClock} | {digitalClock} | {hourMarkClock} | &{endsInMinutes} {compactTime 100-1259}) {clockMarker}
    | {bareClock} &([,] {dayWithPart})`,
  clockMarker:
    "!{notMeridiem} [~ .] {meridiem} [{minuteSuffix}] [{dayPartPhrase}] | {dayPartPhrase}",
  anyClock: "{clearTime} | {bareClock} | {hourMarkClock}",
  markedClock: "{clearTime} | {hourMarkClock}",
  timeRange: `{markedClock} {rangeTo} ({markedClock as end} | {bareClock as end} &{numberEnd})
    | {bareClock} {rangeTo} ({clearTime as end} | {hourMarkClock as end} !{of})
    | {rangeFrom} {anyClock} ({rangeTo} | {and}) ({markedClock as end} | {bareClock as end} &{numberEnd})`,
  /** A time where one is likely, whatever word follows: "Friday at eight cinema". */
  expectedClock:
    "{at} [{about}] {bareClock} !({quantityUnit} | {timeUnit} | {address} | {month} | ~ (/ | -))",
  clockTime: `[{at} | {timeLeadIn}] [{about}] ({clearTime} | {timeRange})
    | {at} [{about}] ({hourMarkClock} | ({bareClock} | {compactClock}) &{hourEnd})
    | !{for} {timeLeadIn} [{about}] {bareClock} &({relativeDay} | [{dateLeadIn}] {weekday})
    | &{start} {expectedClock} | {at} [{about}] {clockIdiom}
    | {rangeFrom} {hour} &({end} | {for} {timeSpan})
    | {timeLeadIn} [{about}] ({clockIdiom} | {hour} ~ . ~ {minute}) &{numberEnd}`,
  time: {
    "[{dayPartPhrase}] {clockTime}": {},
    "{in} [{about}] {timeSpan} [{later}] | {timeSpan} {later}": { isFromNow: true },
  },
  /** Tried only right after a date: "Friday 7.30", "Monday 11-4". */
  timeAfterDate: {
    "({hour} ~ . ~ {minute} | {clockIdiom} | {bareClock} {rangeTo} {bareClock as end}) &{numberEnd}":
      {
        kind: "time",
      },
    "[{timeLeadIn}] ({hour 1-12} [{spokenMinute}] | !{year} {compactClock}) &{end} | {expectedClock} | {clearTime}":
      {
        kind: "time",
      },
  },
} satisfies Record<string, RuleDefinition>;

const DURATION_RULES = {
  hours: `{hours 0-999} | {hours 0-99} ~ (. | ,) ~ (&{twoDigits} {hundredths 0-99} | {tenths 0-9})
    | [{hours 1-99} {and} | &{digits} {hours 1-99}] {fraction} [{of}]`,
  anyHourUnit: "h | {hourUnit}",
  timeSpan: `{durationIdiom} | {minutes 0-9999} {minuteUnit}
    | {hours} {anyHourUnit} [[{and}] {fraction} | [{and} | ,] {minutes 1-59} ({minuteUnit} | ~ m)]
    | {hours 0-99} {anyHourUnit} [{and}] {spokenMinutes} &{numberEnd}
    | {hours 0-99} ~ h ~ &{twoDigits} {minutes 0-59}
    | {minutes 5-120} ~ !{upperCase} m &{phraseEnd}`,
  spokenMinutes: "{minutes 10-59} | &{leadingZero} {minutes 0-9}",
  duration: "[{for}] [{about}] {timeSpan}",
} satisfies Record<string, RuleDefinition>;

const RECURRENCE_RULES = {
  interval: "{interval 1-99} [~ .] | {ordinal interval 1-99}",
  period: {
    "{dayUnit} | {dayPart}": { frequency: "daily" },
    "{weekUnit} | {anyWeekday} [{dayPart}]": { frequency: "weekly" },
    "{weekend}": { frequency: "weekly", weekday: 6 },
    "{monthUnit}": { frequency: "monthly" },
    "{yearUnit}": { frequency: "yearly" },
  },
  recurrence: {
    "{every} [{interval}] {period} | {recurrenceIdiom} | {frequencyAdverb} &{phraseEnd}": {},
    "[{dateLeadIn}] [{the}] [{dayUnit}] {dayNumber} [{of}] {every} {monthUnit}": {
      frequency: "monthly",
    },
    "{every} {dayNumber} {of} [{the}] {monthUnit}": { frequency: "monthly" },
    "{every} {calendarDate}": { frequency: "yearly" },
  },
} satisfies Record<string, RuleDefinition>;

const CONTEXT_RULES = {
  /** What may follow a phrase that has other meanings. */
  phraseEnd: "{wordEnd} | {number} ({timeUnit} | ~ :) | {at} {number}",
  wordEnd: `{boundary}
    | !{hyphenated} ({linkWord} | {relativeDay} | {weekday} | {urgent} | {actionVerb})`,
  numberEnd: "!{quantityUnit} !{timeUnit} !{month} !(~ (- | /) ~ {digits}) {phraseEnd}",
  hourEnd: "!(~ (/ | %)) !{address} {numberEnd}",
  address: "[{word}] [{word}] {streetWord}",
  numberCluster: "{number} [{clusterPart} [{clusterPart} [{clusterPart}]]]",
  clusterPart: "~ (. | , | / | - | :) ~ {digits}",
  numberRange: "{numberCluster} [({rangeTo} | {and}) {numberCluster}]",
  urgentWord: "{urgent} | {important}",
  context: {
    "[{the}] {falsePhrase} | {pastPhrase} | ({dateSpan} | {timeSpan}) {ago} | {every} {timeSpan}":
      {},
    "{numberLabel} [. | : | #] !{clearTime} {numberRange} !{timeUnit} !({month} !{number})": {},
    "!{clearTime} {numberRange} {quantityUnit} | {digits} {digits} {digits} {digits} [{digits}]":
      {},
    "!{start} {count 1-3} ~ / ~ {count 2-8} {of} | 1 ~ / ~ (2 | 4) !{capitalized} !{phraseEnd}": {},
    "{actionVerb} {count 1-3} ~ / ~ {count 2-8} &{word} !{phraseEnd}": {},
    "({the} | {of}) !{dotted} !{weekday} {shortWeekday} &{end}": {},
    "{hours 12-99} {hyphenated} {hourUnit}": {},
    "24 ~ / ~ 7 | (24 | 48 | 72) {anyHourUnit} [/ {digits}] !{later}": {},
    "{namePrefix} ({singleDay} | {habitualWeekday} | {shortWeekday} | {month}) | {timeSpan} {before} &{boundary}":
      {},
    "{for} {dateSpan} !({later} | {after} {relativeDay})": {},
    "{urgentWord} {negation} &{boundary}": { isNotUrgent: true },
    "{dateNegation} [{dateLeadIn}] [{the}] {singleDay}": {},
    "{negation} [{negationFiller}] [{negationFiller}] [{negationFiller}] {urgentWord}": {
      isNotUrgent: true,
    },
    "{dayPartPhrase}": {},
    "{morningActivity}": { likelyMeridiem: "am" },
    "{eveningActivity}": { likelyMeridiem: "pm" },
  },
  /** Of two equally long matches, the earlier alternative wins. */
  anyPhrase: {
    "{recurrence}": { kind: "recurrence" },
    "{context}": { kind: "context" },
    "{date}": { kind: "date" },
    "{time}": { kind: "time" },
    "{duration}": { kind: "duration" },
    "{urgent} | {important} &{phraseEnd} | &{afterBoundary} &{upperCase} {important}": {
      kind: "priority",
    },
  },
  phraseEdge: "{edge} !({afterDigits} {quantityUnit})",
  /** The entry rules. */
  phrase: "{edge} {anyPhrase} {phraseEdge}",
  phraseAfterDate: "({timeAfterDate} | {anyPhrase}) {phraseEdge}",
} satisfies Record<string, RuleDefinition>;

export const SHARED_RULES = {
  ...DATE_RULES,
  ...TIME_RULES,
  ...DURATION_RULES,
  ...RECURRENCE_RULES,
  ...CONTEXT_RULES,
};

export type SharedRuleName = keyof typeof SHARED_RULES;
