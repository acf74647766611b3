import type { ReactNode } from "react";

import { closeSheet, useSheetStore } from "@/hooks/sheet-store";
import { CaptureSheet } from "@/screens/capture/CaptureSheet";
import { FindTimeSheet } from "@/screens/find-time/FindTimeSheet";
import { ReshuffleSheet } from "@/screens/reshuffle/ReshuffleSheet";

export function SheetHost(): ReactNode {
  const appSheet = useSheetStore((state) => state.appSheet);
  // A write can end after its sheet was closed and another one opened.
  const closeOwnSheet = (): void => {
    if (useSheetStore.getState().appSheet === appSheet) closeSheet();
  };
  switch (appSheet?.kind) {
    case "capture":
      return <CaptureSheet />;
    case "findTime":
      return <FindTimeSheet key={appSheet.taskId} {...appSheet} onClose={closeOwnSheet} />;
    case "reshuffle":
      return <ReshuffleSheet taskIds={appSheet.taskIds} onClose={closeOwnSheet} />;
    default:
      return null;
  }
}
