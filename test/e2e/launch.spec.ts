import { expect, type Page } from "@playwright/test";

import { openApp, pressButton, test } from "./support/app";
import { chooseFile } from "./support/choose-file";

type ModuleFactory = (...parameters: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, ...parameters: unknown[]) => void;
type RecorderGlobals = { evaluatedModules: { exports?: object }[] };

const SCAN_EXPORTS = ["ScanScreen", "PageEditor", "CropOverlay"];
const IMPORT_EXPORTS = ["ImportScreen", "readCsv", "createTodoistReader"];
const LANGUAGE_EXPORTS = ["de", "es", "fr", "FRENCH", "GERMAN", "SPANISH"];

/** Runs in the page. Wraps `__d`, with which Metro's bundle defines each module. */
function recordEvaluatedModules(): void {
  const evaluatedModules: unknown[] = [];
  let defineModule: DefineModule | undefined;
  Object.assign(globalThis, { evaluatedModules });
  Object.defineProperty(globalThis, "__d", {
    get: () => defineModule,
    set: (define: DefineModule) => {
      defineModule = (factory, ...defineParameters) => {
        const recordingFactory: ModuleFactory = (...parameters) => {
          // The fifth parameter of a factory is its `module` object.
          evaluatedModules.push(parameters[4]);
          factory(...parameters);
        };
        define(recordingFactory, ...defineParameters);
      };
    },
  });
}

/** Those of `exportNames` whose module has been evaluated. */
function findEvaluatedExports(page: Page, exportNames: string[]): Promise<string[]> {
  return page.evaluate((names) => {
    const { evaluatedModules } = globalThis as unknown as RecorderGlobals;
    // zod's index of error messages, which zod always evaluates, exports the language codes too.
    const exportLists = evaluatedModules
      .map(({ exports }) => Object.keys(exports ?? {}))
      .filter((exportList) => !exportList.includes("zhCN"));
    return names.filter((name) => exportLists.some((exportList) => exportList.includes(name)));
  }, exportNames);
}

test.beforeEach(({ page }) => page.addInitScript(recordEvaluatedModules));

test("launch evaluates neither the scan editor, the importers nor other languages", async ({
  page,
}) => {
  await openApp(page, { scenario: "sample-day" });
  await expect(page.getByText("Call plumber")).toBeVisible();

  const exportNames = ["en", ...SCAN_EXPORTS, ...IMPORT_EXPORTS, ...LANGUAGE_EXPORTS];
  expect(await findEvaluatedExports(page, exportNames)).toEqual(["en"]);
});

test("the importers are evaluated when a file is imported", async ({ page }) => {
  await openApp(page, { path: "/import" });
  await chooseFile(page, "test/fixtures/import/todoist.csv");
  await pressButton(page, "Import 6 tasks");

  expect(await findEvaluatedExports(page, IMPORT_EXPORTS)).toEqual(IMPORT_EXPORTS);
});
