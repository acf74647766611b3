import { z } from "zod";

import { instantSchema } from "@/domain/task/task";
import { compareIsoValues } from "@/domain/task/task-order";
import type { QueuedCommand } from "@/lib/services/shared-store";
import { parseJson } from "@/lib/storage/parse-json";
import { taskFormSchema } from "@/lib/tasks/task-form-values";

const baseSchema = z.object({
  taskId: z.uuid(),
  /** When the user spoke or tapped, by the device's clock. */
  requestedAt: instantSchema,
});

export const completeCommandSchema = baseSchema.extend({ type: z.literal("completeTask") });

const commandSchema = z.discriminatedUnion("type", [
  baseSchema.extend({ type: z.literal("addTask"), fields: taskFormSchema }),
  baseSchema.extend({ type: z.literal("scheduleTask"), scheduledStart: instantSchema }),
  completeCommandSchema,
]);

export type Command = z.infer<typeof commandSchema>;

/** Additions come first, so that no command precedes its task after a change of the clock. */
function compareCommands(first: Command, second: Command): number {
  return (
    Number(second.type === "addTask") - Number(first.type === "addTask") ||
    compareIsoValues(first.requestedAt, second.requestedAt)
  );
}

/** The valid commands of `queue`, in the order in which to apply them. */
export function parseCommands(queue: readonly QueuedCommand[]): { id: string; command: Command }[] {
  return queue
    .flatMap(({ id, json }) => {
      const command = parseJson(json, commandSchema);
      return command === undefined ? [] : [{ id, command }];
    })
    .sort((first, second) => compareCommands(first.command, second.command));
}
