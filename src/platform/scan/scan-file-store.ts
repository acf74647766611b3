import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Image } from "expo-image";

import type { ScanFileStore } from "@/lib/services/scan-file-store";

import { ScanSystem } from "../../../modules/scan-system";

const SCAN_DIRECTORY_NAME = "scan";

/** Where each Expo package that handles a page leaves its copy, in the cache directory. */
const LIBRARY_DIRECTORY_NAMES = ["ImagePicker", "DocumentPicker", "ImageManipulator", "Print"];

async function deleteCacheDirectory(name: string): Promise<void> {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const deviceScanFileStore: ScanFileStore = {
  async writeFile(relativePath, bytes) {
    const file = new File(Paths.cache, SCAN_DIRECTORY_NAME, relativePath);
    file.create({ intermediates: true });
    file.write(bytes);
    return file.uri;
  },
  readBytes: (uri) => new File(uri).bytes(),
  readBase64: (uri) => new File(uri).base64(),
  async readHeader(uri, maxByteCount) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(Math.min(maxByteCount, file.size));
    } finally {
      handle.close();
    }
  },
  getByteCount: (uri) => new File(uri).size,
  getFreeByteCount: () => Paths.availableDiskSpace,
  deleteFile: (uri) => new File(uri).delete(),
  async purge() {
    // All deletions start together, so that one failure does not keep the other copies.
    await Promise.all([
      ...[SCAN_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES].map(deleteCacheDirectory),
      ScanSystem.deletePickerInbox(),
      // `convertImage` decodes through expo-image, which caches what it loads.
      Image.clearDiskCache(),
    ]);
  },
};
