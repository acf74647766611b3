const readTranslations = require("./read-translations");
const writeProjectFile = require("./write-project-file");

function addObject(project, name, object) {
  const uuid = project.generateUuid();
  const section = (project.hash.project.objects[object.isa] ??= {});
  section[uuid] = object;
  section[`${uuid}_comment`] = name;
  return { value: uuid, comment: name };
}

/** The target of expo-widgets has no Resources phase of its own. */
function ensureResourcesPhase(project, targetName) {
  const target = project.pbxTargetByName(targetName);
  if (!target) throw new Error(`the Xcode project has no target "${targetName}"`);
  const phases = project.hash.project.objects.PBXResourcesBuildPhase;
  if (!target.buildPhases.some(({ value }) => phases[value])) {
    const phase = { isa: "PBXResourcesBuildPhase", buildActionMask: 2147483647, files: [] };
    target.buildPhases.push(addObject(project, "Resources", phase));
  }
  return phases[target.buildPhases.find(({ value }) => phases[value]).value];
}

/**
 * Writes `<tableName>.strings` for each language and adds it to an Xcode target. The keys are the
 * English texts, as Swift uses them.
 *
 * @param modConfig The argument of a withXcodeProject mod.
 * @param {{ targetName: string, tableName: string, selectTexts: (translation: object) => Record<string, string> }} table
 */
module.exports = function addStringsTable(modConfig, { targetName, tableName, selectTexts }) {
  const project = modConfig.modResults;
  const translations = readTranslations();
  const fileName = `${tableName}.strings`;
  const getPath = (language) => `${targetName}/${language}.lproj/${fileName}`;

  for (const [language, translation] of Object.entries(translations)) {
    const lines = Object.entries(selectTexts(translations.en)).map(
      ([key, text]) =>
        `${JSON.stringify(text)} = ${JSON.stringify(selectTexts(translation)[key])};\n`,
    );
    writeProjectFile(modConfig, getPath(language), lines.join(""));
    project.addKnownRegion(language);
  }

  const phase = ensureResourcesPhase(project, targetName);
  if (phase.files.some(({ comment }) => comment === `${fileName} in Resources`)) return;
  const children = Object.keys(translations).map((language) =>
    addObject(project, language, {
      isa: "PBXFileReference",
      lastKnownFileType: "text.plist.strings",
      fileEncoding: 4,
      name: language,
      path: getPath(language),
      sourceTree: "SOURCE_ROOT",
    }),
  );
  const group = addObject(project, fileName, {
    isa: "PBXVariantGroup",
    children,
    name: fileName,
    sourceTree: '"<group>"',
  });
  project.pbxGroupByName(targetName).children.push(group);
  phase.files.push(
    addObject(project, `${fileName} in Resources`, { isa: "PBXBuildFile", fileRef: group.value }),
  );
};
