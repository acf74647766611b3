import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";

import { startCapture } from "@/hooks/capture-store";
import { TodayRedirect } from "@/screens/assistant/TodayRedirect";

const tabSchema = z.enum(["type", "speak", "scan"]).catch("type");

/** The target of the widgets' buttons and the launcher shortcuts. */
export default function CaptureRoute(): ReactNode {
  const tab = tabSchema.parse(useLocalSearchParams().tab);
  return <TodayRedirect onArrive={() => startCapture({ tab })} />;
}
