import { expect, type Page } from "@playwright/test";

import { captureScreen } from "./capture-screen";
import { emulateDevice } from "./emulate-device";
import { openApp, pressButton, test } from "../e2e/support/app";
import { liftAt } from "../e2e/support/drag";

async function selectDay(page: Page, name: RegExp): Promise<void> {
  await page.getByRole("radio", { name }).click();
}

async function closeSheet(page: Page): Promise<void> {
  await page.mouse.click(20, 20);
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

test("Today on first run", async ({ page }) => {
  await openApp(page);
  await captureScreen(page, "today-first-run");
  await pressButton(page, "Choose a date");
  await captureScreen(page, "today-date-picker");
});

test("a planned day with Find Time and Reshuffle", async ({ page }) => {
  await openApp(page, { scenario: "sample-day,missed-blocks,calendar" });
  await page.getByText("Design review").waitFor();
  await pressButton(page, "Dismiss");
  await captureScreen(page, "today");

  await pressButton(page, "Reshuffle");
  await captureScreen(page, "reshuffle");
  await closeSheet(page);

  await pressButton(page, /^Unscheduled/);
  await captureScreen(page, "today-unscheduled");
  await pressButton(page, "Find Time for Order school shoes");
  await captureScreen(page, "find-time");
  await pressButton(page, "Pick a time");
  await page.getByLabel("Date", { exact: true }).fill("2027-02-10");
  await page.getByLabel("Time", { exact: true }).fill("12:30");
  await captureScreen(page, "find-time-manual");
});

test("dragging, a free day and a wide window", async ({ page }) => {
  await openApp(page, { scenario: "sample-day,calendar" });
  const pointer = await liftAt(page, page.getByRole("button", { name: /^Call plumber/ }));
  await page.mouse.move(pointer.x, pointer.y - 63, { steps: 5 });
  await captureScreen(page, "today-dragging");
  await page.mouse.up();

  await selectDay(page, /^Sunday/);
  await captureScreen(page, "today-free-day");
  await pressButton(page, "Go to Today");
  await page.setViewportSize({ width: 1100, height: 800 });
  await captureScreen(page, "today-wide");
});

test("a crowded calendar", async ({ page }) => {
  await openApp(page, { scenario: "sample-day,missed-blocks,long-titles,calendar-crowded" });
  await page.getByText("Bin day").waitFor();
  await captureScreen(page, "today-crowded");
  await pressButton(page, "Overlap");
  await captureScreen(page, "today-overlap");
  await selectDay(page, /^Thursday/);
  await captureScreen(page, "today-overlapping-events");
  await pressButton(page, /more, 11:30/);
  await captureScreen(page, "today-overlapping-events-list");
});

test("a calendar with no free time", async ({ page }) => {
  await openApp(page, { scenario: "sample-day,missed-blocks,calendar-full" });
  await pressButton(page, "Reshuffle");
  await captureScreen(page, "reshuffle-no-fit");
  await closeSheet(page);
  await pressButton(page, "Find Time for Pay the water bill");
  await captureScreen(page, "find-time-no-slot");
});

test("calendar access denied", async ({ page }) => {
  await openApp(page, { scenario: "sample-day,calendar-denied" });
  await page.getByText("Calendar access isn’t allowed.").waitFor();
  await captureScreen(page, "today-calendar-denied");
  await pressButton(page, "Find Time for Pay the water bill");
  await captureScreen(page, "find-time-calendar-denied");
  await closeSheet(page);
  await page.getByRole("tab", { name: "Settings" }).click();
  await captureScreen(page, "settings-calendar-denied");
});

test("a removed calendar", async ({ page }) => {
  await openApp(page, { scenario: "unreadable-record,calendar-removed" });
  await page.getByText("The calendars you chose are gone.").waitFor();
  await captureScreen(page, "today-calendar-removed");
  await pressButton(page, "Choose calendars");
  await page.getByRole("switch", { name: "Work" }).click();
  await captureScreen(page, "settings-calendars");
});

test("Today at 320 pt in German with 200% text", async ({ page }) => {
  const device = { width: 320, height: 640, languageTag: "de-DE", fontScale: 2 };
  await openApp(page, { scenario: "sample-day,missed-blocks,calendar" });
  await emulateDevice(page, device);
  await captureScreen(page, "today-compact");
  await page.getByRole("checkbox", { name: "2 Blöcke wurden verpasst" }).click();
  // Scales the banner's texts, which were not mounted before.
  await emulateDevice(page, device);
  await expect(page.getByRole("button", { name: "Neu planen" })).toBeInViewport();
  await captureScreen(page, "today-compact-banner");
});

test("unreadable settings", async ({ page }) => {
  await openApp(page, { scenario: "unreadable-settings" });
  await page.getByText("Some settings couldn’t be read").waitFor();
  await captureScreen(page, "today-unreadable-settings");
});

test("a slow calendar, and a day that is all done", async ({ page }) => {
  await openApp(page, { scenario: "sample-day,calendar-slow" });
  await pressButton(page, "Find Time for Pay the water bill");
  await captureScreen(page, "find-time-loading");
  await closeSheet(page);
  await selectDay(page, /^Thursday/);
  await page.getByRole("checkbox", { name: "Complete Prepare slides" }).click();
  await captureScreen(page, "today-all-done");
});
