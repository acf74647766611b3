// The first hex digits of an id count its replacements. The remaining 106 random bits stay.
const COUNTER_LENGTH = 4;

/** The id under which a restored task is saved again after the server has purged `id`. */
export function getReplacementId(id: string): string {
  const counter = (Number.parseInt(id.slice(0, COUNTER_LENGTH), 16) + 1) % 16 ** COUNTER_LENGTH;
  return counter.toString(16).padStart(COUNTER_LENGTH, "0") + getStableId(id);
}

/** The part that `id` shares with its replacements, so that a second restore finds the task. */
export function getStableId(id: string): string {
  return id.slice(COUNTER_LENGTH);
}
