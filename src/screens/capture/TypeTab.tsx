import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Button } from "@/components/Button";
import { HighlightedPhrases } from "@/components/HighlightedPhrases";
import { parseTaskText } from "@/domain/suggestions/parse-task-text";
import { continueToReview, useCaptureStore } from "@/hooks/capture-store";
import { useDeviceLocale } from "@/hooks/use-locale";
import { useNow } from "@/hooks/use-now";
import { useServices } from "@/hooks/use-runtime";
import { createThemedStyles, useColors } from "@/hooks/use-theme";
import { spacing, typography } from "@/theme";

import { SuggestionChips } from "./SuggestionChips";

const MIN_LINE_COUNT = 3;
const MAX_LINE_COUNT = 5;
const LARGE_FONT_SCALE = 1.3;

function getInputHeights(fontScale: number): { minHeight: number; maxHeight: number } {
  const lineHeight = typography.input.lineHeight * fontScale;
  // With large text the field does not grow, so that Continue stays above the keyboard.
  const maxLineCount = fontScale > LARGE_FONT_SCALE ? MIN_LINE_COUNT : MAX_LINE_COUNT;
  return { minHeight: MIN_LINE_COUNT * lineHeight, maxHeight: maxLineCount * lineHeight };
}

export function TypeTab(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { StyledTextInput } = useServices();
  const { languageTag } = useDeviceLocale();
  const { fontScale } = useWindowDimensions();
  const now = useNow();
  const { typedText, ignoredKinds } = useCaptureStore();
  const suggestion = parseTaskText(typedText, { now, locale: languageTag, ignoredKinds });
  const isBlank = typedText.trim() === "";

  const handleChangeText = (text: string): void =>
    // Emptying the field starts again, without the dismissed chips.
    useCaptureStore.setState({ typedText: text, ignoredKinds: text === "" ? [] : ignoredKinds });

  return (
    <>
      <StyledTextInput
        aria-label={t("capture.inputLabel")}
        placeholder={t("capture.inputLabel")}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        autoFocus
        multiline
        value={typedText}
        onChangeText={handleChangeText}
        style={[styles.input, getInputHeights(fontScale)]}
      >
        <HighlightedPhrases text={typedText} phrases={suggestion.phrases} />
      </StyledTextInput>
      <SuggestionChips suggestion={suggestion} isHintShown={isBlank} />
      <Button
        label={t("common.continue")}
        isDisabled={isBlank}
        onPress={() => continueToReview({ source: "typed", text: typedText, ignoredKinds })}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    ...typography.input,
    paddingHorizontal: spacing.xs / 2,
    paddingVertical: 0,
    textAlignVertical: "top",
    color: colors.textPrimary,
  },
}));
