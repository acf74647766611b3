import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/use-locale";
import { formatRecurrence } from "@/i18n/format-recurrence";

import { ListRow } from "../ListRow";
import { RepeatSheet, type RepeatProps } from "./RepeatSheet";

export function RepeatRow(props: RepeatProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { recurrence } = props;

  return (
    <>
      <ListRow
        icon="repeat"
        label={t("repeat.title")}
        value={recurrence ? formatRecurrence(recurrence, t, formatters) : t("repeat.never")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RepeatSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
