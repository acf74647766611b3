import type { RuleDefinition } from "../grammar/fields";

/** What may follow a phrase that has other meanings. */
const ENDING_RULES = {
  wordEnd: [
    "{boundary}",
    "!{hyphenated} ({linkWord} | {relativeDay} | {weekday} | {urgent} | {actionVerb})",
  ],
  phraseEnd: "{wordEnd} | {number} ({timeUnit} | ~ :) | {at} {number}",
  numberEnd: "!{quantityUnit} !{timeUnit} !{month} !(~ (- | /) ~ {digits}) {phraseEnd}",
  clauseEnd: "{boundary} | {and}",
  address: "[{word}] [{word}] {streetWord}",
  hourEnd: "!(~ (/ | %)) !{address} {numberEnd}",
} satisfies Record<string, RuleDefinition>;

/** Fractions, ratios, scores and verses, which have the form of "3/4" or "16:10". */
const PAIR_RULES = {
  slashPair: "!{leadingZero} {digits} ~ / ~ !{leadingZero} {digits}",
  numberPair: "({slashPair} | !{leadingZero} {digits} ~ : ~ {numberCluster}) !{timeUnit}",
  smallFraction: "{count 1-3} ~ / ~ {count 2-8}",
  /** The fractions in which sizes and amounts are given. */
  commonFraction: `&{slashPair} (1 / 2 | (1 | 2) / 3 | (1 | 3) / 4 | (1 | 3 | 5 | 7) / (8 | 16)
    | (9 | 11) / 16) !([{of}] [{determiner}] {timeUnit})`,
  score: "&{slashPair} ({count 1-10} / 10 | {count 1-20} / 20)",
  datedNoun: "{eventWord} | {dayPart}",
  undatedNoun: "!{phraseEnd} !{the} !{datedNoun} {word}",
  falsePair: [
    "{pairLabel} [{of} | :] {numberPair}", // Psalm 23:10
    "{numberPair} {pairUnit}", // 8:30 pace
    "[{of} | {for}] {slashPair} &{plural} ({monthUnit} | {yearUnit})", // 3/6 months
    "!{start} {smallFraction} {of}", // 3/4 of the class
    "{actionVerb} ({smallFraction} | {commonFraction}) &{word} !{phraseEnd}", // buy 3/4 plywood
    "1 ~ / ~ (2 | 4) !{capitalized} !{phraseEnd}", // 1/2 chicken
    "{determiner} {commonFraction} !{datedNoun}", // my 7/16 wrench
    "{scoreLabel} {score} | {determiner} {score} &{phraseEnd}", // got 9/10
  ],
} satisfies Record<string, RuleDefinition>;

/** A context phrase claims its words, so that no date, time or duration is read in them. */
export const CONTEXT_RULES = {
  ...ENDING_RULES,
  ...PAIR_RULES,
  clusterPart: "~ (. | , | / | - | :) ~ {digits}",
  numberCluster: "{number} [{clusterPart} [{clusterPart} [{clusterPart}]]]", // 2.10.3
  numericDate: "{digits} {clusterPart} {joinedSeparator} ~ {year}",
  numberRange: "!{numericDate} {numberCluster} [({rangeTo} | {and}) {numberCluster}]",
  falseNumber: [
    "{falsePair}",
    "{numberLabel} [. | : | #] !{digitalClock} {numberRange} !{timeUnit} !({month} !{number})", // pages 5-10
    "!{clearTime} {numberRange} {quantityUnit}", // 1/2 kg
    "{digits} {digits} {digits} {digits} [{digits}]", // a phone number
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
    "{mediaVerb} &{capitalized} {titleDay} !({boundary} | {determiner} | {dayPart} | {time} | {duration})", // read Tuesdays with Morrie
    "!{start} {capitalized} &{capitalized} ({weekday} | {relativeDay}) {productNoun}", // Taco Tuesday menu
    "{digits} ({month} | {weekday}) &{capitalized} {streetWord} &{phraseEnd} !{of}", // 10 March Road
    "{workNoun} [{number}] {of} &{capitalized} {titleDay}", // season 2 of Wednesday
  ],
  dayRangeEnd: "{rangeTo} [{the}] ({number} | {anyWeekday} | {relativeDay} | {month} | {next})",
  falseDate: [
    "{pastPhrase} | {dateSpan} {ago}",
    "{eraNoun} {of} ({today} | {tomorrow})", // the world of tomorrow
    "{recordNoun} {of} [{the}] ({singleDay} | {weekend}) !{dayRangeEnd}", // la facture du 5 mars
    "({the} | {of}) !{dotted} !{weekday} {shortWeekday} &{end}", // the sun
    "{for} {dateSpan} !({later} | {after} {relativeDay})", // for 3 days from Monday
    "{dateNegation} [{dateLeadIn}] [{the}] {singleDay}", // not on Monday
    "{recurrence} [,] {dateNegation} [{dateLeadIn}] [{the}] ({repeatWeekday} | {weekend})", // daily except Sunday
  ],
  /** A date or time that is a look-alike if its `cue` is near and no other date or time is. */
  ambiguousPhrase: {
    "[{word}] 1 ~ (: | /) ~ {digits}": { cue: "ratioCue" },
    "{rangeFrom} {digits} ({rangeTo} | {and}) {digits}": { cue: "amountCue" },
    "[{timeLeadIn}] (16 : 10 | (16 | 21) / 9)": { cue: "aspectCue" },
    "({attributeLeadIn} | {for}) [{the}] ({weekday} | {weekend}) [{dayPart}] | {weekday} {possessive}":
      {
        cue: "pastEventCue",
      },
  },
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
