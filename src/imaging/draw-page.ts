import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
} from "@shopify/react-native-skia";

import { getPerspectiveMatrix, type Size } from "@/domain/scan/geometry";
import { getLightingMatrix, getSourceQuad, type PageEdits } from "@/domain/scan/page-edits";

/** The caller disposes the image. */
export function decodeImage(bytes: Uint8Array): SkImage {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (image === null) throw new Error(`${bytes.length} bytes could not be decoded as an image`);
  return image;
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/**
 * Fills a rectangle of `size` at the origin with the edited page. The live edit, the thumbnails,
 * recognition and export all draw through this function, so they cannot differ.
 */
export function drawPage(canvas: SkCanvas, image: SkImage, edits: PageEdits, size: Size): void {
  const bounds = Skia.XYWHRect(0, 0, size.width, size.height);
  const sourceQuad = getSourceQuad(edits, getImageSize(image));
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.Linear,
    Skia.Matrix(getPerspectiveMatrix(sourceQuad, size)),
  );
  const colorFilter = Skia.ColorFilter.MakeMatrix(getLightingMatrix(edits));
  const paint = Skia.Paint();
  paint.setColorFilter(colorFilter);

  // White paper shows through a transparent image.
  paint.setColor(Skia.Color("white"));
  canvas.drawRect(bounds, paint);
  paint.setShader(shader);
  canvas.drawRect(bounds, paint);

  paint.dispose();
  colorFilter.dispose();
  shader.dispose();
}
