import { create } from "zustand";

/** The sheets that any screen can open. They are shown by SheetHost, one at a time. */
type AppSheet =
  | { kind: "capture" }
  /** With `isNewTask`, Today then turns to the chosen day, so that the saved task is visible. */
  | { kind: "findTime"; taskId: string; isNewTask?: boolean }
  /** Places the missed tasks, or with `taskIds` those tasks. */
  | { kind: "reshuffle"; taskIds?: readonly string[] };

type SheetState = {
  appSheet: AppSheet | null;
  /** Sheets on screen, including a screen's own. The screen reader skips what lies behind them. */
  mountedSheetCount: number;
};

export const useSheetStore = create<SheetState>(() => ({ appSheet: null, mountedSheetCount: 0 }));

export function openSheet(appSheet: AppSheet): void {
  useSheetStore.setState({ appSheet });
}

export function closeSheet(): void {
  useSheetStore.setState({ appSheet: null });
}

/** Counts a sheet as on screen until the returned function is called. */
export function registerMountedSheet(): () => void {
  const addToCount = (delta: number): void =>
    useSheetStore.setState((state) => ({ mountedSheetCount: state.mountedSheetCount + delta }));
  addToCount(1);
  return () => addToCount(-1);
}
