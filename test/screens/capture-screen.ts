import AxeBuilder from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

import { emulateDevice, getEmulatedDevice, SCREEN_VARIANTS } from "./emulate-device";

const ANIMATION_TIMEOUT_MS = 500;
const VARIANT_TIMEOUT_MS = 20_000;
const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? "screenshots";

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

async function captureVariants(page: Page, name: string): Promise<void> {
  const originalDevice = await getEmulatedDevice(page);
  for (const [variantName, device] of Object.entries(SCREEN_VARIANTS)) {
    test.setTimeout(test.info().timeout + VARIANT_TIMEOUT_MS);
    await emulateDevice(page, device);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${variantName}.png`, scale: "css" });
  }
  await emulateDevice(page, originalDevice);
}

/**
 * Saves the current screen in light and dark, and checks both with axe.
 * With ALL_VARIANTS=1 it also saves the screen on each device of `SCREEN_VARIANTS`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // A sheet starts to slide in only after its first layout.
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}.png` });
    if (process.env.SKIP_AXE) continue;
    expect.soft(await findSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  if (process.env.ALL_VARIANTS) await captureVariants(page, name);
}
