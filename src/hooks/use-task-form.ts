import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import { taskFormSchema, type TaskFormValues } from "@/lib/tasks/task-form-values";

export function useTaskForm(defaultValues: TaskFormValues): UseFormReturn<TaskFormValues> {
  return useForm({ defaultValues, mode: "onChange", resolver: zodResolver(taskFormSchema) });
}
