import { useRef, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { AppText } from "@/components/AppText";
import { HighlightedPhrases } from "@/components/HighlightedPhrases";
import { parseTaskText } from "@/domain/suggestions/parse-task-text";
import { useNow } from "@/hooks/use-now";
import { useRecognitionLocale } from "@/hooks/use-recognition-locale";
import { spacing, typography } from "@/theme";

// A fixed height keeps the stop button under the thumb while the text grows.
const HEIGHT = 4 * typography.input.lineHeight;

const MAX_PLACEHOLDER_FONT_SCALE = 1.5;

type TranscriptProps = { text: string; placeholder: string };

export function Transcript({ text, placeholder }: TranscriptProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const { phrases } = parseTaskText(text, { now: useNow(), locale: useRecognitionLocale() });
  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      onContentSizeChange={() => {
        if (text !== "") scrollViewRef.current?.scrollToEnd();
      }}
      style={[styles.frame, { height: HEIGHT * fontScale }]}
      contentContainerStyle={styles.content}
    >
      <AppText
        variant="input"
        color={text === "" ? "textSecondary" : "textPrimary"}
        maxFontSizeMultiplier={text === "" ? MAX_PLACEHOLDER_FONT_SCALE : undefined}
        isCentered
      >
        {text === "" ? placeholder : <HighlightedPhrases text={text} phrases={phrases} />}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: "center", paddingHorizontal: spacing.md },
});
