type Span = { start: number; end: number };

/** Anything but Latin letters, digits, apostrophes and single spaces. */
const NOT_PLAIN_WORDS = /[^\wÀ-ÿ' ]| {2}/;
const WRAP_HYPHEN = /-(?<=\p{L}-)\r?\n(?=\p{Ll})/gu;
const EMPTY_BRACKETS = /\([ ,]*\)|\[[ ,]*\]/g;
const REPEATED_SEPARATORS = / ?([,;:]| [-–—|])(?: ?(?:[,;:|]|[-–—](?= |$)))+/g;
const SPACE_BEFORE_PUNCTUATION = /[ ,]+(?=[,.?](?: |$))/g;
const EDGE_SEPARATORS = /^[ ,;:.!¡·|–—-]+|[ ,;:·|–—-]+$/g;

function tidyPunctuation(text: string): string {
  return text
    .replace(WRAP_HYPHEN, "")
    .replace(/\s+/g, " ")
    .replace(EMPTY_BRACKETS, "")
    .replace(/ {2}/g, " ")
    .replace(REPEATED_SEPARATORS, "$1")
    .replace(SPACE_BEFORE_PUNCTUATION, "")
    .replace(EDGE_SEPARATORS, "");
}

/** Cuts the ascending `spans` out of `text` and tidies the punctuation around them. */
export function removeSpans(text: string, spans: readonly Span[]): string {
  let remainingText = "";
  let offset = 0;
  for (const { start, end } of spans) {
    remainingText += `${text.slice(offset, start)} `;
    offset = end;
  }
  remainingText = (remainingText + text.slice(offset)).trim();
  return NOT_PLAIN_WORDS.test(remainingText) ? tidyPunctuation(remainingText) : remainingText;
}
