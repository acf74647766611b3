const { XML } = require("expo/config-plugins");

const readTranslations = require("./read-translations");
const writeProjectFile = require("./write-project-file");

/**
 * Writes `<fileName>.xml` for each language, with English as the default. An array becomes a
 * string-array resource.
 *
 * @param {(translation: object) => Record<string, string | string[]>} selectTexts The texts by resource name.
 */
module.exports = function writeAndroidStrings(modConfig, fileName, selectTexts) {
  for (const [language, translation] of Object.entries(readTranslations())) {
    const resources = { string: [], "string-array": [] };
    for (const [name, value] of Object.entries(selectTexts(translation))) {
      if (Array.isArray(value)) {
        resources["string-array"].push({ $: { name }, item: value.map(XML.escapeAndroidString) });
      } else {
        // XML.format escapes plain strings itself.
        resources.string.push({ $: { name }, _: value });
      }
    }
    const directory = language === "en" ? "values" : `values-${language}`;
    const filePath = `app/src/main/res/${directory}/${fileName}.xml`;
    writeProjectFile(modConfig, filePath, XML.format({ resources }));
  }
};
