import { Redirect } from "expo-router";
import { useState, type ReactNode } from "react";

import { useCaptureStore } from "@/hooks/capture-store";
import { ReviewScreen } from "@/screens/review/ReviewScreen";

export default function ReviewRoute(): ReactNode {
  // Read once: saving clears the store while the screen is still sliding away.
  const [capture] = useState(() => useCaptureStore.getState().reviewedCapture);
  return capture === null ? <Redirect href="/" /> : <ReviewScreen capture={capture} />;
}
