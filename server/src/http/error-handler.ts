import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";

import { classifyDatabaseError } from "../db/errors.js";
import { describeError } from "../logging.js";
import { ApiError, type ErrorResponse, STATUS_BY_ERROR_CODE } from "./api-error.js";

const SERVER_ERROR_MESSAGES = {
  unavailable: "the database is unavailable",
  storageFull: "the database is full",
  internalError: "an internal error occurred",
};

function toErrorResponse(error: unknown): ErrorResponse {
  if (error instanceof ApiError) return { code: error.code, message: error.message };
  const code = classifyDatabaseError(error) ?? "internalError";
  return { code, message: SERVER_ERROR_MESSAGES[code] };
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const body = toErrorResponse(error);
    const status = STATUS_BY_ERROR_CODE[body.code];
    if (status >= 500) logger.error({ error: describeError(error) }, body.message);
    if (status === 401) response.set("WWW-Authenticate", "Bearer");
    response.status(status).json(body);
  };
}
