import type { TimeZoneMonitor } from "@/lib/services/time-zone";

export class FakeTimeZoneMonitor implements TimeZoneMonitor {
  hasChanged = false;
  reloadCount = 0;

  hasChangedSinceLoad = (): boolean => this.hasChanged;

  reloadApp = async (): Promise<void> => {
    this.hasChanged = false;
    this.reloadCount += 1;
  };
}
