import {
  ANY_NUMBER,
  createAssertion,
  createChoice,
  createOptional,
  createSequence,
  createTokenMatcher,
  mapFields,
  type Matcher,
  NO_FIELDS,
} from "./matcher";
import { foldText } from "./tokenize";

/*
 * The syntax of the templates in languages/:
 *
 *   word               a word or symbol; case, accents, hyphens and apostrophes do not matter
 *   a | b              either one          ( )   a group          [ ]   an optional group
 *   {rule}             another rule or a terminal from terminals.ts
 *   {rule as end}      the same, with its fields stored under the field `end`
 *   {hour 0-24}        a number in that range, stored in the field `hour`
 *   {ordinal day 1-31} the same for an ordinal number
 *   &x   !x            x follows, or does not follow; consumes nothing
 *   ~                  no space comes here
 */

const LEXEME = /\{[^}]+\}|[()[\]|&!~]|[^\s()[\]|&!~{]+/g;
const NUMBER_SLOT = /^(ordinal )?(\w+) (\d+)-(\d+)$/;
const WORD_JOINER = /(?!^)['-]/;
const CLOSING_BRACKETS: Record<string, string> = { "(": ")", "[": "]" };
const SEQUENCE_ENDS = ["|", ")", "]"];

type RuleGetter = (name: string) => Matcher;

function parseWords(lexeme: string): Matcher {
  const words = foldText(lexeme).split(WORD_JOINER);
  return createSequence(
    words.map((word) => createTokenMatcher(word, ({ text }) => (text === word ? NO_FIELDS : null))),
  );
}

function parseSlot(slot: string, getRule: RuleGetter): Matcher {
  const [, ordinalFlag, field, min, max] = NUMBER_SLOT.exec(slot) ?? [];
  if (field) {
    const [isOrdinal, minValue, maxValue] = [Boolean(ordinalFlag), Number(min), Number(max)];
    return createTokenMatcher(ANY_NUMBER, ({ number }) =>
      number?.isOrdinal === isOrdinal && number.value >= minValue && number.value <= maxValue
        ? { [field]: number.value }
        : null,
    );
  }
  const [name = "", parentField] = slot.split(" as ");
  const rule = getRule(name);
  return parentField ? mapFields(rule, (fields) => ({ [parentField]: fields })) : rule;
}

export function parseTemplate(template: string, getRule: RuleGetter): Matcher {
  const lexemes = template.match(LEXEME) ?? [];
  let position = 0;

  function parseElement(): Matcher {
    const lexeme = lexemes[position++];
    if (lexeme === undefined) throw new SyntaxError(`template "${template}" ends too early`);
    if (lexeme === "~") return getRule("joined");
    if (lexeme.startsWith("{")) return parseSlot(lexeme.slice(1, -1), getRule);
    if (lexeme === "&" || lexeme === "!") {
      const operand = parseElement();
      const isMatchExpected = lexeme === "&";
      return createAssertion(
        (input, index) => operand.findMatches(input, index).length > 0 === isMatchExpected,
      );
    }
    if (lexeme !== "(" && lexeme !== "[") return parseWords(lexeme);
    const group = parseAlternatives(CLOSING_BRACKETS[lexeme]);
    return lexeme === "[" ? createOptional(group) : group;
  }

  function parseSequence(): Matcher {
    const parts = [parseElement()];
    while (!SEQUENCE_ENDS.includes(lexemes[position] ?? "|")) parts.push(parseElement());
    return createSequence(parts);
  }

  function parseAlternatives(closingBracket?: string): Matcher {
    const alternatives = [parseSequence()];
    while (lexemes[position] === "|") {
      position += 1;
      alternatives.push(parseSequence());
    }
    if (lexemes[position++] !== closingBracket) {
      throw new SyntaxError(`template "${template}" has unbalanced brackets`);
    }
    return createChoice(alternatives);
  }

  return parseAlternatives();
}
