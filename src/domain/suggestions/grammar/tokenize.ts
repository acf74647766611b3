import { normalizeForSearch } from "@/domain/task/task-text";

/** What separates a token from the one before. Hyphens in words and apostrophes are not tokens. */
export type Gap = "none" | "hyphen" | "apostrophe" | "space" | "line" | "paragraph";

export type NumberValue = { value: number; isOrdinal: boolean };

export type Token = {
  /** Folded and with its spelling repaired. */
  text: string;
  sourceText: string;
  start: number;
  end: number;
  kind: "word" | "digits" | "symbol";
  gap: Gap;
  /** Set for digits and for number words. */
  number: NumberValue | undefined;
  /** Set for the name of a month; 1 is January. */
  month: number | undefined;
  /** The token is an abbreviation, and `end` includes its dot. */
  hasDot: boolean;
};

/** What the tokenizer knows about one folded word. */
export type WordEntry = {
  /** The right spelling of a misspelled or misread word. */
  correction?: string;
  /** For two words without their space, the length of the first: 2 for "byfriday". */
  splitIndex?: number;
  number?: NumberValue;
  month?: number;
};

/** The words that the tokenizer needs to know, all folded. */
export type Lexicon = {
  words: ReadonlyMap<string, WordEntry>;
  /** The leading words of each number that has several: "twenty" for "twenty five". */
  numberPrefixes: ReadonlySet<string>;
  ordinalSuffixes: ReadonlySet<string>;
  abbreviations: ReadonlySet<string>;
  /** The full names of the months and weekdays. */
  calendarNames: ReadonlySet<string>;
};

// A run of letters and digits, which a hyphen may break across lines, or one other character.
const CHUNK = /[\p{L}\p{M}\d]+(?:-\r?\n\p{Ll}+)?|\S/gu;
const PIECE = /\d+|\D+/g;

const LETTER = /^\p{L}/u;
const LETTER_BESIDE_DIGIT = /\d\D|\D\d/;
const NON_ASCII = /[^ -~]/;
const LINE_BREAK = /\r\n?|\n/g;
const WRAP_HYPHEN = /-\r?\n/;
const DASH = /[\u2010-\u2015\u2212]/;
const APOSTROPHE = /^['’`´]$/;
const MISREAD_ONE = /^[li](?=[\do]*\d)/;
/** "3l/03/27". Only the separator tells this "l" from a litre. */
const MISREAD_ONE_IN_DATE = /(\d)[lI](?=[/.]\d\d)/g;
const MISREAD_ZERO = /(\d)o(?![a-np-z])|(\d)oo(?![a-z])|^o(?=\d\d?$)/g;

export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return normalizeForSearch(text).replace(WRAP_HYPHEN, "").replace(DASH, "-");
}

export function isCapitalized({ sourceText }: Token): boolean {
  return sourceText.charAt(0) !== sourceText.charAt(0).toLowerCase();
}

export function isUpperCase(token: Token): boolean {
  return isCapitalized(token) && token.sourceText === token.sourceText.toUpperCase();
}

function getWhitespaceGap(whitespace: string): Gap {
  if (whitespace === "") return "none";
  if (whitespace === " ") return "space";
  const lineBreakCount = whitespace.match(LINE_BREAK)?.length ?? 0;
  if (lineBreakCount === 0) return "space";
  return lineBreakCount === 1 ? "line" : "paragraph";
}

/** Text recognition reads 15 as "l5" and 2027 as "2O27". The length stays the same. */
function repairDigits(chunk: string): string {
  return chunk.replace(MISREAD_ONE, "1").replace(MISREAD_ZERO, (match) => match.replace(/o/g, "0"));
}

function getKind(text: string): Token["kind"] {
  const firstCharacter = text.charAt(0);
  if (firstCharacter >= "a" && firstCharacter <= "z") return "word";
  if (firstCharacter >= "0" && firstCharacter <= "9") return "digits";
  return LETTER.test(text) ? "word" : "symbol";
}

function createToken(
  text: string,
  sourceText: string,
  start: number,
  gap: Gap,
  entry: WordEntry | undefined,
): Token {
  const kind = getKind(text);
  const number = kind === "digits" ? { value: Number(text), isOrdinal: false } : entry?.number;
  const end = start + sourceText.length;
  return {
    text,
    sourceText,
    start,
    end,
    kind,
    gap,
    number,
    month: entry?.month,
    hasDot: false,
  };
}

/** Text recognition may put a space inside a name: "M ärz". */
function mergeSplitName(previous: Token, token: Token, lexicon: Lexicon): Token | undefined {
  const name = previous.text + token.text;
  if (token.gap !== "space" || !lexicon.calendarNames.has(name)) return undefined;
  const sourceText = previous.sourceText + token.sourceText;
  return {
    ...createToken(name, sourceText, previous.start, previous.gap, lexicon.words.get(name)),
    end: token.end,
  };
}

/** Adds `token` to the end of `tokens`, or folds it into the token that is there. */
function appendToken(tokens: Token[], token: Token, lexicon: Lexicon): void {
  const previous = tokens[tokens.length - 1];
  const mergedName = previous && mergeSplitName(previous, token, lexicon);
  if (mergedName) {
    tokens[tokens.length - 1] = mergedName;
  } else if (!previous || token.gap !== "none") {
    tokens.push(token);
  } else if (previous.number?.isOrdinal === false && isSuffix(previous, token, lexicon)) {
    previous.text += token.text;
    previous.number = { value: previous.number.value, isOrdinal: true };
    previous.end = token.end;
  } else if (token.text === "." && !previous.hasDot && isAbbreviation(previous, lexicon)) {
    previous.hasDot = true;
    previous.end = token.end;
  } else if (token.kind === "word" && isWordJoiner(previous, tokens[tokens.length - 2])) {
    tokens[tokens.length - 1] = { ...token, gap: previous.text === "-" ? "hyphen" : "apostrophe" };
  } else {
    tokens.push(token);
  }
}

/** Appends "3pm" as "3" and "pm", and "byFriday" as "by" and "Friday". */
function appendChunk(
  tokens: Token[],
  chunk: string,
  start: number,
  gap: Gap,
  lexicon: Lexicon,
): void {
  const foldedChunk = foldText(chunk);
  const foldedEntry = lexicon.words.get(foldedChunk);
  const text = foldedEntry?.correction ?? foldedChunk;
  const entry = text === foldedChunk ? foldedEntry : lexicon.words.get(text);
  const splitIndex = entry?.splitIndex;
  if (splitIndex && text.length === chunk.length) {
    appendChunk(tokens, chunk.slice(0, splitIndex), start, gap, lexicon);
    appendChunk(tokens, chunk.slice(splitIndex), start + splitIndex, "space", lexicon);
    return;
  }
  if (!LETTER_BESIDE_DIGIT.test(text)) {
    appendToken(tokens, createToken(text, chunk, start, gap, entry), lexicon);
    return;
  }
  // Folding may change the length, and then only the source can be split by offset.
  const pieces = (text.length === chunk.length ? repairDigits(text) : chunk).match(PIECE) ?? [];
  let offset = 0;
  for (const piece of pieces) {
    const sourceText = chunk.slice(offset, offset + piece.length);
    const pieceGap = offset === 0 ? gap : "none";
    const pieceText = foldText(piece);
    appendToken(
      tokens,
      createToken(pieceText, sourceText, start + offset, pieceGap, lexicon.words.get(pieceText)),
      lexicon,
    );
    offset += piece.length;
  }
}

function isSuffix(previous: Token, token: Token, lexicon: Lexicon): boolean {
  return previous.kind === "digits" && lexicon.ordinalSuffixes.has(token.text);
}

function isAbbreviation({ kind, text }: Token, lexicon: Lexicon): boolean {
  return kind === "word" && (text.length === 1 || lexicon.abbreviations.has(text));
}

function isWordJoiner(symbol: Token, tokenBefore: Token | undefined): boolean {
  const isJoiner = symbol.text === "-" || APOSTROPHE.test(symbol.text);
  return isJoiner && symbol.gap === "none" && (tokenBefore?.kind ?? "symbol") !== "symbol";
}

/** Turns "forty", "five" into one token. */
function mergeNumberWords(tokens: readonly Token[], lexicon: Lexicon): Token[] {
  const mergedTokens: Token[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) return;
    let mergedToken = token;
    let text = token.text;
    for (let lastIndex = index + 1; lexicon.numberPrefixes.has(text); lastIndex += 1) {
      const lastToken = tokens[lastIndex];
      if (!lastToken) break;
      text = `${text} ${lastToken.text}`;
      const number = lexicon.words.get(text)?.number;
      if (!number) continue;
      mergedToken = { ...token, text, number, end: lastToken.end };
      nextIndex = lastIndex + 1;
    }
    mergedTokens.push(mergedToken);
  });
  return mergedTokens;
}

export function tokenize(source: string, lexicon: Lexicon): Token[] {
  const text = source.replace(MISREAD_ONE_IN_DATE, (_, digit) => `${digit}1`);
  const tokens: Token[] = [];
  let previousEnd = 0;
  for (const chunk of text.match(CHUNK) ?? []) {
    const start = text.indexOf(chunk, previousEnd);
    const gap = previousEnd === 0 ? "paragraph" : getWhitespaceGap(text.slice(previousEnd, start));
    appendChunk(tokens, chunk, start, gap, lexicon);
    previousEnd = start + chunk.length;
  }
  const hasCompoundNumber = tokens.some(
    (token) => token.number && lexicon.numberPrefixes.has(token.text),
  );
  return hasCompoundNumber ? mergeNumberWords(tokens, lexicon) : tokens;
}
