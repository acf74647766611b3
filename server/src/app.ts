import express, { type Express } from "express";
import helmet, { type HelmetOptions } from "helmet";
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

// Every response is JSON, so the policy allows nothing, and the headers for HTML pages and browser
// plug-ins are off. helmet's defaults are several times the size of an empty pull's body.
const HELMET_OPTIONS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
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
  app.use(helmet(HELMET_OPTIONS));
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
