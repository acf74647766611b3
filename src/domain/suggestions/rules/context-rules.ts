import type { RuleDefinition } from "../grammar/fields";

/** What may follow a phrase that has other meanings. */
const ENDING_RULES = {
  wordEnd: [
    "{boundary}",
    "!{hyphenated} ({linkWord} | {relativeDay} | {weekday} | {urgent} | {actionVerb})",
  ],
  phraseEnd: "{wordEnd} | {number} ({timeUnit} | ~ :) | {at} {number}",
  numberEnd: "!{quantityUnit} !{timeUnit} !{month} !(~ (- | /) ~ {digits}) {phraseEnd}",
  address: "[{word}] [{word}] {streetWord}",
  hourEnd: "!(~ (/ | %)) !{address} {numberEnd}",
} satisfies Record<string, RuleDefinition>;

/** A context phrase claims its words, so that no date, time or duration is read in them. */
export const CONTEXT_RULES = {
  ...ENDING_RULES,
  clusterPart: "~ (. | , | / | - | :) ~ {digits}",
  numberCluster: "{number} [{clusterPart} [{clusterPart} [{clusterPart}]]]", // 2.10.3
  numericDate: "{digits} {clusterPart} {joinedSeparator} ~ {year}",
  numberRange: "!{numericDate} {numberCluster} [({rangeTo} | {and}) {numberCluster}]",
  smallFraction: "{count 1-3} ~ / ~ {count 2-8}",
  falseNumber: [
    "{numberLabel} [. | : | #] !{digitalClock} {numberRange} !{timeUnit} !({month} !{number})", // pages 5-10
    "!{clearTime} {numberRange} {quantityUnit}", // 1/2 kg
    "{digits} {digits} {digits} {digits} [{digits}]", // a phone number
    "!{start} {smallFraction} {of}", // 3/4 of the class
    "{actionVerb} {smallFraction} &{word} !{phraseEnd}", // buy 3/4 plywood
    "1 ~ / ~ (2 | 4) !{capitalized} !{phraseEnd}", // 1/2 chicken
    "{for} {count 2-12} &{dayWithPart}", // a table for 6 tonight
  ],
  falseDuration: [
    "24 ~ / ~ 7 | (24 | 48 | 72) {anyHourUnit} [/ {digits}] !{later}", // 24h pharmacy
    "{hours 12-99} {hyphenated} {hourUnit}", // 12-hour cream
    "{every} {timeSpan} | {timeSpan} ({ago} | {before} &{boundary})",
  ],
  titleDay: "{relativeDay} | {weekday} | {habitualDay} | {namedClock}",
  falseName: [
    "{namePrefix} ({calendarDate} | &{capitalized} ({singleDay} | {repeatWeekday} | {month}))", // Mrs May
    "{mediaVerb} &{capitalized} {titleDay} !({boundary} | {dayPart} | {time} | {duration})", // read Tuesdays with Morrie
    "!{start} {capitalized} &{capitalized} ({weekday} | {relativeDay}) {productNoun}", // Taco Tuesday menu
    "{digits} {month} &{capitalized} {streetWord} &{phraseEnd} !{of}", // 10 March Road
  ],
  falseDate: [
    "{pastPhrase} | {dateSpan} {ago}",
    "{recordNoun} {of} [{the}] ({singleDay} | {weekend}) !{rangeTo}", // la facture du 5 mars
    "({the} | {of}) !{dotted} !{weekday} {shortWeekday} &{end}", // the sun
    "{for} {dateSpan} !({later} | {after} {relativeDay})", // for 3 days from Monday
    "{dateNegation} [{dateLeadIn}] [{the}] {singleDay}", // not on Monday
    "{recurrence} [,] {dateNegation} [{dateLeadIn}] [{the}] ({repeatWeekday} | {weekend})", // daily except Sunday
  ],
  notUrgent: [
    "({urgent} | {important}) {negation} &{boundary}", // eilt nicht
    "{negation} [{negationFiller}] [{negationFiller}] [{negationFiller}] ({urgent} | {important})",
  ],
  context: {
    "[{attributeLeadIn}] [{the}] {falsePhrase} | {falseNumber} | {falseDuration} | {falseDate}": {},
    "{falseName}": {},
    "{notUrgent}": { isNotUrgent: true },
    "{startMonth}": { day: 1, isStartMonth: true },
    // These give no value either, but they decide what "at 7" means.
    "{dayPartPhrase}": {},
    "{morningActivity}": { likelyMeridiem: "am" },
    "{eveningActivity}": { likelyMeridiem: "pm" },
  },
} satisfies Record<string, RuleDefinition>;
