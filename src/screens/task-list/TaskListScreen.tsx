import type { ReactNode } from "react";

import { FloatingBar } from "@/components/FloatingBar";
import { Screen } from "@/components/Screen";
import { startCapture } from "@/hooks/capture-store";

export function TaskListScreen(): ReactNode {
  return (
    <Screen>
      <FloatingBar onCapture={() => startCapture({})} />
    </Screen>
  );
}
