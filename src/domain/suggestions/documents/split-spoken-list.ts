import { isVerbAt, listContentWords, mapTokensToPhrases, skipRules } from "./words";
import {
  hasRuleAt,
  matchRuleAt,
  type Passage,
  type PhraseMatch,
  splitPassage,
} from "../phrases/passage";

/** How far ahead to look for the date or the verb of the next task. */
const LOOKAHEAD_TOKEN_COUNT = 12;
/** An opener this long starts a task by itself: "remind me to", but not "please". */
const MIN_CLEAR_OPENER_LENGTH = 3;

const CONTINUATION_RULES = ["linkWord", "functionWord", "correction", "filler"] as const;

/** What the current task has so far. */
type Clause = {
  hasVerb: boolean;
  hasObject: boolean;
  dateIndex?: number;
  startsWithDate: boolean;
  isMove: boolean;
  hasTime: boolean;
};
type Position = { sentence: Passage; phrases: (PhraseMatch | undefined)[]; index: number };

function isJoiner(sentence: Passage, index: number): boolean {
  const text = sentence.tokens[index]?.text;
  return text === "," || text === ";" || hasRuleAt(sentence, "and", index);
}

/** The indexes from `index` up to the next joiner or separator. */
function listIndexesAhead({ sentence, phrases, index }: Position): number[] {
  const indexes: number[] = [];
  const endIndex = Math.min(sentence.tokens.length, index + LOOKAHEAD_TOKEN_COUNT);
  for (let next = index; next < endIndex; next += 1) {
    const isSeparator = isJoiner(sentence, next) || hasRuleAt(sentence, "taskSeparator", next);
    if (isSeparator && !phrases[next]) break;
    indexes.push(next);
  }
  return indexes;
}

/** "and ring Mum" starts a task, while "and put it away" and "and Dad" continue one. */
function startsTaskAfterJoiner(position: Position, clause: Clause): boolean {
  const { sentence, phrases, index } = position;
  const nextIndex = skipRules(sentence, ["filler", "dayPartPhrase"], index + 1);
  // The opener of "et d'appeler" includes the joiner.
  if ([index, nextIndex].some((openerIndex) => hasRuleAt(sentence, "taskOpener", openerIndex)))
    return true;
  const indexesAhead = listIndexesAhead({ ...position, index: nextIndex });
  if (sentence.grammar.language.isVerbLast) {
    const isVerb = (verbIndex: number): boolean =>
      !phrases[verbIndex] && isVerbAt(sentence, verbIndex);
    if (clause.hasVerb && indexesAhead.slice(1).some(isVerb)) return true;
  } else if (!phrases[nextIndex] && isVerbAt(sentence, nextIndex)) {
    return !hasRuleAt(sentence, "pronoun", nextIndex + 1);
  }
  const kindsAhead = indexesAhead.map((aheadIndex) => phrases[aheadIndex]?.kind);
  if (!kindsAhead.includes(undefined)) return false;
  if (kindsAhead[0] === "date" && sentence.tokens[index]?.kind === "word") return true;
  return (
    (clause.dateIndex !== undefined && kindsAhead.includes("date")) ||
    (clause.hasTime && kindsAhead.includes("time"))
  );
}

/** "Dentist Monday haircut Friday" and "Monday dentist Friday haircut" each hold two tasks. */
function startsTaskWithOwnDate(position: Position, clause: Clause): boolean {
  const { sentence, phrases, index } = position;
  const isPlainDate = (dateIndex: number): boolean =>
    phrases[dateIndex]?.kind === "date" && !phrases[dateIndex].fields.role;
  if (clause.dateIndex === undefined || clause.isMove) return false;
  if (clause.startsWithDate)
    return (
      isPlainDate(index) && !phrases[index - 1] && !hasRuleAt(sentence, "correction", index - 1)
    );
  const continuesTask = CONTINUATION_RULES.some((name) => hasRuleAt(sentence, name, index));
  const startsWithWord =
    sentence.tokens[index]?.kind === "word" && !phrases[index] && !continuesTask;
  return (
    startsWithWord &&
    isPlainDate(clause.dateIndex) &&
    phrases[index - 1] !== undefined &&
    listIndexesAhead(position).some(isPlainDate)
  );
}

/** Dictation often has nothing between two tasks: "call Mum tomorrow buy milk". */
function startsTaskWithoutJoiner(position: Position, clause: Clause): boolean {
  const { sentence, phrases, index } = position;
  if (
    hasRuleAt(sentence, "subordinator", index - 1) ||
    hasRuleAt(sentence, "functionWord", index - 1)
  )
    return false;
  if (startsTaskWithOwnDate(position, clause)) return true;
  const previousPhrase = phrases[index - 1];
  // In "a 30-minute call" the phrase describes a noun.
  if (
    previousPhrase?.kind === "duration" &&
    hasRuleAt(sentence, "functionWord", previousPhrase.startIndex - 1)
  )
    return false;
  const followsPhrase = previousPhrase !== undefined;
  const openerLength = (matchRuleAt(sentence, "taskOpener", index) ?? index) - index;
  if (openerLength >= (followsPhrase ? 2 : MIN_CLEAR_OPENER_LENGTH)) return true;
  if (sentence.grammar.language.isVerbLast) {
    const isListedVerb = (verbIndex: number): boolean =>
      hasRuleAt(sentence, "actionVerb", verbIndex);
    const startsNewPart = phrases[index] !== undefined || !hasRuleAt(sentence, "linkWord", index);
    return (
      isListedVerb(index - 1) &&
      startsNewPart &&
      listIndexesAhead(position).slice(1).some(isListedVerb)
    );
  }
  if (!clause.hasVerb || hasRuleAt(sentence, "actionVerb", index - 1)) return false;
  return (
    hasRuleAt(sentence, followsPhrase ? "actionVerb" : "clearVerb", index) &&
    !hasRuleAt(sentence, "pronoun", index + 1)
  );
}

function startsTask(position: Position, clause: Clause): boolean {
  const { sentence, phrases, index } = position;
  if (phrases[index] && phrases[index] === phrases[index - 1]) return false;
  const separatorEnd = phrases[index] ? undefined : matchRuleAt(sentence, "taskSeparator", index);
  // In "buy also bread" the one word separates nothing.
  if (separatorEnd !== undefined)
    return clause.hasObject || (clause.hasVerb && separatorEnd > index + 1);
  if (!clause.hasObject) return false;
  return isJoiner(sentence, index)
    ? startsTaskAfterJoiner(position, clause)
    : startsTaskWithoutJoiner(position, clause);
}

function createClause(): Clause {
  return { hasVerb: false, hasObject: false, startsWithDate: false, isMove: false, hasTime: false };
}

/** Splits a sentence such as "call the dentist tomorrow and then buy stamps" into its tasks. */
export function splitSpokenList(sentence: Passage): Passage[] {
  const phrases = mapTokensToPhrases(sentence);
  const contentWords = new Set(listContentWords(sentence, ["taskSeparator"]));
  const indexes: number[] = [];
  let clause = createClause();
  sentence.tokens.forEach((token, index) => {
    if (startsTask({ sentence, phrases, index }, clause)) {
      indexes.push(index);
      clause = createClause();
    }
    const kind = phrases[index]?.kind;
    if (clause.dateIndex === undefined && (kind === "date" || kind === "recurrence")) {
      clause.dateIndex = index;
      clause.startsWithDate = !clause.hasVerb && !clause.hasObject;
    }
    clause.hasTime ||= kind === "time";
    if (!contentWords.has(token)) return;
    clause.isMove ||= hasRuleAt(sentence, "moveVerb", index);
    // After the first verb, a word such as "book" or "order" is its object.
    if (!clause.hasVerb && isVerbAt(sentence, index)) clause.hasVerb = true;
    else clause.hasObject = true;
  });
  return splitPassage(sentence, indexes);
}
