const fs = require("node:fs");
const path = require("node:path");

/** Writes `contents` to `relativePath` in the native project that the current mod generates. */
module.exports = function writeProjectFile({ modRequest }, relativePath, contents) {
  const filePath = path.join(modRequest.platformProjectRoot, relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, contents);
};
