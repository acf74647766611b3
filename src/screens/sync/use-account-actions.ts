import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showMessage } from "@/hooks/message-store";
import { useConfirm } from "@/hooks/use-confirm";
import { useRuntime } from "@/hooks/use-runtime";
import type { TaskTransfer } from "@/lib/sync/session";

type AccountActionName = "signIn" | "switchAccount" | "signOut" | "eraseAccount";

export type AccountActions = {
  runningAction: AccountActionName | null;
  runAction: (name: AccountActionName) => void;
};

/** Each action asks what it needs to, and reports its outcome in a message. */
export function useAccountActions(): AccountActions {
  const { t } = useTranslation();
  const { services, sync } = useRuntime();
  const confirm = useConfirm();
  const [runningAction, setRunningAction] = useState<AccountActionName | null>(null);

  const chooseTransfer = (count: number): Promise<TaskTransfer | null> =>
    services.showDialog({
      title: t("sync.transfer.title"),
      message: count === 0 ? t("sync.transfer.allSynced") : t("sync.transfer.unsynced", { count }),
      buttons: [
        { label: t("common.cancel"), value: null, style: "cancel" },
        { label: t("sync.transfer.remove"), value: "remove", style: "destructive" },
        { label: t("sync.transfer.add"), value: "add" },
      ],
    });

  const signIn = async (isSwitch: boolean): Promise<string | null> => {
    const result = await sync.signIn(chooseTransfer);
    switch (result.status) {
      case "signedIn":
        if (!isSwitch) return null;
        return t(`sync.signInResult.${result.isSameAccount ? "sameAccount" : "switched"}`);
      case "cancelled":
        return null;
      case "unavailable":
        return t("sync.signInResult.unavailable");
      case "failed":
        return t("sync.signInResult.failed", { cause: t(`sync.cause.${result.failure}`) });
    }
  };

  // Each resolves with the text of the message to show, if any.
  const actions: Record<AccountActionName, () => Promise<string | null>> = {
    signIn: () => signIn(false),
    switchAccount: () => signIn(true),
    signOut: async () => {
      const isConfirmed = await confirm({
        title: t("sync.signOut.title"),
        message: t("sync.signOut.message"),
        confirmLabel: t("sync.account.signOut"),
      });
      if (!isConfirmed) return null;
      const result = await sync.signOut();
      if (result.status === "done") return null;
      return t("sync.signOut.failed", { cause: t(`sync.cause.${result.failure}`) });
    },
    eraseAccount: async () => {
      const isConfirmed = await confirm({
        title: t("sync.erase.title"),
        message: t("sync.erase.message"),
        confirmLabel: t("sync.erase.confirm"),
      });
      if (!isConfirmed) return null;
      const result = await sync.eraseAccount();
      if (result.status === "done") return t("sync.erase.done");
      return t("sync.erase.failed", { cause: t(`sync.cause.${result.failure}`) });
    },
  };

  return {
    runningAction,
    runAction: (name) => {
      setRunningAction(name);
      void actions[name]().then((text) => {
        setRunningAction(null);
        if (text !== null) showMessage({ text });
      });
    },
  };
}
