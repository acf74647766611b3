import { getDocumentAsync } from "expo-document-picker";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { deviceScanServices as scan } from "./scan-services";
import { ScanSystem } from "../../../modules/scan-system";
import { TextRecognition } from "../../../modules/text-recognition";
import { buildLine } from "../../../test/fakes/FakeTextRecognizer";

const mockDeleteEntry = jest.fn();

jest.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    exists = true;
    constructor(...mockSegments: string[]) {
      this.uri = mockSegments.join("/");
    }
    bytes = async () => Uint8Array.of(7);
    delete = () => mockDeleteEntry(this.uri);
  }
  return { File: Entry, Directory: Entry, Paths: { cache: "cache" } };
});
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("@/imaging/render-page", () => ({}));
jest.mock("../../../modules/pdf-pages", () => ({}));
jest.mock("../../../modules/scan-system", () => ({
  ScanSystem: { shareImages: jest.fn(), deletePickerInbox: jest.fn() },
}));
jest.mock("../../../modules/text-recognition", () => ({
  TextRecognition: { recognizeLines: jest.fn() },
}));

const asMock = (mockedFunction: unknown) => mockedFunction as jest.Mock;

beforeEach(() => jest.resetAllMocks());

describe("the picker", () => {
  test("does not open the camera without permission", async () => {
    asMock(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

    expect(await scan.picker.pickFiles("camera", 50)).toEqual({ status: "denied" });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("reports the library's permission error as denied", async () => {
    const error = Object.assign(new Error(), { code: "ERR_USER_REJECTED_PERMISSIONS" });
    asMock(ImagePicker.launchImageLibraryAsync).mockRejectedValue(error);

    expect(await scan.picker.pickFiles("photos", 50)).toEqual({ status: "denied" });
  });

  test("asks for several photos, up to the free page count", async () => {
    const assets = [{ uri: "file:///a", fileName: "a.heic" }, { uri: "file:///b" }];
    asMock(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ assets });

    expect(await scan.picker.pickFiles("photos", 7)).toEqual({
      status: "picked",
      files: [
        { uri: "file:///a", name: "a.heic" },
        { uri: "file:///b", name: null },
      ],
    });
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 7 }),
    );
  });

  test("gives no files when the user cancels", async () => {
    asMock(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await scan.picker.pickFiles("files", 50)).toEqual({ status: "picked", files: [] });
  });
});

describe("converting a 12-megapixel photo", () => {
  function mockPhoto() {
    const release = jest.fn();
    const saveAsync = jest.fn(async () => ({ uri: "converted.jpg" }));
    const context: Record<string, unknown> = {
      release,
      resize: jest.fn(() => context),
      renderAsync: async () => ({ width: 3000, height: 4000, release, saveAsync }),
    };
    asMock(Image.loadAsync).mockResolvedValue({ release });
    asMock(ImageManipulator.manipulate).mockReturnValue(context);
    return { context, release, saveAsync };
  }

  test("halves its pixel count and deletes the manipulator's file", async () => {
    const { context } = mockPhoto();

    expect(await scan.convertImage("photo.heic", "jpeg")).toEqual(Uint8Array.of(7));
    expect(context.resize).toHaveBeenCalledWith({ width: 2121, height: 2828 });
    expect(mockDeleteEntry).toHaveBeenCalledWith("converted.jpg");
  });

  test("releases each native object even when saving fails", async () => {
    const { release, saveAsync } = mockPhoto();
    saveAsync.mockRejectedValue(new Error("disk full"));

    await expect(scan.convertImage("photo.heic", "jpeg")).rejects.toThrow("disk full");
    expect(release).toHaveBeenCalledTimes(4);
  });
});

test("a purge reaches every library's copies, even when one deletion fails", async () => {
  mockDeleteEntry.mockImplementationOnce(() => {
    throw new Error("busy");
  });

  await expect(scan.files.purge()).rejects.toThrow("busy");

  expect(mockDeleteEntry.mock.calls.flat()).toEqual(
    ["scan", "ImagePicker", "DocumentPicker", "ImageManipulator", "Print"].map(
      (name) => `cache/${name}`,
    ),
  );
  expect(ScanSystem.deletePickerInbox).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test("the printer gets the HTML and the paper size, and its file is deleted", async () => {
  asMock(printToFileAsync).mockResolvedValue({ uri: "printed.pdf" });

  await scan.printPdf({ html: "<img>", paperSize: { width: 595, height: 842 } });

  expect(printToFileAsync).toHaveBeenCalledWith({ html: "<img>", width: 595, height: 842 });
  expect(mockDeleteEntry).toHaveBeenCalledWith("printed.pdf");
});

test("one file is shared through expo-sharing", async () => {
  await scan.shareFiles({ uris: ["a.pdf"], mimeType: "application/pdf" });

  expect(shareAsync).toHaveBeenCalledWith("a.pdf", {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
});

test("several images are shared in one sheet", async () => {
  await scan.shareFiles({ uris: ["1.jpg", "2.jpg"], mimeType: "image/jpeg" });

  expect(ScanSystem.shareImages).toHaveBeenCalledWith(["1.jpg", "2.jpg"]);
});

test.each([
  [null, "unsupported"],
  [[], "empty"],
  [[buildLine("Termin", 0, 0)], "recognized"],
])(
  "the recognizer's answer %#, in the platform's language code, has its status",
  async (lines, status) => {
    asMock(TextRecognition.recognizeLines).mockResolvedValue(lines);

    expect(await scan.textRecognizer.recognizeText("page.jpg", "de")).toMatchObject({ status });
    expect(TextRecognition.recognizeLines).toHaveBeenCalledWith(
      "page.jpg",
      Platform.OS === "ios" ? "de-DE" : "deu",
    );
  },
);
