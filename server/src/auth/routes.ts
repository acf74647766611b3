import { type RequestHandler, Router } from "express";

import { requireJsonBody } from "../http/json-body.js";
import { parseRequest } from "../validation.js";
import type { IdentityVerifier } from "./identity-verifier.js";
import { getSession } from "./require-session.js";
import { sessionRequestSchema } from "./schemas.js";
import type { SessionStore } from "./session-store.js";

type AuthRouterOptions = {
  sessionStore: SessionStore;
  verifyIdentity: IdentityVerifier;
  signInLimiter: RequestHandler;
  accountGuards: RequestHandler[];
};

export function createAuthRouter(options: AuthRouterOptions): Router {
  const { sessionStore, verifyIdentity, signInLimiter, accountGuards } = options;
  const router = Router();

  router.post(
    "/auth/session",
    signInLimiter,
    requireJsonBody("16kb"),
    async (request, response) => {
      const identity = await verifyIdentity(parseRequest(sessionRequestSchema, request.body));
      response.json(await sessionStore.createSession(identity));
    },
  );

  router.delete("/auth/session", ...accountGuards, async (_request, response) => {
    await sessionStore.deleteSession(getSession(response));
    response.status(204).end();
  });

  router.delete("/account", ...accountGuards, async (_request, response) => {
    await sessionStore.deleteAccount(getSession(response));
    response.status(204).end();
  });

  return router;
}
