import {
  createCheck,
  createChoice,
  createSequence,
  createToken,
  END_KEY,
  type MatchInput,
  NUMBER_KEY,
  type Pattern,
  SYMBOL_KEY,
  WORD_KEY,
} from "./pattern";
import { isCapitalized, isUpperCase, type Token } from "./tokenize";

const DIGIT_SEPARATORS = [".", ",", "/", "-", ":"];
/** Symbols that join the parts of an address or identifier: "monday.com", "report_friday". */
const IDENTIFIER_SYMBOLS = [".", "_", "@", "/", "\\", "="];

const YEAR = /^20\d\d$/;

const anyNumber = createToken(NUMBER_KEY);
const anyWord = createChoice([createToken(WORD_KEY), anyNumber]);

function restrictToken(pattern: Pattern, isMember: (token: Token) => boolean): Pattern {
  const check = createCheck(
    ({ tokens }, index) => tokens[index] !== undefined && isMember(tokens[index]),
  );
  return createSequence([check, pattern]);
}

/** Whether the token at `index` is a symbol between digits, as in "3.4", or within an identifier. */
function isInnerSymbol(tokens: readonly Token[], index: number): boolean {
  const symbol = tokens[index];
  const next = tokens[index + 1];
  if (symbol?.kind !== "symbol" || symbol.gap !== "none" || next?.gap !== "none") return false;
  if (next.kind === "word") return IDENTIFIER_SYMBOLS.includes(symbol.text);
  return (
    next.kind === "digits" &&
    tokens[index - 1]?.kind === "digits" &&
    DIGIT_SEPARATORS.includes(symbol.text)
  );
}

/** Whether `index` lies outside any word, number or identifier, unlike the "2" of "v2" or "3.2". */
function isEdge({ tokens }: MatchInput, index: number): boolean {
  const token = tokens[index];
  if (index === 0 || token?.gap !== "none") return true;
  if (token.kind === "symbol") return !isInnerSymbol(tokens, index);
  return tokens[index - 1]?.kind === "symbol" && !isInnerSymbol(tokens, index - 1);
}

/** The building blocks that templates use besides words. */
export const TERMINALS: Record<string, Pattern> = {
  // Each of these consumes one token.
  word: createToken(WORD_KEY),
  capitalized: restrictToken(anyWord, isCapitalized),
  upperCase: restrictToken(anyWord, isUpperCase),
  dotted: restrictToken(anyWord, ({ hasDot }) => hasDot),
  plural: restrictToken(anyWord, ({ text }) => text.endsWith("s")),
  number: anyNumber,
  digits: restrictToken(anyNumber, ({ kind }) => kind === "digits"),
  twoDigits: restrictToken(anyNumber, ({ kind, text }) => kind === "digits" && text.length === 2),
  leadingZero: restrictToken(anyNumber, ({ text }) => text.length > 1 && text.startsWith("0")),
  /** "1830", but not "1899". */
  endsInMinutes: restrictToken(anyNumber, ({ text }) => Number(text.slice(-2)) < 60),
  /** In a template, "&" itself is an operator. */
  ampersand: restrictToken(createToken(SYMBOL_KEY), ({ text }) => text === "&"),
  /** The "s" of "Monday's". */
  possessive: restrictToken(anyWord, ({ text, gap }) => text === "s" && gap === "apostrophe"),

  // These consume nothing.
  start: createCheck((_, index) => index === 0),
  end: createCheck(() => true, [END_KEY]),
  /** The end of the text, or punctuation. */
  boundary: createCheck(
    ({ tokens }, index) => !isInnerSymbol(tokens, index),
    [END_KEY, SYMBOL_KEY],
  ),
  monthFirst: createCheck(({ isMonthFirst }) => isMonthFirst),
  edge: createCheck(isEdge),
  joined: createCheck(({ tokens }, index) => tokens[index]?.gap === "none"),
  hyphenated: createCheck(
    ({ tokens }, index) => tokens[index]?.gap === "hyphen",
    [WORD_KEY, NUMBER_KEY],
  ),
  afterBoundary: createCheck(
    ({ tokens }, index) => (tokens[index - 1]?.kind ?? "symbol") === "symbol",
  ),
  /** After digits that could be an amount, unlike the end of "15:30" or "5 March 2027". */
  afterAmount: createCheck(({ tokens }, index) => {
    const previous = tokens[index - 1];
    return (
      previous?.kind === "digits" && !YEAR.test(previous.text) && tokens[index - 2]?.text !== ":"
    );
  }),
};
