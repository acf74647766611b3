import Papa from "papaparse";

import { readCsv } from "./read-csv";

// A Wednesday.
const NOW = new Date("2027-02-10T08:00");

async function readRow(DATE: string, DATE_LANG = "en", now = NOW) {
  const text = Papa.unparse([{ TYPE: "task", CONTENT: "Task", PRIORITY: "4", DATE, DATE_LANG }]);
  return (await readCsv(text, now)).rows[0]!;
}

describe("a repeating task", () => {
  test.each([
    ["every 2 weeks starting 5 Jan", "en", "2027-02-16", "weekly"],
    ["every month starting 15 Oct", "en", "2027-02-15", "monthly"],
    ["alle 3 Monate ab 15. Januar", "de", "2027-04-15", "monthly"],
    ["every week starting 1 Mar", "en", "2027-03-01", "weekly"],
    ["every day starting tomorrow", "en", "2027-02-11", "daily"],
    ["every wednesday", "en", "2027-02-10", "weekly"],
    ["ev monday", "en", "2027-02-15", "weekly"],
    ["ev! 3 days", "en", "2027-02-10", "daily"],
    ["every 1", "en", "2027-03-01", "monthly"],
    ["every 10th", "en", "2027-02-10", "monthly"],
    ["every 30th", "en", "2027-02-28", "monthly"],
    ["every first day", "en", "2027-03-01", "monthly"],
    ["every 1st day", "en", "2027-03-01", "monthly"],
    ["every last day", "en", "2027-02-28", "monthly"],
    ["jeden 15. um 9 Uhr", "de", "2027-02-15", "monthly"],
    ["tous les 15", "fr", "2027-02-15", "monthly"],
    ["tous les 15 jours", "fr", "2027-02-10", "daily"],
    ["cada día 15", "es", "2027-02-15", "monthly"],
  ])("%j in %s is next due on %s and repeats %s", async (text, language, dueDate, frequency) => {
    expect((await readRow(text, language)).draft).toMatchObject({
      dueDate,
      recurrence: { frequency },
    });
  });

  test("on the last day stays at the end of each month", async () => {
    const { draft } = await readRow("every last day");

    expect(draft.recurrence?.anchorDate).toMatch(/-31$/);
  });

  test.each([
    "every year",
    "every month",
    "every! week",
    "every 3 days",
    "every other friday",
    "every week starting 1 Sep",
  ])("%j, whose next date the file does not give, is reported", async (text) => {
    expect((await readRow(text)).changes).toMatchObject([{ reason: "nextDate" }]);
  });

  test.each([
    "every day at 9am",
    "every weekday",
    "every wednesday",
    "every thursday",
    "every 15th",
    "every jan 27",
    "every year on May 5",
    "every 2 weeks starting 5 Oct 2026",
  ])("%j, which gives its next date, is not reported", async (text) => {
    expect((await readRow(text)).changes).toEqual([]);
  });
});

test.each([
  ["15 Mar 3:00", "2027-03-15T03:00"],
  ["15 Mar 3:00 PM", "2027-03-15T15:00"],
  ["every day at 6:30", "2027-02-10T06:30"],
  ["every morning", "2027-02-10T09:00"],
  ["every evening", "2027-02-10T19:00"],
  ["every morning at 7am", "2027-02-10T07:00"],
])("the date %j starts a block at %s", async (text, start) => {
  expect((await readRow(text)).draft.scheduledStart).toBe(new Date(start).toISOString());
});

test("a German date with a time is not taken for a numbered list", async () => {
  const { draft } = await readRow("15. März 14:00", "de");

  expect(draft.scheduledStart).toBe(new Date("2027-03-15T14:00").toISOString());
});

describe("a task's import key", () => {
  test.each([
    ["15 Mar", "15-Mar"],
    ["Mar 15", "15/03/2027"],
    ["5 Oct 2026", "5-Oct-26"],
    ["15 Mar 14:00", "3/15/2027 14:00"],
  ])("stays when a spreadsheet saves %j as %j", async (text, savedText) => {
    const [{ draft }, savedRow] = [await readRow(text), await readRow(savedText)];

    expect(savedRow.draft).toEqual(draft);
  });

  test.each(["15 Mar", "Monday", "in 3 days"])("for %j is the same a year later", async (text) => {
    const laterRow = await readRow(text, "en", new Date("2028-02-20T08:00"));

    expect(laterRow.draft.importKey).toBe((await readRow(text)).draft.importKey);
  });
});

test("an attachment in a comment becomes its name and address", async () => {
  const file = { file_name: "plan.pdf", file_size: 20480, file_url: "https://example.com/plan" };
  const text = Papa.unparse([
    { TYPE: "task", CONTENT: "Task", PRIORITY: "4" },
    { TYPE: "note", CONTENT: `See [[file ${JSON.stringify(file)}]]`, PRIORITY: "" },
  ]);

  const { rows } = await readCsv(text, NOW);

  expect(rows[0]?.draft.notes).toBe("See plan.pdf https://example.com/plan");
});
