import { Chrono, configuration } from "chrono-node/en";

import { ANY_NUMBER, type Match, type Matcher, type MatchInput, NO_MATCHES } from "./matcher";
import type { Token } from "./tokenize";

/*
 * chrono-node reads calendar dates. It gets each one with digits for number words and with the
 * English name of the month, so "1.º de julio" and "erster Juli" both reach it as "1/july".
 */

const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MAX_DAY = 31;
const MAX_PART_COUNT = 3;
const SHORT_YEAR = /^\d\d$/;
const YEAR = /^(19|20)\d\d$/;
// Without a year chrono-node checks the day against one near its reference, so that is a leap year.
const REFERENCE_DATE = new Date(2028, 5, 1);

/** A day, month or year, with the index of the token after it. */
type DatePart = { text: string; endIndex: number; followsSpace: boolean };

const parsersByOrder = new Map<boolean, Chrono>();

function getParser(isDayFirst: boolean): Chrono {
  let parser = parsersByOrder.get(isDayFirst);
  if (!parser) {
    // The refiners merge neighbors and apply time zones. The grammar decides both.
    const { parsers } = configuration.createConfiguration(true, isDayFirst);
    parser = new Chrono({ parsers, refiners: [] });
    parsersByOrder.set(isDayFirst, parser);
  }
  return parser;
}

function isMonthName({ text }: DatePart): boolean {
  return MONTH_NAMES.includes(text);
}

function formatPart(token: Token, earlierParts: readonly DatePart[]): string | undefined {
  const hasMonthName = earlierParts.some(isMonthName);
  // French "sept" is both a number and a month.
  const isMonth = token.month && !hasMonthName && (!token.number || earlierParts.length > 0);
  if (isMonth) return MONTH_NAMES[(token.month ?? 0) - 1];
  if (!token.number) return undefined;
  if (YEAR.test(token.text)) return token.text;
  if (earlierParts.length < 2 || earlierParts.some(({ text }) => YEAR.test(text))) {
    return token.number.value <= MAX_DAY ? String(token.number.value) : undefined;
  }
  // Two digits are a year in "5-Mar-27" and "5 3 27", but not in "Mar 5-27" or "5/3 10:30".
  const isSpacedAlike = earlierParts[1]?.followsSpace === (token.gap === "space");
  const isShortYear =
    SHORT_YEAR.test(token.text) && isSpacedAlike && !(hasMonthName && token.gap === "space");
  return isShortYear ? token.text : undefined;
}

function readParts(input: MatchInput, index: number, separator: Matcher): DatePart[] {
  const parts: DatePart[] = [];
  let partIndex = index;
  while (parts.length < MAX_PART_COUNT) {
    const token = input.tokens[partIndex];
    const text = token && formatPart(token, parts);
    if (!token || !text) break;
    const endIndex = partIndex + 1;
    parts.push({ text, endIndex, followsSpace: token.gap === "space" });
    const separators = separator.findMatches(input, endIndex);
    partIndex = Math.max(endIndex, ...separators.map((match) => match.endIndex));
  }
  return parts;
}

function parseParts(parts: readonly DatePart[], isMonthFirst: boolean): Match[] {
  const years = parts.filter(({ text }) => YEAR.test(text));
  const hasMonthName = parts.some(isMonthName);
  const orderedParts = hasMonthName
    ? [...parts.filter((part) => !years.includes(part)), ...years]
    : parts;
  const text = orderedParts.map((part) => part.text).join("/");
  const components = getParser(!isMonthFirst && !hasMonthName)
    .parse(text, REFERENCE_DATE)
    .find((result) => result.text === text && result.start.isCertain("day"))?.start;
  const [day, month, endIndex] = [
    components?.get("day"),
    components?.get("month"),
    parts.at(-1)?.endIndex,
  ];
  if (!day || !month || !endIndex) return [];
  const year = components?.isCertain("year") ? components.get("year") : null;
  return [{ endIndex, fields: year ? { year, month, day } : { month, day } }];
}

/**
 * Matches a day and a month, with a year if one is there, between which `separator` may stand.
 * It accepts any two numbers, so templates check the shape first: `&({number} / {number})`.
 */
export function createCalendarDateMatcher(
  monthWords: Iterable<string>,
  separator: Matcher,
): Matcher {
  return {
    firstKeys: new Set([ANY_NUMBER, ...monthWords]),
    canBeEmpty: false,
    findMatches(input, index) {
      const parts = readParts(input, index, separator);
      for (let partCount = parts.length; partCount >= 2; partCount -= 1) {
        const matches = parseParts(parts.slice(0, partCount), input.isMonthFirst);
        if (matches.length > 0) return matches;
      }
      return NO_MATCHES;
    },
  };
}
