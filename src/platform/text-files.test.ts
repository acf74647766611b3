import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";

import { createDeviceTextFiles } from "./text-files";

const mockTextsByUri = new Map<string, string>();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => {
  class Entry {
    readonly uri: string;
    readonly exists = true;
    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
    }
    create = () => undefined;
    write = (text: string) => mockTextsByUri.set(this.uri, text);
    text = async () => mockTextsByUri.get(this.uri) ?? Promise.reject(new Error("not UTF-8"));
    delete = () =>
      mockTextsByUri.forEach(
        (_text, uri) => uri.startsWith(this.uri) && mockTextsByUri.delete(uri),
      );
  }
  return { File: Entry, Directory: Entry, Paths: { cache: { uri: "file:///cache" } } };
});

const deviceTextFiles = createDeviceTextFiles();

function pickFile(uri: string, size = 4) {
  const assets = [{ uri, size, name: "tasks.csv", lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return deviceTextFiles.pickFile(100);
}

beforeEach(() => mockTextsByUri.clear());

test("the picker's copy is read and then deleted", async () => {
  mockTextsByUri.set("file:///cache/copy", "text");

  const result = await pickFile("file:///cache/copy");

  expect(result).toEqual({ status: "read", name: "tasks.csv", text: "text" });
  expect(mockTextsByUri.size).toBe(0);
});

test("the user's own document is never deleted", async () => {
  mockTextsByUri.set("content://documents/1", "text");

  await pickFile("content://documents/1");

  expect(mockTextsByUri.size).toBe(1);
});

test("a file above the limit is refused without being read", async () => {
  expect(await pickFile("content://documents/1", 101)).toEqual({ status: "tooLarge" });
});

test("a file that cannot be decoded is unreadable", async () => {
  expect(await pickFile("content://documents/1")).toEqual({ status: "unreadable" });
});

test("closing the picker is a cancellation", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceTextFiles.pickFile(100)).toEqual({ status: "cancelled" });
});

test("sharing replaces the previous backup in the cache", async () => {
  await deviceTextFiles.shareJsonFile({ name: "old.json", text: "1" });

  await deviceTextFiles.shareJsonFile({ name: "new.json", text: "2" });

  expect([...mockTextsByUri]).toEqual([["file:///cache/backup/new.json", "2"]]);
  expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toBe("file:///cache/backup/new.json");
});

test("a shared backup is deleted at the next launch", async () => {
  await deviceTextFiles.shareJsonFile({ name: "old.json", text: "1" });

  createDeviceTextFiles();

  expect(mockTextsByUri.size).toBe(0);
});
