// Android resolves identity-provider.android.ts instead. Google's library is not linked on iOS,
// where importing it would throw.
export { appleIdentityProvider as deviceIdentityProvider } from "./apple-identity";
