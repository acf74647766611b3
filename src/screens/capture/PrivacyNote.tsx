import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";

type PrivacyNoteProps = { text: string; allowanceText: string | null };

/** Says that recognition stays on the device, and what is left of the free allowance. */
export function PrivacyNote({ text, allowanceText }: PrivacyNoteProps): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      <Icon name="lock-closed" size={12} color="textSecondary" /> {text}
      {allowanceText !== null && ` · ${allowanceText}`}
    </AppText>
  );
}
