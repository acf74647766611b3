import type { Language } from "./language";

/** English is the base that every other language adds to, so its document words have their own file. */
export const ENGLISH_DOCUMENT_RULES: Language["documentRules"] = {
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
    | last | ago | since | ordered | promised | charged`,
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
    "pay | payment | amount | balance | total | bill | invoice | statement | payable | paid | minimum",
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
    | kindly | [please] note that | we (ask | request) that you | (i | we) [also] (have | need) | (i've | we've) got | we're out of
    | there's | there will be | i'd like to`,
  filler: `uh | um | er | erm | oh | ok | okay | right | so | well | yeah | [{number} things] first
    | let me (think | see) | let's see | at some point | hey | alright | and | also | then | finally`,
  taskSeparator: `[and] then | [and] also | oh and | and oh | [and] after that | [and] (finally | lastly)
    | [and] plus | [and] (second | third | fourth) &({the} | {taskOpener} | {actionVerb} | {capitalized} | i | we)
    | [and] (secondly | thirdly) | [and] what else | one more thing | another thing | and afterwards
    | and [uh | um] &({word} (needs | has (to | a | an)))`,
  functionWord: `the | a | an | of | to | for | by | on | at | in | and | or | with | from | your | our | is
    | are | be | will | than | before | until | that | which | has | been | must | between | its | their | i
    | we | my`,
  request: `(please [remember to | make sure you] | remember to | (don't | do not) forget to)
    (bring | pack | sign | return | complete | fill (in | out) | submit | send [in] | label)
    !({pronoun} | {word} (if | when))`,
  copula: "is | are | falls",
  schedulingVerb: `(will be | is | are | s | has been | have been | is being) (held | scheduled
    | booked | planned | arranged | set) !([in] for (a | an | your | its | his | her) | to | up)
    | [will] (take | takes) place | (is | are) due | tbd | tbc | tba
    | (will be | [will] (start | begin) | starts | begins | starting | beginning) &({date} | {time})`,
};
