export type HapticEffect = "complete" | "lift" | "selection";

export type PlayHaptic = (effect: HapticEffect) => void;
