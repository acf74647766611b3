import { getRemainingCount } from "@/domain/allowance/allowance";
import type { TaskSource } from "@/domain/task/task";

import { useNow } from "./use-now";
import { useObservable } from "./use-observable";
import { useRuntime } from "./use-runtime";

/** Returns how many more captures of `source` can be saved, or null when there is no limit. */
export function useRemainingCaptures(source: TaskSource): number | null {
  const runtime = useRuntime();
  const counts = useObservable(runtime.allowance);
  const entitlement = useObservable(runtime.entitlement);
  return getRemainingCount({ counts, entitlement }, source, useNow());
}
