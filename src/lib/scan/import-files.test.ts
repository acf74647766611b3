import { MAX_PAGE_COUNT } from "@/domain/scan/limits";

import { importFiles } from "./import-files";
import { purgeScanFiles } from "./scan-job";
import type { ScanPage } from "./scan-page";
import type { FakeFile } from "../../../test/fakes/FakePagePicker";
import { createFakeServices } from "../../../test/support/create-fake-services";
import { buildFile, PDF_FILE } from "../../../test/support/scan-files";

const PHOTO = buildFile("photo.jpg", "\xff\xd8\xffphoto");

function setUp() {
  const services = createFakeServices();
  const controller = new AbortController();
  const pages: ScanPage[] = [];
  const target = {
    getFreePageCount: () => MAX_PAGE_COUNT - pages.length,
    addPage: jest.fn((page: ScanPage) => void pages.push(page)),
    choosePdfPages: jest.fn(async () => [0, 2]),
    onProgress: jest.fn(),
  };
  const runImport = async (files: FakeFile[]) => {
    const pickedFiles = files.map(({ name, bytes }) => ({
      name,
      uri: services.scan.files.addFile(`picker/${name}`, bytes),
    }));
    return importFiles({ services, signal: controller.signal }, pickedFiles, target);
  };
  return { services, scan: services.scan, controller, pages, target, runImport };
}

test("the chosen pages of a PDF are imported in order", async () => {
  const { scan, pages, runImport } = setUp();
  scan.pdfRenderer.pages = [Uint8Array.of(1), Uint8Array.of(2), Uint8Array.of(3)];

  await runImport([PDF_FILE]);

  expect(pages.map(({ uri }) => scan.files.getEntry(uri).bytes[0])).toEqual([1, 3]);
});

test("a PDF of one page needs no choice", async () => {
  const { scan, pages, target, runImport } = setUp();
  scan.pdfRenderer.pages = [Uint8Array.of(1)];

  await runImport([PDF_FILE]);

  expect(pages).toHaveLength(1);
  expect(target.choosePdfPages).not.toHaveBeenCalled();
});

test("a long PDF offers as many pages as the scan has room for", async () => {
  const { scan, target, runImport } = setUp();
  scan.pdfRenderer.pages = Array(120).fill(Uint8Array.of(1));

  await runImport([PHOTO, PDF_FILE]);

  expect(target.choosePdfPages).toHaveBeenCalledWith(
    expect.objectContaining({ pageCount: 120, maxCount: 49 }),
  );
});

test.each([
  ["a PNG named like a JPEG", buildFile("logo.jpg", "\x89PNG"), "png"],
  ["a HEIC photo", buildFile("photo.heic", "\0\0\0\x18ftypheic"), "jpeg"],
])("%s is converted to the format that keeps its content", async (_name, file, expectedFormat) => {
  const { scan, runImport } = setUp();
  const convertImage = jest.spyOn(scan, "convertImage");

  await runImport([file]);

  expect(convertImage).toHaveBeenCalledWith(expect.any(String), expectedFormat);
});

test.each([
  ["unsupportedType", buildFile("notes.pdf", "plain text"), "readable"],
  ["emptyFile", buildFile("empty.pdf", ""), "readable"],
  ["emptyFile", PDF_FILE, "readable"],
  ["fileTooLarge", { name: "atlas.pdf", bytes: new Uint8Array(100_000_001) }, "readable"],
  ["pdfLocked", PDF_FILE, "locked"],
  ["pdfDamaged", PDF_FILE, "damaged"],
] as const)(
  "a bad file gives %s and the files around it are imported",
  async (code, file, status) => {
    const { scan, pages, runImport } = setUp();
    scan.pdfRenderer.status = status;

    expect(await runImport([PHOTO, file, PHOTO])).toEqual([{ code, fileName: file.name }]);
    expect(pages).toHaveLength(2);
  },
);

test("an image that cannot be decoded is reported by name", async () => {
  const { scan, runImport } = setUp();
  jest.spyOn(scan, "convertImage").mockRejectedValue(new Error("decoding failed"));

  expect(await runImport([PHOTO])).toEqual([{ code: "imageDamaged", fileName: "photo.jpg" }]);
});

test("a 51st page is refused and the first 50 stay", async () => {
  const { pages, runImport } = setUp();

  expect(await runImport(Array(51).fill(PHOTO))).toEqual([{ code: "pageLimit" }]);
  expect(pages).toHaveLength(50);
});

test("a disk that fills up during a write stops the import and keeps the earlier pages", async () => {
  const { scan, pages, runImport } = setUp();
  scan.convertImage = async () => {
    scan.files.isFull = pages.length === 1;
    return PHOTO.bytes;
  };

  expect(await runImport([PHOTO, PHOTO, PHOTO])).toEqual([{ code: "diskFull" }]);
  expect(pages).toHaveLength(1);
});

test("a purge during an import leaves no file and no page", async () => {
  const { services, scan, controller, pages, runImport } = setUp();
  let purge: Promise<void> | undefined;
  scan.convertImage = async () => {
    controller.abort();
    purge = purgeScanFiles(services);
    return PHOTO.bytes;
  };

  await runImport([PHOTO, PHOTO]);
  await purge;

  expect(scan.files.entries.size).toBe(0);
  expect(pages).toEqual([]);
});
