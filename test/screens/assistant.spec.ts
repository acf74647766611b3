import { expect } from "@playwright/test";

import { captureScreen } from "./capture-screen";
import { openApp, test } from "../e2e/support/app";

const SCREENS = [
  {
    name: "assistant-limit",
    path: "/assistant/add?title=Buy%20milk",
    scenario: "allowance-used",
    text: "The free limit is reached",
  },
  { name: "assistant-no-title", path: "/assistant/add", text: "No title came through" },
  {
    name: "assistant-no-match",
    path: "/assistant/schedule?title=Walk%20the%20dog",
    text: "No open task matches",
  },
];

for (const { name, text, ...link } of SCREENS) {
  test(name, async ({ page }) => {
    await openApp(page, link);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, name);
  });
}
