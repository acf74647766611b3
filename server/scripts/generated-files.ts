import { fileURLToPath } from "node:url";

import openapiTS, { astToString } from "openapi-typescript";
import { format, resolveConfig } from "prettier";

import { createOpenApiDocument } from "./openapi-document.js";

type GeneratedFile = { path: string; content: string };

const TYPES_HEADER =
  "// Generated from server/openapi.json by `npm run generate --prefix server`. Do not edit.\n\n";

async function formatFile(relativePath: string, source: string): Promise<GeneratedFile> {
  const path = fileURLToPath(new URL(relativePath, import.meta.url));
  return {
    path,
    content: await format(source, { ...(await resolveConfig(path)), filepath: path }),
  };
}

/** Renders the OpenAPI file from the zod schemas, and the app's API types from that file. */
export async function renderGeneratedFiles(): Promise<GeneratedFile[]> {
  const document = await formatFile("../openapi.json", JSON.stringify(createOpenApiDocument()));
  const types = TYPES_HEADER + astToString(await openapiTS(document.content));
  return [document, await formatFile("../../src/lib/api/generated-types.ts", types)];
}
