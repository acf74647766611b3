import { NO_EDITS, type PageEdits } from "@/domain/scan/page-edits";
import type { RenderOptions } from "@/lib/services/scan-services";
import type { Services } from "@/lib/services/services";

/** A small picture of a page, and the edits that it shows. */
type Thumbnail = { uri: string; edits: PageEdits };

export type ScanPage = { id: string; uri: string; edits: PageEdits; thumbnail: Thumbnail };

export const THUMBNAIL_SIDE = 420;

const THUMBNAIL_OPTIONS: RenderOptions = { minSide: 1, maxSide: THUMBNAIL_SIDE, jpegQuality: 75 };

/** Writes the edited page to a new JPEG file, and resolves with its URI. */
export async function writeEditedPage(
  { scan, createId }: Services,
  { uri, edits }: Pick<ScanPage, "uri" | "edits">,
  options: RenderOptions,
  relativePath = `${createId()}.jpg`,
): Promise<string> {
  const jpeg = await scan.renderPage(await scan.files.readBytes(uri), edits, options);
  return scan.files.writeFile(relativePath, jpeg);
}

/** Calls `read` with a file of the edited page that exists only for that call. */
export async function readEditedPage<Result>(
  services: Services,
  page: ScanPage,
  options: RenderOptions,
  read: (uri: string) => Promise<Result>,
): Promise<Result> {
  const uri = await writeEditedPage(services, page, options);
  try {
    return await read(uri);
  } finally {
    services.scan.files.deleteFile(uri);
  }
}

export async function createThumbnail(
  services: Services,
  page: Pick<ScanPage, "uri" | "edits">,
): Promise<Thumbnail> {
  return { uri: await writeEditedPage(services, page, THUMBNAIL_OPTIONS), edits: page.edits };
}

export async function createPage(
  services: Services,
  image: Uint8Array,
  format: "jpeg" | "png",
): Promise<ScanPage> {
  const id = services.createId();
  const uri = await services.scan.files.writeFile(`${id}.${format}`, image);
  const page = { id, uri, edits: NO_EDITS };
  return { ...page, thumbnail: await createThumbnail(services, page) };
}
