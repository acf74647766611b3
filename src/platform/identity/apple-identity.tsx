import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  signInAsync,
} from "expo-apple-authentication";
import type { ReactNode } from "react";
import { StyleSheet, useColorScheme } from "react-native";

import type {
  IdentityProvider,
  IdentityResult,
  SignInButtonProps,
} from "@/lib/services/identity-provider";
import { radius } from "@/theme";

import { createNonce } from "./create-nonce";

async function signIn(): Promise<IdentityResult> {
  try {
    const { nonce, nonceHash } = await createNonce();
    const { identityToken } = await signInAsync({ requestedScopes: [], nonce: nonceHash });
    return identityToken === null
      ? { status: "unavailable" }
      : { status: "signedIn", idToken: identityToken, nonce };
  } catch (error) {
    const isCancelled = (error as { code?: string }).code === "ERR_REQUEST_CANCELED";
    return { status: isCancelled ? "cancelled" : "unavailable" };
  }
}

function SignInButton({ onPress }: SignInButtonProps): ReactNode {
  const isDark = useColorScheme() === "dark";
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={radius.button}
      onPress={onPress}
      style={styles.button}
    />
  );
}

export const appleIdentityProvider: IdentityProvider = { name: "apple", signIn, SignInButton };

const styles = StyleSheet.create({ button: { width: "100%", height: 52 } });
