import type { RequestHandler } from "express";
import type { Logger } from "pino";

type ErrorDescription = { type: string; code?: string; frames?: string[] };

/**
 * Describes the root cause of `error` without its message: Drizzle, PostgreSQL and JSON.parse
 * quote their input there, which would put task text and tokens in the log.
 */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) return { type: typeof error };
  if (error.cause instanceof Error) return describeError(error.cause);

  const messageLineCount = error.message.split("\n").length;
  return {
    type: error.constructor.name,
    code: "code" in error ? String(error.code) : undefined,
    frames: error.stack
      ?.split("\n")
      .slice(messageLineCount)
      .map((frame) => frame.trim()),
  };
}

/** Logs the matched route, never the URL, headers, body or address that the client sent. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on("finish", () => {
      const route = request.route as { path: string } | undefined;
      logger.info(
        {
          method: request.method,
          route: route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        "request",
      );
    });
    next();
  };
}
