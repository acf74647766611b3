import type { SpeechLocales } from "@/lib/services/speech-recognizer";

/** `locale` is the recognizer's own tag for the requested language. */
export type SpeechSupport =
  | { status: "available" | "downloadRequired"; locale: string }
  | { status: "unsupportedDevice" | "unsupportedLanguage" | "checkFailed" };

// Android names Mandarin and Cantonese by their own codes, where the device locale says "zh".
const LANGUAGE_ALIASES: Record<string, string> = { cmn: "zh", yue: "zh" };

function parseTag(tag: string): { language: string; region: string | undefined } {
  const [language = "", ...subtags] = tag.toLowerCase().split(/[-_]/);
  const region = subtags.find((subtag) => /^([a-z]{2}|\d{3})$/.test(subtag));
  return { language: LANGUAGE_ALIASES[language] ?? language, region };
}

/** Prefers the same region, then the language's main one, such as "de-DE" for "de-LU". */
function findClosestLocale(requestedTag: string, tags: readonly string[]): string | undefined {
  const { language, region } = parseTag(requestedTag);
  const candidates = tags.filter((tag) => parseTag(tag).language === language);
  const mainRegion = language === "en" ? "us" : language;
  return (
    candidates.find((tag) => parseTag(tag).region === region) ??
    candidates.find((tag) => parseTag(tag).region === mainRegion) ??
    candidates[0]
  );
}

export function getSpeechSupport(
  locales: SpeechLocales | null,
  requestedTag: string,
): SpeechSupport {
  if (locales === null) return { status: "checkFailed" };
  const { installedLocales, downloadableLocales } = locales;

  const installedLocale = findClosestLocale(requestedTag, installedLocales);
  if (installedLocale !== undefined) return { status: "available", locale: installedLocale };
  const downloadableLocale = findClosestLocale(requestedTag, downloadableLocales);
  if (downloadableLocale !== undefined) {
    return { status: "downloadRequired", locale: downloadableLocale };
  }
  const hasAnyLocale = installedLocales.length + downloadableLocales.length > 0;
  return { status: hasAnyLocale ? "unsupportedLanguage" : "unsupportedDevice" };
}
