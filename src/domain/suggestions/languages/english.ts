import { ENGLISH_DOCUMENT_RULES } from "./english-document-rules";
import { ENGLISH_LOOK_ALIKE_RULES } from "./english-look-alike-rules";
import type { Language } from "./language";

export const ENGLISH: Language = {
  code: "en",
  months: `january|jan|janurary, february|feb|feburary, march|mar, april|apr, may, june|jun, july|jul,
    august|aug, september|sep|sept, october|oct, november|nov, december|dec`,
  weekdays: `sunday, monday, tuesday|tues|tue|tusday, wednesday|wed|weds|wensday|wendsday,
    thursday|thurs|thur|thu, friday|fri, saturday|saterday`,
  shortWeekdays: "sun, mon, tue|tues, wed|weds, thu|thur|thurs, fri, sat",
  habitualWeekdays: "sundays, mondays, tuesdays, wednesdays, thursdays, fridays, saturdays",
  relativeDays: "today tomorrow tonight",
  joinableWords: "at on by due",
  abbreviations:
    "mr mrs ms dr prof st rd ave ref approx appt dept inc ltd tel vs min mins hr hrs ch pp",
  numbers: {
    cardinals: `zero|oh, one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve,
      thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen`,
    tens: "twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety",
    joinTensAndUnit: (tens, unit) => [`${tens} ${unit}`],
    ordinalStems: `first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth,
      eleventh, twelfth, thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth,
      nineteenth, twentieth, twenty first, twenty second, twenty third, twenty fourth, twenty fifth,
      twenty sixth, twenty seventh, twenty eighth, twenty ninth, thirtieth, thirty first`,
    ordinalEndings: [""],
    suffixes: "st nd rd th",
  },
  lastAfternoonHour: 6,
  capitalizesNouns: false,
  isVerbLast: false,
  infinitiveEndings: [],
  phraseRules: {
    the: "the",
    of: "of",
    and: "and",
    in: "in | within",
    this: "this [coming] | the current | current",
    linkWord: `at | on | in | for | with | to | and | or | about | around | from | until | by | then | so | but
      | if | please | sharp | ish | this | next | every | is | it | i | we | that | because | before | after | no
      | not | actually | also | oh | works | instead | re | called | titled | named | starting | beginning`,
    today: `today | todays | later today | for the day
      | ([right | just] now | at (the moment | this time)) &{end}`,
    tomorrow: `tomorrow | tomorrows | tmrw | tmr | tmw | tomoz | tommorrow | tomorow | tommorow
      | tomorro | tomrrow | tomarrow | tommarow | tomorrw | tomoorow | tmrow
      | 2 ~ (moro | morrow) | (next | following) day`,
    dayAfterTomorrow: "day after {tomorrow} | overmorrow",
    dayWithPart: {
      "tonight | tonite | tonights": { dayOffset: 0, dayPart: "night" },
      "this [early | late] {dayPart}": { dayOffset: 0 },
      "next {dayPart}": { dayOffset: 1 },
    },
    dateLeadIn: "on | starting [on | from] | from | over | {endOfDay} [on]",
    deadlineLeadIn: `by | before | due [by | date] | until | till | til | no later than | not later than
      | on or before | deadline`,
    attributeLeadIn: "for",
    dayUnit: "day | days",
    weekUnit: "week | weeks | wk | wks",
    monthUnit: "month | months",
    yearUnit: "year | years | yr | yrs",
    weekend: "weekend",
    century: "twenty | two thousand [and]",
    next: "next | nxt | following | coming | upcoming",
    last: "last | final",
    endOf: "[at] [the] end of",
    endOfDay: "eod | cob | close of business",
    startOf: "[at] [the] (start | beginning) of | early",
    middleOf: "mid | [in] [the] middle of",
    later: "(from | after) [right] now | later | hence | [s] time",
    after: "from | after",
    before: "before | prior to | early | earlier | ahead of | beforehand",
    count: {
      "a | an": { count: 1 },
      "[a] (couple | pair) [of]": { count: 2 },
      "[a] few | several": { count: 3 },
    },
    // Text recognition separates the raised letters of "1st".
    monthDay: "{day 1-31} (st | nd | rd | th) &([of] {month})",
    dayOfMonth: `(on | by | for | until | before | due) [the] {ordinal day 1-31} &{phraseEnd}
      | the &{digits} {ordinal day 1-31} &{phraseEnd} | the {ordinal day 4-31} &{phraseEnd}
      | (on | by) the {day 1-31} &{numberEnd} | on {day 13-31} &({at} {number})
      | &{start} [the] &{digits} {ordinal day 1-31} &{end}
      | (on | by | due) &({digits} ~ (- | .) ~ {digits}) {looseDate} &{numberEnd}`,
    dateIdiom: {
      "next {anyWeekday}": { weekOffset: 1 },
      "{count} {habitualWeekday} {later}": { unitDays: 7, countsBase: true },
      "[this] (coming | upcoming) {anyWeekday}": {},
      "{anyWeekday} after next | ({weekday} | {relativeDay}) week | a week (on {weekday} | {relativeDay})":
        {
          count: 1,
          unitDays: 7,
        },
      "{in} the (next | coming) {dateSpan} | after {dateSpan} &{boundary}": {},
      "week after next": { weekOffset: 2 },
      "day after next": { dayOffset: 2 },
      "the day after [the] {singleDay}": { count: 1, unitDays: 1 },
      "the (day | night) before [the] {singleDay}": { count: 1, unitDays: 1, isSubtracted: true },
      "in {count} (fortnight | fortnights) [{later}]": { unitDays: 14 },
      "in {dateSpan} ['] {later}": {},
      "{count} (fortnight | fortnights) {later}": { unitDays: 14 },
      "&(mon | sat | &{capitalized} sun) !{upperCase} {shortWeekday} &({boundary} | {linkWord})":
        {},
      "at the {weekend}": { weekday: 6, includesToday: true },
      eow: { weekday: 5, includesToday: true },
      eom: { monthOffset: 0, nth: -1 },
      "(on | by) christmas [day] &{phraseEnd} | christmas day": { month: 12, day: 25 },
      "(on | by) (valentine's | valentines) [day] &{phraseEnd}": { month: 2, day: 14 },
      "(on | by) halloween &{phraseEnd}": { month: 10, day: 31 },
      "christmas eve": { month: 12, day: 24 },
      "new (year's | years) eve": { month: 12, day: 31 },
      "new (year's | years) day": { month: 1, day: 1 },
    },
    at: "at | @ | around",
    timeLeadIn:
      "by | from | for | before | after | until | till | about | starting [at] | later than",
    about:
      "about | around | approx | approximately | roughly | like | at least | exactly | another",
    clockWord: "o'clock | oclock | ish",
    meridiem: {
      "[in the] am | a m | ~ a &{wordEnd}": { meridiem: "am" },
      "[in the] pm | p m | pmish | ~ p &{wordEnd}": { meridiem: "pm" },
    },
    notMeridiem: "am i",
    notHour: "oh | one (of | point | time | go | another)",
    noon: "noon | midday | mid-day | noonish",
    midnight: "midnight | mid night",
    clockIdiom: {
      "half [past] {hour 1-12} | half past {clockBase}": { minutesAfter: 30 },
      "[a] quarter (past | after) {clockBase}": { minutesAfter: 15 },
      "[a] quarter (to | till | til | of | before) {clockBase}": { minutesBefore: 15 },
      "{minutesAfter 1-30} [{minuteUnit}] (past | after) {clockBase}": {},
      "{minutesBefore 1-30} {minuteUnit} (to | till | before) {clockBase}": {},
      "&(five | ten | twenty) {minutesBefore 5-25} to {clockBase}": {},
      "{minutesBefore 13-30} to &(noon | midnight) {clockBase}": {},
      "{hour 1-12} o {minute 1-9}": {},
    },
    clearTime:
      "&(half | [a] quarter | {number} [{minuteUnit}] past | {count 13-30} to (noon | midnight)) {clockIdiom} &{numberEnd}",
    clockTime: `[{at}] {clearTime} (sharp | ish | hours) | from {hour} &{end}
      | {dottedClock} &(train | bus | flight | ferry)`,
    time: { "after {timeSpan} &{end}": { isFromNow: true } },
    minuteSuffix: { "and a half": { minutesAfter: 30 } },
    morning: "morning | early hours [of the morning] | first thing",
    afternoon: "afternoon | arvo | lunchtime",
    evening: "evening | eve",
    night: "night | nite | nighttime | night time",
    dayPartLeadIn: "in the [early | late] | early | late | at",
    morningActivity: "breakfast | wake | alarm | get up | sunrise | school run | morning",
    eveningActivity: `dinner | supper | drinks | party | pub | movie | cinema | concert | bed | bedtime | evening
      | night`,
    rangeFrom: "from | between",
    rangeTo:
      "- | to | until | untill | till | til | through | thru | (but | and) before | &{hyphenated} | [,] {until}",
    until: `[and] [lasts | lasting | goes | going | runs] (until | till | til)
      | [and] [it] (ending | ends | [will] end | finishing | finishes) (at | by | around)`,
    for: "for | takes | lasting",
    hourUnit: "hour | hours | hr | hrs",
    minuteUnit: "minute | minutes | min | mins",
    hundred: "(a | one) hundred [and]",
    fraction: {
      "[a | one] half [a | an] | ½ | 1 / 2": { quarters: 2 },
      "[a | one] quarter [of an] | ¼ | 1 / 4": { quarters: 1 },
      "two (quarter | quarters) [of an]": { quarters: 2 },
      "three (quarter | quarters) [of an] | ¾ | 3 / 4": { quarters: 3 },
    },
    durationIdiom: {
      "(an | a) [whole | full | good] (hour | hr) [and {fraction} | and {minutes 1-59} {minuteUnit}]":
        {
          hours: 1,
        },
      "{hours 1-24} (more | free | full | whole) {hourUnit}": {},
      "{minutes 1-999} (more | free) {minuteUnit}": {},
      "[a] (couple | pair) [of] {hourUnit}": { hours: 2 },
      "([a] few | several) {hourUnit}": { hours: 3 },
      "a minute": { minutes: 1 },
      "[a] (couple | pair) [of] {minuteUnit}": { minutes: 2 },
      "[a] few {minuteUnit}": { minutes: 3 },
    },
    every: "every | each",
    habitualDay: "[on] !{weekday} {habitualWeekday}",
    recurrenceIdiom: {
      "every (other | second) {period}": { interval: 2 },
      "every (weekday | workday | (week | work | working | business) day) [{dayPart}] | [on] weekdays":
        {
          frequency: "weekdays",
        },
      "(every [day | week] | daily | weekly) [,] [from] (monday | mon) {rangeTo} (friday | fri)": {
        frequency: "weekdays",
      },
      "[on] mondays {rangeTo} fridays": { frequency: "weekdays" },
      "every fortnight": { frequency: "weekly", interval: 2 },
      "every quarter": { frequency: "monthly", interval: 3 },
      "once (a | per) {period}": {},
    },
    frequencyAdverb: {
      "daily | everyday | nightly": { frequency: "daily" },
      weekly: { frequency: "weekly" },
      "biweekly | bi weekly | fortnightly": { frequency: "weekly", interval: 2 },
      monthly: { frequency: "monthly" },
      quarterly: { frequency: "monthly", interval: 3 },
      "yearly | annually": { frequency: "yearly" },
    },
    // In "eggs from June every Friday", the month is a name.
    startMonthLeadIn: `(starting | starts | beginning | begins | commencing) [in | from] | as (of | from)
      | &{start} from | from !({month} ({every} | {habitualDay} | {frequencyAdverb}))`,
    urgent: `[it's | its | it is | this is] [very | really | super] (urgent | urgently) | asap | a s a p
      | as soon as (possible | i can | you can) | (high | highest | top) (priority | prio) | priority [:] high
      | immediately | right away | straight away | time (sensitive | critical)`,
    important: "[it's | its | it is | this is] [very | really | super] (important | critical)",
    negation:
      "not | non | no [need | longer] | isn't | isnt | nothing | never | (doesn't | don't) (need | have)",
    dateNegation: "not | instead of | rather than | except",
    negationFiller: `that | so | too | very | really | super | at all | to (do | be [done]) | it | this | needed
      | required | a | especially | particularly | exactly`,
    ...ENGLISH_LOOK_ALIKE_RULES,
    correction: `[no | oh] wait [no] | no | sorry | i mean | actually | make (that | it) | or rather
      | scratch that | (moved | rescheduled | postponed | changed) to`,
    moveVerb:
      "move | moved | reschedule | rescheduled | postpone | postponed | push | change | changed | shift",
  },
  documentRules: ENGLISH_DOCUMENT_RULES,
};
