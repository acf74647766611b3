import axios, { AxiosError, type AxiosRequestConfig } from "axios";
import { z } from "zod";

import type { PushResult } from "@/domain/sync/sync-messages";
import type { SyncServer } from "@/lib/services/sync-server";

import {
  pullResponseSchema,
  pushResponseSchema,
  sessionResponseSchema,
  type ApiTypes,
  type PullPage,
} from "./response-schemas";
import { SyncError, type SyncFailure } from "./sync-error";

export const REQUEST_TIMEOUT_MS = 15_000;

const FAILURE_BY_HTTP_STATUS: Record<number, SyncFailure> = {
  401: "unauthorized",
  403: "refused",
  413: "storageFull",
  507: "storageFull",
};

/** Every method rejects with a SyncError. */
export type SessionApi = {
  pull: (since: string | null) => Promise<PullPage>;
  push: (request: ApiTypes["PushRequest"]) => Promise<PushResult[]>;
  deleteSession: () => Promise<unknown>;
  deleteAccount: () => Promise<unknown>;
};

// An AxiosError holds the request with its token and task text, so it is not kept as the cause.
function toSyncError({ code, message, response }: AxiosError): SyncError {
  if (response === undefined) {
    return new SyncError(code === AxiosError.ETIMEDOUT ? "timeout" : "unreachable", message);
  }
  const failure = FAILURE_BY_HTTP_STATUS[response.status] ?? "serverError";
  return new SyncError(failure, message, response.status);
}

async function sendRequest<Body>(
  { url, adapter }: SyncServer,
  config: AxiosRequestConfig,
  responseSchema: z.ZodType<Body>,
): Promise<Body> {
  const response = await axios
    .request({
      ...config,
      baseURL: url,
      adapter,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
    })
    .catch((error: AxiosError) => {
      throw toSyncError(error);
    });
  const body = responseSchema.safeParse(response.data);
  if (body.success) return body.data;
  const reason = z.prettifyError(body.error);
  throw new SyncError("serverError", `the response of ${config.url} is invalid: ${reason}`);
}

/** Exchanges an ID token for a session. Rejects with a SyncError. */
export function createSession(
  server: SyncServer,
  data: ApiTypes["SessionRequest"],
): Promise<ApiTypes["SessionResponse"]> {
  return sendRequest(server, { method: "post", url: "/auth/session", data }, sessionResponseSchema);
}

export function createSessionApi(server: SyncServer, sessionToken: string): SessionApi {
  const send = <Body>(config: AxiosRequestConfig, schema: z.ZodType<Body>): Promise<Body> =>
    sendRequest(
      server,
      { ...config, headers: { Authorization: `Bearer ${sessionToken}` } },
      schema,
    );
  // A captive portal answers 200 to anything, which must not pass for a deletion.
  const sendDelete = (url: string): Promise<unknown> =>
    send({ method: "delete", url, validateStatus: (status) => status === 204 }, z.unknown());

  return {
    pull: (since) => send({ url: "/sync/pull", params: { since } }, pullResponseSchema),
    push: async (data) => {
      const schema = pushResponseSchema.refine(
        ({ results }) => results.length === data.tasks.length,
        `results.length must be ${data.tasks.length}`,
      );
      return (await send({ method: "post", url: "/sync/push", data }, schema)).results;
    },
    deleteSession: () => sendDelete("/auth/session"),
    deleteAccount: () => sendDelete("/account"),
  };
}
