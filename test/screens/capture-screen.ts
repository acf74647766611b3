import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const ANIMATION_TIMEOUT_MS = 500;
const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? "screenshots";

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Saves the current screen in light and dark, and checks both with axe. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // Chromium drops the change event of a media query that a render reads in the same frame.
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}.png` });
    if (process.env.SKIP_AXE) continue;
    expect.soft(await findSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}
