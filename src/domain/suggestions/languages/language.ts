import type { CueName, RuleDefinition } from "../grammar/fields";
import type { SharedRuleName } from "../rules/shared-rules";

/** Words that the templates in rules/ combine into phrases. */
type PhraseRuleName =
  // Function words
  | "the"
  | "of"
  | "and"
  | "in"
  | "this"
  /** A word that may follow a phrase that could also be something else: "at 5 with Ana". */
  | "linkWord"
  // Dates
  | "today"
  | "tomorrow"
  | "dayAfterTomorrow"
  /** A day together with a part of it: "tonight". */
  | "dayWithPart"
  | "dateLeadIn"
  | "deadlineLeadIn"
  /** Ties a date to a noun, which makes it less likely to be the due date: "the party on Sunday". */
  | "attributeLeadIn"
  | "dayUnit"
  | "weekUnit"
  | "monthUnit"
  | "yearUnit"
  | "weekend"
  /** The spoken start of a year: "two thousand". */
  | "century"
  | "next"
  | "last"
  | "endOf"
  | "startOf"
  | "middleOf"
  | "later"
  | "after"
  | "before"
  | "count"
  /** A date that is complete only with its lead-in: "on the 1st". */
  | "dayOfMonth"
  | "dateIdiom"
  // Times
  | "at"
  | "timeLeadIn"
  | "about"
  | "clockWord"
  | "meridiem"
  | "notMeridiem"
  | "notHour"
  | "noon"
  | "midnight"
  | "clockIdiom"
  | "minuteSuffix"
  | "morning"
  | "afternoon"
  | "evening"
  | "night"
  | "dayPartLeadIn"
  | "dayPartPhrase"
  /** Activities that tell whether "at 7" is in the morning or the evening. */
  | "morningActivity"
  | "eveningActivity"
  | "rangeFrom"
  | "rangeTo"
  /** Starts the end of a range that stands apart from its start: "ending at". */
  | "until"
  // Durations
  | "for"
  | "hourUnit"
  | "minuteUnit"
  | "hundred"
  | "fraction"
  | "durationIdiom"
  // Repeats and priority
  | "every"
  /** A weekday that means every week: "on Fridays". */
  | "habitualDay"
  | "recurrenceIdiom"
  | "frequencyAdverb"
  /** Precedes the month in which a repeat starts: "starting in". */
  | "startMonthLeadIn"
  | "urgent"
  /** Means "urgent" only when no noun follows: "important". */
  | "important"
  | "negation"
  | "negationFiller"
  /** Rules out the date after it: "instead of". */
  | "dateNegation"
  // Look-alikes
  /** Labels a number as something other than a date: "chapter". */
  | "numberLabel"
  | "quantityUnit"
  /** Labels two numbers with "/" or ":" as a ratio or verse: "psalm". */
  | "pairLabel"
  /** Does the same after them: "pace". */
  | "pairUnit"
  /** Precedes a mark out of 10 or 20: "got". */
  | "scoreLabel"
  /** An indefinite article or a possessive: "a", "my". */
  | "determiner"
  /** A noun that a date can qualify, besides an `eventWord`: "flight". */
  | "datedNoun"
  | "streetWord"
  /** Makes the next word part of a name: "Mrs", "rue du". */
  | "namePrefix"
  | "honorific"
  /** A capitalized day after it starts the title of a work: "watch". */
  | "mediaVerb"
  /** A kind of work, which its title may follow: "episode". */
  | "workNoun"
  /** With it, "of today" and "of tomorrow" mean an era: "world". */
  | "eraNoun"
  /** Shows that the capitalized words before it are one name: "subscription". */
  | "productNoun"
  /** A record of something past, whose date is no due date: "invoice". */
  | "recordNoun"
  | "pastPhrase"
  | "ago"
  | CueName
  /** Any other words that hold a date, time, duration or priority word and mean none of them. */
  | "falsePhrase"
  /** Stands between a date or time and the one that replaces it: "no wait". */
  | "correction"
  /** With it, "from Monday to Friday" means Friday: "reschedule". */
  | "moveVerb";

/** Words that tell the parts of a document or of a spoken list apart. */
type DocumentRuleName =
  /** Precedes a date that describes the document: "Statement date". */
  | "referenceLabel"
  | "deadlineCue"
  | "openingHoursCue"
  | "pastTense"
  /** Marks a sentence that informs and asks for nothing: "takes effect". */
  | "noActionCue"
  /** Marks a shop receipt, on which only a deadline is a task. */
  | "receiptCue"
  | "greeting"
  | "closing"
  | "actionHeading"
  /** A label of a field or column that says nothing about the task: "Date", "Owner". */
  | "fieldLabel"
  | "paymentWord"
  | "eventWord"
  /** Refers to the previous sentence: "This has been booked". */
  | "pronoun"
  | "actionVerb"
  /** A verb that cannot be a noun there, so it starts a task without any separator. */
  | "clearVerb"
  /** Follows a name in the minutes of a meeting: "Ana to book the hall". */
  | "assignment"
  /** Starts a dependent clause: "if", "because". */
  | "subordinator"
  /** Introduces a task: "remind me to". */
  | "taskOpener"
  | "filler"
  /** Always starts the next task of a spoken list: "and then". */
  | "taskSeparator"
  /** A title neither ends with it, nor does a line that ends with it end its sentence. */
  | "functionWord"
  /** Starts a request that is a task even without a date: "please bring". */
  | "request"
  /** Stands between an event and its date: "is". */
  | "copula"
  /** Says only that something takes place: "will be held". */
  | "schedulingVerb";

export type RuleName = PhraseRuleName | DocumentRuleName;

/**
 * The words of one language. In a table, commas separate the entries and "|" the spellings of one
 * entry. Rules are templates (see docs/phrases.md) that add to the English or shared rule
 * of the same name.
 */
export type Language = {
  /** ISO 639-1. */
  code: string;
  /** A table from January, with the full name first. */
  months: string;
  /** A table from Sunday, with the full name first. */
  weekdays: string;
  /** A table from Sunday of forms that need support from their context: "sun", "Do". */
  shortWeekdays: string;
  /** A table from Sunday of forms that mean every week: "Fridays". */
  habitualWeekdays: string;
  /** The words for today and tomorrow, whose misspellings are repaired. */
  relativeDays: string;
  /** Words that text recognition may join to the name of a day or month: "byFriday". */
  joinableWords: string;
  /** Other words whose dot does not end a sentence. */
  abbreviations: string;
  numbers: {
    /** A table from 0. */
    cardinals: string;
    /** A table from 20 to 90. */
    tens: string;
    joinTensAndUnit: (tens: string, unit: string) => string[];
    /** A table from 1. */
    ordinalStems: string;
    ordinalEndings: string[];
    /** What follows the digits of an ordinal. */
    suffixes: string;
  };
  /** Without other signs, the hours from 1 to this one are in the afternoon. */
  lastAfternoonHour: number;
  /** Whether a capital letter says nothing about a word being a name. */
  capitalizesNouns: boolean;
  /** Whether the verb of a task comes last: "Milch kaufen". */
  isVerbLast: boolean;
  /** Recognizes verbs that `actionVerb` does not list. */
  infinitiveEndings: string[];
  phraseRules: Partial<Record<PhraseRuleName | SharedRuleName, RuleDefinition>>;
  documentRules: Record<DocumentRuleName, string>;
};
