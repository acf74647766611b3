import { create } from "zustand";

import type { LocalDate } from "@/domain/time/local-date";

/** The date that the Today tab shows. Null follows the current date across midnight. */
export const useSelectedDateStore = create<{ selectedDate: LocalDate | null }>(() => ({
  selectedDate: null,
}));

export function selectDate(date: LocalDate, today: LocalDate): void {
  useSelectedDateStore.setState({ selectedDate: date === today ? null : date });
}

/** Called when the date changes. Only the selection of a day that is still ahead is kept. */
export function expireSelectedDate(today: LocalDate): void {
  const { selectedDate } = useSelectedDateStore.getState();
  if (selectedDate !== null && selectedDate <= today) selectDate(today, today);
}
