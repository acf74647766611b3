import type { Page } from "@playwright/test";

const LAYOUT_TIMEOUT_MS = 400;

type Device = { width: number; height: number; languageTag: string; fontScale: number };

export const SCREEN_VARIANTS: Record<string, Device> = {
  narrow: { width: 320, height: 640, languageTag: "de-DE", fontScale: 1 },
  // en-US also has the 12-hour clock.
  "large-text": { width: 390, height: 844, languageTag: "en-US", fontScale: 2 },
  tablet: { width: 768, height: 1024, languageTag: "es-ES", fontScale: 1 },
  desktop: { width: 1100, height: 800, languageTag: "fr-FR", fontScale: 1 },
};

type Fiber = {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
};

/** Runs in the page. Scales each text as a phone does, up to its `maxFontSizeMultiplier`. */
function scaleTexts(fontScale: number): void {
  document.querySelector("#font-scale")?.remove();
  if (fontScale === 1) return;

  // react-native-web leaves the scaling props out of the DOM, so they are read from React.
  function getMaxScale(element: Element): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
    for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxScale) return maxScale;
    }
    return Infinity;
  }

  const texts = document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span, textarea");
  const rules = [...texts].map((element, textIndex) => {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = String(textIndex);
    return `[data-text-index="${textIndex}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  const styleElement = document.createElement("style");
  document.head.append(
    Object.assign(styleElement, { id: "font-scale", textContent: rules.join("") }),
  );
}

export function getEmulatedDevice(page: Page): Promise<Device> {
  return page.evaluate(() => ({
    width: innerWidth,
    height: innerHeight,
    languageTag: navigator.language,
    fontScale: Number(document.documentElement.dataset.fontScale ?? 1),
  }));
}

/** Changes the window, the language and the text size of the running app. */
export async function emulateDevice(page: Page, device: Device): Promise<void> {
  await page.evaluate(scaleTexts, 1);
  await page.setViewportSize({ width: device.width, height: device.height });
  await page.evaluate(({ languageTag, fontScale }) => {
    Object.defineProperty(navigator, "languages", { value: [languageTag], configurable: true });
    document.documentElement.dataset.fontScale = String(fontScale);
    // The app reads the locale on foreground, and the font scale on resize.
    document.dispatchEvent(new Event("visibilitychange"));
    visualViewport?.dispatchEvent(new Event("resize"));
  }, device);
  // The second pass scales the texts that mount in response to the first layout.
  for (let passIndex = 0; passIndex < 2; passIndex++) {
    await page.evaluate(scaleTexts, device.fontScale);
    await page.waitForTimeout(LAYOUT_TIMEOUT_MS);
  }
}
