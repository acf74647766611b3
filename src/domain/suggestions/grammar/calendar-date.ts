import type * as ChronoEnglish from "chrono-node/en";

import type { Fields } from "./fields";
import type { Token } from "./tokenize";

// Required like the other locales: an import would add a second, ESM copy of chrono-node to the bundle.
const { Chrono, configuration }: typeof ChronoEnglish = require("chrono-node/en");

const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const YEAR_LENGTH = 4;
/** The forms in which dates reach chrono-node, each with a sample. */
const SAMPLE_DATES = { dayFirst: "5/3", monthFirst: "3/5", yearFirst: "2028/3/5", named: "5/mar" };
// Without a year chrono-node checks the day against one near its reference, so that is a leap year.
const REFERENCE_DATE = new Date(2028, 5, 1);

type DateForm = keyof typeof SAMPLE_DATES;

const parsersByForm: Partial<Record<DateForm, ChronoEnglish.Chrono>> = {};

/** Keeps only the parser that reads `form`, and no refiner: those merge and shift results. */
function createParser(form: DateForm): ChronoEnglish.Chrono {
  const sample = SAMPLE_DATES[form];
  for (const parser of configuration.createConfiguration(true, form === "dayFirst").parsers) {
    const chrono = new Chrono({ parsers: [parser], refiners: [] });
    if (chrono.parse(sample, REFERENCE_DATE)[0]?.text === sample) return chrono;
  }
  throw new Error(`no parser of chrono-node reads the sample date "${sample}"`);
}

function getNumericForm(numbers: readonly string[], isMonthFirst: boolean): DateForm {
  if (numbers[0]?.length === YEAR_LENGTH) return "yearFirst";
  return isMonthFirst ? "monthFirst" : "dayFirst";
}

/** Digits keep their leading zero, which the year of "5.3.07" needs. */
function formatNumber({ kind, text, number }: Token): string {
  return kind === "digits" && !number?.isOrdinal ? text : String(number?.value);
}

/** With the month named, the order is free, so the day goes first and the year last. */
function orderParts(numbers: readonly string[], month: number): (string | undefined)[] {
  const [day, ...year] = numbers[0]?.length === YEAR_LENGTH ? [...numbers].reverse() : numbers;
  return [day, MONTH_NAMES[month - 1], ...year];
}

/**
 * Lets chrono-node read the day, month and year in `tokens`. It gets digits for number words and
 * the English name of the month, so "1.º de julio" and "erster Juli" both reach it as "1/jul".
 */
export function readCalendarDate(tokens: readonly Token[], isMonthFirst: boolean): Fields | null {
  // French "sept" is both a number and a month.
  const monthToken =
    tokens.find(({ month, number }) => month && !number) ?? tokens.find(({ month }) => month);
  const numbers = tokens.filter((token) => token.number && token !== monthToken).map(formatNumber);
  const parts = monthToken?.month ? orderParts(numbers, monthToken.month) : numbers;
  const text = parts.join("/");
  const form = monthToken ? "named" : getNumericForm(numbers, isMonthFirst);
  parsersByForm[form] ??= createParser(form);
  const results = parsersByForm[form].parse(text, REFERENCE_DATE);
  const components = results.find((result) => result.text === text)?.start;
  if (!components) return null;
  const year = components.isCertain("year") ? (components.get("year") ?? undefined) : undefined;
  return {
    year,
    month: components.get("month") ?? undefined,
    day: components.get("day") ?? undefined,
  };
}
