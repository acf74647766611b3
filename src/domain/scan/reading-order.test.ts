import { mapQuad } from "./geometry";
import { buildPageText, type RecognizedLine } from "./reading-order";
import { buildLine } from "../../../test/fakes/FakeTextRecognizer";

function buildColumn(texts: string[], left: number, top = 0) {
  return texts.map((text, index) => buildLine(text, left, top + 30 * index));
}

function rotateLines(lines: RecognizedLine[], degrees: number) {
  const angle = (degrees * Math.PI) / 180;
  return lines.map(({ text, corners }) => ({
    text,
    corners: mapQuad(corners, ({ x, y }) => ({
      x: x * Math.cos(angle) - y * Math.sin(angle),
      y: x * Math.sin(angle) + y * Math.cos(angle),
    })),
  }));
}

const TABLE_LINES = [
  ...buildColumn(["Feb 5", "Feb 26", "Mar 10"], 900),
  ...buildColumn(["Lab report", "Map exercise", "Midterm exam"], 0),
];
const TABLE_TEXT = "Lab report Feb 5\nMap exercise Feb 26\nMidterm exam Mar 10";

test("a table that was read column by column keeps each date with its row", () => {
  expect(buildPageText(TABLE_LINES)).toBe(TABLE_TEXT);
});

test.each([-6, 2, 90, 180])("a table turned by %i degrees keeps its rows", (degrees) => {
  expect(buildPageText(rotateLines(TABLE_LINES, degrees))).toBe(TABLE_TEXT);
});

test("a table with long lowercase dates is not taken for two columns of text", () => {
  const lines = [
    ...buildColumn(["Rendre le dossier signé", "Payer la sortie au musée", "Venir à la fête"], 0),
    ...buildColumn(["mardi 2 février 2027", "jeudi 4 mars 2027", "lundi 7 juin 2027"], 500),
  ];

  expect(buildPageText(lines)).toContain("Payer la sortie au musée jeudi 4 mars 2027");
});

test("two columns of running text are read one after the other, below their heading", () => {
  const heading = "Newsletter for the parents and carers of Year 4";
  const leftTexts = ["Please return the form", "to the school office by", "Friday 5 March."];
  const rightTexts = ["The spring concert is", "in the main hall on", "Tuesday 23 March."];
  const lines = [
    buildLine(heading, 0, 0),
    ...buildColumn(leftTexts, 0, 30),
    ...buildColumn(rightTexts, 300, 34),
  ];

  expect(buildPageText(lines).split("\n")).toEqual([heading, ...leftTexts, "", ...rightTexts]);
});

test("a gap between lines starts a paragraph", () => {
  const lines = [...buildColumn(["Dear parents,"], 0), ...buildColumn(["One", "two"], 0, 60)];

  expect(buildPageText(lines)).toBe("Dear parents,\n\nOne\ntwo");
});

test("specks that were read as punctuation are no text", () => {
  expect(buildPageText(buildColumn([".", " ", "~ |"], 0))).toBe("");
});
