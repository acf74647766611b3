import { EMPTY_SYNC_REPORT, getNextSyncDelayMs, updateSyncReport } from "./sync-report";

const NOW = new Date("2027-02-10T12:00:00.000Z");

test.each([
  ["unreachable", 1, 2000],
  ["timeout", 3, 8000],
  ["serverError", 5000, 300_000],
  ["unauthorized", 1, 300_000],
  [null, 0, 300_000],
] as const)(
  "the failure %s, %i times, delays the next sync by %i ms",
  (failure, count, delayMs) => {
    expect(getNextSyncDelayMs({ ...EMPTY_SYNC_REPORT, failure, failureCount: count })).toBe(
      delayMs,
    );
  },
);

test("a success ends the backoff", () => {
  const report = updateSyncReport(EMPTY_SYNC_REPORT, { status: "failed", failure: "timeout" }, NOW);

  expect(updateSyncReport(report, { status: "synced" }, NOW)).toEqual({
    lastSyncedAt: NOW.toISOString(),
    failure: null,
    failureCount: 0,
  });
});
