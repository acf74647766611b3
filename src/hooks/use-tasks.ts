import { useSyncExternalStore } from "react";
import { create } from "zustand";

import type { Task } from "@/domain/task/task";
import { motion } from "@/theme";

import { useRuntime } from "./use-runtime";

const useFrozenTasksStore = create<{ frozenTasks: readonly Task[] | null }>(() => ({
  frozenTasks: null,
}));

let unfreezeTimeout: ReturnType<typeof setTimeout> | undefined;

/** Every task, including deleted ones that are not yet purged. */
export function useTasks(): readonly Task[] {
  const { tasks } = useRuntime();
  return useSyncExternalStore(tasks.subscribe, tasks.getSnapshot);
}

export function useTask(id: string): Task | undefined {
  const { tasks } = useRuntime();
  return useSyncExternalStore(tasks.subscribe, () => tasks.getTask(id));
}

/** Like useTasks, but unchanged while a completed row shows its tick and collapses. */
export function useListedTasks(): readonly Task[] {
  const { tasks } = useRuntime();
  const frozenTasks = useFrozenTasksStore((state) => state.frozenTasks);
  return useSyncExternalStore(tasks.subscribe, () => frozenTasks ?? tasks.getSnapshot());
}

/** Keeps useListedTasks at `tasks` for the length of the completion animation. */
export function freezeListedTasks(tasks: readonly Task[]): void {
  useFrozenTasksStore.setState(({ frozenTasks }) => ({ frozenTasks: frozenTasks ?? tasks }));
  clearTimeout(unfreezeTimeout);
  unfreezeTimeout = setTimeout(
    () => useFrozenTasksStore.setState({ frozenTasks: null }),
    motion.completionPauseMs + motion.enterMs,
  );
}
