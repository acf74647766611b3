import type { Size } from "./geometry";

/** What the printer needs for one PDF. `paperSize` is in points. */
export type PrintDocument = { html: string; paperSize: Size };

const A4_SIZE: Size = { width: 595, height: 842 };
const LETTER_SIZE: Size = { width: 612, height: 792 };
const LETTER_REGION = /-(?:US|CA|MX|CL|CO|PH|PR|VE)\b/;

/** An image as tall as the paper can overflow through rounding, which adds a blank page. */
const HEIGHT_ALLOWANCE = 2;

/** A document with each JPEG whole and centred on a page of its own. */
export function buildPrintDocument(
  base64Jpegs: readonly string[],
  languageTag: string,
): PrintDocument {
  const paperSize = LETTER_REGION.test(languageTag) ? LETTER_SIZE : A4_SIZE;
  const aspectRatio = `${paperSize.width} / ${paperSize.height - HEIGHT_ALLOWANCE}`;
  const images = base64Jpegs.map((jpeg) => `<img alt="" src="data:image/jpeg;base64,${jpeg}">`);
  const html = `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
@page { margin: 0 }
body { margin: 0 }
img { display: block; width: 100%; aspect-ratio: ${aspectRatio}; object-fit: contain }
img + img { break-before: page }
</style>
<body>${images.join("")}</body>`;
  return { html, paperSize };
}
