import type { RequestHandler, Response } from "express";

import { ApiError } from "../http/api-error.js";
import type { Session, SessionStore } from "./session-store.js";

export function requireSession(sessionStore: SessionStore): RequestHandler {
  return async (request, response, next) => {
    const sessionToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!sessionToken) {
      throw new ApiError("unauthorized", "an Authorization header with a Bearer token is required");
    }
    const session = await sessionStore.resumeSession(sessionToken);
    if (!session) throw new ApiError("unauthorized", "the session token is unknown or expired");

    response.locals.session = session;
    next();
  };
}

/** Returns the session of a request that has passed `requireSession`. */
export function getSession(response: Response): Session {
  return response.locals.session as Session;
}
