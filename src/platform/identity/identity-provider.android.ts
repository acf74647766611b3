export { googleIdentityProvider as deviceIdentityProvider } from "./google-identity";
