import { router } from "expo-router";

import { useDragStore } from "./drag/drag-context";

/** Opens Task Detail, unless the press is the release that ends a drag. */
export function openTask(id: string): void {
  if (useDragStore.getState().session !== null) return;
  router.navigate({ pathname: "/task/[id]", params: { id } });
}
