import { toLocalDate } from "@/domain/time/local-date";
import { BYTES_PER_MEGABYTE, MAX_BACKUP_MEGABYTES } from "@/lib/import/limits";
import type { Runtime } from "@/lib/runtime/runtime";

import { serializeBackup } from "./backup-file";

/** A backup that is too large to be restored is refused. */
export async function exportBackup({
  tasks,
  services,
}: Runtime): Promise<"shared" | "tooLarge" | "failed"> {
  const now = services.getNow();
  const text = serializeBackup(tasks.getSnapshot(), now);
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) return "tooLarge";
  return services.textFiles
    .shareJsonFile({ name: `fernday-backup-${toLocalDate(now)}.json`, text })
    .then(
      () => "shared",
      () => "failed",
    );
}
