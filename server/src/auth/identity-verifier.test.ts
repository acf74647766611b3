import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { exportJWK, generateKeyPair, type JWTPayload, SignJWT, UnsecuredJWT } from "jose";
import { afterAll, expect, test } from "vitest";

import { createIdentityVerifier } from "./identity-verifier.js";

const NONCE = "raw-nonce";
const CLAIMS = {
  iss: "https://appleid.apple.com",
  aud: "apple-client",
  sub: "subject-1",
  nonce: createHash("sha256").update(NONCE).digest("hex"),
  exp: Math.floor(Date.now() / 1000) + 600,
};

const keyPair = await generateKeyPair("RS256");
const keySet = { keys: [{ ...(await exportJWK(keyPair.publicKey)), kid: "key-1" }] };
const keyServer = createServer((request, response) => {
  response.writeHead(request.url === "/keys" ? 200 : 500).end(JSON.stringify(keySet));
});
await once(keyServer.listen(0, "127.0.0.1"), "listening");
afterAll(() => keyServer.close());

function verifyToken(
  idToken: string,
  { provider = "apple" as "apple" | "google", path = "/keys", appleIds = ["apple-client"] } = {},
) {
  const keySetUrl = `http://127.0.0.1:${(keyServer.address() as AddressInfo).port}${path}`;
  return createIdentityVerifier({
    apple: { clientIds: appleIds, keySetUrl },
    google: { clientIds: ["google-client"], keySetUrl },
  })({ provider, idToken, nonce: NONCE });
}

function signToken(overrides: JWTPayload = {}, { key = keyPair.privateKey, kid = "key-1" } = {}) {
  return new SignJWT({ ...CLAIMS, ...overrides })
    .setProtectedHeader({ alg: "RS256", kid })
    .sign(key);
}

test("a valid Apple token gives its issuer and subject", async () => {
  expect(await verifyToken(await signToken())).toEqual({ issuer: CLAIMS.iss, subject: CLAIMS.sub });
});

test.each(["https://accounts.google.com", "accounts.google.com"])(
  "a Google token issued by %s gives the canonical issuer",
  async (iss) => {
    const idToken = await signToken({ iss, aud: "google-client" });
    const { issuer } = await verifyToken(idToken, { provider: "google" });
    expect(issuer).toBe("https://accounts.google.com");
  },
);

test.each<[string, () => Promise<string> | string]>([
  ["is expired", () => signToken({ exp: CLAIMS.exp - 3600 })],
  ["has no expiry", () => signToken({ exp: undefined })],
  ["has another audience", () => signToken({ aud: "google-client" })],
  ["has another issuer", () => signToken({ iss: "https://accounts.google.com" })],
  ["has another nonce", () => signToken({ nonce: "0".repeat(64) })],
  ["holds the nonce unhashed", () => signToken({ nonce: NONCE })],
  ["has no nonce", () => signToken({ nonce: undefined })],
  ["has no subject", () => signToken({ sub: undefined })],
  ["names an unknown key", () => signToken({}, { kid: "key-2" })],
  [
    "is signed by another key",
    async () => signToken({}, { key: (await generateKeyPair("RS256")).privateKey }),
  ],
  ["is unsigned", () => new UnsecuredJWT(CLAIMS).encode()],
  ["is a test login", () => "test:subject-1"],
])("a token that %s is unauthorized", async (_description, createToken) => {
  await expect(verifyToken(await createToken())).rejects.toMatchObject({ code: "unauthorized" });
});

test("a provider without client ids accepts no token", async () => {
  await expect(verifyToken(await signToken(), { appleIds: [] })).rejects.toMatchObject({
    code: "unauthorized",
  });
});

test("a failing key endpoint is unavailable rather than unauthorized", async () => {
  await expect(verifyToken(await signToken(), { path: "/failing" })).rejects.toMatchObject({
    code: "unavailable",
  });
});
