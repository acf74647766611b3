import { expect, type Page } from "@playwright/test";

import { captureScreen } from "./capture-screen";
import { captureText, openApp, pressButton, test } from "../e2e/support/app";

const LETTER = `Dear Parents,
Please return the consent form by 19 February. The £14 for the museum trip is due 26/02.
Parents’ evening is on 3 March, 5.30–7pm. The book fair opens on 15 March.`;

const selectSegment = (page: Page, label: string) => page.getByTestId(label).click();

test("capturing and reviewing one task", async ({ page }) => {
  await openApp(page, { scenario: "sample-day" });
  await pressButton(page, "Capture a task");
  const input = page.getByRole("textbox", { name: "What do you need to do?" });
  await expect(input).toBeFocused();
  await captureScreen(page, "capture-type-empty");
  await input.fill("Call plumber tomorrow 45 min urgent\nAsk about the kitchen tap.");
  await captureScreen(page, "capture-type");
  await pressButton(page, "Continue");
  await page.getByRole("switch").click();
  await captureScreen(page, "review");
  await pressButton(page, /^Due date/);
  await captureScreen(page, "review-due-date");
});

test("reviewing several tasks", async ({ page }) => {
  await openApp(page);
  await captureText(page, LETTER);
  await page.getByRole("checkbox").last().click();
  await captureScreen(page, "review-several");
  await pressButton(page, /^Edit .*consent/);
  await captureScreen(page, "review-candidate");
});

test("reviewing more tasks than one page holds", async ({ page }) => {
  const lines = Array.from({ length: 25 }, (_, index) => `Mark essay ${index + 1} by Friday`);
  await openApp(page);
  await captureText(page, lines.join("\n"));
  await page.getByRole("button", { name: "Show 5 more" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "review-show-more");
  await pressButton(page, "Show 5 more");
  await expect(page.getByRole("checkbox")).toHaveCount(lines.length);
});

test("Review when the text is too long and storage is full", async ({ page }) => {
  await openApp(page, { scenario: "storage-full" });
  await captureText(page, `Paint the fence for 12 hours\n${"Two coats of green. ".repeat(300)}`);
  await captureScreen(page, "review-too-long");
  await pressButton(page, "Trim to fit");
  await pressButton(page, "Save");
  await captureScreen(page, "review-save-failed");
});

test("All Tasks", async ({ page }) => {
  await openApp(page, { path: "/tasks", scenario: "sample-day,long-titles" });
  await captureScreen(page, "task-list-open");
  await selectSegment(page, "Missed");
  await captureScreen(page, "task-list-missed");
  await selectSegment(page, "Done");
  await captureScreen(page, "task-list-done");
  await page.getByRole("searchbox").fill("giraffe");
  await captureScreen(page, "task-list-no-match");
});

test("All Tasks without tasks", async ({ page }) => {
  await openApp(page, { path: "/tasks" });
  await captureScreen(page, "task-list-empty");
});

test("Task Detail", async ({ page }) => {
  await openApp(page, { path: "/tasks", scenario: "sample-day" });
  await selectSegment(page, "Scheduled");
  await pressButton(page, /^Call plumber/);
  await captureScreen(page, "task-detail");
  await pressButton(page, /^Time/);
  await captureScreen(page, "task-detail-time");
  await page.getByRole("dialog").getByRole("button", { name: "Unschedule" }).click();
  await pressButton(page, "Delete task");
  await pressButton(page, "Delete");
  await captureScreen(page, "task-list-undo");
});

test("a link to a task that no longer exists", async ({ page }) => {
  await openApp(page, { path: "/task/missing" });
  await captureScreen(page, "task-detail-missing");
});

test("Settings", async ({ page }) => {
  await openApp(page, { path: "/settings" });
  await captureScreen(page, "settings");
  await pressButton(page, /^Working hours/);
  await page.getByLabel("End", { exact: true }).fill("06:00");
  await captureScreen(page, "settings-working-hours");
  await pressButton(page, "Done");
  await pressButton(page, /^Working days/);
  await captureScreen(page, "settings-working-days");
  await pressButton(page, "Done");
  await pressButton(page, /^Minimum gap/);
  await captureScreen(page, "settings-minimum-gap");
  await pressButton(page, "Done");
  await page.getByText("Version").scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-end");
});
