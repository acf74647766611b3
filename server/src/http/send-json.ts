import { constants as zlibConstants } from "node:zlib";

import compression from "compression";
import type { Response } from "express";

// A shorter response fits in TCP's initial window, so compressing it saves no time.
const MIN_COMPRESSED_LENGTH = 12_000;

const enableCompression = compression({
  level: zlibConstants.Z_BEST_SPEED,
  memLevel: zlibConstants.Z_MAX_MEMLEVEL,
  // A typical compressed page then takes one thread pool job and one write.
  chunkSize: 64 * 1024,
});

/**
 * Sends `json`, compressed when it is long. Most responses are short, and the middleware's hooks
 * would slow each of them if it ran for the whole app.
 */
export function sendJson(response: Response, json: string): void {
  const sendBody = (): void => void response.type("json").send(json);
  if (json.length < MIN_COMPRESSED_LENGTH) sendBody();
  else void enableCompression(response.req, response, sendBody);
}
