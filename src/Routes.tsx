import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

// In a file of its own, so that Fast Refresh can add a route without registering the app again.
export function Routes(): ReactNode {
  return <ExpoRoot context={require.context("./app")} />;
}
