import { MAX_TITLE_LENGTH } from "./task";

// With the u flag a surrogate pair is one code point, so this range matches only lone surrogates.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

// Hermes has no Intl.Segmenter. One match is a flag, or a code point with the marks, skin tones,
// tags and joined code points that follow it.
const GRAPHEME =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^]?)*/gu;

/** Removes NUL and lone surrogates, which PostgreSQL cannot store. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "");
}

/** The longest prefix of at most `maxLength` UTF-16 code units that ends between characters. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let endIndex = 0;
  for (const match of text.matchAll(GRAPHEME)) {
    if (match.index + match[0].length > maxLength) break;
    endIndex = match.index + match[0].length;
  }
  // A single character longer than maxLength is cut at a code point.
  return endIndex > 0 ? text.slice(0, endIndex) : sanitizeText(text.slice(0, maxLength));
}

function findTitleEnd(line: string): number {
  if (line.length <= MAX_TITLE_LENGTH) return line.length;
  const spaceIndex = line.lastIndexOf(" ", MAX_TITLE_LENGTH);
  return spaceIndex > 0 ? spaceIndex : truncateText(line, MAX_TITLE_LENGTH).length;
}

/** The title is the first non-empty line. What does not fit in it starts the notes. */
export function splitTitleAndNotes(text: string): { title: string; notes: string } {
  const trimmedText = text.trim();
  const [firstLine = ""] = trimmedText.split(/[\r\n]/, 1);
  const titleEnd = findTitleEnd(firstLine);
  return {
    title: trimmedText.slice(0, titleEnd).trimEnd(),
    notes: trimmedText.slice(titleEnd).trimStart(),
  };
}

/** Lower case without accents, for matching that ignores both. */
export function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");
}
