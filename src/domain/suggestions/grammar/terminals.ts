import {
  ANY_NUMBER,
  ANY_TOKEN,
  createAssertion,
  createTokenMatcher,
  type Matcher,
  NO_FIELDS,
  NO_MATCHES,
} from "./matcher";
import { isCapitalized, type Token } from "./tokenize";

const MAX_CLUSTER_TOKEN_COUNT = 12;
const DIGIT_SEPARATORS = [".", ",", "/", "-", ":"];

function createTokenClass(firstKey: string, isMember: (token: Token) => boolean): Matcher {
  return createTokenMatcher(firstKey, (token) => (isMember(token) ? NO_FIELDS : null));
}

/** Whether the token at `index` is a symbol with digits right before and after it, as in "3.4". */
export function isDigitSeparator(tokens: readonly Token[], index: number): boolean {
  const [symbol, next] = [tokens[index], tokens[index + 1]];
  return (
    symbol?.gap === "none" &&
    next?.gap === "none" &&
    next.kind === "digits" &&
    tokens[index - 1]?.kind === "digits" &&
    DIGIT_SEPARATORS.includes(symbol.text)
  );
}

/** A number with all the digits that symbols join to it: "12", "3.4", "10-12". */
const numberCluster: Matcher = {
  firstKeys: new Set([ANY_NUMBER]),
  canBeEmpty: false,
  findMatches({ tokens }, index) {
    if (!tokens[index]?.number) return NO_MATCHES;
    let endIndex = index + 1;
    while (endIndex < index + MAX_CLUSTER_TOKEN_COUNT && isDigitSeparator(tokens, endIndex)) {
      endIndex += 2;
    }
    return [{ endIndex, fields: NO_FIELDS }];
  },
};

/** The building blocks that templates use besides words. Assertions consume no token. */
export const TERMINALS: Record<string, Matcher> = {
  word: createTokenClass(ANY_TOKEN, ({ kind }) => kind === "word"),
  capitalized: createTokenClass(ANY_TOKEN, isCapitalized),
  upperCase: createTokenClass(
    ANY_TOKEN,
    (token) => isCapitalized(token) && token.sourceText === token.sourceText.toUpperCase(),
  ),
  dotted: createTokenClass(ANY_TOKEN, ({ hasDot }) => hasDot),
  number: createTokenClass(ANY_NUMBER, ({ number }) => number !== undefined),
  digits: createTokenClass(ANY_NUMBER, ({ kind }) => kind === "digits"),
  twoDigits: createTokenClass(
    ANY_NUMBER,
    ({ kind, text }) => kind === "digits" && text.length === 2,
  ),
  leadingZero: createTokenClass(ANY_NUMBER, ({ text }) => text.length > 1 && text.startsWith("0")),
  numberCluster,
  start: createAssertion((_, index) => index === 0),
  end: createAssertion(({ tokens }, index) => index >= tokens.length),
  joined: createAssertion(({ tokens }, index) => tokens[index]?.gap === "none"),
  hyphenated: createAssertion(({ tokens }, index) => tokens[index]?.gap === "hyphen"),
  /** The end of the text, or punctuation. */
  boundary: createAssertion(
    ({ tokens }, index) =>
      (tokens[index]?.kind ?? "symbol") === "symbol" && !isDigitSeparator(tokens, index),
  ),
  afterBoundary: createAssertion(
    ({ tokens }, index) => (tokens[index - 1]?.kind ?? "symbol") === "symbol",
  ),
};
