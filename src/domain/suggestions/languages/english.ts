import type { Language } from "./language";

export const ENGLISH: Language = {
  code: "en",
  months: `january|jan, february|feb|febuary, march|mar, april|apr, may, june|jun, july|jul,
    august|aug, september|sep|sept, october|oct, november|nov, december|dec`,
  weekdays: `sunday, monday, tuesday|tues|tue|tusday, wednesday|wed|weds|wensday|wendsday|wednsday,
    thursday|thurs|thur|thu|thurday, friday|fri, saturday|saterday|satuday`,
  shortWeekdays: "sun, mon, tue|tues, wed|weds, thu|thur|thurs, fri, sat",
  habitualWeekdays: "sundays, mondays, tuesdays, wednesdays, thursdays, fridays, saturdays",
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
      | not | actually | also | oh | works | instead | re | called | titled | named`,
    today: `today | todays | later today | eod | cob | close of business | for the day
      | ([right | just] now | at (the moment | this time)) &{end}`,
    tomorrow: `tomorrow | tomorrows | tmrw | tmr | tmw | tomoz | tommorrow | tomorow | tommorow
      | tomorro | tomrrow | 2 ~ (moro | morrow) | (next | following) day`,
    dayAfterTomorrow: "day after {tomorrow} | overmorrow",
    dayWithPart: {
      "tonight | tonite | tonights": { dayOffset: 0, dayPart: "night" },
      "this [early | late] {dayPart}": { dayOffset: 0 },
      "next {dayPart}": { dayOffset: 1 },
    },
    dateLeadIn: "on | starting [on | from] | from | over | (eod | cob | end of day) [on]",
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
    startOf: "[at] [the] (start | beginning) of | early",
    later: "from now | later | hence | [s] time",
    after: "from | after",
    before: "before | prior to | early | earlier | ahead of | beforehand",
    count: {
      "a | an": { count: 1 },
      "[a] (couple | pair) [of]": { count: 2 },
      "[a] few": { count: 3 },
    },
    dayOfMonth: `(on | by | for | until | before | due) [the] {ordinal day 1-31} &{phraseEnd}
      | the &{digits} {ordinal day 1-31} &{phraseEnd} | the {ordinal day 4-31} &{phraseEnd}
      | (on | by) the {day 1-31} &{numberEnd} | &{start} [the] &{digits} {ordinal day 1-31} &{end}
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
      "in {count} (fortnight | fortnights) [{later}]": { unitDays: 14 },
      "in {dateSpan} ['] {later}": {},
      "{count} (fortnight | fortnights) {later}": { unitDays: 14 },
      "&(mon | sat | &{capitalized} sun) !{upperCase} {shortWeekday} &({boundary} | {linkWord})":
        {},
      "at the {weekend}": { weekday: 6, includesToday: true },
      eow: { weekday: 5, includesToday: true },
      eom: { monthOffset: 0, nth: -1 },
      "(on | by) christmas [day] &{phraseEnd} | christmas day": { month: 12, day: 25 },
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
      "{hour 1-12} o {minute 1-9}": {},
    },
    clearTime:
      "&(half | [a] quarter | {number} [{minuteUnit}] past | twenty to (noon | midnight)) {clockIdiom} &{numberEnd}",
    clockTime: "[{at}] {clearTime} (sharp | ish | hours)",
    minuteSuffix: { "and a half": { minutesAfter: 30 } },
    morning: "morning | early hours [of the morning] | first thing",
    afternoon: "afternoon | arvo | lunchtime",
    evening: "evening | eve",
    night: "night | nite",
    dayPartLeadIn: "in the [early | late] | early | late | at",
    morningActivity: "breakfast | wake | alarm | get up | sunrise | school run | morning",
    eveningActivity: `dinner | supper | drinks | party | pub | movie | cinema | concert | bed | bedtime | evening
      | night`,
    rangeFrom: "from | between",
    rangeTo:
      "- | to | until | untill | till | til | through | thru | (but | and) before | &{hyphenated}",
    for: "for | takes | lasting",
    hourUnit: "hour | hours | hr | hrs",
    minuteUnit: "minute | minutes | min | mins",
    fraction: {
      "[a | one] half [a | an] | ½ | 1 / 2": { quarters: 2 },
      "[a | one] quarter [of an] | ¼ | 1 / 4": { quarters: 1 },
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
      "[a] few {hourUnit}": { hours: 3 },
      "a minute": { minutes: 1 },
      "[a] (couple | pair) [of] {minuteUnit}": { minutes: 2 },
      "[a] few {minuteUnit}": { minutes: 3 },
    },
    every: "every | each",
    recurrenceIdiom: {
      "every (other | second) {period}": { interval: 2 },
      "every (weekday | workday | (week | work | working | business) day) [{dayPart}] | [on] weekdays":
        {
          frequency: "weekdays",
        },
      "every (monday | mon) {rangeTo} (friday | fri)": { frequency: "weekdays" },
      "every fortnight": { frequency: "weekly", interval: 2 },
      "every quarter": { frequency: "monthly", interval: 3 },
      "once (a | per) {period}": {},
      "[on] !{weekday} {habitualWeekday} [{dayPart}]": { frequency: "weekly" },
    },
    frequencyAdverb: {
      "daily | everyday | nightly": { frequency: "daily" },
      weekly: { frequency: "weekly" },
      "biweekly | bi weekly | fortnightly": { frequency: "weekly", interval: 2 },
      monthly: { frequency: "monthly" },
      quarterly: { frequency: "monthly", interval: 3 },
      "yearly | annually": { frequency: "yearly" },
    },
    urgent: `[it's | its | it is | this is] [very | really | super] (urgent | urgently) | asap | a s a p
      | as soon as (possible | i can | you can) | (high | highest | top) (priority | prio) | priority [:] high
      | immediately | right away | straight away | time (sensitive | critical)`,
    important: "[it's | its | it is | this is] [very | really | super] (important | critical)",
    negation:
      "not | non | no [need | longer] | isn't | isnt | nothing | never | (doesn't | don't) (need | have)",
    dateNegation: "not | instead of | rather than | except",
    negationFiller: `that | so | too | very | really | super | at all | to (do | be [done]) | it | this | needed
      | required | a | especially | particularly | exactly`,
    numberLabel: `chapter | chapters | ch | page | pages | p | pp | pg | section | sections | problem | problems
      | question | questions | exercise | exercises | ex | lesson | unit | units | step | steps | verse | verses
      | slide | slides | figure | version | v | ios | android | python | node | size | sizes | room | rm | suite
      | apt | flat | gate | platform | level | floor | aisle | seat | seats | row | route | highway | number | #
      | ref | ext | season | episode | episodes | grade | grades | ages | age | aged | year | week | score
      | scored | rated | ratio | scale | $ | £ | €`,
    quantityUnit: `% | (€ | $ | £) !(~ {digits}) | ° | " | ~ (l | g | k | x) | kg | kgs | mg | ml | cl | km | cm | mm | lb | lbs
      | oz | gal | gb | mb | kwh | mph | ft | tsp | tbsp | inch | inches | mile | miles | cup | cups | pound
      | pounds | gallon | pint | litre | liter | litres | liters | kilo | kilos | dozen | percent | dollars
      | bucks | quid | euro | euros | eur | usd | gbp | people | persons | guests | times | degrees | stars
      | pages | reps | sets | each | per | tank | scale | ratio`,
    streetWord: `street | st | road | rd | avenue | ave | lane | drive | boulevard | blvd | way | close | court
      | place | terrace | crescent | square`,
    honorific: "mr | mrs | ms | miss | dr | prof | aunt | auntie | uncle",
    namePrefix: "mr | mrs | ms | miss | dr | black | cyber | ruby | tgi | manic | usa | freaky",
    pastPhrase: `[from | on] (yesterday [s] | last [{anyWeekday} | {dayPart} | {weekUnit}
      | {weekend}] [,] [{the}] [{calendarDate}]) [{clockTime}]
      | (since | dated | past | previous) [{the}] {singleDay} | day before yesterday
      | ((i | we | you | he | she | they) (got | bought | met | discussed | sent
      | ordered | took | had | made) | was due | arrived | happened) [on] [{the}] {singleDay}
      | (notes | minutes | receipt | receipts | photos | pictures | email | invoice
      | letter | leftovers | recording | feedback | referral) (from | of) [{the}] {singleDay} !{rangeTo}`,
    ago: "ago | late | overdue",
    falsePhrase: `urgent care | good (morning | afternoon | evening | night)
      | sunday (times | paper | roast | school | best) | (friday night lights | saturday night (live | fever))
      | (today | tonight) (show | programme) | !{start} &{capitalized} the &{capitalized} day after tomorrow
      | tomorrow never | 60 &{capitalized} minutes | fourth of july !{phraseEnd} !{number}
      | midnight (blue | snack | oil) | high noon | {number} may (be | have | not | need) | 7 - 11 | 9 / 11
      | (read | study | memorize) &{capitalized} {word} {digits} ~ : ~ {numberCluster} !{meridiem} | some sun
      | {digits} ~ (a | p) !(~ m) | daily (mail | show | telegraph) | {number} a side | 1 ~ : ~ 1`,
    correction: `[no | oh] wait [no] | no | sorry | i mean | actually | make (that | it) | or rather
      | scratch that | (moved | rescheduled | postponed | changed) to`,
    moveVerb:
      "move | moved | reschedule | rescheduled | postpone | postponed | push | change | changed | shift",
  },
  documentRules: {
    referenceLabel: `(statement | invoice | bill | billing | issue | order | letter | notice
      | print | document | purchase | transaction | effective | reading | tax | report) date
      | date of (birth | issue | invoice | letter | service | notice | purchase) | dob | born | dated | issued
      | printed | published | posted | updated | revised | received | generated | period | valid from | as of
      | as at | effective [from] | founded | established | term dates | cover (starts | runs)`,
    deadlineCue: `due | deadline | by | before | no later than | expires | expire | expiry | expiration | closes
      | closing date | last day | payable | within | rsvp | renew | return | submit`,
    openingHoursCue: `(opening | office | business | store | shop | surgery | clinic | library
      | visiting | lobby) (hours | times) | hours : | open !(house | day | evening | mic | morning | the | a | an)
      | closed | customer (care | service) | m [-] f | helpline | hotline | reception`,
    pastTense: `was | were | had | held !(on | in | at) | took | came | went | raised | won | joined | attended
      | placed | finished | ended | began | started | opened | received | sent | made | paid | thank | thanks
      | last | ago | since`,
    noActionCue: `no (further action | action | payment) | (do not | don't) need to
      | nothing (further | to pay | to do) | ingredients | next (statement | bill | [meter] reading)
      | for (your records | information only) | (takes | take | comes into) effect | paid in full
      | (has been | is) (cancelled | canceled) | (tax | financial) year
      | (runs | valid | covered) (from | until | through) | (will | to) (increase | rise | change)`,
    receiptCue: "subtotal | cashier | change due | for shopping",
    greeting: "dear | to whom it may concern | (hi | hello) [{word}] [{word}] [,] &{end}",
    closing: `yours (sincerely | faithfully | truly) | sincerely | see you | [kind | warm | best] regards
      | [with] best wishes | thank you for (shopping | your (purchase | order | business | payment | visit))`,
    actionHeading: `to do | todo | to dos | todos | tasks | task list | action | actions | action (items | points)
      | next steps | checklist | check list | follow ups | reminders | errands | chores | homework | jobs
      | shopping | groceries | what you need to do | packing list | don't forget`,
    fieldLabel: `date | dates | time | when | day | owner | who | action | task | item | due | status | deadline
      | tbd | tbc | tba | location | where | venue | starts | start | by | what | notes | re | subject | none
      | from | important | arrival | assignment | event | description | activity | details`,
    paymentWord:
      "pay | payment | amount | balance | total | bill | invoice | payable | paid | minimum",
    eventWord: `appointment | meeting | visit | trip | interview | exam | test | hearing | inspection | concert
      | party | wedding | birthday | delivery | reservation | booking | conference | workshop | class | clinic
      | summons | checkup`,
    pronoun: "this | it | these | they | them | that | him",
    actionVerb: `call | phone | ring | text | email | message | reply | respond | contact | ask | tell | remind
      | invite | thank | buy | get | grab | order | pick | collect | fetch | drop | take | bring | return | send
      | post | mail | ship | deliver | pay | transfer | deposit | renew | cancel | book | schedule | reschedule
      | reserve | confirm | register | sign | apply | submit | file | fill | complete | finish | start | write
      | draft | read | review | check | update | print | scan | upload | prepare | prep | plan | organize
      | organise | arrange | sort | tidy | clean | wash | vacuum | hoover | iron | mow | water | feed | walk
      | cook | bake | make | defrost | empty | put | pack | unpack | wrap | fix | repair | replace | change
      | install | paint | charge | descale | go | see | meet | visit | drive | study | practice | practise
      | revise | do | find | look | chase | follow | set | back | refill | move | hang | sell | donate | give
      | share | research | talk | speak | watch | hand | attend | top | fold | sweep | trim | measure | download
      | forward | clear | throw | swap | redirect | notify | provide`,
    clearVerb: `buy | pay | send | renew | cancel | submit | collect | pick up | drop off
      | (call | ring | text | email) !{phraseEnd} | {actionVerb} (the | my | a | some)`,
    assignment: "(to | will | should | : | -) {actionVerb}",
    subordinator: "if | that | because | when | whether | so | say | says | said | what",
    taskOpener: `remind me (to | about | that)
      | (don't | dont | do not | [i | we] (mustn't | must not | can't)) (let me forget | forget) [to | about]
      | remember to | be sure to | [i | we | i'll | you | you'll | you will] [also | still | really] (need
      | have | want) to | (i | we | you) [also] (must | should) [really | probably]
      | [i've | we've | i | we] (got to | gotta) | make sure (to | i | you) | [can you | could you] please
      | kindly | we (ask | request) that you | (i | we) [also] (have | need) | (i've | we've) got | we're out of
      | there's | there will be | i'd like to`,
    filler: `uh | um | er | erm | oh | ok | okay | right | so | well | yeah | [{number} things] first
      | let me (think | see) | let's see | at some point | hey | alright | and | also | then | finally`,
    taskSeparator: `[and] then | [and] also | oh and | and oh | [and] after that | [and] (finally | lastly)
      | [and] plus | [and] (second | third | fourth) &({the} | {taskOpener} | {actionVerb} | i | we)
      | [and] (secondly | thirdly) | [and] what else | one more thing | another thing | and afterwards`,
    functionWord: `the | a | an | of | to | for | by | on | at | in | and | or | with | from | your | our | is
      | are | be | will | than | before | until | that | which | has | been | must | between | its | their | i
      | we | my`,
    schedulingVerb: `[will be | is | are | has been | have been | is being] (held | scheduled
      | booked | planned | arranged | set) | [will] (take | takes) place | (is | are) due | will be
      | (starts | begins | starting | beginning)`,
  },
};
