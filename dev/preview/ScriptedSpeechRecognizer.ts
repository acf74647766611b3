import type { SpeechListener, SpeechSession } from "@/lib/services/speech-recognizer";

import { FakeSpeechRecognizer } from "../../test/fakes/FakeSpeechRecognizer";

const TICK_INTERVAL_MS = 100;
const TICKS_PER_WORD = 2;

/** Plays `script` word by word with input levels. It never opens the microphone. */
export class ScriptedSpeechRecognizer extends FakeSpeechRecognizer {
  constructor(
    private readonly script = "Pick up the parcel on Friday at four and then buy stamps",
  ) {
    super();
  }

  override start(locale: string, listener: SpeechListener): SpeechSession {
    const words = this.script.match(/\S+/g) ?? [];
    let tickCount = 0;
    const interval = setInterval(() => {
      if (this.listener !== listener) return clearInterval(interval);
      tickCount += 1;
      const wordCount = Math.ceil(tickCount / TICKS_PER_WORD);
      listener.onLevel(words.length === 0 ? 0 : 0.25 + 0.75 * Math.abs(Math.sin(tickCount * 0.7)));
      if (wordCount <= words.length) this.emitSegment(words.slice(0, wordCount).join(" "));
    }, TICK_INTERVAL_MS);
    return super.start(locale, listener);
  }
}
