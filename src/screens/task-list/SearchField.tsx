import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { createThemedStyles, useColors } from "@/hooks/use-theme";
import { fonts, sizes, spacing, typography } from "@/theme";

type SearchFieldProps = { query: string; onChange: (query: string) => void; onFocus: () => void };

export function SearchField({ query, onChange, onFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Card style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t("taskList.search")}
        placeholder={t("taskList.search")}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
        onFocus={onFocus}
        style={styles.input}
      />
      {query !== "" && (
        <IconButton
          icon="close-circle"
          label={t("taskList.clearSearch")}
          isPlain
          onPress={() => onChange("")}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
}));
