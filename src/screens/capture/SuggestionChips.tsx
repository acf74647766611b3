import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip, ChipGroup } from "@/components/Chip";
import { phraseTones } from "@/components/HighlightedPhrases";
import type { IconName } from "@/components/Icon";
import type { PhraseKind, TaskSuggestion } from "@/domain/suggestions/suggestion";
import { useCaptureStore } from "@/hooks/capture-store";
import { useFormatters } from "@/hooks/use-locale";
import { useToday } from "@/hooks/use-now";
import { formatRecurrence } from "@/i18n/format-recurrence";
import { buildFormValues } from "@/lib/tasks/task-form-values";
import { sizes } from "@/theme";

type SuggestionChipsProps = { suggestion: TaskSuggestion; isHintShown: boolean };

type ChipContent = { kind: PhraseKind; icon: IconName; label: string | null };

/** One chip for each kind of phrase that was recognized. Pressing a chip ignores that kind. */
export function SuggestionChips({ suggestion, isHintShown }: SuggestionChipsProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatClockTime, formatDate, formatDuration, formatRelativeTime } = formatters;
  const today = useToday();
  const presetFields = useCaptureStore((state) => state.presetFields);
  const { dueDate, startTime, durationMin, priority, recurrence, phrases } = suggestion;

  const contents: ChipContent[] = [
    { kind: "date", icon: "calendar-outline", label: dueDate && formatDate(dueDate, "medium") },
    { kind: "time", icon: "time-outline", label: startTime && formatClockTime(startTime) },
    { kind: "duration", icon: "timer-outline", label: formatDuration(durationMin) },
    {
      kind: "recurrence",
      icon: "repeat",
      label: recurrence && formatRecurrence(recurrence, t, formatters),
    },
    { kind: "priority", icon: "flag", label: t(`task.priority.${priority}`) },
  ];
  const recognizedContents = contents.filter(({ kind }) =>
    phrases.some((phrase) => phrase.kind === kind),
  );

  const presetStart = startTime === null ? presetFields?.scheduledStart : undefined;
  const finalDueDate = buildFormValues(suggestion, presetFields).dueDate;
  const presetDate = finalDueDate === dueDate ? null : finalDueDate;
  const presetLabel = presetStart
    ? formatRelativeTime(new Date(presetStart), today)
    : presetDate && formatDate(presetDate, "medium");

  return (
    <View style={styles.row}>
      <ChipGroup>
        {presetLabel !== null && (
          <Chip
            label={presetLabel}
            icon={presetStart ? "time-outline" : "calendar-outline"}
            tone="primary"
            isRemovable
            onPress={() => useCaptureStore.setState({ presetFields: undefined })}
          />
        )}
        {recognizedContents.map(
          ({ kind, icon, label }) =>
            label !== null && (
              <Chip
                key={kind}
                label={label}
                icon={icon}
                tone={phraseTones[kind]}
                isRemovable
                onPress={() => ignoreKind(kind)}
              />
            ),
        )}
      </ChipGroup>
      {isHintShown && presetLabel === null && (
        <AppText variant="caption" color="textSecondary">
          {t("capture.hint")}
        </AppText>
      )}
    </View>
  );
}

function ignoreKind(kind: PhraseKind): void {
  useCaptureStore.setState(({ ignoredKinds }) => ({ ignoredKinds: [...ignoredKinds, kind] }));
}

// The row keeps its height without chips, so that the sheet does not jump while the user types.
const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
