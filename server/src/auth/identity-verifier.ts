import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";

import { hashText } from "../hash.js";
import { ApiError } from "../http/api-error.js";
import type { SessionRequest } from "./schemas.js";

export type Identity = { issuer: string; subject: string };

/** Rejects with an ApiError unless the request proves an identity. */
export type IdentityVerifier = (request: SessionRequest) => Promise<Identity>;

type Provider = SessionRequest["provider"];
type ProviderSettings = { clientIds: string[]; keySetUrl: string };

export const APPLE_KEY_SET_URL = "https://appleid.apple.com/auth/keys";
export const GOOGLE_KEY_SET_URL = "https://www.googleapis.com/oauth2/v3/certs";

// The first issuer names the identity, so that both of Google's spellings reach one account.
const ISSUERS: Record<Provider, [string, ...string[]]> = {
  apple: ["https://appleid.apple.com"],
  google: ["https://accounts.google.com", "accounts.google.com"],
};

const CLOCK_TOLERANCE_SECONDS = 30;

function createKeyResolver(keySetUrl: string): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(new URL(keySetUrl));
  return async (header, token) => {
    try {
      return await resolveKey(header, token);
    } catch (cause) {
      if (cause instanceof errors.JWKSNoMatchingKey) throw cause;
      if (cause instanceof errors.JWKSMultipleMatchingKeys) throw cause;
      // The token may be valid, so the client must retry rather than sign in again.
      throw new ApiError("unavailable", "the identity provider's keys are unavailable", { cause });
    }
  };
}

function createProviderVerifier(provider: Provider, settings: ProviderSettings): IdentityVerifier {
  const resolveKey = createKeyResolver(settings.keySetUrl);

  return async ({ idToken, nonce }) => {
    if (settings.clientIds.length === 0) {
      throw new ApiError("unauthorized", `provider ${provider} is not configured`);
    }
    const { payload } = await jwtVerify(idToken, resolveKey, {
      algorithms: ["RS256"],
      issuer: ISSUERS[provider],
      audience: settings.clientIds,
      requiredClaims: ["exp"],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error: unknown) => {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw new ApiError("unauthorized", `idToken is invalid: ${error.message}`);
    });

    // The token holds only the hash, so a leaked token is useless without the raw nonce.
    if (payload.nonce !== hashText(nonce)) {
      throw new ApiError("unauthorized", "nonce does not match the idToken's nonce claim");
    }
    if (!payload.sub) throw new ApiError("unauthorized", "idToken has no sub claim");
    return { issuer: ISSUERS[provider][0], subject: payload.sub };
  };
}

export function createIdentityVerifier(
  settings: Record<Provider, ProviderSettings>,
): IdentityVerifier {
  const verifiers = {
    apple: createProviderVerifier("apple", settings.apple),
    google: createProviderVerifier("google", settings.google),
  };
  return (request) => verifiers[request.provider](request);
}
