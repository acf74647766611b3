import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { PaywallScreen } from "@/screens/paywall/PaywallScreen";

export default function PaywallRoute(): ReactNode {
  const { reason } = useLocalSearchParams();
  return <PaywallScreen reason={reason === "voice" || reason === "scan" ? reason : undefined} />;
}
