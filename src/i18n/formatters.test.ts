import { createI18n } from "./create-i18n";
import { createFormatters } from "./formatters";
import { setTimeZone } from "../../test/support/set-time-zone";

function getFormatters(languageTag, uses24HourClock = true) {
  return createFormatters(
    { languageTag, uses24HourClock, firstWeekday: 1 },
    createI18n(languageTag).t,
  );
}

test.each([
  ["en-GB", "10 Feb"],
  ["en-US", "Feb 10"],
  ["de-DE", "10. Feb."],
  ["ja-JP", "10 Feb"],
])("a short date in %s is %s", (languageTag, expectedText) => {
  expect(getFormatters(languageTag).formatDate("2027-02-10", "short")).toBe(expectedText);
});

test("a time range over several days names its dates", () => {
  const interval = { start: new Date("2027-02-22T08:00"), end: new Date("2027-03-04T08:00") };

  expect(getFormatters("en-GB").formatTimeRange(interval)).toBe("22 Feb 08:00 – 4 Mar 08:00");
});

test.each([
  ["2027-02-09", "Yesterday"],
  ["2027-02-11", "Tomorrow"],
  ["2027-02-16", "Tuesday"],
  ["2027-02-17", "17 Feb"],
  ["2028-02-17", "17 Feb 2028"],
])("on 10 February 2027, %s is %s", (date, expectedText) => {
  expect(getFormatters("en-GB").formatRelativeDate(date, "2027-02-10")).toBe(expectedText);
});

test("a date stays the same after a change of time zone", () => {
  const { formatDate } = getFormatters("en-GB");
  formatDate("2027-02-10", "short");

  setTimeZone("Pacific/Kiritimati");

  expect(formatDate("2027-02-10", "short")).toBe("10 Feb");
});

test("a 12-hour range names a shared meridiem once", () => {
  const interval = { start: new Date("2027-02-10T14:00"), end: new Date("2027-02-10T14:45") };

  expect(getFormatters("en-US", false).formatTimeRange(interval)).toBe("2:00–2:45\u00a0PM");
});
