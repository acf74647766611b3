import { readCalendarDate } from "./calendar-date";
import {
  createCapture,
  createCheck,
  createChoice,
  createGroup,
  createLookahead,
  createOptional,
  createSequence,
  createToken,
  NUMBER_KEY,
  type Pattern,
} from "./pattern";
import { foldText } from "./tokenize";

const LEXEME = /\{[^}]+\}|[()[\]|&!~]|[^\s()[\]|&!~{]+/g;
const NUMBER_SLOT = /^(ordinal )?(\w+) (\d+)-(\d+)$/;
const PLAIN_WORD = /^[a-z]+$/;
const WORD_JOINER = /(?!^)['-]/;
const CLOSING_BRACKETS: Record<string, string> = { "(": ")", "[": "]" };
const SEQUENCE_ENDS = ["|", ")", "]"];

/** `vocabulary` collects the words that the templates name. */
type TemplateScope = { getPattern: (ruleName: string) => Pattern; vocabulary: Set<string> };

function parseWords(lexeme: string, vocabulary: Set<string>): Pattern {
  if (PLAIN_WORD.test(lexeme)) {
    vocabulary.add(lexeme);
    return createToken(lexeme);
  }
  const words = foldText(lexeme).split(WORD_JOINER);
  for (const word of words) vocabulary.add(word);
  return createSequence(words.map(createToken));
}

function createNumberSlot(field: string, isOrdinal: boolean, min: number, max: number): Pattern {
  const rangeCheck = createCheck(({ tokens }, index) => {
    const number = tokens[index]?.number;
    return number?.isOrdinal === isOrdinal && number.value >= min && number.value <= max;
  });
  const capture = createCapture(({ fields }, { tokens }, index) => {
    (fields as Record<string, unknown>)[field] = tokens[index]?.number?.value;
    return true;
  });
  return createSequence([rangeCheck, capture, createToken(NUMBER_KEY)]);
}

function parseSlot(slot: string, { getPattern }: TemplateScope): Pattern {
  if (!slot.includes(" ")) return getPattern(slot);
  const [, ordinalFlag, field, min, max] = NUMBER_SLOT.exec(slot) ?? [];
  if (field) return createNumberSlot(field, Boolean(ordinalFlag), Number(min), Number(max));
  const [name = "", modifier, parentField = ""] = slot.split(" ");
  const pattern = getPattern(name);
  if (modifier === undefined) return pattern;
  return modifier === "as"
    ? createGroup(pattern, (fields) => ({ [parentField]: fields }))
    : createGroup(pattern, (_, tokens, input) => readCalendarDate(tokens, input.isMonthFirst));
}

/** Parses a template of rules/ or languages/. docs/phrases.md describes the notation. */
export function parseTemplate(template: string, scope: TemplateScope): Pattern {
  const lexemes = template.match(LEXEME) ?? [];
  let position = 0;

  function parseElement(): Pattern {
    const lexeme = lexemes[position++];
    if (lexeme === undefined) throw new SyntaxError(`template "${template}" ends too early`);
    if (lexeme === "~") return scope.getPattern("joined");
    if (lexeme.startsWith("{")) return parseSlot(lexeme.slice(1, -1), scope);
    if (lexeme === "&" || lexeme === "!") {
      return createLookahead(parseElement(), lexeme === "!");
    }
    if (lexeme !== "(" && lexeme !== "[") return parseWords(lexeme, scope.vocabulary);
    const group = parseAlternatives(CLOSING_BRACKETS[lexeme]);
    return lexeme === "[" ? createOptional(group) : group;
  }

  function parseSequence(): Pattern {
    const parts = [parseElement()];
    while (!SEQUENCE_ENDS.includes(lexemes[position] ?? "|")) parts.push(parseElement());
    return createSequence(parts);
  }

  function parseAlternatives(closingBracket?: string): Pattern {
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
