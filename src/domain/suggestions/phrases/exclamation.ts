import type { TaskPhrase } from "./select-phrases";

/** A text that ends with "!" is urgent, unless it says that it is not. */
export function addExclamation(
  phrases: readonly TaskPhrase[],
  text: string,
): readonly TaskPhrase[] {
  const end = text.trimEnd().length;
  let start = end;
  while (text[start - 1] === "!") start -= 1;
  if (start === end || phrases.some(({ fields }) => fields.isNotUrgent)) return phrases;
  return [...phrases, { kind: "priority", fields: {}, start, end, startIndex: 0, endIndex: 0 }];
}
