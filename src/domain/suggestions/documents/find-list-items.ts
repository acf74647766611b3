import type { Line } from "./read-lines";
import { isInstruction, listContentWords } from "./words";
import { isCapitalized } from "../grammar/tokenize";
import { findRule, hasRule, hasRuleAt, matchRuleAt, type PhraseMatch } from "../phrases/passage";

const MAX_HEADING_TOKEN_COUNT = 7;
const MAX_NOTE_TOKEN_COUNT = 12;
/** A list may have a title and a footer. */
const MAX_OTHER_LINE_COUNT = 2;
const MAX_PRODUCT_WORD_COUNT = 3;
const MIN_PRODUCT_COUNT = 3;
const MIN_LIST_SHARE = 0.6;

export function isLetter(lines: readonly Line[]): boolean {
  return lines.some((line) => hasRuleAt(line, "greeting", 0) || hasRuleAt(line, "closing", 0));
}

/** "Action items" heads a section, while "groceries" amid a list and "Do homework" are tasks. */
function isActionHeading(line: Line, index: number, lines: readonly Line[]): boolean {
  if (line.isListItem || line.tokens.length > MAX_HEADING_TOKEN_COUNT) return false;
  const heading = findRule(line, "actionHeading");
  if (!heading || isAssignment(line)) return false;
  if (heading.startIndex > 0 && hasRuleAt(line, "actionVerb", 0)) return false;
  const next = lines[index + 1];
  if (isHeading(line) || (next && (next.isListItem || isHeading(next)))) return true;
  return line.startsParagraph && !hasDayName(line);
}

function isHeading(line: Line): boolean {
  if (line.isListItem) return false;
  return line.tokens.at(-1)?.text === ":" || listContentWords(line, ["fieldLabel"]).length === 0;
}

/** "Ana to book the hall", "Action: book the hall". */
function isAssignment(line: Line): boolean {
  const [first] = line.tokens;
  if (!first || !isCapitalized(first) || hasRuleAt(line, "functionWord", 0)) return false;
  const labelEnd = matchRuleAt(line, "actionHeading", 0);
  if (labelEnd !== undefined)
    return line.tokens[labelEnd]?.text === ":" && labelEnd + 1 < line.tokens.length;
  return line.isListItem && hasRuleAt(line, "assignment", 1);
}

/** A short line in lower case, as people type them, that does not go on from the one before. */
function isNote(line: Line): boolean {
  const [first] = line.tokens;
  const isShort = line.tokens.length <= MAX_NOTE_TOKEN_COUNT;
  // French and Spanish tables start their rows in lower case too: "sam. 6 mars".
  if (line.matches[0]?.startIndex === 0 && line.matches[0].fields.month) return false;
  return (
    isShort && first?.kind === "word" && !isCapitalized(first) && !hasRuleAt(line, "linkWord", 0)
  );
}

function isShoppingList(lines: readonly Line[]): boolean {
  const isProduct = ({ tokens }: Line): boolean =>
    tokens.length <= MAX_PRODUCT_WORD_COUNT && tokens.every(({ kind }) => kind !== "digits");
  return lines.length >= MIN_PRODUCT_COUNT && lines.every(isProduct);
}

/** People write "Sunday" in their own lists, where a printed page has "6 June". */
function hasDayName({ matches }: Line): boolean {
  const isDayName = ({ kind, fields }: PhraseMatch): boolean =>
    kind === "date" && fields.day === undefined;
  return matches.some(isDayName) && !matches.some(({ fields }) => fields.end);
}

/** A recipe has bullets and instructions too, under the heading "Ingredients". */
function isNoActionHeading(line: Line): boolean {
  return line.tokens.length <= MAX_PRODUCT_WORD_COUNT && hasRuleAt(line, "noActionCue", 0);
}

function isItem(line: Line): boolean {
  return line.isListItem || isInstruction(line) || isNote(line) || hasDayName(line);
}

/** Whether the capture as a whole is a list of things to do. */
export function isTaskList(lines: readonly Line[]): boolean {
  if (isLetter(lines) || lines.some(isNoActionHeading)) return false;
  if (isShoppingList(lines)) return true;
  const headingFlags = lines.map(isActionHeading);
  const bodyLines = lines.filter((line, index) => !headingFlags[index] && !isHeading(line));
  const itemCount = bodyLines.filter(isItem).length;
  const otherCount = bodyLines.length - itemCount;
  // Minutes have a section of actions below their other text.
  if (headingFlags.includes(true, 1) && otherCount > MAX_OTHER_LINE_COUNT) return false;
  if (headingFlags[0]) return itemCount > 0;
  const hasFewOtherLines = otherCount <= MAX_OTHER_LINE_COUNT;
  return itemCount >= 2 && (hasFewOtherLines || itemCount / bodyLines.length >= MIN_LIST_SHARE);
}

function findItemsOfList(lines: readonly Line[]): Line[] {
  const hasMarkers = lines.filter((line) => line.isListItem).length >= 2;
  return lines.filter((line, index) => {
    if (line.isListItem) return !hasRule(line, "noActionCue");
    if (isHeading(line) || isActionHeading(line, index, lines)) return false;
    if (hasMarkers) return index > 0 && isInstruction(line);
    const isTitle = index === 0 && lines[1]?.startsParagraph && !lines[2]?.startsParagraph;
    return !isTitle || isInstruction(line);
  });
}

/** The lines under a heading such as "Action items", up to the first that is no such item. */
function findItemsOfSections(lines: readonly Line[]): Line[] {
  const items: Line[] = [];
  let section: Line[] | undefined;
  for (const [index, line] of lines.entries()) {
    if (isActionHeading(line, index, lines)) {
      section = [];
    } else if (section && !isHeading(line)) {
      const [firstItem] = section;
      const hasVerb = isInstruction(line) || findRule(line, "actionVerb", 0, 3) !== undefined;
      const isRow = firstItem
        ? !firstItem.isListItem && (hasVerb || !line.startsParagraph)
        : hasVerb;
      if (line.isListItem || isRow) section.push(line);
      else section = undefined;
    }
    if (section?.at(-1) === line || isAssignment(line)) items.push(line);
  }
  return items;
}

/** The lines that are tasks even without a date. */
export function findListItems(lines: readonly Line[]): ReadonlySet<Line> {
  return new Set(isTaskList(lines) ? findItemsOfList(lines) : findItemsOfSections(lines));
}
