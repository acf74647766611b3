const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ["screens", "components", "hooks", "lib", "domain", "i18n"],
  screens: ["components", "hooks", "imaging", "lib", "domain", "i18n"],
  components: ["hooks", "lib", "domain", "i18n"],
  hooks: ["lib", "domain", "i18n"],
  widgets: ["lib", "domain", "i18n"],
  intents: ["lib", "domain", "i18n"],
  imaging: ["lib", "domain", "i18n"],
  platform: ["components", "hooks", "widgets", "imaging", "lib", "domain", "i18n"],
  i18n: ["lib", "domain"],
  lib: ["domain"],
  domain: [],
};

const layers = Object.keys(ALLOWED_IMPORTS);
const layerZones = layers.map((layer) => ({
  target: `./src/${layer}`,
  from: [
    ...layers
      .filter((other) => other !== layer && !ALLOWED_IMPORTS[layer].includes(other))
      .map((other) => `./src/${other}`),
    ...(layer === "platform" ? [] : ["./modules"]),
  ],
}));
const shippedCodeZone = {
  target: ["./index.ts", "./src", "./modules"],
  from: ["./dev", "./test", "./server", "./bench"],
};
const registerAppZone = { target: "./src/*.tsx", from: "./src/platform/**" };

module.exports = defineConfig([
  globalIgnores(["server", "ios", "android", "**/dist", "**/.expo", "dev/public", "test-results"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "./tsconfig.json" } } },
    // These rules parse every imported package to find what the type checker already reports.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-require-imports": ["error", { allow: ["^chrono-node/"] }],
      "max-lines": ["error", 300],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["index.ts", "src/**", "modules/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, shippedCodeZone, registerAppZone] },
      ],
      "no-console": "error",
    },
  },
  {
    files: ["src/domain/**", "src/lib/**"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react|expo|@react-native|@expo|@shopify|@gorhom)",
              allowTypeImports: true,
              message: "domain/ and lib/ import neither React nor a native module.",
            },
          ],
        },
      ],
    },
  },
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-non-null-assertion": "off" },
  },
  { files: ["src/lib/api/generated-types.ts"], rules: { "max-lines": "off" } },
]);
