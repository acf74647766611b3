import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

/** The provider signs `nonceHash` into the ID token, and the server checks it against `nonce`. */
export async function createNonce(): Promise<{ nonce: string; nonceHash: string }> {
  const nonce = randomUUID();
  return { nonce, nonceHash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}
