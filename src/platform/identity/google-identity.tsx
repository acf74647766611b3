import type { ReactNode } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GoogleOneTapSignIn, GoogleSignInButton } from "react-native-nitro-google-signin";

import type {
  IdentityProvider,
  IdentityResult,
  SignInButtonProps,
} from "@/lib/services/identity-provider";

import { createNonce } from "./create-nonce";

async function signIn(): Promise<IdentityResult> {
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  if (!webClientId) return { status: "unavailable" };
  try {
    const { nonce, nonceHash } = await createNonce();
    GoogleOneTapSignIn.configure({ webClientId, nonce: nonceHash });
    const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (data === null) return { status: type === "cancelled" ? "cancelled" : "unavailable" };
    // The library has stored the account's name and e-mail address, which signOut deletes first.
    // It can reject only afterwards, in Credential Manager, and the token is valid all the same.
    await GoogleOneTapSignIn.signOut().catch(() => undefined);
    return { status: "signedIn", idToken: data.idToken, nonce };
  } catch {
    return { status: "unavailable" };
  }
}

function SignInButton({ onPress }: SignInButtonProps): ReactNode {
  return (
    <GoogleSignInButton
      size="wide"
      colorScheme={useColorScheme() === "dark" ? "dark" : "light"}
      signInBehavior="none"
      disabled={false}
      onPress={onPress}
      style={styles.button}
    />
  );
}

export const googleIdentityProvider: IdentityProvider = { name: "google", signIn, SignInButton };

const styles = StyleSheet.create({ button: { alignSelf: "center", maxWidth: "100%" } });
