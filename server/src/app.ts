import express, { type Express } from "express";
import helmet from "helmet";
import type { Logger } from "pino";

import type { IdentityVerifier } from "./auth/identity-verifier.js";
import { requireSession } from "./auth/require-session.js";
import { createAuthRouter } from "./auth/routes.js";
import { createSessionStore } from "./auth/session-store.js";
import type { Database } from "./db/database.js";
import { createHealthRouter } from "./health/routes.js";
import { ApiError } from "./http/api-error.js";
import { createErrorHandler } from "./http/error-handler.js";
import { createRequestLogger } from "./logging.js";
import {
  createAccountLimiter,
  createSignInLimiter,
  type RateLimits,
} from "./rate-limit/limiters.js";
import { createSyncRouter } from "./sync/routes.js";
import type { Clock } from "./time.js";

export type AppOptions = {
  database: Database;
  logger: Logger;
  verifyIdentity: IdentityVerifier;
  getTime: Clock;
  rateLimits: RateLimits;
  /** The number of reverse proxies that append to X-Forwarded-For. */
  trustProxyHops: number;
};

export function createApp(options: AppOptions): Express {
  const { database, logger, verifyIdentity, getTime, rateLimits } = options;
  const sessionStore = createSessionStore(database, getTime);
  const signInLimiter = createSignInLimiter(database, rateLimits.signInPerMinute);
  const accountGuards = [
    requireSession(sessionStore),
    createAccountLimiter(database, rateLimits.accountPerMinute),
  ];

  const app = express();
  app.set("trust proxy", options.trustProxyHops);
  app.set("etag", false);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    // Neither a proxy nor the phone's HTTP cache may keep tasks or tokens.
    response.setHeader("Cache-Control", "no-store");
    next();
  });

  app.use(createSyncRouter({ database, getTime, accountGuards }));
  app.use(createAuthRouter({ sessionStore, verifyIdentity, signInLimiter, accountGuards }));
  app.use(createHealthRouter(database));
  app.use((request) => {
    throw new ApiError("notFound", `no route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));

  return app;
}
