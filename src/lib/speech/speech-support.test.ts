import { getSpeechSupport } from "./speech-support";

const locales = {
  installedLocales: ["en-AU", "en-GB", "en-US", "de-AT", "de-DE", "cmn-Hans-CN", "cmn-Hant-TW"],
  downloadableLocales: ["en-IE", "fr-CA", "fr-FR"],
};

test.each([
  ["en-GB", "en-GB"],
  ["en-DE", "en-US"],
  ["en-IE", "en-US"],
  ["de", "de-DE"],
  ["de_AT", "de-AT"],
  ["zh-Hant-TW", "cmn-Hant-TW"],
])("%s is recognized as the installed %s", (requestedTag, locale) => {
  expect(getSpeechSupport(locales, requestedTag)).toEqual({ status: "available", locale });
});

test("a language that is not installed offers its download", () => {
  expect(getSpeechSupport(locales, "fr-BE")).toEqual({
    status: "downloadRequired",
    locale: "fr-FR",
  });
});

test("a language without an on-device model is unsupported", () => {
  expect(getSpeechSupport(locales, "is-IS")).toEqual({ status: "unsupportedLanguage" });
});

test("a device without any model is unsupported", () => {
  const noLocales = { installedLocales: [], downloadableLocales: [] };
  expect(getSpeechSupport(noLocales, "en-US")).toEqual({ status: "unsupportedDevice" });
});
