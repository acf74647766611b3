const fs = require("node:fs/promises");
const path = require("node:path");
const { gunzipSync } = require("node:zlib");

const { withDangerousMod } = require("expo/config-plugins");

const LANGUAGES = ["eng", "deu", "fra", "spa"];

/**
 * Puts the text recognizer's language data in the Android app's assets, so that it downloads nothing.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withTesseractData(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, "app/src/main/assets/tessdata");
      await fs.mkdir(outputDirectory, { recursive: true });
      for (const language of LANGUAGES) {
        const fileName = `${language}.traineddata`;
        const archive = await fs.readFile(
          require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${fileName}.gz`),
        );
        await fs.writeFile(path.join(outputDirectory, fileName), gunzipSync(archive));
      }
      return modConfig;
    },
  ]);
};
