import { useForm, type ResolverResult, type UseFormReturn } from "react-hook-form";

import { taskFormSchema, type TaskFormValues } from "@/lib/tasks/task-form-values";

// Not zodResolver: Metro resolves @hookform/resolvers/zod to its CommonJS build, which adds a second
// copy of react-hook-form to the bundle.
function validateValues(values: TaskFormValues): ResolverResult<TaskFormValues> {
  const result = taskFormSchema.safeParse(values);
  if (result.success) return { values: result.data, errors: {} };
  const errors = Object.fromEntries(
    result.error.issues.map(({ path: [fieldName], code }) => [fieldName, { type: code }]),
  );
  return { values: {}, errors };
}

export function useTaskForm(defaultValues: TaskFormValues): UseFormReturn<TaskFormValues> {
  return useForm({ defaultValues, mode: "onChange", resolver: validateValues });
}
