import { createI18n } from "./create-i18n";
import { de } from "./locales/de";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { fr } from "./locales/fr";

/** Each key with the names of the values that its text uses. */
function listKeys(texts, prefix = "") {
  return Object.entries(texts).flatMap(([name, value]) => {
    if (typeof value !== "string") return listKeys(value, `${prefix}${name}.`);
    // A singular may spell its count out, or leave it out.
    const valueNames = (value.match(/(?<={{)\w+/g) ?? []).filter(
      (valueName) => valueName !== "count",
    );
    return `${prefix}${name}(${valueNames.sort()})`;
  });
}

test.each(Object.entries({ de, fr, es }))(
  "%s has every English key and value",
  (_language, texts) => {
    expect(listKeys(texts).sort()).toEqual(listKeys(en).sort());
  },
);

test("a regional locale gets its language", () => {
  expect(createI18n("de-AT").t("common.today")).toBe("Heute");
});

test("a language without a translation gets English", () => {
  expect(createI18n("ja-JP").t("common.today")).toBe("Today");
});
