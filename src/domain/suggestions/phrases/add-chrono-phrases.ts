import type { Chrono, ParsedComponents, ParsedResult } from "chrono-node";

import { getOffsets, type Passage, type PhraseMatch } from "./passage";
import type { Fields } from "../grammar/fields";

type ChronoLocale = { casual: Chrono };

/** The languages that chrono-node has and languages/ lacks. Each loads on first use. */
const LOCALE_LOADERS: Partial<Record<string, () => ChronoLocale>> = {
  ar: () => require("chrono-node/ar"),
  fi: () => require("chrono-node/fi"),
  id: () => require("chrono-node/id"),
  it: () => require("chrono-node/it"),
  ja: () => require("chrono-node/ja"),
  ko: () => require("chrono-node/ko"),
  nl: () => require("chrono-node/nl"),
  pt: () => require("chrono-node/pt"),
  ru: () => require("chrono-node/ru"),
  sv: () => require("chrono-node/sv"),
  uk: () => require("chrono-node/uk"),
  vi: () => require("chrono-node/vi"),
  zh: () => require("chrono-node/zh"),
};

const LETTER = /\p{L}/u;

function readComponent(components: ParsedComponents, name: "year" | "weekday"): number | undefined {
  return components.isCertain(name) ? (components.get(name) ?? undefined) : undefined;
}

function readDateFields(components: ParsedComponents): Fields | undefined {
  if (components.isCertain("day")) {
    const [day, month] = [components.get("day") ?? 1, components.get("month") ?? 1];
    return { day, month, year: readComponent(components, "year") };
  }
  const weekday = readComponent(components, "weekday");
  return weekday === undefined ? undefined : { weekday };
}

function readClockFields(components: ParsedComponents): Fields {
  const [hour, minute] = [components.get("hour") ?? 0, components.get("minute") ?? 0];
  return { hour, minute, isLiteralHour: true };
}

function readFields({ start, end }: ParsedResult): Fields | undefined {
  const dateFields = readDateFields(start);
  if (!start.isCertain("hour")) return dateFields && { ...dateFields, kind: "date" };
  const endFields = end ? readClockFields(end) : undefined;
  return { ...dateFields, ...readClockFields(start), end: endFields, kind: "time" };
}

function toPhraseMatch(result: ParsedResult, passage: Passage): PhraseMatch | undefined {
  const fields = readFields(result);
  // Numeric dates are the grammar's, which knows the locale's order and their look-alikes.
  if (!fields?.kind || !LETTER.test(result.text)) return undefined;
  const start = getOffsets(passage).start + result.index + result.text.search(/\S/);
  const end = start + result.text.trim().length;
  const startIndex = passage.tokens.findIndex((token) => token.end > start);
  const endIndex = passage.tokens.findLastIndex((token) => token.start < end) + 1;
  return { kind: fields.kind, fields, start, end, startIndex, endIndex };
}

/** For a language without a vocabulary, adds what chrono-node's own parsers find. */
export function addChronoPhrases(passage: Passage, text: string, now: Date): Passage {
  const loadLocale = LOCALE_LOADERS[passage.grammar.languageCode];
  if (!loadLocale) return passage;
  // Without the refiners, "get" or "art" after a time is never read as a time zone.
  const parser = loadLocale().casual.clone();
  parser.refiners = [];
  const { start, end } = getOffsets(passage);
  let matches = passage.matches;
  for (const result of parser.parse(text.slice(start, end), now)) {
    const added = toPhraseMatch(result, passage);
    if (!added) continue;
    const overlapping = matches.filter(
      (match) => match.start < added.end && added.start < match.end,
    );
    if (overlapping.some((match) => match.end - match.start >= added.end - added.start)) continue;
    matches = [...matches.filter((match) => !overlapping.includes(match)), added];
  }
  return { ...passage, matches: [...matches].sort((first, second) => first.start - second.start) };
}
