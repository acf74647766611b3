import { parseTaskText } from "./parse-task-text";
import type { ParseContext, TaskSuggestion } from "./suggestion";

export function suggestSingleTask(text: string, context: ParseContext): TaskSuggestion {
  return parseTaskText(text, context);
}
