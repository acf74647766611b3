import { z } from "zod";

import { MS_PER_MINUTE } from "@/domain/time/interval";
import type { ClockTime, LocalDate } from "@/domain/time/local-date";

// Years outside 1900-2999 are typing errors.
const TIMESTAMP =
  /^((?:19|2\d)\d\d-\d\d-\d\d)(?:[T,\s]+(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?\s?([AP]M)?\s?(Z|[+-]\d\d:?\d\d)?)?$/i;

const dateSchema = z.iso.date();

/** `instant` is set when the text has a UTC offset. */
export type Timestamp = { date: LocalDate; time: ClockTime | null; instant: Date | null };

function getOffsetMin(offset: string): number {
  const hoursAndMinutes = Number(offset.replace(":", "")) || 0;
  return Math.trunc(hoursAndMinutes / 100) * 60 + (hoursAndMinutes % 100);
}

/** Reads "2027-02-10", with an optional time and offset. Null for any other text. */
export function parseTimestamp(text: string): Timestamp | null {
  const [, date, hourText, minute, second = "00", meridiem, offset] = TIMESTAMP.exec(text) ?? [];
  if (date === undefined || !dateSchema.safeParse(date).success) return null;
  if (hourText === undefined) return { date, time: null, instant: null };

  const hour = meridiem
    ? (Number(hourText) % 12) + (meridiem.toUpperCase() === "PM" ? 12 : 0)
    : Number(hourText);
  if (hour > 23) return null;
  const time = `${String(hour).padStart(2, "0")}:${minute}`;
  if (offset === undefined) return { date, time, instant: null };
  const instantMs = Date.parse(`${date}T${time}:${second}Z`) - getOffsetMin(offset) * MS_PER_MINUTE;
  return { date, time, instant: new Date(instantMs) };
}
