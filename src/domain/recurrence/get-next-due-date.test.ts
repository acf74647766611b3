import dayjs from "dayjs";
import fc from "fast-check";

import { FREQUENCIES, type Recurrence } from "@/domain/task/task";
import { addDays, getWeekday } from "@/domain/time/local-date";

import { getNextDueDate } from "./get-next-due-date";
import { setTimeZone } from "../../../test/support/set-time-zone";

test.each([
  ["daily", 1, "2027-02-10", "2027-02-10", "2027-02-11"],
  ["daily", 3, "2027-02-10", "2027-02-17", "2027-02-19"],
  ["daily", 1, "2027-03-27", "2027-03-28", "2027-03-29"],
  ["weekdays", 1, "2027-02-10", "2027-02-12", "2027-02-15"],
  ["weekdays", 1, "2027-02-13", "2027-02-13", "2027-02-15"],
  ["weekdays", 2, "2027-02-10", "2027-02-12", "2027-02-16"],
  ["weekly", 1, "2027-02-12", "2027-02-15", "2027-02-19"],
  ["weekly", 2, "2027-02-12", "2027-02-19", "2027-02-26"],
  ["weekly", 1, "2027-02-12", "2027-01-01", "2027-02-12"],
  ["monthly", 1, "2027-01-30", "2027-01-30", "2027-02-28"],
  ["monthly", 1, "2027-01-30", "2027-02-28", "2027-03-30"],
  ["monthly", 3, "2027-11-15", "2027-11-15", "2028-02-15"],
  ["yearly", 1, "2028-02-29", "2028-02-29", "2029-02-28"],
  ["yearly", 1, "2028-02-29", "2031-02-28", "2032-02-29"],
] as const)(
  "%s with interval %i from %s gives, after %s, %s",
  (frequency, interval, anchorDate, afterDate, expectedDate) => {
    expect(getNextDueDate({ anchorDate, frequency, interval }, afterDate)).toBe(expectedDate);
  },
);

function* listDates({ anchorDate, frequency, interval }: Recurrence) {
  const units = { daily: "day", weekly: "week", monthly: "month", yearly: "year" } as const;
  let weekdayIndex = 0;
  for (let index = 0; ; index += 1) {
    if (frequency !== "weekdays") {
      yield dayjs(anchorDate)
        .add(index * interval, units[frequency])
        .format("YYYY-MM-DD");
    } else if (getWeekday(addDays(anchorDate, index)) % 6 !== 0) {
      if (weekdayIndex % interval === 0) yield addDays(anchorDate, index);
      weekdayIndex += 1;
    }
  }
}

test.each(["Europe/Berlin", "America/Santiago", "Pacific/Auckland"])(
  "it agrees with listing the series date by date in %s",
  (timeZone) => {
    setTimeZone(timeZone);
    const dateArbitrary = fc.nat(500).map((dayCount) => addDays("2027-01-01", dayCount));
    const ruleArbitrary = fc.record({
      anchorDate: dateArbitrary,
      frequency: fc.constantFrom(...FREQUENCIES),
      interval: fc.integer({ min: 1, max: 7 }),
    });
    fc.assert(
      fc.property(ruleArbitrary, dateArbitrary, (rule, afterDate) => {
        for (const date of listDates(rule)) {
          if (date > afterDate) return getNextDueDate(rule, afterDate) === date;
        }
        return false;
      }),
      { seed: 1, numRuns: 300 },
    );
  },
);
