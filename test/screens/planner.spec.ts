import { captureScreen } from "./capture-screen";
import { openApp, pressButton, test } from "../e2e/support/app";
import { chooseFile } from "../e2e/support/choose-file";

const buildFile = (text: string) => ({
  name: "Home.csv",
  mimeType: "text/csv",
  buffer: Buffer.from(text),
});

test("importing", async ({ page }) => {
  await openApp(page, { path: "/import" });
  await captureScreen(page, "import-start");
  await chooseFile(page, buildFile("TYPE,CONTENT,PRIORITY,DATE\ntask,Dentist,4,03/04/2027"));
  await captureScreen(page, "import-refused");
  await chooseFile(page, "test/fixtures/import/todoist.csv");
  await page.getByText("Will be added · 6").waitFor();
  await captureScreen(page, "import-preview");
  await pressButton(page, "Import 6 tasks");
  await captureScreen(page, "import-done");
  await chooseFile(page, "test/fixtures/import/todoist.csv");
  await page.getByText("There is nothing new in this file").waitFor();
  await captureScreen(page, "import-nothing-new");
  await page.getByRole("switch", { name: "Add tasks that are already here" }).click();
  await captureScreen(page, "import-copies");
});

test("restoring a backup", async ({ page }) => {
  await openApp(page, { path: "/import", scenario: "storage-full" });
  await chooseFile(page, "test/fixtures/import/backup-version-1.json");
  await pressButton(page, "Restore 2 tasks");
  await captureScreen(page, "import-restore-failed");
});

test("a file that is slow to read", async ({ page }) => {
  await openApp(page, { path: "/import" });
  await page.evaluate(() => {
    File.prototype.text = () => new Promise(() => undefined);
  });
  await chooseFile(page, "test/fixtures/import/todoist.csv");
  await page.getByText("Reading the file…").waitFor();
  await captureScreen(page, "import-progress");
});

test("reminders", async ({ page }) => {
  await openApp(page, { scenario: "sample-day,notifications-denied" });
  await captureScreen(page, "reminders-offer");
  await pressButton(page, "Turn on");
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByText("Reminders are made on this device").evaluate((element) => {
    element.scrollIntoView({ block: "center" });
  });
  await captureScreen(page, "reminders-denied");
  await page.getByText("Import or restore").scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-data");
  await pressButton(page, "Scheduled tasks, At the start");
  await page.getByRole("radio", { name: "1 h before" }).hover();
  await captureScreen(page, "reminders-lead-time");
});

test("the repeat sheet", async ({ page }) => {
  await openApp(page, { path: "/tasks", scenario: "repeating-tasks" });
  await pressButton(page, /^Water the ferns/);
  await pressButton(page, "Repeat, Every Wednesday");
  await pressButton(page, "Increase Interval");
  await captureScreen(page, "repeat-sheet");
});
