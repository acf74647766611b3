import { createElement } from "react";

import type {
  IdentityProvider,
  IdentityResult,
  SignInButtonProps,
} from "@/lib/services/identity-provider";

export class FakeIdentityProvider implements IdentityProvider {
  readonly name = "apple";
  /** The account that the next sign-in picks. */
  subject = "first-account";
  /** Makes each sign-in end this way. */
  failure: "cancelled" | "unavailable" | null = null;

  signIn = async (): Promise<IdentityResult> =>
    this.failure === null
      ? { status: "signedIn", idToken: `test:${this.subject}`, nonce: "test-nonce" }
      : { status: this.failure };

  // A host element, because tests in plain Node cannot import react-native.
  SignInButton = ({ onPress }: SignInButtonProps) =>
    createElement("View", { accessible: true, "aria-label": "Continue with Apple", onPress });
}
