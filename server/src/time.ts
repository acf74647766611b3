export type Clock = () => Date;

export const DAY_MS = 24 * 60 * 60 * 1000;

export function getSystemTime(): Date {
  return new Date();
}
