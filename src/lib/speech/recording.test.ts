import { RECORDING_LIMIT_MS, startRecording, STOP_TIMEOUT_MS } from "./recording";
import { FakeSpeechRecognizer } from "../../../test/fakes/FakeSpeechRecognizer";

const FINAL = { isFinal: true };

/** Like a device, it goes on sending results after a stop until the test ends the session. */
class SlowStoppingRecognizer extends FakeSpeechRecognizer {
  override start(...parameters: Parameters<FakeSpeechRecognizer["start"]>) {
    return { ...super.start(...parameters), stop: () => undefined };
  }
}

function startTestRecording(recognizer = new FakeSpeechRecognizer()) {
  const onText = jest.fn();
  const recording = startRecording(recognizer, { locale: "en-GB", onText, onLevel: jest.fn() });
  return { recognizer, recording, getText: () => onText.mock.lastCall?.[0] };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe("“Call the plumber”, a 3 s pause, “tomorrow” is one transcript", () => {
  test.each<[string, [string, { isFinal: boolean }?][]]>([
    ["starts a new segment", [["tomorrow"], ["tomorrow", FINAL]]],
    ["starts it with a space", [[" tomorrow"], [" tomorrow", FINAL]]],
    ["sends the new segment only once", [["tomorrow", FINAL]]],
    [
      "repeats the last segment at the end",
      [
        ["tomorrow", FINAL],
        [" tomorrow", FINAL],
      ],
    ],
    ["ends with an empty result", [["tomorrow"], ["", FINAL]]],
    [
      "extends the first segment",
      [["Call the plumber tomorrow"], ["Call the plumber tomorrow", FINAL]],
    ],
  ])("when the recognizer %s", (_name, laterSegments) => {
    const { recognizer, getText } = startTestRecording();
    recognizer.emitSegment("Call the");
    recognizer.emitSegment("Call the plumber", FINAL);
    jest.advanceTimersByTime(3000);
    laterSegments.forEach((segment) => recognizer.emitSegment(...segment));
    expect(getText()).toBe("Call the plumber tomorrow");
  });
});

test("a correction replaces the words of the open segment", () => {
  const { recognizer, getText } = startTestRecording();
  recognizer.emitSegment("By stems");
  recognizer.emitSegment("Buy stamps");
  expect(getText()).toBe("Buy stamps");
});

test("two segments that begin with the same word are both kept", () => {
  const { recognizer, getText } = startTestRecording();
  recognizer.emitSegment("Buy milk", FINAL);
  recognizer.emitSegment("Buy");
  recognizer.emitSegment("Buy milk chocolate", FINAL);
  expect(getText()).toBe("Buy milk Buy milk chocolate");
});

test("a recording stops at 60 s", async () => {
  const { recognizer, recording } = startTestRecording();
  recognizer.emitSegment("Buy stamps");
  jest.advanceTimersByTime(RECORDING_LIMIT_MS - 1);
  expect(recognizer.isListening).toBe(true);
  jest.advanceTimersByTime(1);
  expect(recognizer.isListening).toBe(false);
  expect(await recording.outcome).toBe("timeLimit");
});

test("words that arrive after the stop are included", async () => {
  const { recognizer, recording, getText } = startTestRecording(new SlowStoppingRecognizer());
  recognizer.emitSegment("Buy");
  recording.stop("stopped");
  recognizer.emitSegment("Buy stamps", FINAL);
  recognizer.emitEnd(null);
  expect(await recording.outcome).toBe("stopped");
  expect(getText()).toBe("Buy stamps");
});

test("a recognizer that does not answer a stop is cancelled", async () => {
  const { recognizer, recording } = startTestRecording(new SlowStoppingRecognizer());
  recognizer.emitSegment("Buy stamps");
  recording.stop("stopped");
  jest.advanceTimersByTime(STOP_TIMEOUT_MS);
  expect(await recording.outcome).toBe("stopped");
  expect(recognizer.isListening).toBe(false);
});

test("a recording without words is empty", async () => {
  const { recognizer, recording } = startTestRecording();
  recognizer.emitSegment(" ", FINAL);
  recording.stop("stopped");
  expect(await recording.outcome).toBe("empty");
});

test("silence after some words is not an error", async () => {
  const { recognizer, recording } = startTestRecording();
  recognizer.emitSegment("Buy stamps", FINAL);
  recognizer.emitEnd("empty");
  expect(await recording.outcome).toBe("stopped");
});

test("cancelling releases the microphone and leaves no timer", () => {
  const { recognizer, recording } = startTestRecording();
  recording.cancel();
  expect(recognizer.isListening).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});
