import type { TextFiles } from "@/lib/services/text-files";
import { getDocumentAsync } from "expo-document-picker";

/** The browser's file chooser, and a download in place of the share sheet. */
export const previewTextFiles: TextFiles = {
  async pickFile(maxByteCount) {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return { status: "cancelled" };
    if (file.size > maxByteCount) return { status: "tooLarge" };
    return { status: "read", name: file.name, text: await file.text() };
  },

  async shareJsonFile({ name, text }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
    link.download = name;
    link.click();
  },
};
