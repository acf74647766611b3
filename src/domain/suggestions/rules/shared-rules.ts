import { CONTEXT_RULES } from "./context-rules";
import { DATE_RULES } from "./date-rules";
import { RECURRENCE_RULES } from "./recurrence-rules";
import { DURATION_RULES, TIME_RULES } from "./time-rules";
import type { RuleDefinition } from "../grammar/fields";

/**
 * How every language combines its words, which are in languages/, into phrases. The syntax of the
 * templates is in docs/phrases.md.
 */
export const SHARED_RULES = {
  ...DATE_RULES,
  ...TIME_RULES,
  ...DURATION_RULES,
  ...RECURRENCE_RULES,
  ...CONTEXT_RULES,
  priority: "{urgent} | {important} &{phraseEnd} | {afterBoundary} &{upperCase} {important}",
  /** Of two equally long matches, the earlier alternative wins. */
  anyPhrase: {
    "{recurrence}": { kind: "recurrence" },
    "{unsupportedRepeat}": { kind: "date", isUnsupportedRepeat: true },
    "{context}": { kind: "context" },
    "{date}": { kind: "date" },
    "{time}": { kind: "time" },
    "{duration}": { kind: "duration" },
    "{priority}": { kind: "priority" },
  },
  phraseEdge: "{edge} !({afterAmount} {quantityUnit})",
  /** The two rules at which matching starts. */
  phrase: "{edge} {anyPhrase} {phraseEdge}",
  phraseAfterDate: {
    "{timeAfterDate} {phraseEdge}": { kind: "time" },
    "{anyPhrase} {phraseEdge}": {},
  },
} satisfies Record<string, RuleDefinition>;

export type SharedRuleName = keyof typeof SHARED_RULES;
