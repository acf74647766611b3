import { parseTaskText } from "./parse-task-text";
import { readLookAlikeCases } from "../../../test/fixtures/suggestions/read-cases";

type LocalizedText = [locale: string, text: string];
type LookAlikeCases = { kind: string; undated: LocalizedText[]; dated: LocalizedText[] };

// A Wednesday.
const NOW = new Date(2027, 1, 10, 10, 15);

function parse(locale: string, text: string) {
  return parseTaskText(text, { now: NOW, locale });
}

describe("names and titles", () => {
  test.each([
    ["en-US", "Read Tuesdays with Morrie"],
    ["en-US", "Renew my Christianity Today subscription"],
    ["en-US", "Compare Black Friday prices"],
    ["en-US", "Give May 2 tickets"],
    ["en-GB", "Buy Sheffield Wednesday tickets"],
    ["en-GB", "Take the parcel to 10 March Road"],
    ["de-DE", "Fr. Müller anrufen"],
    ["de-DE", "Morgen-Routine planen"],
    ["fr-FR", "Regarder Minuit à Paris"],
    ["fr-FR", "Cadeau pour Sam"],
    ["es-ES", "Comprar la revista Hoy"],
    ["es-ES", "Regalo para Domingo"],
  ])("in %s, %j has no date", (locale, text) => {
    expect(parse(locale, text).dueDate).toBeNull();
  });

  test.each([
    ["en-US", "Call Anna Friday", "2027-02-12"],
    ["en-US", "Dentist Tomorrow", "2027-02-11"],
    ["en-US", "Watch Dune Friday", "2027-02-12"],
    ["en-US", "Read Tomorrow Morning", "2027-02-11"],
    ["en-US", "Call Ruby tomorrow", "2027-02-11"],
    ["en-US", "call the dr tomorrow", "2027-02-11"],
    ["en-GB", "Check the mail on Sunday", "2027-02-14"],
    ["de-DE", "Fr. Zahnarzt", "2027-02-12"],
    ["de-DE", "Tante morgen anrufen", "2027-02-11"],
    ["de-DE", "Freitag-Abend Kino", "2027-02-12"],
    ["fr-FR", "Lire demain le rapport", "2027-02-11"],
    ["es-ES", "Ir al colegio mañana", "2027-02-11"],
  ])("in %s, %j holds no name and is due on %s", (locale, text, expectedDate) => {
    expect(parse(locale, text).dueDate).toBe(expectedDate);
  });
});

describe.each([
  {
    kind: "a size or score",
    undated: [
      ["en-US", "Find my 7/16 wrench"],
      ["en-US", "Tell the nurse the pain is 6/10"],
      ["de-DE", "3/4 Schlauch kaufen"],
      ["fr-FR", "Acheter un raccord 3/4"],
      ["es-ES", "Comprar pijama de 3/6 meses"],
    ],
    dated: [
      ["en-US", "Confirm my 3/4 appointment"],
      ["de-DE", "Am 3/4 Reifen wechseln"],
      ["es-ES", "Aplazar a 9/10"],
    ],
  },
  {
    kind: "a ratio or verse",
    undated: [
      ["en-US", "Crop the video to 16:10"],
      ["de-DE", "Sirup 1:10 verdünnen"],
      ["fr-FR", "Apprendre Jean 3:16"],
    ],
    dated: [
      ["en-US", "Dilute the feed tomorrow at 1:10"],
      ["en-US", "Dilute the feed and call Ana at 1:10"],
      ["fr-FR", "Appeler Jean 16:10"],
    ],
  },
  {
    kind: "an amount",
    undated: [
      ["en-US", "Raise the dose from 5 to 10"],
      ["de-DE", "Geschenk zum 30. besorgen"],
      ["fr-FR", "Régler le chauffage à 19"],
    ],
    dated: [
      ["en-US", "Babysit from 5 to 10"],
      ["de-DE", "Geschenk bis zum 30. besorgen"],
      ["fr-FR", "Régler le chauffage à 19h"],
    ],
  },
  {
    kind: "a title or place",
    undated: [
      ["en-US", "Download Edge of Tomorrow"],
      ["en-GB", "Read The Midnight Library"],
      ["en-GB", "Write to the Sunday Post"],
      ["fr-FR", "Trouver le DVD de Vendredi 13"],
      ["es-ES", "Ir al hospital 12 de Octubre"],
    ],
    dated: [
      ["en-US", "Finish by End of Tomorrow"],
      ["en-US", "Watch episode of Severance Friday"],
      ["es-ES", "Hospital 12 de marzo"],
    ],
  },
  {
    kind: "a past event",
    undated: [
      ["en-US", "Thank Maya for Saturday"],
      ["en-GB", "Ask how the interview went on Monday"],
      ["de-DE", "Fragen wie es am Montag war"],
      ["es-ES", "Trabajo sobre el 2 de mayo de 1808"],
    ],
    dated: [
      ["en-US", "Write thank you cards for Saturday"],
      ["en-US", "Ask Bob Monday what happened"],
    ],
  },
  {
    kind: "an unspecific day",
    undated: [
      ["en-US", "Ask whether they open on Sundays"],
      ["de-DE", "Aufsatz über die Jugend von heute"],
      ["fr-FR", "Aller au zoo un dimanche"],
    ],
    dated: [
      ["en-US", "Open the shop on Sundays"],
      ["de-DE", "Termin von morgen absagen"],
    ],
  },
] satisfies LookAlikeCases[])("$kind", ({ undated, dated }) => {
  test.each(undated)("in %s, %j has no date", (locale, text) => {
    expect(parse(locale, text).dueDate).toBeNull();
  });

  test.each(dated)("in %s, the similar %j has a date", (locale, text) => {
    expect(parse(locale, text).dueDate).not.toBeNull();
  });
});

test.each([
  ["en-US", "Take a 3/4 hour walk"],
  ["de-DE", "Eine 3/4 Stunde lesen"],
  ["es-ES", "Una reunión de 3/4 de hora"],
])("in %s, the fraction in %j is a duration", (locale, text) => {
  expect(parse(locale, text).durationMin).toBe(45);
});

test.each([
  ["en-US", "Buy 9/16 wrench"],
  ["de-DE", "Geschenk zum 18. Geburtstag kaufen"],
  ["de-DE", "Punkt 4.1. klären"],
  ["fr-FR", "Acheter un pack de 6"],
  ["fr-FR", "Nettoyer le four"],
  ["fr-FR", "Prendre l'A10"],
  ["es-ES", "Hacer los ejercicios del 3 al 7"],
])("in %s, the number in %j is no date or time", (locale, text) => {
  expect(parse(locale, text).dueDate).toBeNull();
});

test.each([
  ["en-US", "Dispute the Jan 28 charge"],
  ["en-US", "Return the shoes bought 2/1"],
  ["en-GB", "Send the photos from the weekend"],
  ["es-ES", "Contestar el mensaje del lunes"],
])("in %s, the date of the record in %j is no due date", (locale, text) => {
  expect(parse(locale, text).dueDate).toBeNull();
});

describe("the labelled look-alikes", () => {
  const results = readLookAlikeCases().map(({ text, now, locale, expected }) => {
    const { dueDate, startTime } = parseTaskText(text, { now: new Date(now), locale });
    return { text, expected, actual: { dueDate, startTime } };
  });

  test("every phrase with a date keeps its date and time", () => {
    const misreadResults = results.filter(
      ({ expected, actual }) =>
        expected.dueDate !== null &&
        (actual.dueDate !== expected.dueDate || actual.startTime !== expected.startTime),
    );
    expect(misreadResults).toEqual([]);
  });

  test("at most 30% of those without a date get one", () => {
    const undatedResults = results.filter(({ expected }) => expected.dueDate === null);
    const falseDateCount = undatedResults.filter(({ actual }) => actual.dueDate !== null).length;
    expect(falseDateCount / undatedResults.length).toBeLessThanOrEqual(0.3);
  });
});
