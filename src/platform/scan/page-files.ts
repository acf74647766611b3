import { File } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { limitPageSize, MAX_PAGE_SIDE } from "@/domain/scan/limits";
import type { PrintDocument } from "@/domain/scan/print-document";
import type { SharedFiles } from "@/lib/services/scan-services";

import { ScanSystem } from "../../../modules/scan-system";

const IMPORT_JPEG_QUALITY = 0.92;

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG } as const;
const TYPE_IDENTIFIERS = { "application/pdf": "com.adobe.pdf", "image/jpeg": "public.jpeg" };

async function readAndDeleteFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

export async function convertImage(uri: string, format: "jpeg" | "png"): Promise<Uint8Array> {
  // The manipulator alone would decode every pixel, which is 800 MB for a 200-megapixel photo.
  const source = await Image.loadAsync(uri, { maxWidth: MAX_PAGE_SIDE, maxHeight: MAX_PAGE_SIDE });
  const context = ImageManipulator.manipulate(source);
  const images: ImageRef[] = [];
  try {
    const uprightImage = await context.renderAsync();
    images.push(uprightImage);
    const resizedImage = await context.resize(limitPageSize(uprightImage)).renderAsync();
    images.push(resizedImage);
    const saveOptions = { format: SAVE_FORMATS[format], compress: IMPORT_JPEG_QUALITY };
    return await readAndDeleteFile((await resizedImage.saveAsync(saveOptions)).uri);
  } finally {
    // Otherwise the pixels stay in memory until the next garbage collection.
    [...images, context, source].forEach((sharedObject) => sharedObject.release());
  }
}

export async function printPdf({ html, paperSize }: PrintDocument): Promise<Uint8Array> {
  return readAndDeleteFile((await printToFileAsync({ html, ...paperSize })).uri);
}

export function shareFiles({ uris, mimeType }: SharedFiles): Promise<void> {
  const [firstUri] = uris;
  // expo-sharing takes one file.
  if (firstUri === undefined || uris.length > 1) return ScanSystem.shareImages(uris);
  return shareAsync(firstUri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType] });
}
