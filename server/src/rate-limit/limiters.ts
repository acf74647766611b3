import type { RequestHandler } from "express";
import { ipKeyGenerator, type Options, rateLimit } from "express-rate-limit";

import { getSession } from "../auth/require-session.js";
import type { Database } from "../db/database.js";
import { hashText } from "../hash.js";
import { ApiError } from "../http/api-error.js";
import { createPostgresStore, WINDOW_MS } from "./postgres-store.js";

export type RateLimits = { signInPerMinute: number; accountPerMinute: number };

// The first sync of a full account takes 100 pushes and 100 pulls.
export const DEFAULT_RATE_LIMITS: RateLimits = { signInPerMinute: 30, accountPerMinute: 600 };

// A whole hash of an IPv4 address can be reversed by enumeration. 24 bits fit 256 addresses.
const ADDRESS_HASH_LENGTH = 6;

function createLimiter(
  database: Database,
  limit: number,
  keyGenerator: Options["keyGenerator"],
): RequestHandler {
  return rateLimit({
    windowMs: WINDOW_MS,
    limit,
    keyGenerator,
    store: createPostgresStore(database),
    standardHeaders: "draft-7",
    legacyHeaders: false,
    handler: (_request, _response, next) => {
      next(new ApiError("rateLimited", `the limit of ${limit} requests a minute is exceeded`));
    },
  });
}

/** Limits by client address, and by subnet for IPv6. */
export function createSignInLimiter(database: Database, limit: number): RequestHandler {
  return createLimiter(database, limit, (request) => {
    const addressHash = hashText(ipKeyGenerator(request.ip ?? ""));
    return `address:${addressHash.slice(0, ADDRESS_HASH_LENGTH)}`;
  });
}

/** Limits by account, because many phones share one address behind a carrier's NAT. */
export function createAccountLimiter(database: Database, limit: number): RequestHandler {
  return createLimiter(
    database,
    limit,
    (_request, response) => `account:${getSession(response).accountId}`,
  );
}
