import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { createThemedStyles } from "@/hooks/use-theme";

type FailureScreenProps = { title: string; message: string; onRetry: () => void };

/** Needs neither the runtime nor the router, so it can be shown when either has failed. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState icon="alert-circle-outline" tone="error" title={title} message={message}>
        <Button label={t("common.retry")} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
