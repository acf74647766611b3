import { getGrammar, type GrammarRuleName } from "./grammar";
import { ENGLISH } from "../languages/english";
import { FRENCH } from "../languages/french";
import { GERMAN } from "../languages/german";
import { LANGUAGES } from "../languages/languages";
import { parseTaskText } from "../parse-task-text";
import { SHARED_RULES } from "../rules/shared-rules";

const NOW = new Date(2027, 1, 10);
const mockLoadedLocales: string[] = [];

jest.mock("chrono-node/nl", () => {
  mockLoadedLocales.push("nl");
  return jest.requireActual("chrono-node/nl");
});

test.each(LANGUAGES)("every rule compiles in $code", ({ code, phraseRules, documentRules }) => {
  const names = Object.keys({
    ...SHARED_RULES,
    ...ENGLISH.phraseRules,
    ...phraseRules,
    ...documentRules,
  });
  expect(() =>
    names.map((name) => getGrammar(code).getRule(name as GrammarRuleName)),
  ).not.toThrow();
});

test("only the language in use and English are compiled", () => {
  const spies = [GERMAN, FRENCH].map(({ numbers }) => jest.spyOn(numbers, "joinTensAndUnit"));
  parseTaskText("morgen", { now: NOW, locale: "de-AT" });
  expect(spies.map((spy) => spy.mock.calls.length > 0)).toEqual([true, false]);
});

test("a locale of chrono-node loads only when it is in use", () => {
  parseTaskText("morgen", { now: NOW, locale: "de-DE" });
  expect(mockLoadedLocales).toEqual([]);
  parseTaskText("morgen", { now: NOW, locale: "nl-NL" });
  expect(mockLoadedLocales).toEqual(["nl"]);
});
