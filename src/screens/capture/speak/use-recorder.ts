import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";

import { useCaptureStore } from "@/hooks/capture-store";
import { useSheetStore } from "@/hooks/sheet-store";
import { useForegroundEffect } from "@/hooks/use-foreground-effect";
import { useServices } from "@/hooks/use-runtime";
import { startRecording, type Recording, type RecordingOutcome } from "@/lib/speech/recording";

/** Between recordings, the state is the outcome of the last one. */
export type RecorderState = "idle" | "requestingPermission" | "recording" | RecordingOutcome;

type Recorder = {
  state: RecorderState;
  /** Adds to the transcript in the capture store. */
  start: () => Promise<void>;
  /** Resolves once the transcript is complete, with false if the recorder was closed first. */
  stop: () => Promise<boolean>;
  clear: () => void;
};

export function useRecorder(locale: string, onLevel: (level: number) => void): Recorder {
  const { speechRecognizer, playHaptic } = useServices();
  const [state, setState] = useState<RecorderState>("idle");
  const recordingRef = useRef<Recording | null>(null);
  const isOpenRef = useRef(false);

  useEffect(() => {
    isOpenRef.current = true;
    const closeRecorder = (): void => {
      isOpenRef.current = false;
      recordingRef.current?.cancel();
    };
    // A closed sheet stays mounted while it slides out, and late words must not refill its draft.
    const unsubscribeFromSheet = useSheetStore.subscribe(({ appSheet }) => {
      if (appSheet?.kind !== "capture") closeRecorder();
    });
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") recordingRef.current?.stop("interrupted");
    });
    return () => {
      subscription.remove();
      unsubscribeFromSheet();
      closeRecorder();
    };
  }, []);

  useForegroundEffect(async () => {
    if (state === "denied" && (await speechRecognizer.hasPermission())) setState("idle");
  });

  const requestPermission = async (): Promise<boolean> => {
    if (await speechRecognizer.hasPermission()) return true;
    setState("requestingPermission");
    return speechRecognizer.requestPermission();
  };

  const start = async (): Promise<void> => {
    const isPermitted = await requestPermission();
    // The sheet can close, or a second tap can start a recording, while the permission is read.
    if (!isOpenRef.current || recordingRef.current !== null) return;
    if (!isPermitted) return setState("denied");

    const previousText = useCaptureStore.getState().transcript;
    const onText = (text: string): void =>
      useCaptureStore.setState({ transcript: `${previousText} ${text}`.trim() });
    const recording = startRecording(speechRecognizer, { locale, onText, onLevel });
    recordingRef.current = recording;
    playHaptic("selection");
    setState("recording");

    const outcome = await recording.outcome;
    recordingRef.current = null;
    setState(outcome);
  };

  return {
    state,
    start,
    stop: async () => {
      recordingRef.current?.stop("stopped");
      await recordingRef.current?.outcome;
      return isOpenRef.current;
    },
    clear: () => {
      useCaptureStore.setState({ transcript: "" });
      setState("idle");
    },
  };
}
