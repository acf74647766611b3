import { fireEvent, screen } from "@testing-library/react-native";

import type { TestRuntime } from "./load-test-runtime";
import { advanceTime, press } from "./render-app";
import { buildQuadrantImage } from "./scan-images";

/** A real image, which its width tells apart from others. */
export function buildPageImage(width = 40): Uint8Array {
  return buildQuadrantImage({ width, height: 20 });
}

export async function openScanTab(): Promise<void> {
  await press("Capture a task");
  await press("Scan");
}

/** Picks `images` from the list of sources that is on screen. */
export async function choosePhotos(runtime: TestRuntime, images: Uint8Array[]): Promise<void> {
  runtime.services.scan.picker.nextFiles = images.map((bytes) => ({ name: "page.png", bytes }));
  await press(/^Choose photos/);
}

/** Jest computes no layout, and the editor draws a page only once it has a size. */
export async function layOutStage(): Promise<void> {
  const layout = { x: 0, y: 0, width: 444, height: 244 };
  fireEvent(await screen.findByTestId("page-stage"), "layout", { nativeEvent: { layout } });
  await advanceTime();
}

export async function runAccessibilityAction(label: string, actionName: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime();
}
