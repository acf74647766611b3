import { createAutomaton, findMatch } from "./automaton";
import { buildLexicon } from "./build-lexicon";
import { parseTemplate } from "./parse-template";
import { TERMINALS } from "./terminals";
import { tokenize } from "./tokenize";
import { ENGLISH } from "../languages/english";

const lexicon = buildLexicon([ENGLISH]);

function matchTemplate(template: string, text: string) {
  const vocabulary = new Set<string>();
  const pattern = parseTemplate(template, { getPattern: (name) => TERMINALS[name]!, vocabulary });
  const input = { tokens: tokenize(text, lexicon), isMonthFirst: false };
  return findMatch(createAutomaton(pattern, vocabulary), input, 0);
}

test.each([
  ["a | a b", "a b c", 2],
  ["a [b] c", "a c", 2],
  ["après-demain", "APRES DEMAIN", 2],
  ["a &b", "a b", 1],
  ["a &b", "a c", undefined],
  ["a !(b c)", "a b d", 1],
  ["a !(b c)", "a b c", undefined],
  ["{digits} ~ h", "2h", 2],
  ["{digits} ~ h", "2 h", undefined],
  ["{hour 1-12}", "13", undefined],
  ["{hour 1-12}", "third", undefined],
])("the template %j on %j ends at token %s", (template, text, expectedIndex) => {
  expect(matchTemplate(template, text)?.endIndex).toBe(expectedIndex);
});

test("a number slot captures digits and number words", () => {
  expect(matchTemplate("{hour 1-12} {minute 0-59}", "9 forty-five")?.fields).toEqual({
    hour: 9,
    minute: 45,
  });
});

test("the earlier of two equally long alternatives wins", () => {
  expect(matchTemplate("{day 1-31} | {hour 1-12}", "9")?.fields).toEqual({ day: 9 });
});

test.each(["(a b", "a ]", "a !"])("the malformed template %j is refused", (template) => {
  expect(() => matchTemplate(template, "a")).toThrow(SyntaxError);
});
