import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/** Replaces a link's route with Today, and then calls `onArrive`, which opens a sheet. */
export function TodayRedirect({ onArrive }: { onArrive: () => void }): null {
  const handleArrival = useEffectEvent(onArrive);
  useEffect(() => {
    router.dismissTo("/");
    handleArrival();
  }, []);
  return null;
}
