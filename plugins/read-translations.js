const fs = require("node:fs");
const path = require("node:path");

const LOCALES_DIRECTORY = path.join(__dirname, "../src/i18n/locales");

/**
 * The texts that the system shows outside the app come from the app's own translations.
 *
 * @returns {Record<string, { widgets: object, assistant: object }>} The texts by language code.
 */
module.exports = function readTranslations() {
  const readNamespace = (language, namespace) =>
    JSON.parse(
      fs.readFileSync(path.join(LOCALES_DIRECTORY, language, `${namespace}.json`), "utf8"),
    );
  const languages = fs
    .readdirSync(LOCALES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
  return Object.fromEntries(
    languages.map((language) => [
      language,
      {
        widgets: readNamespace(language, "widgets"),
        assistant: readNamespace(language, "assistant"),
      },
    ]),
  );
};
