import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodContentObject,
} from "@asteasolutions/zod-to-openapi";
import type { ZodType } from "zod";

import { sessionRequestSchema, sessionResponseSchema } from "../src/auth/schemas.js";
import {
  type ErrorCode,
  errorResponseSchema,
  STATUS_BY_ERROR_CODE,
} from "../src/http/api-error.js";
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from "../src/sync/schemas.js";

const SESSION_SECURITY = [{ sessionToken: [] }];
const COMMON_ERRORS: ErrorCode[] = ["unauthorized", "rateLimited", "unavailable", "storageFull"];
const BODY_ERRORS: ErrorCode[] = ["invalidRequest", "payloadTooLarge", "unsupportedMediaType"];

function describeJson(schema: ZodType): ZodContentObject {
  return { "application/json": { schema } };
}

function describeErrors(codes: ErrorCode[]): Record<number, ResponseConfig> {
  return Object.fromEntries(
    codes.map((code) => [
      STATUS_BY_ERROR_CODE[code],
      { description: code, content: describeJson(errorResponseSchema) },
    ]),
  );
}

const ROUTES: RouteConfig[] = [
  {
    method: "post",
    path: "/auth/session",
    operationId: "createSession",
    summary: "Exchange an Apple or Google ID token for a session token",
    request: { body: { required: true, content: describeJson(sessionRequestSchema) } },
    responses: {
      200: { description: "The new session", content: describeJson(sessionResponseSchema) },
      ...describeErrors([...COMMON_ERRORS, ...BODY_ERRORS]),
    },
  },
  {
    method: "delete",
    path: "/auth/session",
    operationId: "deleteSession",
    summary: "End the current session",
    security: SESSION_SECURITY,
    responses: { 204: { description: "The session has ended" }, ...describeErrors(COMMON_ERRORS) },
  },
  {
    method: "delete",
    path: "/account",
    operationId: "deleteAccount",
    summary: "Erase the account with its tasks and sessions",
    security: SESSION_SECURITY,
    responses: { 204: { description: "The account is erased" }, ...describeErrors(COMMON_ERRORS) },
  },
  {
    method: "post",
    path: "/sync/push",
    operationId: "pushTasks",
    summary: "Merge a batch of tasks into the account",
    security: SESSION_SECURITY,
    request: { body: { required: true, content: describeJson(pushRequestSchema) } },
    responses: {
      200: {
        description: "One result a task, by index",
        content: describeJson(pushResponseSchema),
      },
      ...describeErrors([...COMMON_ERRORS, ...BODY_ERRORS, "epochMismatch"]),
    },
  },
  {
    method: "get",
    path: "/sync/pull",
    operationId: "pullChanges",
    summary: "Read one page of the changes after a cursor",
    security: SESSION_SECURITY,
    request: { query: pullQuerySchema },
    responses: {
      200: { description: "One page of changes", content: describeJson(pullResponseSchema) },
      ...describeErrors([...COMMON_ERRORS, "invalidRequest"]),
    },
  },
  {
    method: "get",
    path: "/health",
    operationId: "getHealth",
    summary: "Check that the database answers",
    responses: { 200: { description: "The database answers" }, ...describeErrors(["unavailable"]) },
  },
];

export function createOpenApiDocument(): ReturnType<OpenApiGeneratorV31["generateDocument"]> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "sessionToken", { type: "http", scheme: "bearer" });
  for (const route of ROUTES) registry.registerPath(route);

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Fernday sync API", version: "1.0.0" },
  });
}
