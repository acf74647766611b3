export const BYTES_PER_MEGABYTE = 1_000_000;

/** Holds 50,000 tasks with short notes, which is the sync server's quota. */
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_CSV_MEGABYTES = 10;
export const MAX_CSV_ROW_COUNT = 50_000;
