import { ImageFormat, Skia, type SkImage } from "@shopify/react-native-skia";

import { scaleSize } from "@/domain/scan/geometry";
import { getEditedSize, type PageEdits } from "@/domain/scan/page-edits";
import type { RenderOptions } from "@/lib/services/scan-services";

import { decodeImage, drawPage, getImageSize } from "./draw-page";

function encodePage(image: SkImage, edits: PageEdits, options: RenderOptions): Uint8Array {
  const editedSize = getEditedSize(edits, getImageSize(image));
  const longSide = Math.max(editedSize.width, editedSize.height);
  const outputSide = Math.min(options.maxSide, Math.max(options.minSide, longSide));
  const size = scaleSize(editedSize, outputSide / longSide);

  // A CPU surface, because iOS ends an app that uses the GPU after it has moved to the background.
  const surface = Skia.Surface.Make(size.width, size.height);
  if (surface === null) throw new Error(`no memory for a ${size.width}×${size.height} surface`);
  let snapshot: SkImage | undefined;
  try {
    drawPage(surface.getCanvas(), image, edits, size);
    snapshot = surface.makeImageSnapshot();
    return snapshot.encodeToBytes(ImageFormat.JPEG, options.jpegQuality);
  } finally {
    snapshot?.dispose();
    surface.dispose();
  }
}

/** Skia's implementation of `ScanServices.renderPage`. It frees all pixels before it resolves. */
export async function renderPage(
  imageBytes: Uint8Array,
  edits: PageEdits,
  options: RenderOptions,
): Promise<Uint8Array> {
  const image = decodeImage(imageBytes);
  try {
    return encodePage(image, edits, options);
  } finally {
    image.dispose();
  }
}
