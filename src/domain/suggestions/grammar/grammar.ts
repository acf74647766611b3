import { ENGLISH } from "../languages/english";
import type { Language, RuleName } from "../languages/language";
import { LANGUAGES } from "../languages/languages";
import { SHARED_RULES, type SharedRuleName } from "../languages/shared-rules";
import { buildLexicon, parseWordTable } from "./build-lexicon";
import { createCalendarDateMatcher } from "./calendar-date";
import type { Fields, RuleDefinition } from "./fields";
import { createChoice, mapFields, type Matcher, memoizeMatcher } from "./matcher";
import { parseTemplate } from "./parse-template";
import { TERMINALS } from "./terminals";
import type { Lexicon } from "./tokenize";

export type GrammarRuleName = RuleName | SharedRuleName;

/** The rules of one language together with those of English. */
export type Grammar = {
  languageCode: string;
  language: Language;
  lexicon: Lexicon;
  isMonthFirst: boolean;
  getRule: (name: GrammarRuleName) => Matcher;
};

type RuleSet = Partial<Record<string, RuleDefinition>>;

const grammarsByLocale = new Map<string, Grammar>();

function createTableRule(table: string, getFields: (index: number) => Fields): RuleDefinition {
  return Object.fromEntries(
    parseWordTable(table).map((words, index) => [words.join(" | "), getFields(index)]),
  );
}

function listRules(language: Language): RuleSet {
  return {
    ...language.phraseRules,
    ...language.documentRules,
    month: createTableRule(language.months, (index) => ({ month: index + 1 })),
    weekday: createTableRule(language.weekdays, (weekday) => ({ weekday })),
    shortWeekday: createTableRule(language.shortWeekdays, (weekday) => ({ weekday })),
    habitualWeekday: createTableRule(language.habitualWeekdays, (weekday) => ({ weekday })),
  };
}

/** A rule is compiled on first use, so typing a phrase never compiles the rules for documents. */
function createRuleGetter(ruleSets: readonly RuleSet[], lexicon: Lexicon): Grammar["getRule"] {
  const rules = new Map(Object.entries(TERMINALS));
  const startedNames = new Set<string>();

  function compileDefinition(definition: RuleDefinition): Matcher[] {
    if (typeof definition === "string") return [parseTemplate(definition, getRule)];
    return Object.entries(definition).map(([template, constants]) =>
      mapFields(parseTemplate(template, getRule), (fields) => ({ ...fields, ...constants })),
    );
  }

  function compileRule(name: string): Matcher {
    if (name === "dayAndMonth") {
      return createCalendarDateMatcher(lexicon.months.keys(), getRule("dateSeparator"));
    }
    const definitions = ruleSets
      .map((ruleSet) => ruleSet[name])
      .filter((rule) => rule !== undefined);
    if (definitions.length === 0) throw new ReferenceError(`rule "${name}" is not defined`);
    return createChoice(definitions.flatMap(compileDefinition));
  }

  function getRule(name: string): Matcher {
    let rule = rules.get(name);
    if (!rule) {
      // Recursion would let repetitive text overflow the stack.
      if (startedNames.has(name)) throw new RangeError(`rule "${name}" refers to itself`);
      startedNames.add(name);
      rule = memoizeMatcher(compileRule(name));
      rules.set(name, rule);
    }
    return rule;
  }

  return getRule;
}

function isMonthFirstLocale(locale: string): boolean {
  const format = new Intl.DateTimeFormat(locale, { month: "numeric", day: "numeric" });
  const partTypes = format.formatToParts(0).map((part) => part.type);
  return partTypes.indexOf("month") < partTypes.indexOf("day");
}

function buildGrammar(locale: string): Grammar {
  const [languageCode = ""] = locale.toLowerCase().split("-");
  const language = LANGUAGES.find(({ code }) => code === languageCode) ?? ENGLISH;
  const languages = language === ENGLISH ? [ENGLISH] : [ENGLISH, language];
  const lexicon = buildLexicon(languages);
  // Of two equally long matches the earlier wins, so the device's language precedes English.
  const ruleSets = [...languages.map(listRules).reverse(), SHARED_RULES];
  const getRule = createRuleGetter(ruleSets, lexicon);
  return { languageCode, language, lexicon, isMonthFirst: isMonthFirstLocale(locale), getRule };
}

export function getGrammar(locale: string): Grammar {
  let grammar = grammarsByLocale.get(locale);
  if (!grammar) {
    grammar = buildGrammar(locale);
    grammarsByLocale.set(locale, grammar);
  }
  return grammar;
}
