import { buildFreeEntitlement } from "@/domain/billing/entitlement";
import type { Task } from "@/domain/task/task";
import { DEFAULT_SETTINGS } from "@/lib/settings/settings";
import { buildSnapshot } from "@/lib/shared-store/build-snapshot";
import type { Snapshot } from "@/lib/shared-store/snapshot";

/** What the app of a new, free user publishes at the local time `now`. */
export function buildTestSnapshot(tasks: readonly Task[], now = "2027-02-10T11:40"): Snapshot {
  return buildSnapshot({
    tasks,
    now: new Date(now),
    settings: DEFAULT_SETTINGS,
    locale: { languageTag: "en-GB", uses24HourClock: true, firstWeekday: 1 },
    allowance: {
      counts: { scanSaved: 0, voiceSaved: 0 },
      entitlement: buildFreeEntitlement(new Date(now)),
    },
    appliedCommandIds: [],
  });
}
