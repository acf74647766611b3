import { GoogleOneTapSignIn } from "react-native-nitro-google-signin";

import { googleIdentityProvider } from "./google-identity";

jest.mock("./create-nonce", () => ({
  createNonce: async () => ({ nonce: "raw", nonceHash: "hash" }),
}));
jest.mock("react-native-nitro-google-signin", () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const { configure, presentExplicitSignIn, signOut } = GoogleOneTapSignIn as unknown as Record<
  "configure" | "presentExplicitSignIn" | "signOut",
  jest.Mock
>;

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = "client-id";
  const data = { idToken: "token", user: { email: "ignored@example.com" } };
  presentExplicitSignIn.mockResolvedValue({ type: "success", data });
  signOut.mockResolvedValue(undefined);
});

test("Google gets the hash, and the app gets the raw nonce and no profile", async () => {
  const result = await googleIdentityProvider.signIn();

  expect(configure).toHaveBeenCalledWith({ webClientId: "client-id", nonce: "hash" });
  expect(result).toEqual({ status: "signedIn", idToken: "token", nonce: "raw" });
});

test("the profile that the library stores is deleted at once", async () => {
  await googleIdentityProvider.signIn();

  expect(signOut).toHaveBeenCalledTimes(1);
});

test("a sign-in counts when Credential Manager cannot clear its state", async () => {
  signOut.mockRejectedValue(new Error("SIGN_OUT_FAILED"));

  expect(await googleIdentityProvider.signIn()).toMatchObject({ status: "signedIn" });
});

test.each([
  ["cancelled", "cancelled"],
  ["noSavedCredentialFound", "unavailable"],
])("the response %s is reported as %s", async (type, status) => {
  presentExplicitSignIn.mockResolvedValue({ type, data: null });

  expect(await googleIdentityProvider.signIn()).toEqual({ status });
});

test("an error of the library is reported as unavailable", async () => {
  presentExplicitSignIn.mockRejectedValue(new Error("PLAY_SERVICES_NOT_AVAILABLE"));

  expect(await googleIdentityProvider.signIn()).toEqual({ status: "unavailable" });
});

test("a build without a client id is reported as unavailable", async () => {
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = "";

  expect(await googleIdentityProvider.signIn()).toEqual({ status: "unavailable" });
});
