import eslint from "@eslint/js";
import { defineConfig } from "eslint/config";
import typescriptEslint from "typescript-eslint";

export default defineConfig(
  { ignores: ["dist"] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  { rules: { "max-lines": ["error", 300], eqeqeq: "error" } },
  {
    files: ["{src,dev,scripts,bench}/**/*.ts"],
    ignores: ["**/*.test.ts"],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
  },
  {
    files: ["src/**/*.ts"],
    ignores: ["**/*.test.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(\\.\\./)+(dev|test|bench|scripts)/",
              message: "Shipped code must not import development code.",
            },
          ],
        },
      ],
    },
  },
);
