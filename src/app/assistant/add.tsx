import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { parseTaskRequest } from "@/lib/assistant/task-request";
import { AddTaskLinkScreen } from "@/screens/assistant/AddTaskLinkScreen";

export default function AddTaskRoute(): ReactNode {
  return <AddTaskLinkScreen {...parseTaskRequest(useLocalSearchParams())} />;
}
