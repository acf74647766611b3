import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from "@/domain/task/task";
import { splitTitleAndNotes, truncateText } from "@/domain/task/task-text";
import { createThemedStyles, useColors } from "@/hooks/use-theme";
import type { TaskFormValues } from "@/lib/tasks/task-form-values";
import { sizes, spacing, typography } from "@/theme";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { LiveRegion } from "../LiveRegion";

const MAX_NOTES_HEIGHT = 220;

type TaskTextFieldsProps = { control: Control<TaskFormValues>; header?: ReactNode };

/** The inputs have no maxLength, which would cut a paste without a word. */
export function TaskTextFields({ control, header }: TaskTextFieldsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { field: title, fieldState: titleState } = useController({ control, name: "title" });
  const { field: notes } = useController({ control, name: "notes" });
  const inputProps = {
    multiline: true,
    placeholderTextColor: colors.textSecondary,
    selectionColor: colors.primary,
  };

  const moveOverflowToNotes = (): void => {
    const parts = splitTitleAndNotes(`${title.value}\n${notes.value}`);
    notes.onChange(parts.notes.trimEnd());
    title.onChange(parts.title);
  };

  return (
    <View style={styles.fields}>
      {header ? <View style={styles.header}>{header}</View> : null}
      <TextInput
        {...inputProps}
        aria-label={t("task.form.title")}
        placeholder={t("task.form.title")}
        value={title.value}
        onChangeText={(text) => title.onChange(text.replace(/[\r\n]+/g, " "))}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        scrollEnabled={false}
        style={[styles.input, styles.title]}
      />
      {title.value.length > MAX_TITLE_LENGTH ? (
        <FieldError
          text={t("task.form.tooLong", { length: title.value.length, maxLength: MAX_TITLE_LENGTH })}
          fix={{ label: t("task.form.moveToNotes"), onPress: moveOverflowToNotes }}
        />
      ) : (
        titleState.invalid && <FieldError text={t("task.form.titleRequired")} />
      )}
      <TextInput
        {...inputProps}
        aria-label={t("task.form.notes")}
        placeholder={t("task.form.notes")}
        value={notes.value}
        onChangeText={notes.onChange}
        style={[styles.input, styles.notes]}
      />
      {notes.value.length > MAX_NOTES_LENGTH && (
        <FieldError
          text={t("task.form.tooLong", { length: notes.value.length, maxLength: MAX_NOTES_LENGTH })}
          fix={{
            label: t("task.form.trim"),
            onPress: () => notes.onChange(truncateText(notes.value, MAX_NOTES_LENGTH)),
          }}
        />
      )}
    </View>
  );
}

type FieldErrorProps = { text: string; fix?: { label: string; onPress: () => void } };

function FieldError({ text, fix }: FieldErrorProps): ReactNode {
  const styles = useStyles();
  return (
    <LiveRegion text={text} style={styles.error}>
      <AppText role="alert" variant="label" color="error">
        {text}
      </AppText>
      {fix && <Button {...fix} variant="secondary" isCompact />}
    </LiveRegion>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fields: { paddingHorizontal: 14, paddingVertical: spacing.sm },
  header: { paddingTop: 6 },
  input: { minHeight: sizes.touchTarget, paddingHorizontal: 0, textAlignVertical: "top" },
  title: { ...typography.heading, paddingVertical: spacing.sm, color: colors.textPrimary },
  notes: {
    ...typography.body,
    maxHeight: MAX_NOTES_HEIGHT,
    paddingTop: 0,
    paddingBottom: spacing.sm,
    color: colors.textSecondary,
  },
  error: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
