import assert from "node:assert";
import { randomBytes } from "node:crypto";

import { eq, sql } from "drizzle-orm";

import { type Database, runInTransaction } from "../db/database.js";
import { accounts, sessions } from "../db/schema.js";
import { hashText } from "../hash.js";
import { type Clock, DAY_MS } from "../time.js";
import type { Identity } from "./identity-verifier.js";
import type { SessionResponse } from "./schemas.js";

export type Session = { tokenHash: string; accountId: number; epoch: string };

export type SessionStore = {
  /** Creates the identity's account too, when it has none. */
  createSession: (identity: Identity) => Promise<SessionResponse>;
  /** Finds an unexpired session and extends it. */
  resumeSession: (sessionToken: string) => Promise<Session | undefined>;
  deleteSession: (session: Session) => Promise<void>;
  deleteAccount: (session: Session) => Promise<void>;
};

const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

export function createSessionStore(database: Database, getTime: Clock): SessionStore {
  const selectSession = database
    .select({ accountId: accounts.id, epoch: accounts.epoch, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("select_session");

  return {
    async createSession({ issuer, subject }) {
      const identityHash = hashText(`${issuer} ${subject}`);
      const sessionToken = randomBytes(32).toString("base64url");
      const expiresAt = new Date(getTime().getTime() + SESSION_IDLE_TIMEOUT_MS);

      await runInTransaction(database, async (connection) => {
        // The no-op update returns an existing row, and locks it against a concurrent erase.
        const [account] = await connection
          .insert(accounts)
          .values({ identityHash })
          .onConflictDoUpdate({ target: accounts.identityHash, set: { identityHash } })
          .returning({ id: accounts.id });
        assert(account, "the account upsert returned no row");
        await connection
          .insert(sessions)
          .values({ tokenHash: hashText(sessionToken), accountId: account.id, expiresAt });
      });

      // Unlike the row id, the hash survives an erase and a restore, so the app does not mistake
      // the same person for a different account.
      return { sessionToken, accountId: identityHash };
    },

    async resumeSession(sessionToken) {
      const tokenHash = hashText(sessionToken);
      const now = getTime();
      const [row] = await selectSession.execute({ tokenHash });
      if (!row || row.expiresAt <= now) return undefined;

      // Extending at most once a day keeps a write off nearly every request.
      const expiresAt = new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS);
      if (expiresAt.getTime() - row.expiresAt.getTime() > DAY_MS) {
        await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
      }
      return { tokenHash, accountId: row.accountId, epoch: row.epoch };
    },

    async deleteSession({ tokenHash }) {
      await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },

    async deleteAccount({ accountId }) {
      await database.delete(accounts).where(eq(accounts.id, accountId));
    },
  };
}
