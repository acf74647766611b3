import { parseTaskText } from "./parse-task-text";
import type { ParseContext } from "./suggestion";

// A Wednesday.
const NOW = new Date(2027, 1, 10, 10, 15);

function parse(text: string, overrides: Partial<ParseContext> = {}) {
  return parseTaskText(text, { now: NOW, locale: "en-US", ...overrides });
}

function listPhraseTexts(text: string, overrides: Partial<ParseContext> = {}) {
  return parse(text, overrides).phrases.map(({ kind, start, end }) => [
    kind,
    text.slice(start, end),
  ]);
}

describe("dates", () => {
  test.each([
    ["en-US", "Report Friday", "2027-02-12"],
    ["en-US", "Report Wednesday", "2027-02-17"],
    ["en-US", "Report this Wednesday", "2027-02-10"],
    ["en-US", "Report next Friday", "2027-02-19"],
    ["en-US", "Report next week", "2027-02-15"],
    ["en-US", "Report on the 1st", "2027-03-01"],
    ["en-US", "Report by the end of next month", "2027-03-31"],
    ["en-US", "Report on the last Monday of March", "2027-03-29"],
    ["en-US", "Report 3 days before March 5", "2027-03-02"],
    ["en-US", "Party Feb 29", "2028-02-29"],
    ["en-US", "Report 3/4", "2027-03-04"],
    ["en-GB", "Report 3/4", "2027-04-03"],
    ["en-GB", "Return by l5 March 2O27", "2027-03-15"],
    ["en-US", "Rent due March 5 $900", "2027-03-05"],
    ["en-US", "Clean room 03/05/2027 each floor", "2027-03-05"],
    ["en-US", "Quiz 2 March 5", "2027-03-05"],
    ["de-DE", "Kurs Montag 14 bis 16 Uhr", "2027-02-15"],
    ["de-DE", "Steuer bis 31.07.", "2027-07-31"],
    ["de-DE", "13. - 15. Juli Messe", "2027-07-13"],
    ["de-DE", "Bericht uebermorgen", "2027-02-12"],
    ["fr-FR", "Colis après-demain", "2027-02-12"],
    ["fr-FR", "Dentiste le sept sept.", "2027-09-07"],
    ["es-ES", "Informe la semana que viene", "2027-02-15"],
    ["es-ES", "Informe el 1.º de julio", "2027-07-01"],
  ])("in %s, %j is due on %s", (locale, text, expectedDate) => {
    expect(parse(text, { locale }).dueDate).toBe(expectedDate);
  });

  test.each([
    "Buy paprika",
    "Decide on tiles",
    "Paint 2nd floor hallway",
    "Buy sun cream",
    "Call May 3 times",
    "Buy 1/2 kg of butter",
    "Drop keys at 12 Elm Street",
    "Party April 31",
    "Type up the notes from last Monday",
    "Check the invoice of 01/02/2027",
  ])("%j has no date", (text) => {
    expect(parse(text).dueDate).toBeNull();
  });

  test("the last weekday of a month that has just passed is next year's", () => {
    expect(parse("Party the last Thursday in December").dueDate).toBe("2027-12-30");
  });

  test("a deadline wins over the date of what the task is about", () => {
    expect(parse("Buy a gift for Sunday's party by Friday").dueDate).toBe("2027-02-12");
  });

  test("a spoken correction replaces the earlier date and time", () => {
    expect(parse("call at 3pm on monday no tuesday at 4pm")).toMatchObject({
      dueDate: "2027-02-16",
      startTime: "16:00",
    });
  });

  test("moving a task from one day to another means the second day", () => {
    expect(parse("Move the haircut from Monday to Friday").dueDate).toBe("2027-02-12");
  });
});

describe("errors of text recognition", () => {
  test.each([
    ["en-US", "Call t0morrow", "2027-02-11", "t0morrow"],
    ["en-US", "Meet tomorrowat 3pm", "2027-02-11", "tomorrow"],
    ["en-US", "Return byFriday", "2027-02-12", "byFriday"],
    ["de-DE", "Fällig: 31. M ärz 2027", "2027-03-31", "Fällig: 31. M ärz 2027"],
    ["es-ES", "Entregar el 5 demarzo", "2027-03-05", "el 5 demarzo"],
  ])("in %s, %j is due on %s", (locale, text, expectedDate, expectedPhrase) => {
    expect(parse(text, { locale }).dueDate).toBe(expectedDate);
    expect(listPhraseTexts(text, { locale })).toContainEqual(["date", expectedPhrase]);
  });
});

describe("times", () => {
  test.each([
    ["en-US", "Call at 3pm", "2027-02-10", "15:00"],
    ["en-US", "Call at 9am", "2027-02-11", "09:00"],
    ["en-US", "Call today at 9am", "2027-02-10", "09:00"],
    ["en-US", "Call in 30 min", "2027-02-10", "10:45"],
    ["en-US", "Dinner Friday at 7", "2027-02-12", "19:00"],
    ["en-US", "Wake up at 6 tomorrow", "2027-02-11", "06:00"],
    ["en-US", "Meteor shower tonight at 1", "2027-02-11", "01:00"],
    ["en-US", "tomorrow 3pm get milk", "2027-02-11", "15:00"],
    ["en-GB", "Quiz tonight at half seven", "2027-02-10", "19:30"],
    ["de-DE", "morgen um halb vier Oma anrufen", "2027-02-11", "15:30"],
    ["fr-FR", "Déjeuner demain à midi moins le quart", "2027-02-11", "11:45"],
    ["es-ES", "Basura a las 9 y media de la noche", "2027-02-10", "21:30"],
  ])("in %s, %j starts on %s at %s", (locale, text, dueDate, startTime) => {
    expect(parse(text, { locale })).toMatchObject({ dueDate, startTime, durationMin: 30 });
  });

  test("a range gives the start and the duration", () => {
    expect(parse("Workshop 11-1pm")).toMatchObject({ startTime: "11:00", durationMin: 120 });
  });

  test("the end of a range may stand apart from its start", () => {
    expect(parse("Meet at 2pm tomorrow with Jake until 4pm")).toMatchObject({
      startTime: "14:00",
      durationMin: 120,
      titleWithoutPhrases: "Meet with Jake",
    });
  });

  test("a time that belongs to another date does not schedule the task", () => {
    expect(parse("call Ana tomorrow and collect the parcel on Friday at 4pm")).toMatchObject({
      dueDate: "2027-02-11",
      startTime: null,
    });
  });

  test("a spoken duration may exceed a hundred minutes", () => {
    expect(parse("Write for a hundred and twenty minutes").durationMin).toBe(120);
  });

  test("a range may cross midnight", () => {
    expect(parse("Shift 10pm-2am")).toMatchObject({ startTime: "22:00", durationMin: 240 });
  });

  test("a time from now counts elapsed time across the start of daylight saving time", () => {
    expect(parse("Leave in 2 hours", { now: new Date(2027, 2, 28, 1, 30) }).startTime).toBe(
      "04:30",
    );
  });
});

describe("durations", () => {
  test.each([
    ["en-US", "Buy 3M tape", 30],
    ["en-US", "Find 24h pharmacy", 30],
    ["en-US", "Draft quote 1h 30m", 90],
    ["en-US", "Draft quote 1h30m", 90],
    ["en-US", "Paint for two and a half hours", 150],
    ["de-DE", "eine Dreiviertelstunde joggen", 45],
    ["fr-FR", "2h de ménage", 120],
    ["es-ES", "Estudiar hora y media", 90],
  ])("in %s, %j takes %i minutes", (locale, text, durationMin) => {
    expect(parse(text, { locale })).toMatchObject({
      durationMin,
      isDurationClamped: false,
      startTime: null,
    });
  });

  test.each([
    ["Stretch 2 min", 5],
    ["Paint for 10 hours", 480],
  ])("%j is clamped to %i minutes and says so", (text, durationMin) => {
    expect(parse(text)).toMatchObject({ durationMin, isDurationClamped: true });
  });
});

describe("priority", () => {
  test.each([
    ["en-US", "Fix the leak asap", "high"],
    ["en-US", "Pay rent!", "high"],
    ["en-US", "Not urgent!", "medium"],
    ["en-US", "Update Yahoo! password", "medium"],
    ["en-US", "File important papers", "medium"],
    ["de-DE", "Fenster putzen, eilt nicht", "medium"],
    ["fr-FR", "Envoyer le devis au plus vite", "high"],
    ["es-ES", "No es urgente", "medium"],
  ])("in %s, %j is %s", (locale, text, expectedPriority) => {
    expect(parse(text, { locale }).priority).toBe(expectedPriority);
  });
});

describe("phrases and titles", () => {
  test("each phrase includes its lead-in word", () => {
    expect(listPhraseTexts("  🎉 Party on Friday at 7pm for 2 hours, urgent")).toEqual([
      ["date", "on Friday"],
      ["time", "at 7pm"],
      ["duration", "for 2 hours"],
      ["priority", "urgent"],
    ]);
  });

  test.each([
    ["Call plumber tomorrow 45 min urgent", "Call plumber"],
    ["URGENT: call Mum, tomorrow, at 5pm!", "call Mum"],
    ["Dentist (Friday 3pm)", "Dentist"],
    ["call grandma on monday no wait tuesday", "call grandma"],
    ["\n Call Ana today\nabout Friday", "Call Ana"],
    ["tomorrow", "tomorrow"],
  ])("%j without its phrases is %j", (text, expectedTitle) => {
    expect(parse(text).titleWithoutPhrases).toBe(expectedTitle);
  });

  test("an ignored kind gives no value and no phrase, and its words stay in the title", () => {
    expect(parse("Call tomorrow 45 min", { ignoredKinds: ["date"] })).toMatchObject({
      dueDate: null,
      titleWithoutPhrases: "Call tomorrow",
      phrases: [{ kind: "duration" }],
    });
  });

  test("the notes of a long paste are kept whole", () => {
    const notes = "Lorem ipsum. ".repeat(8000).trim();
    expect(parse(`Read this tomorrow\n${notes}`)).toMatchObject({ notes, dueDate: "2027-02-11" });
  });
});

describe("other locales", () => {
  test.each(["de-DE", "fr-FR", "es-ES", "nl-NL", "pl-PL"])(
    "English phrases work in %s",
    (locale) => {
      expect(parse("Call tomorrow at 9 am for 45 min urgent", { locale })).toMatchObject({
        dueDate: "2027-02-11",
        startTime: "09:00",
        durationMin: 45,
        priority: "high",
      });
    },
  );

  test.each([
    ["nl-NL", "Tandarts morgen om 15:00"],
    ["pt-BR", "Dentista amanhã às 15:00"],
    ["ru-RU", "Позвонить завтра в 15:00"],
    ["ja-JP", "明日 15時に歯医者"],
  ])("chrono-node reads %s", (locale, text) => {
    expect(parse(text, { locale })).toMatchObject({ dueDate: "2027-02-11", startTime: "15:00" });
  });

  test.each([
    ["pl-PL", "2027-04-03"],
    ["ja-JP", "2027-03-04"],
  ])("a numeric date follows the order of %s", (locale, expectedDate) => {
    expect(parse("Test 03/04", { locale }).dueDate).toBe(expectedDate);
  });
});

test.each([
  ["de_DE", "2027-04-03"],
  ["en-GB-!!", "2027-04-03"],
  ["", "2027-03-04"],
  ["x", "2027-03-04"],
])("the malformed locale %j is read as far as it is valid", (locale, expectedDate) => {
  expect(parse("Test 03/04", { locale }).dueDate).toBe(expectedDate);
});
