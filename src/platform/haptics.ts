import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";

import type { HapticEffect } from "@/lib/services/haptics";

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  complete: () => impactAsync(ImpactFeedbackStyle.Light),
  lift: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: () => selectionAsync(),
};

export function playHaptic(effect: HapticEffect): void {
  // A device without a vibration motor may reject, which must not fail the action.
  EFFECTS[effect]().catch(() => undefined);
}
