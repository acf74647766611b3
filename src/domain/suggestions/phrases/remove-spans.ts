type Span = { start: number; end: number };

const WRAP_HYPHEN = /-(?<=\p{L}-)\r?\n(?=\p{Ll})/gu;
const EMPTY_BRACKETS = /\([ ,]*\)|\[[ ,]*\]/g;
const REPEATED_SEPARATORS = / ?([,;:]| [-–—|])(?: ?(?:[,;:|]|[-–—](?= |$)))+/g;
const SPACE_BEFORE_PUNCTUATION = /[ ,]+(?=[,.?](?: |$))/g;
const EDGE_SEPARATORS = /^[ ,;:.!¡·|–—-]+|[ ,;:·|–—-]+$/g;

/** Cuts the ascending `spans` out of `text` and tidies the punctuation around them. */
export function removeSpans(text: string, spans: readonly Span[]): string {
  const remainingParts = [...spans, { start: text.length }].map(({ start }, index) =>
    text.slice(spans[index - 1]?.end ?? 0, start),
  );
  return remainingParts
    .join(" ")
    .replace(WRAP_HYPHEN, "")
    .replace(/\s+/g, " ")
    .replace(EMPTY_BRACKETS, "")
    .replace(/ {2}/g, " ")
    .replace(REPEATED_SEPARATORS, "$1")
    .replace(SPACE_BEFORE_PUNCTUATION, "")
    .replace(EDGE_SEPARATORS, "");
}
