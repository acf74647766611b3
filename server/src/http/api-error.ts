import { z } from "zod";

export const errorResponseSchema = z
  .object({
    code: z.enum([
      "invalidRequest",
      "unauthorized",
      "notFound",
      "epochMismatch",
      "payloadTooLarge",
      "unsupportedMediaType",
      "rateLimited",
      "internalError",
      "unavailable",
      "storageFull",
    ]),
    message: z.string(),
  })
  .meta({ id: "ErrorResponse" });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorCode = ErrorResponse["code"];

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalidRequest: 400,
  unauthorized: 401,
  notFound: 404,
  epochMismatch: 409,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  internalError: 500,
  unavailable: 503,
  storageFull: 507,
};

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "ApiError";
    this.code = code;
  }
}
