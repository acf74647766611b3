import { z } from "zod";

export const sessionRequestSchema = z
  .object({
    provider: z.enum(["apple", "google"]),
    idToken: z.string().min(1).max(8192),
    nonce: z.string().min(1).max(256).meta({
      description: "The raw nonce. The ID token's nonce claim is its SHA-256 in lowercase hex.",
    }),
  })
  .meta({ id: "SessionRequest" });

export const sessionResponseSchema = z
  .object({
    sessionToken: z.string(),
    accountId: z.string().meta({ description: "Opaque, and constant for one identity." }),
  })
  .meta({ id: "SessionResponse" });

export type SessionRequest = z.infer<typeof sessionRequestSchema>;
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
