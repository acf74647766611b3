import type { ComponentType } from "react";

export type IdentityResult =
  /** `nonce` is the raw value. The token's nonce claim is its SHA-256. */
  | { status: "signedIn"; idToken: string; nonce: string }
  | { status: "cancelled" }
  | { status: "unavailable" };

export type SignInButtonProps = { onPress: () => void };

/** The phone's own account. It proves who the user is, and gives no name or e-mail address. */
export type IdentityProvider = {
  name: "apple" | "google";
  /** Shows the system's sign-in sheet. Never rejects. */
  signIn: () => Promise<IdentityResult>;
  /** Apple and Google each require their own button. */
  SignInButton: ComponentType<SignInButtonProps>;
};
