import type { ReactNode } from "react";

export function SheetHost(): ReactNode {
  return null;
}
