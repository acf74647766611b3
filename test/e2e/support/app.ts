import { test as baseTest, expect, type Page } from "@playwright/test";

type OpenAppOptions = {
  path?: string;
  scenario?: string;
  /** The browser's clock starts here and runs on. The default is a Wednesday, at 11:40. */
  now?: string;
};

/** Playwright's test, which also fails on a console error or an uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(String(error)));
    page.on("console", (message) => {
      // The browser itself logs each failed request, which a test may cause on purpose.
      const isFailedRequest = message.text().startsWith("Failed to load resource");
      if (message.type() === "error" && !isFailedRequest) errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export async function openApp(
  page: Page,
  { path = "/", scenario, now = "2027-02-10T11:40:00Z" }: OpenAppOptions = {},
): Promise<void> {
  // Fast Refresh would otherwise reload the page when a file is saved during a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.clock.setSystemTime(now);
  await page.goto(scenario ? `${path}${path.includes("?") ? "&" : "?"}scenario=${scenario}` : path);
  await page.getByRole("button").first().waitFor({ timeout: 90_000 });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

/** Captures `text` in the Type tab and continues to Review. */
export async function captureText(page: Page, text: string): Promise<void> {
  await pressButton(page, "Capture a task");
  await page.getByRole("textbox", { name: "What do you need to do?" }).fill(text);
  await pressButton(page, "Continue");
}
