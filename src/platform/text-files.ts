import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { PickedTextFile, TextFiles } from "@/lib/services/text-files";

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

export const deviceTextFiles: TextFiles = {
  pickFile: (maxByteCount) => pickFile(maxByteCount).catch(() => ({ status: "unreadable" })),

  async shareJsonFile({ name, text }) {
    // An Android app may read the file after the sheet has closed, so it stays until the next one.
    const directory = new Directory(Paths.cache, "backup");
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },
};
