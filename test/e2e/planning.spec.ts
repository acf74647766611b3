import { expect, type Locator, type Page } from "@playwright/test";

import { captureText, openApp, pressButton, test } from "./support/app";
import { liftAt } from "./support/drag";

const HOUR_HEIGHT = 76;

function getBlock(page: Page, title: string): Locator {
  return page.getByTestId("timeline").getByRole("button", { name: new RegExp(`^${title},`) });
}

test("the timeline's first frame already shows the current time", async ({ page }) => {
  await page.addInitScript(function recordFirstOffset() {
    const timeline = document.querySelector<HTMLElement>("[data-testid=timeline]");
    if (timeline === null) requestAnimationFrame(recordFirstOffset);
    else timeline.dataset.firstOffset = String(timeline.scrollTop);
  });

  await openApp(page, { scenario: "sample-day" });

  await expect(page.getByText("12:00", { exact: true })).toBeInViewport();
  const timeline = page.getByTestId("timeline");
  const offset = await timeline.evaluate(({ scrollTop }) => scrollTop);
  await expect(timeline).toHaveAttribute("data-first-offset", String(offset));
});

test("a typed task is scheduled, survives a reload and is completed", async ({ page }) => {
  await openApp(page, { now: "2027-02-10T11:41:00Z" });
  await captureText(page, "Call plumber");
  await pressButton(page, "Save & Find Time");
  await pressButton(page, "11:45–12:15, Today");
  await expect(getBlock(page, "Call plumber")).toBeVisible();

  await page.reload();
  await page.getByRole("checkbox", { name: "Complete Call plumber" }).click();

  await expect(getBlock(page, "Call plumber")).toHaveAccessibleName(/11:45–12:15, Done/);
  await expect(page.getByText("1 of 1 done")).toBeVisible();
});

test("a block is dragged to a new time, and a Reshuffle plans around it", async ({ page }) => {
  await openApp(page, { scenario: "sample-day,missed-blocks", now: "2027-02-10T11:41:00Z" });

  const { x, y } = await liftAt(page, getBlock(page, "Call plumber"));
  await page.mouse.move(x, y - HOUR_HEIGHT / 4, { steps: 5 });
  await expect(page.getByTestId("drag-time")).toHaveValue("11:45–12:30");
  await page.mouse.up();
  await expect(getBlock(page, "Call plumber")).toHaveAccessibleName(/11:45–12:30/);

  await pressButton(page, "Reshuffle");
  await pressButton(page, "Move 2 tasks");

  await expect(getBlock(page, "Renew passport")).toHaveAccessibleName(/12:35–13:05/);
  await expect(page.getByText("2 blocks were missed")).toBeHidden();
});

test("dragging the lower edge of a block changes its duration", async ({ page }) => {
  await openApp(page, { scenario: "sample-day" });

  const { x, y } = await liftAt(page, getBlock(page, "Call plumber"), "bottom");
  await page.mouse.move(x, y + HOUR_HEIGHT / 4, { steps: 5 });
  await page.mouse.up();

  await expect(getBlock(page, "Call plumber")).toHaveAccessibleName(/12:00–13:00/);
});

test("an unscheduled task is dragged onto the timeline", async ({ page }) => {
  await openApp(page, { scenario: "sample-day" });
  const row = page.getByRole("button", { name: /^Pay the water bill/ });

  const { x } = await liftAt(page, row);
  const viewport = (await page.getByTestId("timeline").boundingBox())!;
  await page.mouse.move(x, viewport.y + viewport.height / 2);
  const noonY = (await getBlock(page, "Call plumber").boundingBox())!.y;
  await page.mouse.move(x, noonY, { steps: 5 });
  await page.mouse.up();

  await expect(getBlock(page, "Pay the water bill")).toHaveAccessibleName(/11:30–11:40/);
});

test("the timeline scrolls while a block is held at its edge", async ({ page }) => {
  await openApp(page, { scenario: "sample-day" });

  const { x } = await liftAt(page, getBlock(page, "Call plumber"));
  const viewport = (await page.getByTestId("timeline").boundingBox())!;
  await page.mouse.move(x, viewport.y + viewport.height - 2, { steps: 5 });

  await expect(page.getByTestId("drag-time")).toHaveValue(/^2\d:/);
  await expect(page.getByText("20:00", { exact: true })).toBeInViewport();
});

test("a tap on a free spot captures a task at that time", async ({ page }) => {
  await openApp(page, { scenario: "sample-day" });
  const block = getBlock(page, "Call plumber");
  await block.hover();
  const { x, y: noonY } = (await block.boundingBox())!;

  await page.mouse.click(x, noonY - (HOUR_HEIGHT * 40) / 60);
  await page.getByRole("textbox", { name: "What do you need to do?" }).fill("Water the ferns");
  await pressButton(page, "Continue");
  await pressButton(page, "Save");

  await expect(getBlock(page, "Water the ferns")).toHaveAccessibleName(/11:15–11:45/);
});
