import type { GrammarRuleName } from "../grammar/grammar";
import { hasRule, hasRuleAt } from "../phrases/passage";
import { buildTitle, shortenTitle } from "./build-title";
import type { Statement } from "./read-statements";
import { listContentWords } from "./words";

/** How many statements before "Date: 12 May" may say what happens then. */
const MAX_TOPIC_DISTANCE = 6;
const LABEL_RULES: readonly GrammarRuleName[] = ["fieldLabel", "deadlineCue"];
const GENERIC_RULES: readonly GrammarRuleName[] = [
  ...LABEL_RULES,
  "paymentWord",
  "eventWord",
  "next",
];

/** "Payment due" and "Your next appointment" do not say whose. */
export function isGeneric({ passage }: Statement): boolean {
  return listContentWords(passage, GENERIC_RULES).length === 0;
}

function isLabelOnly({ passage }: Statement): boolean {
  return listContentWords(passage, LABEL_RULES).length === 0 && !hasRule(passage, "eventWord");
}

function findTopic(statements: readonly Statement[], index: number): Statement | undefined {
  const earlierStatements = statements
    .slice(Math.max(0, index - MAX_TOPIC_DISTANCE), index)
    .filter((statement) => !isLabelOnly(statement) && !hasRuleAt(statement.passage, "greeting", 0));
  const previous = earlierStatements.at(-1);
  const { line } = statements[index] ?? {};
  if (previous?.line === line) return previous;
  const ruleName = statements[index]?.phrases.some(({ isDeadline }) => isDeadline)
    ? "paymentWord"
    : "eventWord";
  return earlierStatements.findLast(({ passage }) => hasRule(passage, ruleName)) ?? previous;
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
  const getTitle = ({ passage, phrases }: Statement): string => buildTitle(text, passage, phrases);
  if (statement.isListItem) return getTitle(statement);
  const refersBack =
    statements[index - 1]?.line === statement.line && hasRuleAt(statement.passage, "pronoun", 0);
  const topic =
    (refersBack || isLabelOnly(statement) ? findTopic(statements, index) : undefined) ?? statement;
  const isSenderNeeded =
    topic !== sender && isGeneric(topic) && !hasRuleAt(sender.passage, "greeting", 0);
  const titles = (isSenderNeeded ? [topic, sender] : [topic]).map(getTitle);
  return shortenTitle(titles.filter((title) => title !== "").join(" – "));
}
