import type { Fields } from "./fields";
import {
  type Capture,
  type Captures,
  type Check,
  getClassKey,
  type MatchInput,
  type Pattern,
} from "./pattern";
import type { Token } from "./tokenize";

/*
 * Trying hundreds of templates at every token is too slow for each keystroke on an interpreter. A
 * pattern therefore runs as a lazily built automaton: a state holds every path through the pattern
 * that fits the tokens so far, and each token costs one lookup. Checks and captures wait until a
 * path is complete, and then run only for the longest paths.
 */

/** `endIndex` is the index of the first token after the match. */
type Match = { endIndex: number; fields: Fields };

/** An immutable linked list, which paths share. */
type List<Item> = { item: Item; rest: List<Item> } | undefined;

/** `offset` counts tokens from the start of the match. */
type Step<Action> = { action: Action; offset: number };
type Path = { remaining: List<Pattern>; checks: List<Step<Check>>; captures: List<Step<Capture>> };
/** Its steps are in the order of the text, and those of a `Path` in reverse. */
type CompletePath = Omit<Path, "remaining">;

/** What one token does to a state: some paths end before it, and others consume it. */
type Transition = { completePaths: CompletePath[]; nextState: State | undefined };

export type State = {
  paths: Path[];
  offset: number;
  /** The words that templates name. All other words of a class share one transition. */
  vocabulary: ReadonlySet<string>;
  transitions: Map<string, Transition>;
};

const lookaheadChecks = new WeakMap<Pattern, Check>();

export function createAutomaton(pattern: Pattern, vocabulary: ReadonlySet<string>): State {
  const path = {
    remaining: { item: pattern, rest: undefined },
    checks: undefined,
    captures: undefined,
  };
  return { paths: [path], offset: 0, vocabulary, transitions: new Map() };
}

function reverseList<Item>(list: List<Item>): List<Item> {
  let reversed: List<Item>;
  for (let node = list; node; node = node.rest) reversed = { item: node.item, rest: reversed };
  return reversed;
}

function getLookaheadCheck(
  pattern: Pattern & { type: "lookahead" },
  vocabulary: ReadonlySet<string>,
): Check {
  let check = lookaheadChecks.get(pattern);
  if (!check) {
    const automaton = createAutomaton(pattern.operand, vocabulary);
    check = (input, index) =>
      (findMatchEnd(automaton, input, index) === undefined) === pattern.isNegated;
    lookaheadChecks.set(pattern, check);
  }
  return check;
}

function buildTransition(
  { paths, offset, vocabulary }: State,
  wordKey: string,
  classKey: string,
): Transition {
  const completePaths: CompletePath[] = [];
  const nextPaths: Path[] = [];
  const canStart = ({ canBeEmpty, firstKeys }: Pattern): boolean =>
    canBeEmpty || firstKeys.has(wordKey) || firstKeys.has(classKey);

  function followPath(
    remaining: Path["remaining"],
    checks: Path["checks"],
    captures: Path["captures"],
  ): void {
    if (!remaining) {
      completePaths.push({ checks: reverseList(checks), captures: reverseList(captures) });
      return;
    }
    const { item: pattern, rest } = remaining;
    if (!canStart(pattern)) return;
    switch (pattern.type) {
      case "token":
        nextPaths.push({ remaining: rest, checks, captures });
        break;
      case "check":
        followPath(rest, { item: { action: pattern.check, offset }, rest: checks }, captures);
        break;
      case "capture":
        followPath(rest, checks, { item: { action: pattern.capture, offset }, rest: captures });
        break;
      case "lookahead": {
        // A negated lookahead that cannot start with this token needs no check.
        const action = canStart(pattern.operand) && getLookaheadCheck(pattern, vocabulary);
        followPath(rest, action ? { item: { action, offset }, rest: checks } : checks, captures);
        break;
      }
      case "sequence":
        followPath(
          pattern.parts.reduceRight<List<Pattern>>((tail, item) => ({ item, rest: tail }), rest),
          checks,
          captures,
        );
        break;
      case "choice":
        for (const item of pattern.alternatives)
          if (canStart(item)) followPath({ item, rest }, checks, captures);
    }
  }

  for (const path of paths) followPath(path.remaining, path.checks, path.captures);
  const nextState = { paths: nextPaths, offset: offset + 1, vocabulary, transitions: new Map() };
  return { completePaths, nextState: nextPaths.length > 0 ? nextState : undefined };
}

function getTransition(state: State, token: Token | undefined): Transition {
  const wordTransition = token && state.transitions.get(token.text);
  if (wordTransition) return wordTransition;
  const key = token && state.vocabulary.has(token.text) ? token.text : getClassKey(token);
  let transition = state.transitions.get(key);
  if (!transition) {
    transition = buildTransition(state, key, getClassKey(token));
    state.transitions.set(key, transition);
  }
  return transition;
}

function passesChecks({ checks }: CompletePath, input: MatchInput, startIndex: number): boolean {
  for (let node = checks; node; node = node.rest) {
    if (!node.item.action(input, startIndex + node.item.offset)) return false;
  }
  return true;
}

/** Undefined if a capture rejects the match. */
function readFields(path: CompletePath, input: MatchInput, startIndex: number): Fields | undefined {
  const captures: Captures = { fields: {}, openGroups: [] };
  for (let node = path.captures; node; node = node.rest) {
    if (!node.item.action(captures, input, startIndex + node.item.offset)) return undefined;
  }
  return captures.fields;
}

/** The index after the longest match at `startIndex`. It skips the captures. */
export function findMatchEnd(
  state: State,
  input: MatchInput,
  startIndex: number,
): number | undefined {
  const index = startIndex + state.offset;
  const { completePaths, nextState } = getTransition(state, input.tokens[index]);
  const longerEnd = nextState && findMatchEnd(nextState, input, startIndex);
  if (longerEnd !== undefined || completePaths.length === 0) return longerEnd;
  return completePaths.some((path) => passesChecks(path, input, startIndex)) ? index : undefined;
}

/** The longest match at `startIndex`. Among equally long ones, the earliest alternative wins. */
export function findMatch(state: State, input: MatchInput, startIndex: number): Match | undefined {
  const endIndex = startIndex + state.offset;
  const { completePaths, nextState } = getTransition(state, input.tokens[endIndex]);
  const longerMatch = nextState && findMatch(nextState, input, startIndex);
  if (longerMatch || completePaths.length === 0) return longerMatch;
  for (const path of completePaths) {
    const fields = passesChecks(path, input, startIndex) && readFields(path, input, startIndex);
    if (fields) return { endIndex, fields };
  }
  return undefined;
}
