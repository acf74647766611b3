import fc from "fast-check";

import { taskFieldsSchema } from "@/domain/task/task";

import { extractTaskCandidates } from "./extract-task-candidates";
import { parseTaskText } from "./parse-task-text";
import { suggestSingleTask } from "./suggest-single-task";
import type { Phrase, TaskSuggestion } from "./suggestion";
import { readDocumentCases, readPhraseCases } from "../../../test/fixtures/suggestions/read-cases";

const RUN_COUNT = 500;
const LOCALES = ["en-US", "en-GB", "de-DE", "fr-FR", "es-ES", "nl-NL", "ja-JP", "pl-PL"];
const KINDS = ["date", "time", "duration", "priority", "recurrence"] as const;
const draftSchema = taskFieldsSchema.pick({
  title: true,
  priority: true,
  dueDate: true,
  durationMin: true,
  recurrence: true,
});

// Random characters rarely form a phrase, so runs of words from the labelled cases are mixed in.
const words = [...readPhraseCases(), ...readDocumentCases()].flatMap(({ text }) => text.split(" "));
const wordRun = fc
  .tuple(fc.nat(words.length), fc.integer({ min: 1, max: 6 }))
  .map(([index, count]) => words.slice(index, index + count).join(" "));
const piece = fc.oneof(
  { weight: 6, arbitrary: wordRun },
  fc.string({ unit: "binary", maxLength: 6 }),
  fc.nat(9999).map(String),
  fc.constantFrom("\ud83d", "!", "every day", "in 999 years", "İ", "e\u0301"),
);
const textArbitrary = fc
  .array(fc.tuple(piece, fc.constantFrom(" ", " ", " ", "", "\n", "\n- ", "\r\n\r\n")), {
    maxLength: 12,
  })
  .map((parts) => parts.flat().join(""));
const contextArbitrary = fc.record({
  now: fc.date({ min: new Date(2020, 0, 1), max: new Date(2040, 0, 1), noInvalidDate: true }),
  locale: fc.constantFrom(...LOCALES),
  ignoredKinds: fc.subarray([...KINDS], { maxLength: 1 }),
});

function expectValidPhrases(phrases: Phrase[], text: string) {
  const offsets = [0, ...phrases.flatMap(({ start, end }) => [start, end]), text.length];
  expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
  expect(phrases.filter(({ start, end }) => start === end)).toEqual([]);
}

function expectValidDraft(suggestion: TaskSuggestion) {
  expect(draftSchema.safeParse(suggestion).error).toBeUndefined();
  expect(suggestion.titleWithoutPhrases.trim()).not.toBe("");
  if (suggestion.recurrence) expect(suggestion.recurrence.anchorDate).toBe(suggestion.dueDate);
  if (suggestion.startTime === null) return;
  expect(`${suggestion.dueDate}T${suggestion.startTime}`).toMatch(
    /^[\d-]{10}T([01]\d|2[0-3]):[0-5]\d$/,
  );
}

test.each([parseTaskText, suggestSingleTask])(
  "%p turns any text into a valid draft with phrases inside the text",
  (suggestTask) => {
    fc.assert(
      fc.property(textArbitrary, contextArbitrary, (text, context) => {
        const suggestion = suggestTask(text, context);
        expectValidPhrases(suggestion.phrases, text);
        if (text.trim() !== "") expectValidDraft(suggestion);
      }),
      { numRuns: RUN_COUNT },
    );
  },
);

test("every candidate of any text is a valid draft with phrases inside its source text", () => {
  fc.assert(
    fc.property(textArbitrary, contextArbitrary, (text, context) => {
      for (const candidate of extractTaskCandidates(text, context)) {
        expect(text).toContain(candidate.sourceText);
        expectValidPhrases(candidate.phrases, candidate.sourceText);
        expectValidDraft(candidate);
      }
    }),
    { numRuns: RUN_COUNT },
  );
});
