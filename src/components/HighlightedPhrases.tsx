import { Fragment, type ReactNode } from "react";
import { Text } from "react-native";

import type { Phrase, PhraseKind } from "@/domain/suggestions/suggestion";
import { useColors } from "@/hooks/use-theme";
import { tones, type Tone } from "@/theme";

export const phraseTones: Record<PhraseKind, Tone> = {
  date: "primary",
  time: "primary",
  recurrence: "primary",
  duration: "info",
  priority: "warning",
};

type HighlightedPhrasesProps = { text: string; phrases: readonly Phrase[] };

/** `text` with each phrase tinted. It goes inside an AppText or a TextInput. */
export function HighlightedPhrases({ text, phrases }: HighlightedPhrasesProps): ReactNode {
  const colors = useColors();
  return (
    <Text>
      {phrases.map(({ kind, start, end }, phraseIndex) => {
        const { foreground, container } = tones[phraseTones[kind]];
        return (
          <Fragment key={start}>
            {text.slice(phrases[phraseIndex - 1]?.end ?? 0, start)}
            <Text style={{ color: colors[foreground], backgroundColor: colors[container] }}>
              {text.slice(start, end)}
            </Text>
          </Fragment>
        );
      })}
      {text.slice(phrases.at(-1)?.end ?? 0)}
    </Text>
  );
}
