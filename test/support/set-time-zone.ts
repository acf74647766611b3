/** Changes the device's time zone until the end of the current test. */
export function setTimeZone(timeZone: string): void {
  (globalThis as unknown as { setTimeZone: (timeZone: string) => void }).setTimeZone(timeZone);
}
