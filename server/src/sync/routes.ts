import { type RequestHandler, Router } from "express";

import { getSession } from "../auth/require-session.js";
import type { Database } from "../db/database.js";
import { requireJsonBody } from "../http/json-body.js";
import { sendJson } from "../http/send-json.js";
import type { Clock } from "../time.js";
import { parseRequest } from "../validation.js";
import { createPageReader } from "./pull.js";
import { pushTasks } from "./push.js";
import { pullQuerySchema, pushEnvelopeSchema, type PushResponse } from "./schemas.js";

type SyncRouterOptions = { database: Database; getTime: Clock; accountGuards: RequestHandler[] };

// Holds 500 tasks with the longest title and notes in a script of three bytes a character.
const PUSH_BODY_LIMIT = "10mb";

export function createSyncRouter({ database, getTime, accountGuards }: SyncRouterOptions): Router {
  const readPage = createPageReader(database);
  const parsePushBody = requireJsonBody(PUSH_BODY_LIMIT);
  const router = Router();

  router.post("/sync/push", ...accountGuards, parsePushBody, async (request, response) => {
    const { epoch, tasks } = parseRequest(pushEnvelopeSchema, request.body);
    const { accountId } = getSession(response);
    const results = await pushTasks(database, { accountId, epoch, tasks, now: getTime() });
    sendJson(response, JSON.stringify({ results } satisfies PushResponse));
  });

  router.get("/sync/pull", ...accountGuards, async (request, response) => {
    const { since } = parseRequest(pullQuerySchema, request.query);
    const { accountId, epoch } = getSession(response);
    const pageJson = await readPage({ accountId, epoch, since, now: getTime() });
    sendJson(response, pageJson);
  });

  return router;
}
