import type { Language } from "./language";

/** The English words that show a number, day or month to be no date or time. */
export const ENGLISH_LOOK_ALIKE_RULES: Language["phraseRules"] = {
  numberLabel: `chapter | chapters | ch | page | pages | p | pp | pg | section | sections
    | problem | problems | question | questions | exercise | exercises | ex | lesson | unit
    | units | step | steps | verse | verses | slide | slides | figure | version | !{hyphenated} v
    | ios | android | python | node | size | sizes | room | rm | suite | apt | flat | gate
    | platform | level | floor | aisle | seat | seats | row | route | highway | number | # | ref
    | ext | season | episode | episodes | grade | grades | ages | age | aged | year | week | score
    | part | act | module | installment | instalment | (sort | zip | door | error) code | serial
    | iphone | bug | scored | rated | ratio | scale | $ | £ | €`,
  quantityUnit: `% | (€ | $ | £) !(~ {digits}) | ° | " | ~ (l | g | k | x) | kg | kgs | mg | ml
    | cl | km | cm | mm | lb | lbs | oz | gal | gb | mb | kwh | mph | ft | tsp | tbsp | inch
    | inches | mile | miles | cup | cups | pound | pounds | gallon | pint | litre | liter | litres
    | liters | kilo | kilos | dozen | percent | dollars | bucks | quid | euro | euros | eur | usd
    | gbp | people | persons | guests | times | degrees | stars | pages | reps | sets | points
    | volt | volts | each | per | tank | scale | ratio`,
  pairLabel: `ratio | genesis | exodus | psalm | psalms | proverbs | isaiah | jeremiah | acts
    | romans | corinthians | galatians | ephesians | philippians | hebrews | revelation`,
  pairUnit: "!{capitalized} mark | [mile | km] pace | scale | ratio | aspect | rating",
  scoreLabel: "got | rating | pain [is]",
  falsePair: [
    // This claims only the article, which leaves the fraction of "book the 5/8 ferry" a date.
    "(book | confirm | cancel | reschedule | attend | schedule) (the | {determiner}) &{commonFraction}",
    "(the | some | in | with) {commonFraction} &{undatedNoun}",
    "(to | at) {slashPair} {capitalized} &{capitalized} {streetWord}",
    "in {slashPair} (time | &{boundary})",
    "(buy | order) [a | an | some] {slashPair} &{undatedNoun}",
    "(read | study | memorize) &{capitalized} {word} {digits} ~ : ~ {numberCluster} !{meridiem}",
  ],
  // In French and Spanish, "a" is a preposition.
  determiner: "!{rangeTo} a | an | my | his | our | their | your",
  datedNoun: `flight | train | ticket | tickets | deadline | call | session | webinar | game
    | show | event | lunch | dinner | payment | release | launch`,
  streetWord: `street | st | road | rd | avenue | ave | lane | drive | boulevard | blvd | way
    | close | court | place | terrace | crescent | square`,
  honorific: "mr | mrs | ms | miss | dr | prof | aunt | auntie | uncle",
  namePrefix: "mr | mrs | ms | &{capitalized} (miss | dr)",
  // A weekday is capitalized in any case, so its capital letter is no sign of a title.
  mediaVerb: `(read | reread | watch | rewatch | stream | download | borrow | order
    | listen to) !{weekday}`,
  workNoun: "season | episode | episodes | dvd | soundtrack | trailer | lyrics | chords",
  eraNoun: "world | city | cities | youth | leaders | society | technology",
  productNoun: `ticket | tickets | subscription | membership | voucher | shirt | scarf | deals
    | menu | recipe | article | magazine | album | dvd | poster`,
  recordNoun: `notes | minutes | receipt | receipts | photos | pictures | email | invoice | letter
    | leftovers | recording | feedback | referral | statement | charge | message | voicemail`,
  pastPhrase: `[from | on] (yesterday [s] | last [{anyWeekday} | {dayPart} | {weekUnit}
    | {weekend}] [,] [{the}] [{calendarDate}]) [{clockTime}]
    | (since | dated | past | previous) [{the}] {singleDay} | day before yesterday
    | ((reply | respond) to | answer | (type | write) up | follow up on) {weekday} {possessive}
    | ((i | we | you | he | she | they) (got | bought | met | discussed | sent | ordered | took
    | had | made | missed | saw) | was due | arrived | happened | went) [on] [{the}] {singleDay}
    | (bought | purchased) [on] {calendarDate} | the {calendarDate} {recordNoun}
    | {recordNoun} from [{the}] ({singleDay} | {weekend}) !{dayRangeEnd}
    | how {weekday} (went | was)`,
  falseName: [
    `(black | tgi | freaky) (friday | fridays) | (cyber | manic | easter) monday
    | (ruby | shrove) tuesday | ash wednesday | maundy thursday | (palm | easter) sunday | usa today
    | !{start} &{capitalized} (good friday | blue monday | mail on sunday | psychology today)`,
    // read The Midnight Library, rent 28 Days Later
    `({mediaVerb} | buy | get | rent) (&{capitalized} the &{capitalized} {titleDay}
    | {count} &{capitalized} ({dayUnit} | {weekUnit} | {yearUnit}) later)`,
    "!{capitalized} for the &{capitalized} day", // Thought for the Day
    "on {ordinal day 1-31} (and | {ampersand}) !({singleDay} | {month} | i) &{capitalized}", // on 5th and Main
    // Edge of Tomorrow
    `!({start} | {endOf} | {startOf} | {dayPart}) {capitalized} !{capitalized} of
    &{capitalized} {relativeDay}`,
    // watch Friday the 13th, buy Saturday by Ian McEwan
    `(watch | rewatch | stream | read | buy) {weekday}
    (the {ordinal day 1-31} &{end} | by {capitalized} {capitalized} | on (netflix | dvd))`,
  ],
  ratioCue: "dilute | diluted | dilution | ratio | scale | model (kit | car | train | plane)",
  aspectCue: "crop | resize | aspect | format | screen | monitor | export",
  amountCue: `count &from | (a | the) number | (raise | lower | increase | reduce) the | dose
    | dosage`,
  pastEventCue: `pay [{word}] back | reimburse | thank !(you | u) | (complain | complaint) about
    | (apologize | apologise) for`,
  ago: "ago | late | overdue",
  falsePhrase: `urgent care | good (morning | afternoon | evening | night)
    | sunday (times | paper | roast | school | best)
    | (friday night lights | saturday night (live | fever)) | (today | tonight) (show | programme)
    | !{start} &{capitalized} the &{capitalized} day after tomorrow | tomorrow never
    | 60 &{capitalized} minutes | fourth of july !{phraseEnd} !{number}
    | midnight (blue | snack | oil) | high noon | {number} may (be | have | not | need)
    | [at] 7 (- 11 | eleven) | 9 / 11
    | next day (delivery | shipping | service | air | &{capitalized} !{phraseEnd})
    | a {weekday} (job | league | paper | driver) | (on a | some | any) {weekday}
    | (they | it | it's | is | are) (open | opens | closed) {habitualDay}
    | (buy | wear | iron) {determiner} {weekday} &{undatedNoun}
    | (give | ask | tell | lend | owe) {month} {count 1-31} &{word} !{phraseEnd}
    | (give | lend | owe) {month} {count 1-31} for
    | (text | email | send | show) (jan | april | may | june
    | august) {count 2-12} &{plural} &{undatedNoun} | some sun
    | (i | we | you | he | she | they | who | have | has | had | just) (sat | wed in)
    | {digits} ~ (a | p) !(~ m) | daily (mail | show | telegraph) | {number} a side | 1 ~ : ~ 1`,
};
