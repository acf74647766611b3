import { limitPageSize } from "@/domain/scan/limits";

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function encodeImage(
  source: ImageBitmapSource,
  format: "jpeg" | "png",
): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = limitPageSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (context === null) throw new Error("OffscreenCanvas has no 2d context");
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: 0.92 });
  return new Uint8Array(await blob.arrayBuffer());
}
