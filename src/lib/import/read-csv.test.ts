import { readFileSync } from "node:fs";

import Papa from "papaparse";

import { readCsv } from "./read-csv";
import { setTimeZone } from "../../../test/support/set-time-zone";

const NOW = new Date("2027-02-10T08:00");
const TODOIST = readFileSync("test/fixtures/import/todoist.csv", "utf8");
const TICKTICK = readFileSync("test/fixtures/import/ticktick.csv", "utf8");

const readDrafts = async (text: string) =>
  (await readCsv(text, NOW)).rows.map(({ draft }) => draft);

function buildTodoist(...rows: Record<string, string>[]) {
  const defaults = { TYPE: "task", CONTENT: "Task", PRIORITY: "4", DATE: "", DATE_LANG: "en" };
  return Papa.unparse(rows.map((row) => ({ ...defaults, ...row })));
}

function buildTickTick(row: Record<string, string>) {
  const defaults = { "List Name": "Inbox", Title: "Task", Status: "0", Timezone: "Europe/Berlin" };
  return Papa.unparse([{ ...defaults, ...row }]);
}

describe("a Todoist export", () => {
  test("gives its tasks with their notes, dates, priorities and repeats", async () => {
    expect(await readDrafts(TODOIST)).toMatchObject([
      {
        title: "Renew the passport",
        notes: "Photos, form and fee\n\nAsk about express service",
        priority: "high",
        dueDate: "2027-03-15",
        source: "typed",
      },
      {
        priority: "medium",
        scheduledStart: "2027-02-12T18:00:00.000Z",
        durationMin: 10,
        recurrence: { anchorDate: "2027-02-12", frequency: "weekly", interval: 1 },
      },
      { title: "Müll & Altglas wegbringen", dueDate: "2027-02-15" },
      { title: "Call the insurer", scheduledStart: "2027-02-18T14:30:00.000Z" },
      { title: "Book club", dueDate: null, notes: "DATE: every 3rd friday" },
      { title: "File the tax return", dueDate: "2027-07-31" },
    ]);
  });

  test.each([
    ["15 Mar", "en", "2027-03-15"],
    ["Jan 28", "en", "2027-01-28"],
    ["Oct 5 2026", "en", "2026-10-05"],
    ["tomorrow", "en", "2027-02-11"],
    ["every! 3 days", "en", "2027-02-10"],
    ["every other friday", "en", "2027-02-12"],
    ["every 15th", "en", "2027-02-15"],
    ["every year on May 5", "en", "2027-05-05"],
    ["every friday starting 5 Oct 2026", "en", "2027-02-12"],
    ["15 mars", "fr", "2027-03-15"],
    ["cada viernes", "es", "2027-02-12"],
    ["03.04.2027", "de", "2027-04-03"],
    ["3/25/27 0:00", "en", "2027-03-25"],
    ["25/3", "en", "2027-03-25"],
    ["2027/3/4", "en", "2027-03-04"],
  ])("reads the date %s in %s as %s", async (DATE, DATE_LANG, dueDate) => {
    expect(await readDrafts(buildTodoist({ DATE, DATE_LANG }))).toMatchObject([
      { dueDate, scheduledStart: null },
    ]);
  });

  test.each(["every mon, fri", "every 1st monday", "every day until 1 May", "2027-02-30", "毎日"])(
    "reports the date %s instead of guessing",
    async (DATE) => {
      expect((await readCsv(buildTodoist({ DATE }), NOW)).rows).toMatchObject([
        { draft: { dueDate: null, notes: `DATE: ${DATE}` }, changes: [{ reason: "date" }] },
      ]);
    },
  );

  test("takes the order of day and month from its other dates", async () => {
    const drafts = await readDrafts(buildTodoist({ DATE: "03/04/2027" }, { DATE: "25/04/2027" }));

    expect(drafts[0]?.dueDate).toBe("2027-04-03");
  });

  test("names each row that is not added, with the reason", async () => {
    const text = buildTodoist(
      { TYPE: "section" },
      { TYPE: "note" },
      { TYPE: "x" },
      { CONTENT: "" },
    );

    const { skippedRows } = await readCsv(`${text}\ntask,Eggs, milk,4,,en\ntask,M\ufffdll`, NOW);

    expect(skippedRows.map(({ rowNumber, reason }) => `${rowNumber} ${reason}`)).toEqual([
      "2 section",
      "3 orphanNote",
      "4 unknownType",
      "5 noTitle",
      "6 extraCells",
      "7 notUtf8",
    ]);
  });

  test("reports each value that does not fit Fernday's limits", async () => {
    const cells = { DESCRIPTION: "x".repeat(5001), DURATION: "2", DURATION_UNIT: "day" };

    const { rows } = await readCsv(buildTodoist({ ...cells, PRIORITY: "9" }), NOW);

    expect(rows[0]?.changes.map(({ reason }) => reason)).toEqual([
      "duration",
      "priority",
      "notesLength",
    ]);
  });

  test("repeats a block from another time zone on the day that it has here", async () => {
    const text = buildTodoist({ DATE: "every Friday at 4pm", TIMEZONE: "America/Los_Angeles" });

    expect(await readDrafts(text)).toMatchObject([
      { dueDate: "2027-02-13", recurrence: { anchorDate: "2027-02-13" } },
    ]);
  });

  test("keeps two equal rows as two tasks", async () => {
    const [first, second] = await readDrafts(buildTodoist({}, {}));

    expect(first?.importKey).not.toBe(second?.importKey);
  });

  test("gives the same import keys a week later", async () => {
    const { rows } = await readCsv(TODOIST, new Date("2027-02-17T08:00"));

    expect(await readDrafts(TODOIST)).toMatchObject(
      rows.map(({ draft }) => ({ importKey: draft.importKey })),
    );
  });
});

describe("a TickTick backup", () => {
  test("with Status 0, 1 and 2 gives one open task and two done ones", async () => {
    const drafts = await readDrafts(TICKTICK);

    expect(drafts.slice(0, 3)).toMatchObject([
      { completedAt: null, priority: "high" },
      { completedAt: "2027-01-25T17:45:00.000Z", priority: "low" },
      { completedAt: "2027-01-26T09:00:00.000Z", priority: "medium" },
    ]);
  });

  test("turns a start and an end into a block", async () => {
    expect((await readDrafts(TICKTICK))[3]).toMatchObject({
      scheduledStart: "2027-02-16T09:00:00.000Z",
      durationMin: 45,
      recurrence: { anchorDate: "2027-02-16", frequency: "weekly", interval: 2 },
    });
  });

  test("keeps an all-day date on a device in another time zone", async () => {
    setTimeZone("America/Los_Angeles");

    expect((await readDrafts(TICKTICK))[0]?.dueDate).toBe("2027-02-15");
  });

  test("makes a range of days due on its last day", async () => {
    const text = buildTickTick({
      "Start Date": "2027-02-14T23:00:00+0000",
      "Due Date": "2027-02-17T23:00:00+0000",
      "Is All Day": "WAHR",
    });

    expect(await readDrafts(text)).toMatchObject([{ dueDate: "2027-02-17", scheduledStart: null }]);
  });

  test("reads a time with a narrow no-break space before PM", async () => {
    const text = buildTickTick({ "Due Date": "2/14/27 11:00\u202fPM", "Is All Day": "true" });

    expect(await readDrafts(text)).toMatchObject([{ dueDate: "2027-02-15" }]);
  });

  test("repeats a block from another time zone on the day that it has here", async () => {
    const cells = { "Due Date": "2027-02-13T00:00:00+0000", Repeat: "FREQ=WEEKLY;BYDAY=FR" };

    const [draft] = await readDrafts(buildTickTick({ ...cells, Timezone: "America/Los_Angeles" }));

    expect(draft?.recurrence?.anchorDate).toBe("2027-02-13");
  });

  test("keeps the clock time of a floating task", async () => {
    const cells = { "Due Date": "2027-02-15T00:00:00+0000", "Is Floating": "true" };

    expect(await readDrafts(buildTickTick({ ...cells, Timezone: "Asia/Tokyo" }))).toMatchObject([
      { scheduledStart: "2027-02-15T08:00:00.000Z" },
    ]);
  });

  test.each([
    ["FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", "weekdays"],
    ["RRULE:FREQ=MONTHLY;INTERVAL=1;BYMONTHDAY=15", "monthly"],
    ["FREQ=WEEKLY;BYDAY=MO,TH", undefined],
    ["FREQ=DAILY;COUNT=5", undefined],
    ["FREQ=DAILY;INTERVAL=100", undefined],
  ])("reads the rule %s as %s, or reports it", async (Repeat, frequency) => {
    const { rows } = await readCsv(buildTickTick({ "Due Date": "2027-02-15", Repeat }), NOW);

    expect(rows[0]?.draft.recurrence?.frequency).toBe(frequency);
    expect(rows[0]?.changes).toHaveLength(frequency ? 0 : 1);
  });

  test.each([
    [{ Status: "-1" }, "abandoned"],
    [{ Status: "7" }, "unknownStatus"],
    [{ Kind: "NOTE" }, "notATask"],
  ])("skips a row with %o as %s", async (cells, reason) => {
    expect(await readCsv(buildTickTick(cells), NOW)).toMatchObject({ skippedRows: [{ reason }] });
  });
});

describe.each([
  ["Todoist", TODOIST],
  ["TickTick", TICKTICK],
])("a %s file that a spreadsheet saved again", (_name, text) => {
  const cells = Papa.parse<string[]>(text, { delimiter: "," }).data;
  test.each([
    ["semicolons", Papa.unparse(cells, { delimiter: ";" })],
    ["tabs", Papa.unparse(cells, { delimiter: "\t" })],
    ["a byte order mark", `\ufeff${text}`],
    ["CRLF", text.replaceAll("\n", "\r\n")],
    ["other header case", text.replace("CONTENT", "Content").replace("Title", "TITLE")],
    ["empty rows", Papa.unparse(cells.flatMap((row) => [row, ["", ""], []]))],
    ["local dates", text.replace("2027-03-15", "15.03.2027")],
  ])("with %s gives the same tasks", async (_change, savedText) => {
    expect(await readDrafts(savedText)).toEqual(await readDrafts(text));
  });
});

test.each([
  [{ cause: "ambiguousDate", rowNumber: 2, value: "03/04/27" }, buildTodoist({ DATE: "03/04/27" })],
  [{ cause: "unknownFormat" }, "Date,Amount\n2027-02-10,12.50"],
  [{ cause: "brokenQuotes", rowNumber: 2 }, 'TYPE,CONTENT,PRIORITY\ntask,"Open,4\ntask,Next,4'],
  [{ cause: "duplicateColumn", value: "content" }, "TYPE,CONTENT,PRIORITY,Content"],
  [{ cause: "tooManyRows" }, `TYPE,CONTENT,PRIORITY${"\ntask,a,4".repeat(50_001)}`],
  [{ cause: "tooLarge", maxMegabytes: 10 }, "x".repeat(10_000_001)],
])("a file is refused with %o", async (problem, text) => {
  await expect(readCsv(text, NOW)).rejects.toMatchObject({ problem });
});
