import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Checkbox } from "@/components/Checkbox";
import { HighlightedPhrases } from "@/components/HighlightedPhrases";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { getScheduledInterval } from "@/domain/task/task-status";
import { toLocalDate } from "@/domain/time/local-date";
import { useFormatters } from "@/hooks/use-locale";
import { createThemedStyles } from "@/hooks/use-theme";
import type { ReviewCandidate } from "@/lib/capture/build-review";
import { spacing } from "@/theme";

type CandidateCardProps = { candidate: ReviewCandidate; onToggle: () => void; onEdit: () => void };

export function CandidateCard({ candidate, onToggle, onEdit }: CandidateCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatTimeRange } = useFormatters();
  const { values, isChecked, sourceText, phrases } = candidate;
  const { title, dueDate } = values;
  const interval = getScheduledInterval(values);
  const dueText =
    dueDate === null
      ? t("task.form.noDueDate")
      : t("task.due", { date: formatDate(dueDate, "medium") });
  const dateText = interval
    ? `${formatDate(toLocalDate(interval.start), "medium")} · ${formatTimeRange(interval)}`
    : dueText;

  return (
    <Card style={styles.card}>
      <Checkbox
        label={t("review.includeTask", { title })}
        shape="square"
        size={22}
        isChecked={isChecked}
        onPress={onToggle}
      />
      <Touchable
        label={`${t("review.editTask", { title })}, ${dateText}`}
        onPress={() => onEdit()}
        style={styles.content}
      >
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {values.priority === "high" && <Icon name="flag" size={15} color="priorityHigh" />}
          <Icon name="chevron-forward" size={17} color="textSecondary" />
        </View>
        <AppText variant="label" color={interval || dueDate ? "primary" : "textSecondary"}>
          {dateText}
        </AppText>
        {sourceText !== title && (
          <View style={styles.source}>
            <AppText variant="caption" color="textSecondary" numberOfLines={4}>
              <HighlightedPhrases text={sourceText} phrases={phrases} />
            </AppText>
          </View>
        )}
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: "row", paddingLeft: spacing.xs, paddingTop: 2 },
  content: { flex: 1, gap: 2, paddingTop: 11, paddingBottom: spacing.md, paddingRight: spacing.md },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 6 },
  title: { flex: 1 },
  source: {
    marginTop: spacing.xs,
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
}));
