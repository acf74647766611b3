import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { StackScreen } from "./StackScreen";

type NotFoundScreenProps = { title: string; message: string };

/** For a link whose target does not exist. */
export function NotFoundScreen({ title, message }: NotFoundScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title="">
      <EmptyState title={title} message={message}>
        <Button label={t("common.goToToday")} onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </StackScreen>
  );
}
