import type { SpeechSegment } from "@/lib/services/speech-recognizer";

function normalizeWords(text: string): string {
  return `${text
    .toLowerCase()
    .replace(/[\s.,!?]+/g, " ")
    .trim()} `;
}

/** Returns `segments` with the recognizer's next result applied. */
export function addSegment(
  segments: readonly SpeechSegment[],
  { text, isFinal }: SpeechSegment,
): SpeechSegment[] {
  const lastSegment = segments.at(-1);
  const earlierSegments = segments.slice(0, -1);
  const segment = { text: text.trim(), isFinal };

  if (lastSegment === undefined) return segment.text === "" ? [] : [segment];
  // An empty final result still ends the segment, whose words would otherwise be replaced.
  if (segment.text === "") {
    return [...earlierSegments, { ...lastSegment, isFinal: lastSegment.isFinal || isFinal }];
  }
  // After a pause, some system versions start a new text and others repeat or extend the last one.
  const isSameSegment =
    !lastSegment.isFinal ||
    normalizeWords(segment.text).startsWith(normalizeWords(lastSegment.text));
  return isSameSegment ? [...earlierSegments, segment] : [...segments, segment];
}

export function joinSegments(segments: readonly SpeechSegment[]): string {
  return segments.map(({ text }) => text).join(" ");
}
