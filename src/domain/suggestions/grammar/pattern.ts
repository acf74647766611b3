import type { Fields } from "./fields";
import type { Token } from "./tokenize";

export type MatchInput = { tokens: readonly Token[]; isMonthFirst: boolean };

/** The fields read so far, and the groups that are open around them. */
export type Captures = { fields: Fields; openGroups: { fields: Fields; startIndex: number }[] };

export type Check = (input: MatchInput, index: number) => boolean;
/** Returns false to reject the match. */
export type Capture = (captures: Captures, input: MatchInput, index: number) => boolean;

/** A parsed template. Only a "token" pattern consumes a token. */
export type Pattern = {
  /** The pattern can match only before a token with one of these keys: its text or its class. */
  firstKeys: ReadonlySet<string>;
  /** `firstKeys` is no restriction, because the pattern may match nothing. */
  canBeEmpty: boolean;
} & (
  | { type: "token" }
  | { type: "check"; check: Check }
  | { type: "capture"; capture: Capture }
  | { type: "lookahead"; operand: Pattern; isNegated: boolean }
  | { type: "sequence"; parts: readonly Pattern[] }
  | { type: "choice"; alternatives: readonly Pattern[] }
);

export const WORD_KEY = "<word>";
export const NUMBER_KEY = "<number>";
export const SYMBOL_KEY = "<symbol>";
export const END_KEY = "<end>";

const UNRESTRICTED = { firstKeys: new Set<string>(), canBeEmpty: true };

export function getClassKey(token: Token | undefined): string {
  if (!token) return END_KEY;
  if (token.number) return NUMBER_KEY;
  return token.kind === "symbol" ? SYMBOL_KEY : WORD_KEY;
}

function uniteFirstKeys(patterns: readonly Pattern[]): ReadonlySet<string> {
  const keySets = patterns.map(({ firstKeys }) => firstKeys).filter(({ size }) => size > 0);
  if (keySets.length === 1 && keySets[0]) return keySets[0];
  const keys = new Set<string>();
  for (const keySet of keySets) keySet.forEach((key) => keys.add(key));
  return keys;
}

export function createToken(key: string): Pattern {
  return { type: "token", firstKeys: new Set([key]), canBeEmpty: false };
}

/** With `nextKeys`, the check can pass only before a token with one of them. */
export function createCheck(check: Check, nextKeys?: readonly string[]): Pattern {
  const restriction = nextKeys ? { firstKeys: new Set(nextKeys), canBeEmpty: false } : UNRESTRICTED;
  return { type: "check", check, ...restriction };
}

export function createCapture(capture: Capture): Pattern {
  return { type: "capture", capture, ...UNRESTRICTED };
}

export function createLookahead(operand: Pattern, isNegated: boolean): Pattern {
  if (operand.type === "check" && !isNegated) return operand;
  const { firstKeys, canBeEmpty } = isNegated ? UNRESTRICTED : operand;
  return { type: "lookahead", operand, isNegated, firstKeys, canBeEmpty };
}

export function createSequence(parts: readonly Pattern[]): Pattern {
  if (parts.length === 1 && parts[0]) return parts[0];
  const requiredIndex = parts.findIndex((part) => !part.canBeEmpty);
  const firstKeys = uniteFirstKeys(
    requiredIndex === -1 ? parts : parts.slice(0, requiredIndex + 1),
  );
  return { type: "sequence", parts, firstKeys, canBeEmpty: requiredIndex === -1 };
}

export function createChoice(alternatives: readonly Pattern[]): Pattern {
  if (alternatives.length === 1 && alternatives[0]) return alternatives[0];
  const firstKeys = uniteFirstKeys(alternatives);
  // A list of words is one token with several keys, which the automaton follows in one step.
  if (alternatives.every(({ type }) => type === "token"))
    return { type: "token", firstKeys, canBeEmpty: false };
  const canBeEmpty = alternatives.some((alternative) => alternative.canBeEmpty);
  return { type: "choice", alternatives, firstKeys, canBeEmpty };
}

export function createOptional(pattern: Pattern): Pattern {
  return createChoice([pattern, createSequence([])]);
}

/** Replaces the fields of `pattern` by what `finish` makes of them and of the matched tokens. */
export function createGroup(
  pattern: Pattern,
  finish: (fields: Fields, tokens: readonly Token[], input: MatchInput) => Fields | null,
): Pattern {
  const openGroup: Capture = (captures, _, startIndex) => {
    captures.openGroups.push({ fields: captures.fields, startIndex });
    captures.fields = {};
    return true;
  };
  const closeGroup: Capture = (captures, input, endIndex) => {
    const { fields: outerFields = {}, startIndex } = captures.openGroups.pop() ?? {};
    const fields = finish(captures.fields, input.tokens.slice(startIndex, endIndex), input);
    captures.fields = Object.assign(outerFields, fields);
    return fields !== null;
  };
  return createSequence([createCapture(openGroup), pattern, createCapture(closeGroup)]);
}
