import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TaskDetailScreen } from "@/screens/task-detail/TaskDetailScreen";

export default function TaskRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TaskDetailScreen key={id} taskId={id} />;
}
