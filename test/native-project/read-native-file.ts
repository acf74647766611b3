import { readFileSync } from "node:fs";
import path from "node:path";

/** The path of a file that `expo prebuild` generated, such as "ios/Fernday/Info.plist". */
export function getNativePath(relativePath: string): string {
  return path.join(process.env.NATIVE_PROJECT_DIRECTORY ?? ".", relativePath);
}

export function readNativeFile(relativePath: string): string {
  return readFileSync(getNativePath(relativePath), "utf8");
}
