import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";
import { v5 as createUuidV5 } from "uuid";

import type { ApiTypes } from "@/lib/api/response-schemas";
import type { SyncServer } from "@/lib/services/sync-server";

import { InMemoryAccount } from "./InMemoryAccount";

/** `route` is the method and path, such as "POST /sync/push". `body` is JSON. */
export type ServerRequest = { route: string; sessionToken?: string; since?: string; body?: string };

export type ServerResponse = { status: number; body?: unknown };

const MAX_BATCH_SIZE = 500;

function toServerRequest(config: InternalAxiosRequestConfig): ServerRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    sessionToken: config.headers.Authorization?.toString().replace("Bearer ", ""),
    since: config.params?.since ?? undefined,
    body: config.data,
  };
}

/** An axios adapter over `send`, which resolves with null for a network error. */
export function createAdapter(
  send: (request: ServerRequest) => Promise<ServerResponse | null>,
): AxiosAdapter {
  return async (config) => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const result = await Promise.race([
      send(toServerRequest(config)),
      new Promise<never>((_resolve, reject) => {
        const error = new AxiosError(`timeout of ${config.timeout}ms`, AxiosError.ETIMEDOUT);
        timeout = setTimeout(() => reject(error), config.timeout);
      }),
    ]).finally(() => clearTimeout(timeout));
    if (result === null) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);

    const { status, body } = result;
    const response = { status, statusText: "", headers: {}, config, data: JSON.stringify(body) };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`status code ${status}`, undefined, config, undefined, response);
  };
}

/** The sync protocol without a network or a database. It accepts the ID token "test:<subject>". */
export class InMemorySyncServer implements SyncServer {
  readonly url = "https://sync.test";
  /** Every request that arrived, in order. */
  readonly requests: ServerRequest[] = [];
  /** The response follows the request by this long. The request takes effect at once. */
  delayMs = 0;
  isOffline = false;
  /** Answers every request with this HTTP status. */
  refusalStatus: number | null = null;
  taskQuota = 50_000;
  pageSize = MAX_BATCH_SIZE;
  /** Runs after a request has taken effect and before its response is sent. */
  beforeResponse?: (request: ServerRequest) => unknown;

  private accounts = new Map<string, InMemoryAccount>();
  private readonly accountIdsByToken = new Map<string, string>();
  private idCount = 0;

  constructor(private readonly getNowMs: () => number = () => Date.now()) {}

  readonly adapter = createAdapter(async (request) => {
    if (this.isOffline) return null;
    const response = this.handleRequest(request);
    await this.beforeResponse?.(request);
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    return response;
  });

  /** The tasks of the account with this subject, tombstones included. */
  getTasks(subject: string): ApiTypes["SyncTask"][] {
    return this.accounts.get(subject)?.tasks ?? [];
  }

  purgeTombstones(): void {
    this.accounts.forEach((account) => account.purgeTombstones(this.getNowMs()));
  }

  /** Returns the function that restores the accounts as they are now, under new epochs. */
  createBackup(): () => void {
    const backup = [...this.accounts].map(([id, account]) => [id, account.clone()] as const);
    return () => {
      this.accounts = new Map(backup.map(([id, account]) => [id, account.clone()]));
      this.accounts.forEach((account) => (account.epoch = this.createId()));
    };
  }

  handleRequest(request: ServerRequest): ServerResponse {
    this.requests.push(request);
    if (this.refusalStatus !== null) return { status: this.refusalStatus };
    const { route, sessionToken = "", since, body = "{}" } = request;
    if (route === "POST /auth/session") return this.createSession(JSON.parse(body));

    const accountId = this.accountIdsByToken.get(sessionToken) ?? "";
    const account = this.accounts.get(accountId);
    if (account === undefined) return { status: 401 };
    switch (route) {
      case "GET /sync/pull":
        return this.pull(account, since);
      case "POST /sync/push":
        return this.push(account, JSON.parse(body));
      case "DELETE /auth/session":
        this.accountIdsByToken.delete(sessionToken);
        return { status: 204 };
      case "DELETE /account":
        this.deleteAccount(accountId);
        return { status: 204 };
      default:
        return { status: 404 };
    }
  }

  private createId(): string {
    this.idCount += 1;
    return createUuidV5(String(this.idCount), createUuidV5.URL);
  }

  private createSession({ idToken }: ApiTypes["SessionRequest"]): ServerResponse {
    const accountId = /^test:(.+)$/.exec(idToken)?.[1];
    if (accountId === undefined) return { status: 401 };
    if (!this.accounts.has(accountId)) {
      this.accounts.set(accountId, new InMemoryAccount(this.createId()));
    }
    const sessionToken = this.createId();
    this.accountIdsByToken.set(sessionToken, accountId);
    return { status: 200, body: { sessionToken, accountId } };
  }

  private deleteAccount(accountId: string): void {
    this.accounts.delete(accountId);
    for (const [sessionToken, ownerId] of this.accountIdsByToken) {
      if (ownerId === accountId) this.accountIdsByToken.delete(sessionToken);
    }
  }

  private pull(account: InMemoryAccount, since: string | undefined): ServerResponse {
    const sinceMs = since === undefined ? 0 : Date.parse(since);
    if (Number.isNaN(sinceMs)) return { status: 400 };
    const serverTime = new Date(this.getNowMs()).toISOString();
    return { status: 200, body: { ...account.pull(sinceMs, this.pageSize), serverTime } };
  }

  private push(
    account: InMemoryAccount,
    { epoch, tasks }: ApiTypes["PushRequest"],
  ): ServerResponse {
    if (tasks.length > MAX_BATCH_SIZE) return { status: 400 };
    if (epoch !== account.epoch) return { status: 409 };
    return { status: 200, body: { results: account.push(tasks, this.getNowMs(), this.taskQuota) } };
  }
}
