import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { parseTaskRequest } from "@/lib/assistant/task-request";
import { ScheduleTaskLinkScreen } from "@/screens/assistant/ScheduleTaskLinkScreen";

export default function ScheduleTaskRoute(): ReactNode {
  return <ScheduleTaskLinkScreen title={parseTaskRequest(useLocalSearchParams()).title} />;
}
