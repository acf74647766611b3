import type { Connectivity } from "@/lib/services/connectivity";
import { ObservableValue } from "@/lib/storage/observable-value";

export class FakeConnectivity implements Connectivity {
  readonly isOnline = new ObservableValue(true);

  subscribe: Connectivity["subscribe"] = (listener) => {
    listener(this.isOnline.getSnapshot());
    return this.isOnline.subscribe(() => listener(this.isOnline.getSnapshot()));
  };
}
