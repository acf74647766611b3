import { writeFile } from "node:fs/promises";

import { renderGeneratedFiles } from "./generated-files.js";

for (const { path, content } of await renderGeneratedFiles()) {
  await writeFile(path, content);
  console.log(`Wrote ${path}`);
}
