import { createAutomaton, type State } from "./automaton";
import { buildLexicon, parseWordTable } from "./build-lexicon";
import type { Fields, RuleDefinition } from "./fields";
import { parseTemplate } from "./parse-template";
import { createCapture, createChoice, createSequence, type Pattern } from "./pattern";
import { TERMINALS } from "./terminals";
import type { Lexicon } from "./tokenize";
import { ENGLISH } from "../languages/english";
import type { Language, RuleName } from "../languages/language";
import { LANGUAGES } from "../languages/languages";
import { SHARED_RULES, type SharedRuleName } from "../rules/shared-rules";

export type GrammarRuleName = RuleName | SharedRuleName | "shortWeekday";

/** The rules of one language together with those of English. */
export type Grammar = {
  languageCode: string;
  language: Language;
  lexicon: Lexicon;
  isMonthFirst: boolean;
  getRule: (name: GrammarRuleName) => State;
};

type RuleSet = Partial<Record<string, RuleDefinition>>;

/** The language, script and region that start a BCP 47 tag. */
const BASE_TAG = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?\b/i;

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

/** A rule is compiled on first use, so typing a phrase compiles few of the rules for documents. */
function createRuleGetter(ruleSets: readonly RuleSet[]): Grammar["getRule"] {
  const patterns = new Map(Object.entries(TERMINALS));
  const automata = new Map<string, State>();
  const startedNames = new Set<string>();
  const scope = { getPattern, vocabulary: new Set<string>() };

  function parseDefinition(definition: RuleDefinition): Pattern[] {
    if (typeof definition === "string") return [parseTemplate(definition, scope)];
    if (Array.isArray(definition)) return definition.flatMap(parseDefinition);
    return Object.entries(definition).map(([template, constants]) => {
      const pattern = parseTemplate(template, scope);
      if (Object.keys(constants).length === 0) return pattern;
      const capture = createCapture(({ fields }) => {
        Object.assign(fields, constants);
        return true;
      });
      return createSequence([pattern, capture]);
    });
  }

  function getPattern(name: string): Pattern {
    const knownPattern = patterns.get(name);
    if (knownPattern) return knownPattern;
    // Without recursion every match has a bounded length, so the time is linear in the text.
    if (startedNames.has(name)) throw new RangeError(`rule "${name}" refers to itself`);
    startedNames.add(name);
    const definitions = ruleSets
      .map((ruleSet) => ruleSet[name])
      .filter((rule) => rule !== undefined);
    if (definitions.length === 0) throw new ReferenceError(`rule "${name}" is not defined`);
    const pattern = createChoice(definitions.flatMap(parseDefinition));
    patterns.set(name, pattern);
    return pattern;
  }

  return (name) => {
    let automaton = automata.get(name);
    if (!automaton) {
      automaton = createAutomaton(getPattern(name), scope.vocabulary);
      automata.set(name, automaton);
    }
    return automaton;
  };
}

/** Hermes on iOS mislabels the parts of formatToParts, so the order is read from the text. */
function isMonthFirstLocale(locale: string): boolean {
  const options = { month: "numeric", day: "numeric", timeZone: "UTC" } as const;
  const text = new Intl.DateTimeFormat(locale, options).format(Date.UTC(2000, 10, 22));
  return /11.*22/.test(text);
}

/** Keeps the part of `locale` that Intl accepts: "de-DE" for "de_DE@euro". */
function normalizeLocale(locale: string): string {
  return BASE_TAG.exec(locale.replace(/_/g, "-"))?.[0] ?? ENGLISH.code;
}

function buildGrammar(locale: string): Grammar {
  const [languageCode = ""] = locale.toLowerCase().split("-");
  const language = LANGUAGES.find(({ code }) => code === languageCode) ?? ENGLISH;
  const languages = language === ENGLISH ? [ENGLISH] : [ENGLISH, language];
  const lexicon = buildLexicon(languages);
  // Of two equally long matches the earlier wins, so the device's language precedes English.
  const ruleSets = [...languages.map(listRules).reverse(), SHARED_RULES];
  const getRule = createRuleGetter(ruleSets);
  return { languageCode, language, lexicon, isMonthFirst: isMonthFirstLocale(locale), getRule };
}

export function getGrammar(locale: string): Grammar {
  let grammar = grammarsByLocale.get(locale);
  if (!grammar) {
    grammar = buildGrammar(normalizeLocale(locale));
    grammarsByLocale.set(locale, grammar);
  }
  return grammar;
}
