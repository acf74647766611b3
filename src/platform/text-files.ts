import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { PickedTextFile, TextFiles } from "@/lib/services/text-files";

const BACKUP_DIRECTORY_NAME = "backup";

async function pickFile(maxByteCount: number): Promise<PickedTextFile> {
  // Android reads the chosen document in place, so a huge one is refused without being copied.
  const { assets } = await getDocumentAsync({
    copyToCacheDirectory: process.env.EXPO_OS === "ios",
  });
  const asset = assets?.[0];
  if (!asset) return { status: "cancelled" };
  const file = new File(asset.uri);
  try {
    if ((asset.size ?? file.size) > maxByteCount) return { status: "tooLarge" };
    return { status: "read", name: asset.name, text: await file.text() };
  } finally {
    if (file.uri.startsWith(Paths.cache.uri)) file.delete();
  }
}

function deleteBackupDirectory(): void {
  const directory = new Directory(Paths.cache, BACKUP_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

const shareJsonFile: TextFiles["shareJsonFile"] = async ({ name, text }) => {
  deleteBackupDirectory();
  const file = new File(Paths.cache, BACKUP_DIRECTORY_NAME, name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
};

/**
 * An Android app may read a shared backup after the sheet has closed, so the file stays until the
 * next export or this call at the next launch. It must not outlast the tasks that it holds.
 */
export function createDeviceTextFiles(): TextFiles {
  try {
    deleteBackupDirectory();
  } catch {
    // A file that cannot be deleted must not stop the launch. The next one tries again.
  }
  return {
    pickFile: (maxByteCount) => pickFile(maxByteCount).catch(() => ({ status: "unreadable" })),
    shareJsonFile,
  };
}
