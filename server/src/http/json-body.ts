import express, { type RequestHandler } from "express";

import { ApiError } from "./api-error.js";

function toApiError(error: Error & { status?: number }, limit: string): ApiError {
  if (error.status === 413) return new ApiError("payloadTooLarge", `body exceeds ${limit}`);
  if (error.status === 415) return new ApiError("unsupportedMediaType", error.message);
  return new ApiError("invalidRequest", `body is not valid JSON: ${error.message}`);
}

/** Requires a JSON body of at most `limit`, such as "16kb". */
export function requireJsonBody(limit: string): RequestHandler {
  const parseJson = express.json({ limit });
  return (request, response, next) => {
    if (!request.is("application/json")) {
      throw new ApiError("unsupportedMediaType", "a body of type application/json is required");
    }
    parseJson(request, response, (error?: unknown) => {
      next(error instanceof Error ? toApiError(error, limit) : error);
    });
  };
}
