import type {
  SpeechError,
  SpeechRecognizer,
  SpeechSegment,
} from "@/lib/services/speech-recognizer";

import { addSegment, joinSegments } from "./transcript";

export const RECORDING_LIMIT_MS = 60_000;
/** How long to wait for the last segment after a stop. */
export const STOP_TIMEOUT_MS = 2000;

type StopReason = "stopped" | "timeLimit" | "interrupted";

export type RecordingOutcome = StopReason | SpeechError | "cancelled";

export type Recording = {
  /** Resolves once the microphone is released and `onText` has had the last words. */
  outcome: Promise<RecordingOutcome>;
  stop: (reason: StopReason) => void;
  cancel: () => void;
};

type RecordingOptions = {
  locale: string;
  /** Receives the whole text of this recording each time it changes. */
  onText: (text: string) => void;
  onLevel: (level: number) => void;
};

export function startRecording(
  recognizer: SpeechRecognizer,
  { locale, onText, onLevel }: RecordingOptions,
): Recording {
  let segments: SpeechSegment[] = [];
  let stopReason: StopReason | null = null;
  let hasFinished = false;
  let resolveOutcome: (outcome: RecordingOutcome) => void;
  const outcome = new Promise<RecordingOutcome>((resolve) => (resolveOutcome = resolve));
  let timeout = setTimeout(() => stop("timeLimit"), RECORDING_LIMIT_MS);

  function finish(finalOutcome: RecordingOutcome): void {
    hasFinished = true;
    clearTimeout(timeout);
    resolveOutcome(finalOutcome);
  }

  function getOutcome(error: SpeechError | null): RecordingOutcome {
    // Recognizers report trailing silence and a requested stop as errors.
    if (error !== null && error !== "empty" && stopReason === null) return error;
    if (segments.length === 0 && stopReason !== "interrupted") return "empty";
    return stopReason ?? "stopped";
  }

  function stop(reason: StopReason): void {
    if (hasFinished || stopReason !== null) return;
    stopReason = reason;
    clearTimeout(timeout);
    timeout = setTimeout(() => {
      session.cancel();
      finish(getOutcome(null));
    }, STOP_TIMEOUT_MS);
    session.stop();
  }

  const session = recognizer.start(locale, {
    onLevel,
    onSegment: (segment) => {
      segments = addSegment(segments, segment);
      onText(joinSegments(segments));
    },
    onEnd: (error) => finish(getOutcome(error)),
  });

  return {
    outcome,
    stop,
    cancel: () => {
      session.cancel();
      finish("cancelled");
    },
  };
}
