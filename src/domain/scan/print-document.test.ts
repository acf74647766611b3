import { buildPrintDocument } from "./print-document";

test.each([
  ["en-US", 612],
  ["es-MX", 612],
  ["en-GB", 595],
  ["de", 595],
])("the paper for %s is %i points wide", (languageTag, expectedWidth) => {
  expect(buildPrintDocument([], languageTag).paperSize.width).toBe(expectedWidth);
});
