import { z } from "zod";

import { isPending } from "@/domain/sync/pending-tasks";
import { findExpiredTombstoneIds } from "@/domain/sync/tombstones";
import { createSession, createSessionApi } from "@/lib/api/sync-api";
import { getSyncFailure, SyncError, type SyncFailure } from "@/lib/api/sync-error";
import type { Observable } from "@/lib/storage/observable-value";
import { SerialQueue } from "@/lib/storage/serial-queue";
import { loadStoredValue, type StoredValue } from "@/lib/storage/stored-value";

import { pullChanges } from "./pull-changes";
import { pushChanges } from "./push-changes";
import {
  endSession,
  eraseAccount,
  loadSessionApi,
  revokeSession,
  startSession,
  type TaskTransfer,
} from "./session";
import {
  loadSyncContext,
  type SyncAccount,
  type SyncContext,
  type SyncDependencies,
} from "./sync-context";

const EPOCH_MISMATCH_STATUS = 409;

type Failure = { status: "failed"; failure: SyncFailure };

/** "skipped" means that sync is off, signed out or not configured. */
export type SyncResult = { status: "synced" | "skipped" } | Failure;

type SignInResult =
  | { status: "signedIn"; isSameAccount: boolean }
  | { status: "cancelled" | "unavailable" }
  | Failure;

/** Asks the user. Null cancels the sign-in. */
type ChooseTransfer = (pendingCount: number) => Promise<TaskTransfer | null>;

function toFailure(error: unknown): Failure {
  return { status: "failed", failure: getSyncFailure(error) };
}

/** Runs syncs and account changes one at a time, for screens and headless code. None rejects. */
export class SyncEngine {
  readonly account: Observable<SyncAccount>;
  private readonly queue = new SerialQueue();
  private queuedRun: Promise<SyncResult> | null = null;

  private constructor(
    private readonly context: SyncContext,
    /** The cause of the "Sync paused" banner that the user dismissed. */
    readonly dismissedCause: StoredValue<string | null>,
  ) {
    this.account = context.account;
  }

  static async load(dependencies: SyncDependencies): Promise<SyncEngine> {
    return new SyncEngine(
      await loadSyncContext(dependencies),
      await loadStoredValue(dependencies.services.storage, {
        key: "syncDismissedCause",
        schema: z.string().nullable(),
        defaultValue: null,
      }),
    );
  }

  /** Resolves after a sync that started after this call. Callers that wait share one sync. */
  run(): Promise<SyncResult> {
    this.queuedRun ??= this.queue.run(() => {
      this.queuedRun = null;
      return this.runNow().catch(toFailure);
    });
    return this.queuedRun;
  }

  /** Also switches accounts. The current session lasts until the new one replaces it. */
  signIn(chooseTransfer: ChooseTransfer): Promise<SignInResult> {
    return this.signInNow(chooseTransfer).catch(toFailure);
  }

  signOut(): Promise<{ status: "done" } | Failure> {
    return this.changeAccount(endSession);
  }

  eraseAccount(): Promise<{ status: "done" } | Failure> {
    return this.changeAccount(eraseAccount);
  }

  private changeAccount(
    change: (context: SyncContext) => Promise<void>,
  ): Promise<{ status: "done" } | Failure> {
    return this.queue.run(() => change(this.context)).then(() => ({ status: "done" }), toFailure);
  }

  private async runNow(): Promise<SyncResult> {
    const { account, services, tasks } = this.context;
    const { mode, accountId } = account.getSnapshot();
    await tasks.write(({ instant }) => ({
      removedIds: findExpiredTombstoneIds(tasks.getSnapshot(), {
        now: instant,
        hasEverSynced: accountId !== null,
      }),
    }));
    if (mode !== "on" || services.syncServer === null) return { status: "skipped" };

    const api = await loadSessionApi(this.context);
    const exchangeChanges = async (): Promise<void> =>
      pushChanges(this.context, api, await pullChanges(this.context, api));
    await exchangeChanges().catch((error: unknown) => {
      // The epoch changed between the pull and the push. The next pull adopts the new one.
      if (error instanceof SyncError && error.httpStatus === EPOCH_MISMATCH_STATUS) {
        return exchangeChanges();
      }
      throw error;
    });
    await this.dismissedCause.update(() => null);
    return { status: "synced" };
  }

  private async signInNow(chooseTransfer: ChooseTransfer): Promise<SignInResult> {
    const { identityProvider, syncServer } = this.context.services;
    if (syncServer === null) return { status: "unavailable" };
    const identity = await identityProvider.signIn();
    if (identity.status !== "signedIn") return identity;

    const { idToken, nonce } = identity;
    const session = await createSession(syncServer, {
      provider: identityProvider.name,
      idToken,
      nonce,
    });
    const { accountId } = this.account.getSnapshot();
    const isSameAccount = accountId === session.accountId;
    const transfer =
      accountId === null || isSameAccount ? "add" : await this.getTransfer(chooseTransfer);
    if (transfer === null) {
      revokeSession(createSessionApi(syncServer, session.sessionToken));
      return { status: "cancelled" };
    }
    await this.queue.run(() => startSession(this.context, session, transfer));
    return { status: "signedIn", isSameAccount };
  }

  private async getTransfer(chooseTransfer: ChooseTransfer): Promise<TaskTransfer | null> {
    const tasks = this.context.tasks.getSnapshot();
    return tasks.length === 0 ? "add" : chooseTransfer(tasks.filter(isPending).length);
  }
}
