import type { IdentityVerifier } from "../src/auth/identity-verifier.js";
import { ApiError } from "../src/http/api-error.js";

/** Accepts the ID token "test:<subject>" with any nonce. */
export const verifyTestIdentity: IdentityVerifier = ({ provider, idToken }) => {
  const subject = /^test:(.+)$/.exec(idToken)?.[1];
  return subject
    ? Promise.resolve({ issuer: `test:${provider}`, subject })
    : Promise.reject(new ApiError("unauthorized", 'idToken must be "test:<subject>"'));
};
