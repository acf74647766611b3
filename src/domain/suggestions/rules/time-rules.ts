import type { RuleDefinition } from "../grammar/fields";

const CLOCK_RULES = {
  hour: { "&{leadingZero} {hour 0-9}": { isLiteralHour: true }, "!{leadingZero} {hour 0-24}": {} },
  minute: "&{twoDigits} {minute 0-59}",
  spokenMinute: "{minute 10-59} | &{leadingZero} {minute 0-9} | {minute 0-0} {minute 1-9}",
  anyMinutes: "{spokenMinute} | {minuteSuffix}",
  dayPart: {
    "{morning}": { dayPart: "morning" },
    "{afternoon}": { dayPart: "afternoon" },
    "{evening}": { dayPart: "evening" },
    "{night}": { dayPart: "night" },
  },
  dayPartPhrase: "{dayPartLeadIn} {dayPart}",
  timeUnit: "{meridiem} | {clockWord} | {anyHourUnit} | {minuteUnit}",
  /** The hour that an idiom counts from: "quarter past three". */
  clockBase: "{hour} [h] | {namedClock}",
  dottedClock: { "{hour} ~ . ~ {minute}": { isDigital: true } }, // 7.30
  /** A time only with a lead-in, or with a marker such as "pm". */
  bareClock: "!{notHour} {hour} [{anyMinutes}] | {clockIdiom} | {dottedClock}",
  /** "2h" is a duration unless a lead-in or a range makes it a time. */
  hourMarkClock: { "{hour} {anyHourUnit} [{anyMinutes}]": { isDigital: true } },
  compactClock: {
    "&{leadingZero} &{endsInMinutes} {compactTime 0-959}": { isLiteralHour: true }, // 0730
    "!{leadingZero} &{endsInMinutes} {compactTime 600-2359} !{month}": {}, // 1830
  },
  colonClock: "{hour} ~ : ~ {minute} [~ : ~ {twoDigits}] | {hour} (: | ;) {minute} &{meridiem}",
  digitalClock: {
    "{colonClock} [{clockWord} | h | hrs | hs]": { isDigital: true },
    "({hour} | {dottedClock}) {clockWord} [{spokenMinute} !{timeUnit}]": { isDigital: true },
    // Too long for a duration: 15h, 9h30, 08h, 10.20 h
    "&({hour 13-23} h | {hour 9-12} h {minute} !{timeUnit} | {leadingZero} h) {hourMarkClock}": {},
    "&{hour 9-23} {dottedClock} h": {},
  },
  namedClock: {
    "[{hour 12-12}] {noon} [{anyMinutes}]": { hour: 12, meridiem: "pm" },
    "[{hour 12-12}] {midnight} [{anyMinutes}]": { hour: 12, meridiem: "am" },
  },
  clockMarker: [
    "!{notMeridiem} [~ .] {meridiem} [{minuteSuffix}] [{dayPartPhrase}]", // pm
    "{dayPartPhrase}", // in the evening
  ],
  /** A time wherever it stands. */
  clearTime: [
    "({digitalClock} | {namedClock} | {clockIdiom} {clockWord}) [{dayPartPhrase}]", // 15:30, noon
    "({bareClock} | {digitalClock} | {hourMarkClock}) {clockMarker}", // 3pm
    "&{endsInMinutes} {compactTime 100-1259} {clockMarker}", // 330pm
  ],
} satisfies Record<string, RuleDefinition>;

export const TIME_RULES = {
  ...CLOCK_RULES,
  markedClock: "{clearTime} | {hourMarkClock}",
  rangeEnd: "[{about}] ({markedClock as end} | {bareClock as end} &{numberEnd})",
  timeRange: [
    "{markedClock} {rangeTo} {rangeEnd}", // 8am until 6
    "{bareClock} {rangeTo} ({clearTime as end} | {hourMarkClock as end} !{of})", // 2-4pm
    "{rangeFrom} ({markedClock} | {bareClock}) ({rangeTo} | {and}) {rangeEnd}", // from 2 to 4
    "[{rangeFrom}] &{leadingZero} {compactClock} {rangeTo} {compactClock as end} &{numberEnd}", // 0730-0930
  ],
  /** A time where one is likely, whatever word follows: "Friday at eight cinema". */
  expectedClock:
    "{at} [{about}] {bareClock} !({quantityUnit} | {timeUnit} | {address} | {month} | ~ (/ | -))",
  clockTime: [
    "[{at} | {timeLeadIn} | {until}] [{about}] ({clearTime} | {timeRange})",
    "{at} [{about}] ({hourMarkClock} | {clockIdiom})", // à 3h, at half seven
    "{at} {compactClock} {anyHourUnit}", // at 1930 hours
    "{at} [{about}] ({bareClock} | {compactClock}) &{hourEnd}", // at 3 with Ana
    "&{start} {expectedClock}",
    "!{for} {timeLeadIn} [{about}] {bareClock} &({relativeDay} | [{dateLeadIn}] {weekday})", // by 5 today
    "{timeLeadIn} [{about}] ({clockIdiom} | {dottedClock}) &{numberEnd}", // by 5.30
    "{rangeFrom} {hour} &({for} {timeSpan})", // from 9 for 2 hours
    "&{hour 5-12} {bareClock} &([,] {dayWithPart})", // 8 tonight
  ],
  time: {
    "[{dayPartPhrase}] {clockTime}": {},
    "{in} [{about}] {timeSpan} [{later}] | {timeSpan} {later}": { isFromNow: true },
    "&{year} {dateShape via chrono} ~ t ~ {colonClock}": { isLiteralHour: true }, // 2027-03-05T14:30
  },
  /** What is a time right after a date. */
  timeAfterDate: [
    "({dottedClock} | {clockIdiom}) &{numberEnd}", // Friday 7.30
    "{bareClock} {rangeTo} {bareClock as end} &{numberEnd}", // Monday 11-4
    "{rangeFrom} {bareClock} {rangeTo} {bareClock as end} !({quantityUnit} | {timeUnit} | {month})",
    "[{timeLeadIn}] ({hour 1-12} [{spokenMinute}] | !{year} {compactClock}) &{end}", // tonight 8
    "{expectedClock} | {clearTime}",
  ],
} satisfies Record<string, RuleDefinition>;

export const DURATION_RULES = {
  anyHourUnit: "h | {hourUnit}",
  hours: [
    "{hours 0-999}",
    "{hours 0-99} ~ (. | ,) ~ (&{twoDigits} {hundredths 0-99} | {tenths 0-9})", // 1.5
    "[{hours 1-99} {and} | &{digits} {hours 1-99}] {fraction} [{of}]", // two and a half
  ],
  extraMinutes: "[{and}] {fraction} | [{and} | ,] {minutes 1-59} ({minuteUnit} | ~ m)",
  hundredMinutes: { "{hundred} [{minutes 1-99}] {minuteUnit}": { hundredMinutes: 1 } },
  timeSpan: [
    "{durationIdiom} | {hundredMinutes} | {minutes 0-9999} {minuteUnit}",
    "{hours} {anyHourUnit} [{extraMinutes}]", // 1h 30m, one hour and a half
    "{hours 0-99} {anyHourUnit} [{and}] {minutes 10-59} &{numberEnd}", // one hour thirty
    "{hours 0-99} ~ {anyHourUnit} ~ &{twoDigits} {minutes 0-59}", // 1h30
    "{minutes 5-120} ~ !{upperCase} m &{phraseEnd}", // 15m, but not "10m cable" or "3M"
  ],
  duration: "[{for}] [{about}] {timeSpan}",
} satisfies Record<string, RuleDefinition>;
