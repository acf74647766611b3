import { getDocumentAsync } from "expo-document-picker";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";

import type { PagePicker, PageSource, PickResult } from "@/lib/services/page-picker";

import { ScanSystem } from "../../../modules/scan-system";

function toPickResult({ assets }: ImagePickerResult): PickResult {
  const files = (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? null }));
  return { status: "picked", files };
}

const PICKERS: Record<PageSource, (maxCount: number) => Promise<PickResult>> = {
  async camera() {
    if (!(await requestCameraPermissionsAsync()).granted) return { status: "denied" };
    return toPickResult(await launchCameraAsync({ mediaTypes: "images", quality: 1 }));
  },
  // The system's photo picker hands over only the chosen photos, so no permission is requested.
  async photos(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: "images",
      quality: 1,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return toPickResult(result);
  },
  async files() {
    const { assets } = await getDocumentAsync({
      type: ["application/pdf", "image/*"],
      multiple: true,
    });
    return { status: "picked", files: (assets ?? []).map(({ uri, name }) => ({ uri, name })) };
  },
};

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && "code" in error && /PERMISSION/.test(String(error.code));
}

export const devicePagePicker: PagePicker = {
  hasCamera: () => ScanSystem.hasCamera(),
  async pickFiles(source, maxCount) {
    try {
      return await PICKERS[source](maxCount);
    } catch (error) {
      if (isPermissionError(error)) return { status: "denied" };
      throw error;
    }
  },
};
