import { Chrono, configuration } from "chrono-node/en";

import type { Fields } from "./fields";
import type { Token } from "./tokenize";

const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const SAMPLE_DATES = ["5/3", "5/mar", "mar/5", "2028/3/5"];
// Without a year chrono-node checks the day against one near its reference, so that is a leap year.
const REFERENCE_DATE = new Date(2028, 5, 1);

const parsersByOrder = new Map<boolean, Chrono>();

/** Keeps only the parsers for calendar dates, and no refiner: those merge and shift results. */
function createParser(isDayFirst: boolean): Chrono {
  const parsers = configuration.createConfiguration(true, isDayFirst).parsers.filter((parser) => {
    const chrono = new Chrono({ parsers: [parser], refiners: [] });
    return SAMPLE_DATES.some((text) => chrono.parse(text, REFERENCE_DATE)[0]?.text === text);
  });
  return new Chrono({ parsers, refiners: [] });
}

function getParser(isDayFirst: boolean): Chrono {
  let parser = parsersByOrder.get(isDayFirst);
  if (!parser) {
    parser = createParser(isDayFirst);
    parsersByOrder.set(isDayFirst, parser);
  }
  return parser;
}

/**
 * Lets chrono-node read the day, month and year in `tokens`. It gets digits for number words and
 * the English name of the month, so "1.º de julio" and "erster Juli" both reach it as "1/jul".
 */
export function readCalendarDate(tokens: readonly Token[], isMonthFirst: boolean): Fields | null {
  // French "sept" is both a number and a month.
  const monthToken =
    tokens.find(({ month, number }) => month && !number) ?? tokens.find(({ month }) => month);
  const parts = tokens
    .filter((token) => token === monthToken || token.number)
    .map((token) =>
      token === monthToken
        ? MONTH_NAMES[(token.month ?? 0) - 1]
        : token.kind === "digits" && !token.number?.isOrdinal
          ? token.text
          : String(token.number?.value),
    );
  const yearIndex = monthToken ? parts.findIndex((part) => part?.length === 4) : -1;
  if (yearIndex !== -1) parts.push(...parts.splice(yearIndex, 1));
  const text = parts.join("/");
  const results = getParser(!isMonthFirst && !monthToken).parse(text, REFERENCE_DATE);
  const components = results.find((result) => result.text === text)?.start;
  if (!components) return null;
  const year = components.isCertain("year") ? (components.get("year") ?? undefined) : undefined;
  return {
    year,
    month: components.get("month") ?? undefined,
    day: components.get("day") ?? undefined,
  };
}
