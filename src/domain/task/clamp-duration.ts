import { MAX_DURATION_MIN, MIN_DURATION_MIN } from "./task";

export function clampDuration(durationMin: number): number {
  return Math.min(Math.max(durationMin, MIN_DURATION_MIN), MAX_DURATION_MIN);
}
