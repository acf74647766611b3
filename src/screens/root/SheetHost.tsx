import type { ReactNode } from "react";

import { closeSheet, useSheetStore } from "@/hooks/sheet-store";
import { CaptureSheet } from "@/screens/capture/CaptureSheet";
import { FindTimeSheet } from "@/screens/find-time/FindTimeSheet";
import { ReshuffleSheet } from "@/screens/reshuffle/ReshuffleSheet";

export function SheetHost(): ReactNode {
  const appSheet = useSheetStore((state) => state.appSheet);
  switch (appSheet?.kind) {
    case "capture":
      return <CaptureSheet />;
    case "findTime":
      return <FindTimeSheet key={appSheet.taskId} {...appSheet} onClose={closeSheet} />;
    case "reshuffle":
      return <ReshuffleSheet taskIds={appSheet.taskIds} onClose={closeSheet} />;
    default:
      return null;
  }
}
