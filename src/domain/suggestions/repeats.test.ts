import { getNextDueDate } from "@/domain/recurrence/get-next-due-date";

import { extractTaskCandidates } from "./extract-task-candidates";
import { parseTaskText } from "./parse-task-text";

// A Wednesday.
const NOW = new Date(2027, 1, 10, 10, 15);

function parse(text: string, locale = "en-US", now = NOW) {
  return parseTaskText(text, { now, locale });
}

describe("repeats", () => {
  test.each([
    ["en-US", "Gym every Friday", "weekly", 1, "2027-02-12"],
    ["en-US", "Bins every other Tuesday", "weekly", 2, "2027-02-16"],
    ["en-US", "Review every Friday from March 1", "weekly", 1, "2027-03-05"],
    ["en-US", "Pills daily at 8am", "daily", 1, "2027-02-11"],
    ["en-US", "Rent on the 1st of every month", "monthly", 1, "2027-03-01"],
    ["de-DE", "Gießen jeden 2. Tag", "daily", 2, "2027-02-10"],
    ["fr-FR", "Loyer tous les mois", "monthly", 1, "2027-02-10"],
    ["es-ES", "Seguro cada año", "yearly", 1, "2027-02-10"],
    ["en-US", "Rent every 15th", "monthly", 1, "2027-02-15"],
    ["en-US", "Bins every other week on Tuesdays", "weekly", 2, "2027-02-16"],
    ["de-DE", "Müll alle zwei Wochen dienstags", "weekly", 2, "2027-02-16"],
    ["es-ES", "Basura los martes cada dos semanas", "weekly", 2, "2027-02-16"],
    ["fr-FR", "Payer toutes les 2 semaines à partir du 5 mars", "weekly", 2, "2027-03-05"],
    ["es-ES", "Pagar cada 2 semanas a partir del 5 de marzo", "weekly", 2, "2027-03-05"],
    ["en-US", "Gym every day Monday to Friday", "weekdays", 1, "2027-02-10"],
    ["de-DE", "Sport montags bis freitags", "weekdays", 1, "2027-02-10"],
    ["fr-FR", "Sport tous les jours du lundi au vendredi", "weekdays", 1, "2027-02-10"],
    ["es-ES", "Gimnasio todos los días de lunes a viernes", "weekdays", 1, "2027-02-10"],
  ])("in %s, %j repeats %s with interval %i from %s", (locale, text, frequency, interval, date) => {
    expect(parse(text, locale)).toMatchObject({
      dueDate: date,
      recurrence: { frequency, interval, anchorDate: date },
    });
  });

  test.each([
    ["en-US", "Rent on the 30th of every month", "2027-03-30"],
    ["en-US", "Rent monthly on the 31st", "2027-03-31"],
    ["en-US", "Rent every 3 months on the 31st", "2027-05-31"],
    ["en-US", "Rent every month on the last day", "2027-03-31"],
    ["en-US", "Rent every last day of the month", "2027-03-31"],
    ["de-DE", "Miete monatlich zum Monatsende", "2027-03-31"],
    ["fr-FR", "Loyer le dernier jour de chaque mois", "2027-03-31"],
    ["es-ES", "Alquiler cada fin de mes", "2027-03-31"],
  ])("in %s, %j is due on 28 February and then on %s", (locale, text, expectedDate) => {
    const { dueDate, recurrence } = parse(text, locale);

    expect(dueDate).toBe("2027-02-28");
    expect(getNextDueDate(recurrence!, "2027-02-28")).toBe(expectedDate);
  });

  test("a repeat on weekdays that is typed on a Saturday starts on Monday", () => {
    expect(parse("Standup every weekday", "en-US", new Date(2027, 1, 13)).recurrence).toEqual({
      frequency: "weekdays",
      interval: 1,
      anchorDate: "2027-02-15",
    });
  });

  test.each([
    ["en-US", "Send the weekly report"],
    ["es-ES", "Dentista martes 9:30"],
  ])("in %s, %j does not repeat", (locale, text) => {
    expect(parse(text, locale).recurrence).toBeNull();
  });

  test.each([
    ["en-US", "Yoga every Monday and Thursday", "2027-02-11"],
    ["en-US", "Yoga every Mon/Wed/Fri", "2027-02-12"],
    ["en-US", "Rent on the 1st and 15th of every month", "2027-02-15"],
    ["en-US", "Club first Monday of every month", "2027-03-01"],
    ["en-US", "Club every first Monday of the month", "2027-03-01"],
    ["en-US", "Club every month on the 3rd Friday", "2027-02-19"],
    ["en-US", "Fair every year on the first Monday in May", "2027-05-03"],
    ["en-US", "Gym every Monday to Thursday", "2027-02-15"],
    ["de-DE", "Treffen jeden ersten Montag im Monat", "2027-03-01"],
    ["fr-FR", "Club tous les premiers lundis du mois", "2027-03-01"],
    ["es-ES", "Club cada mes el primer lunes", "2027-03-01"],
    ["en-US", "Walk every day except Sunday", null],
    ["de-DE", "Sport montags und donnerstags", "2027-02-11"],
    ["fr-FR", "Sport tous les lundis et jeudis", "2027-02-11"],
    ["es-ES", "Gimnasio los lunes y jueves", "2027-02-11"],
  ])("in %s, %j gives no partial repeat and keeps its words", (locale, text, dueDate) => {
    expect(parse(text, locale)).toMatchObject({
      dueDate,
      recurrence: null,
      titleWithoutPhrases: text,
    });
  });

  test("the last day of a repeat is not its first", () => {
    expect(parse("Piano every Tuesday until June 1")).toMatchObject({
      dueDate: "2027-02-16",
      titleWithoutPhrases: "Piano until June 1",
    });
  });
});

describe("the start month of a repeat", () => {
  test.each([
    ["en-US", "Yoga every Friday starting in April", "2027-04-02"],
    ["en-US", "Yoga every Thursday from April", "2027-04-01"],
    ["en-US", "Yoga every Friday beginning April 2028", "2028-04-07"],
    ["en-US", "Yoga daily starting in April", "2027-04-01"],
    ["en-US", "Yoga monthly on the 15th starting in April", "2027-04-15"],
    ["en-US", "Yoga every 2 weeks on Tuesday starting in April", "2027-04-06"],
    ["de-DE", "Yoga jeden Freitag ab April", "2027-04-02"],
    ["de-DE", "Yoga freitags ab April 18 Uhr", "2027-04-02"],
    ["de-DE", "Ab April jeden Freitag Yoga", "2027-04-02"],
    ["fr-FR", "Yoga tous les vendredis à partir d'avril", "2027-04-02"],
    ["fr-FR", "Yoga chaque vendredi dès le mois de mai", "2027-05-07"],
    ["es-ES", "Yoga todos los viernes a partir de abril", "2027-04-02"],
  ])("in %s, %j starts on %s", (locale, text, dueDate) => {
    expect(parse(text, locale)).toMatchObject({
      dueDate,
      recurrence: { anchorDate: dueDate },
      titleWithoutPhrases: "Yoga",
    });
  });

  test.each(["starting in February", "from January"])("%j has already begun", (phrase) => {
    expect(parse(`Yoga every Friday ${phrase}`).dueDate).toBe("2027-02-12");
  });

  test("leaves the time to the repeat", () => {
    expect(parse("Yoga monthly on the 15th starting in April at 6pm").startTime).toBe("18:00");
  });

  test("applies to each task of a repeat on two weekdays", () => {
    const text = "Yoga every Monday and Thursday starting in April";
    expect(extractTaskCandidates(text, { now: NOW, locale: "en-US" })).toMatchObject([
      { title: "Yoga", dueDate: "2027-04-05" },
      { title: "Yoga", dueDate: "2027-04-01" },
    ]);
  });

  test("gives no date without a repeat", () => {
    expect(parse("Sort the bills from April").dueDate).toBeNull();
  });

  test("is not read in a name before the repeat", () => {
    expect(parse("Get eggs from June every Friday").dueDate).toBe("2027-02-12");
  });
});

test("a repeat on two weekdays is offered as a weekly task for each", () => {
  const text = "Gym every Monday and Thursday at 6pm";
  const task = { title: "Gym", startTime: "18:00", recurrence: { frequency: "weekly" } };
  expect(extractTaskCandidates(text, { now: NOW, locale: "en-US" })).toMatchObject([
    { ...task, dueDate: "2027-02-15" },
    { ...task, dueDate: "2027-02-11" },
  ]);
});

test("a repeat on two weekdays starts on the first of each from a stated date", () => {
  const text = "Piano every Tuesday and Friday from March 1";
  expect(extractTaskCandidates(text, { now: NOW, locale: "en-US" })).toMatchObject([
    { title: "Piano", dueDate: "2027-03-02" },
    { title: "Piano", dueDate: "2027-03-05" },
  ]);
});

test("a repeat on two weekdays keeps its interval for each", () => {
  const text = "Gym every 2 weeks on Monday and Thursday";
  const task = { title: "Gym", recurrence: { frequency: "weekly", interval: 2 } };
  expect(extractTaskCandidates(text, { now: NOW, locale: "en-US" })).toMatchObject([task, task]);
});
