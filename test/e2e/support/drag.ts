import type { Locator, Page } from "@playwright/test";

/** Holds the pointer on `target` until its task lifts, and returns where the pointer is. */
export async function liftAt(
  page: Page,
  target: Locator,
  edge: "top" | "bottom" = "top",
): Promise<{ x: number; y: number }> {
  // Hovering waits until the element has stopped moving.
  await target.hover();
  const box = (await target.boundingBox())!;
  const pointer = { x: box.x + 40, y: edge === "top" ? box.y + 15 : box.y + box.height - 4 };
  await page.mouse.move(pointer.x, pointer.y);
  await page.mouse.down();
  await page.getByTestId("drag-time").waitFor({ state: "attached" });
  return pointer;
}
