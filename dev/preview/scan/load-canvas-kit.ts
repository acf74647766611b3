type CanvasKitGlobals = { CanvasKitInit: () => Promise<unknown> };

/**
 * Skia reads the global CanvasKit when it is first imported in a browser, so this must finish before
 * the routes load. Skia's own `LoadSkiaWeb` would put CanvasKit into the phone's bundle too.
 */
export async function loadCanvasKit(): Promise<void> {
  await new Promise((onload, onerror) => {
    const src = "/vendor/canvaskit.js";
    document.head.append(Object.assign(document.createElement("script"), { src, onload, onerror }));
  });
  const CanvasKit = await (globalThis as unknown as CanvasKitGlobals).CanvasKitInit();
  Object.assign(globalThis, { CanvasKit });
}
