import { z } from "zod";

import { instantSchema } from "@/domain/task/task";

const OFFLINE_PERIOD_DAYS = 14;
const OFFLINE_PERIOD_MS = OFFLINE_PERIOD_DAYS * 24 * 60 * 60 * 1000;

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  /** The end of the paid period. Google Play does not report one. */
  expiresAt: instantSchema.nullable(),
  lastVerified: instantSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export function buildFreeEntitlement(verifiedAt: Date): Entitlement {
  return { isPro: false, productId: null, expiresAt: null, lastVerified: verifiedAt.toISOString() };
}

/**
 * A renewal cannot be seen offline, so a cached Pro entitlement lasts for OFFLINE_PERIOD_DAYS past
 * the later of `expiresAt` and `lastVerified`. An answer from the store replaces it at once.
 */
export function isProActive({ isPro, expiresAt, lastVerified }: Entitlement, now: Date): boolean {
  const confirmedUntilMs = Math.max(
    Date.parse(lastVerified),
    Date.parse(expiresAt ?? lastVerified),
  );
  return isPro && now.getTime() < confirmedUntilMs + OFFLINE_PERIOD_MS;
}
