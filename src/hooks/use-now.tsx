import { createContext, use, useEffect, useState, type ReactNode } from "react";

import { MS_PER_MINUTE } from "@/domain/time/interval";
import { toLocalDate, type LocalDate } from "@/domain/time/local-date";

import { expireSelectedDate } from "./selected-date-store";
import { useForegroundEffect } from "./use-foreground-effect";
import { useServices } from "./use-runtime";

const NowContext = createContext(new Date(0));
const TodayContext = createContext<LocalDate>("1970-01-01");

export function ClockProvider({ children }: { children: ReactNode }): ReactNode {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);
  const today = toLocalDate(now);

  useForegroundEffect(() => setNow(getNow()));
  useEffect(() => {
    const delayMs = MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE);
    const timeout = setTimeout(() => setNow(getNow()), delayMs);
    return () => clearTimeout(timeout);
  }, [now, getNow]);
  useEffect(() => expireSelectedDate(today), [today]);

  return (
    <NowContext value={now}>
      <TodayContext value={today}>{children}</TodayContext>
    </NowContext>
  );
}

/** Advances at the start of each minute and on foreground. */
export function useNow(): Date {
  return use(NowContext);
}

/** Unlike useNow, causes a render only when the date changes. */
export function useToday(): LocalDate {
  return use(TodayContext);
}
