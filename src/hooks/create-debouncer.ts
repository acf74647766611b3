import { AppState } from "react-native";

type Debouncer = { schedule: () => void; runNow: () => void; cancel: () => void };

/** `schedule` runs `callback` after `delayMs`, or at once in the background, where timers stop. */
export function createDebouncer(callback: () => void, delayMs: number): Debouncer {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const cancel = (): void => clearTimeout(timeout);
  const runNow = (): void => {
    cancel();
    callback();
  };
  const schedule = (): void => {
    if (AppState.currentState === "background") return runNow();
    cancel();
    timeout = setTimeout(callback, delayMs);
  };
  return { schedule, runNow, cancel };
}
