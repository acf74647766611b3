// A zone with an offset and daylight saving, so that a test cannot pass by assuming UTC.
process.env.TZ = "Europe/Berlin";

const ROOTS = ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev"];
const LOGIC_TESTS = "/(src/(domain|lib|i18n|imaging)|test/integration|dev)/.*\\.test\\.ts$";
const SOURCE_FILES = "\\.[jt]sx?$";
const MODULE_NAMES = {
  "^@/(.*)$": "<rootDir>/src/$1",
  // Jest 29 misreads the two wildcard patterns in chrono-node's export map.
  "^chrono-node/(\\w+)$": "<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1",
  // Metro reads the source of these two. Their worklets do not compile from the CommonJS builds.
  "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src",
  "^react-native-gesture-handler/(ReanimatedSwipeable)$":
    "<rootDir>/node_modules/react-native-gesture-handler/src/components/$1",
};

function createNativeProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform[SOURCE_FILES];
  return {
    ...preset,
    displayName: platform,
    moduleNameMapper: { ...preset.moduleNameMapper, ...MODULE_NAMES },
    roots: ROOTS,
    testMatch: ["**/*.test.ts?(x)"],
    testPathIgnorePatterns: [LOGIC_TESTS, "/test/native-project/"],
    testEnvironment: "<rootDir>/test/support/native-environment.js",
    setupFilesAfterEnv: ["<rootDir>/test/support/setup-native.js"],
    // Tests run the components as they ship, through React Compiler.
    transform: {
      "/src/.*\\.tsx?$(?<!/node_modules/.*)": [
        transformer,
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
      ...preset.transform,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(@gorhom|@shopify|uuid|"),
    ),
  };
}

module.exports = {
  // The first test of a file compiles every route.
  testTimeout: 300_000,
  // A worker's heap grows with each test file. Jest allows it 500 ms to exit, which is too short to
  // free a large heap, and then warns of a leaked handle. A worker above this limit is restarted.
  workerIdleMemoryLimit: "400MB",
  projects: [
    {
      displayName: "logic",
      roots: ROOTS,
      testRegex: LOGIC_TESTS,
      testEnvironment: "<rootDir>/test/support/logic-environment.js",
      moduleNameMapper: MODULE_NAMES,
    },
    createNativeProject("ios"),
    createNativeProject("android"),
  ],
};
