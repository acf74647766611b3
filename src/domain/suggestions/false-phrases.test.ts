import { parseTaskText } from "./parse-task-text";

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
