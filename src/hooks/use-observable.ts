import { useSyncExternalStore } from "react";

import type { Observable } from "@/lib/storage/observable-value";

export function useObservable<Value>({ subscribe, getSnapshot }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, getSnapshot);
}
