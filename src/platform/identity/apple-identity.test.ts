import { signInAsync } from "expo-apple-authentication";

import { appleIdentityProvider } from "./apple-identity";

jest.mock("./create-nonce", () => ({
  createNonce: async () => ({ nonce: "raw", nonceHash: "hash" }),
}));
jest.mock("expo-apple-authentication", () => ({ signInAsync: jest.fn() }));

const signInMock = signInAsync as jest.Mock;

test("Apple is asked for no scope and gets the hash, and the app gets the raw nonce", async () => {
  signInMock.mockResolvedValue({ identityToken: "token", email: "ignored@example.com" });

  const result = await appleIdentityProvider.signIn();

  expect(signInMock).toHaveBeenCalledWith({ requestedScopes: [], nonce: "hash" });
  expect(result).toEqual({ status: "signedIn", idToken: "token", nonce: "raw" });
});

test.each([
  ["ERR_REQUEST_CANCELED", "cancelled"],
  ["ERR_REQUEST_UNKNOWN", "unavailable"],
])("the error %s is reported as %s", async (code, status) => {
  signInMock.mockRejectedValue(Object.assign(new Error(code), { code }));

  expect(await appleIdentityProvider.signIn()).toEqual({ status });
});
