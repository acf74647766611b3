import { randomUUID } from "node:crypto";

import { expect, type Browser, type Page } from "@playwright/test";

import { captureText, openApp, pressButton, test } from "./support/app";

/** Signs in as account A of the pair named `accounts`, and stays on the sync screen. */
async function turnOnSync(page: Page, accounts: string): Promise<void> {
  await openApp(page, { path: `/sync?accounts=${accounts}` });
  await pressButton(page, "Continue with a test account");
  await pressButton(page, "Account A");
  await expect(page.getByText(/^Last synced/)).toBeVisible();
}

async function openSecondDevice(browser: Browser, accounts: string): Promise<Page> {
  const page = await (await browser.newContext()).newPage();
  await turnOnSync(page, accounts);
  await pressButton(page, "Back");
  return page;
}

async function saveTask(page: Page, title: string): Promise<void> {
  await captureText(page, title);
  await pressButton(page, "Save");
}

test("acceptance 9: a task created offline is pending, then syncs to a second device", async ({
  page,
  browser,
}) => {
  const accounts = randomUUID();
  await turnOnSync(page, accounts);
  await pressButton(page, "Back");
  const taskRow = page.getByRole("button", { name: /^Call plumber/ });

  await page.context().setOffline(true);
  await saveTask(page, "Call plumber");
  await expect(taskRow).toHaveAccessibleName(/Waiting to sync/);
  await expect(page.getByText("No connection. 1 change is saved here.")).toBeVisible();

  await page.context().setOffline(false);
  await expect(taskRow).not.toHaveAccessibleName(/Waiting to sync/);
  await expect(page.getByText("Sync paused")).toBeHidden();

  const secondPage = await openSecondDevice(browser, accounts);
  await expect(secondPage.getByRole("button", { name: /^Call plumber/ })).toBeVisible();
  await secondPage.context().close();
});

test("switching accounts removes the tasks, and switching back returns them", async ({ page }) => {
  await turnOnSync(page, randomUUID());
  await pressButton(page, "Back");
  await saveTask(page, "Call plumber");
  const taskRow = page.getByRole("button", { name: /^Call plumber/ });
  await expect(taskRow).not.toHaveAccessibleName(/Waiting to sync/);

  async function switchAccount(...buttonNames: string[]): Promise<void> {
    await page.getByRole("tab", { name: "Settings" }).click();
    await pressButton(page, /^Sync is on/);
    for (const name of ["Switch account", ...buttonNames]) await pressButton(page, name);
    await expect(page.getByText("Account switched").last()).toBeVisible();
    await pressButton(page, "Back");
    await page.getByRole("tab", { name: "Today" }).click();
  }

  await switchAccount("Account B", "Remove from this device");
  await expect(taskRow).toBeHidden();

  await switchAccount("Account A");
  await expect(taskRow).toBeVisible();
});
