import { useState, type ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { SwitchRow } from "@/components/SwitchRow";
import { TaskForm } from "@/components/task-form/TaskForm";
import { parseTaskText } from "@/domain/suggestions/parse-task-text";
import { useFormatters } from "@/hooks/use-locale";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";
import type { Review } from "@/lib/capture/build-review";
import type { TaskFormValues } from "@/lib/tasks/task-form-values";

type SingleTaskReviewProps = { form: UseFormReturn<TaskFormValues>; review: Review };

export function SingleTaskReview({ form, review }: SingleTaskReviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { suggestion } = review;
  return (
    <>
      {suggestion.isDurationClamped && (
        <Banner
          tone="info"
          icon="timer-outline"
          text={t("review.durationClamped", { duration: formatDuration(suggestion.durationMin) })}
        />
      )}
      <TaskForm
        control={form.control}
        textOption={
          suggestion.title !== suggestion.titleWithoutPhrases && (
            <TitleSwitch form={form} review={review} />
          )
        }
      />
    </>
  );
}

/** Removes the recognized words from the title, or puts them back. The user's edits survive both. */
function TitleSwitch({ form, review }: SingleTaskReviewProps): ReactNode {
  const { t } = useTranslation();
  const { removePhrasesFromTitle } = useSettings();
  const updateSettings = useUpdateSettings();
  const [titles, setTitles] = useState(review.suggestion);

  const handleChange = (isOn: boolean): void => {
    const title = form.getValues("title");
    if (isOn) {
      const currentTitles = title === titles.title ? titles : parseTaskText(title, review.context);
      setTitles(currentTitles);
      // Parsing moves the end of an overlong title to the notes, so such a title is left alone.
      if (currentTitles.title === title.trim())
        form.setValue("title", currentTitles.titleWithoutPhrases);
    } else if (title === titles.titleWithoutPhrases) {
      form.setValue("title", titles.title);
    }
    void updateSettings({ removePhrasesFromTitle: isOn });
  };

  return (
    <SwitchRow
      label={t("review.removePhrases")}
      isQuiet
      isOn={removePhrasesFromTitle}
      onChange={handleChange}
    />
  );
}
