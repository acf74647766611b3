import fc from "fast-check";

import { normalizeForSearch, sanitizeText, splitTitleAndNotes, truncateText } from "./task-text";

describe("splitTitleAndNotes", () => {
  test("the title is the first non-empty line", () => {
    expect(splitTitleAndNotes("\n  \nCall plumber\r\nKitchen tap")).toEqual({
      title: "Call plumber",
      notes: "Kitchen tap",
    });
  });

  test("a line past 200 characters breaks at a word", () => {
    const firstPart = "a".repeat(195);

    expect(splitTitleAndNotes(`${firstPart} overflow here`)).toEqual({
      title: firstPart,
      notes: "overflow here",
    });
  });

  test("no visible character is lost", () => {
    const removeWhitespace = (text) => text.replace(/\s/g, "");
    fc.assert(
      fc.property(fc.string({ unit: "grapheme", maxLength: 600, size: "max" }), (text) => {
        const { title, notes } = splitTitleAndNotes(text);
        return removeWhitespace(title + notes) === removeWhitespace(text);
      }),
    );
  });
});

describe("truncateText", () => {
  test.each([
    ["a surrogate pair", "ab😀", 3],
    ["a letter with its accent", "abe\u0301", 3],
    ["a joined emoji", "ab👩‍👩‍👧", 7],
    ["a flag", "ab🇩🇪", 4],
  ])("does not cut inside %s", (_name, text, maxLength) => {
    expect(truncateText(text, maxLength)).toBe("ab");
  });
});

test("sanitizeText removes NUL and lone surrogates but keeps pairs", () => {
  expect(sanitizeText("a\0b\ud83d😀")).toBe("ab😀");
});

test("normalizeForSearch ignores case and accents", () => {
  expect(normalizeForSearch("Café MÜLLER")).toBe("cafe muller");
});
