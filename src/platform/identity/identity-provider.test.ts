import { createHash } from "node:crypto";

import { Platform } from "react-native";

import { createNonce } from "./create-nonce";
import { deviceIdentityProvider } from "./identity-provider";

jest.mock("react-native-nitro-google-signin", () => {
  if (jest.requireActual("react-native").Platform.OS === "ios") {
    throw new Error("react-native-nitro-google-signin is not linked on iOS");
  }
  return {};
});
jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: jest.requireActual("expo-crypto").CryptoDigestAlgorithm,
    randomUUID,
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest("hex"),
  };
});

test("iOS uses Apple without loading Google's library, and Android uses Google", () => {
  expect(deviceIdentityProvider.name).toBe(Platform.OS === "ios" ? "apple" : "google");
});

test("the nonce's hash is its SHA-256", async () => {
  const { nonce, nonceHash } = await createNonce();

  expect(nonceHash).toBe(createHash("sha256").update(nonce).digest("hex"));
});
