import { Button } from "@/components/Button";
import type { ShowDialog } from "@/lib/services/dialogs";
import type { IdentityProvider } from "@/lib/services/identity-provider";

/**
 * The test login, which only the development server accepts. Devices share tasks when they pick
 * the same account and have the same `accountPrefix`.
 */
export function createTestIdentityProvider(
  showDialog: ShowDialog,
  accountPrefix = "dev",
): IdentityProvider {
  return {
    name: "apple",
    signIn: async () => {
      const account = await showDialog({
        title: "Choose a test account",
        message: "A release asks for the phone’s Apple or Google account here.",
        buttons: [
          { label: "Account A", value: "a" },
          { label: "Account B", value: "b" },
          { label: "Cancel", value: null, style: "cancel" },
        ],
      });
      return account === null
        ? { status: "cancelled" }
        : { status: "signedIn", idToken: `test:${accountPrefix}-${account}`, nonce: "test-nonce" };
    },
    SignInButton: ({ onPress }) => (
      <Button label="Continue with a test account" onPress={onPress} />
    ),
  };
}
