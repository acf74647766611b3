import { hash } from "node:crypto";

/** Returns the SHA-256 of `text` in lowercase hex. */
export function hashText(text: string): string {
  return hash("sha256", text);
}
