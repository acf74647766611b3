import { parseTaskText } from "./parse-task-text";
import { readPhraseCases } from "../../../test/fixtures/suggestions/read-cases";

describe("the labelled phrases", () => {
  const results = readPhraseCases().map(({ text, now, locale, expected }) => ({
    expected,
    actual: parseTaskText(text, { now: new Date(now), locale }),
  }));

  test("at least 97% are read correctly", () => {
    const correctResults = results.filter(({ expected, actual }) =>
      Object.entries(expected).every(([field, value]) => Reflect.get(actual, field) === value),
    );
    expect(correctResults.length / results.length).toBeGreaterThanOrEqual(0.97);
  });

  test("at most 3% of those without a date get one", () => {
    const undatedResults = results.filter(({ expected }) => expected.dueDate === null);
    const falseDateCount = undatedResults.filter(({ actual }) => actual.dueDate !== null).length;
    expect(falseDateCount / undatedResults.length).toBeLessThanOrEqual(0.03);
  });
});
