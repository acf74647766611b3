// Hermes has no Intl.PluralRules, which i18next needs to choose plural forms.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import { de } from "./locales/de";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { fr } from "./locales/fr";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Functions, so that only the language in use is evaluated.
const TRANSLATION_LOADERS = { en: () => en, de: () => de, fr: () => fr, es: () => es };

export type Language = keyof typeof TRANSLATION_LOADERS;

/** The interface language for a BCP 47 tag: English unless there is a translation. */
export function getLanguage(languageTag: string): Language {
  const [languageCode = ""] = languageTag.split("-");
  return languageCode in TRANSLATION_LOADERS ? (languageCode as Language) : "en";
}

export function createI18n(languageTag: string): i18n {
  const language = getLanguage(languageTag);
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: TRANSLATION_LOADERS[language]() } },
    initAsync: false,
    // Texts go to native views, never into HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
