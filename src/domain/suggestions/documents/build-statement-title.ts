import { buildTitle, shortenTitle } from "./build-title";
import type { Statement } from "./read-statements";
import { findDatePhrase } from "./task-source";
import { listContentWords } from "./words";
import type { GrammarRuleName } from "../grammar/grammar";
import { listUsedPhrases } from "../phrases/choose-phrases";
import { hasRule, hasRuleAt, type Passage } from "../phrases/passage";

/** How many statements before "Date: 12 May" may say what happens then. */
const MAX_TOPIC_DISTANCE = 6;
const MAX_ROW_COUNT = 12;
const MIN_COLUMN_COUNT = 4;
/** "Payable without deduction" names no payee either. */
const MAX_PAYMENT_TERMS_WORD_COUNT = 2;
const LABEL_RULES: readonly GrammarRuleName[] = ["fieldLabel", "deadlineCue"];
const GENERIC_RULES: readonly GrammarRuleName[] = [
  ...LABEL_RULES,
  "paymentWord",
  "eventWord",
  "next",
];

/** "Payment due" and "Your next appointment" do not say whose. */
export function isGeneric({ passage }: Statement): boolean {
  const wordCount = listContentWords(passage, GENERIC_RULES).length;
  const isPaymentLabel =
    hasRuleAt(passage, "paymentWord", 0) && passage.tokens.at(-1)?.text !== ".";
  return wordCount <= (isPaymentLabel ? MAX_PAYMENT_TERMS_WORD_COUNT : 0);
}

/** "Statement Date  Account  Due Date" heads the columns of a table. */
function isColumnHeading(passage: Passage): boolean {
  const labelCount = passage.tokens.filter((_, index) =>
    hasRuleAt(passage, "fieldLabel", index),
  ).length;
  return (
    passage.matches.length === 0 &&
    labelCount >= MIN_COLUMN_COUNT &&
    passage.tokens.at(-1)?.text !== "."
  );
}

function isLabelOnly({ passage }: Statement): boolean {
  if (isColumnHeading(passage)) return true;
  return listContentWords(passage, LABEL_RULES).length === 0 && !hasRule(passage, "eventWord");
}

/** "This has been booked for 4 May" and "Date: 4 May" do not name their subject. */
export function refersBack(statements: readonly Statement[], index: number): boolean {
  const statement = statements[index];
  if (!statement) return false;
  const followsInLine = statements[index - 1]?.line === statement.line;
  return (followsInLine && hasRuleAt(statement.passage, "pronoun", 0)) || isLabelOnly(statement);
}

function isDateCell(statement: Statement | undefined): boolean {
  return (
    statement !== undefined &&
    findDatePhrase(statement.phrases) !== undefined &&
    isLabelOnly(statement)
  );
}

/**
 * Text recognition may return a table column by column. A run of bare dates then belongs to as
 * many lines under the column heading before it, or else to the lines after it.
 */
function findRowOfDateCell(statements: readonly Statement[], index: number): Statement | undefined {
  let [startIndex, endIndex] = [index, index + 1];
  while (index - startIndex < MAX_ROW_COUNT && isDateCell(statements[startIndex - 1]))
    startIndex -= 1;
  while (endIndex - index < MAX_ROW_COUNT && isDateCell(statements[endIndex])) endIndex += 1;
  const rowCount = endIndex - startIndex;
  const isHeading = (statement: Statement | undefined): boolean =>
    statement !== undefined && isLabelOnly(statement);
  if (rowCount < 2 || !isHeading(statements[startIndex - 1])) return undefined;
  const isDateLast = isHeading(statements[startIndex - rowCount - 2]);
  const row = statements[isDateLast ? index - rowCount - 1 : index + rowCount + 1];
  return isHeading(row) ? undefined : row;
}

function findTopic(
  statements: readonly Statement[],
  index: number,
  { line, phrases }: Statement,
): Statement | undefined {
  const row = findRowOfDateCell(statements, index);
  if (row) return row;
  const earlierStatements = statements
    .slice(Math.max(0, index - MAX_TOPIC_DISTANCE), index)
    .filter((statement) => !isLabelOnly(statement) && !hasRuleAt(statement.passage, "greeting", 0));
  const previous = earlierStatements.at(-1);
  if (previous?.line === line) return previous;
  const isDeadline = phrases.some((phrase) => phrase.isDeadline);
  const isBlockHeading =
    previous?.line.startsParagraph &&
    !line.startsParagraph &&
    !previous.line.tokens.some(({ text }) => text === ":");
  if (isBlockHeading && !isDeadline) return previous;
  return (
    earlierStatements.findLast(({ passage }) =>
      hasRule(passage, isDeadline ? "paymentWord" : "eventWord"),
    ) ?? previous
  );
}

/**
 * A statement that says nothing by itself takes its title from the one that it refers to, and a
 * generic title gets the first line of the document, which names the sender.
 */
export function buildStatementTitle(
  text: string,
  statements: readonly Statement[],
  index: number,
): string {
  const [sender, statement] = [statements[0], statements[index]];
  if (!sender || !statement) throw new RangeError(`index ${index} is out of range for statements`);
  // Another statement's dates are not this task's, so its title keeps none of them.
  const getTitle = ({ passage, phrases }: Statement): string =>
    buildTitle(
      text,
      passage,
      passage === statement.passage ? listUsedPhrases(phrases) : passage.matches,
    );
  if (statement.isListItem) return getTitle(statement);
  const topic =
    (refersBack(statements, index) ? findTopic(statements, index, statement) : undefined) ??
    statement;
  const isSenderNeeded =
    topic !== sender && isGeneric(topic) && !hasRuleAt(sender.passage, "greeting", 0);
  const titles = (isSenderNeeded ? [topic, sender] : [topic]).map(getTitle);
  return shortenTitle(titles.filter((title) => title !== "").join(" – "));
}
