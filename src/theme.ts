import type { Priority } from "@/domain/task/task";

export const lightColors = {
  background: "#EEF1EC",
  surface: "#FFFFFF",
  surfaceSecondary: "#F4F6F2",
  border: "#DAE1D8",
  borderStrong: "#B5C1B6",
  track: "#DAE1D8",
  thumb: "#FFFFFF",
  textPrimary: "#151B17",
  textSecondary: "#59645B",
  primary: "#2A5A46",
  onPrimary: "#FFFFFF",
  primaryContainer: "#E0EDE5",
  priorityHigh: "#9A5408",
  priorityHighContainer: "#FBEEDA",
  priorityLow: "#46636E",
  priorityLowContainer: "#E6EFF2",
  error: "#B3261E",
  errorContainer: "#FBE9E7",
  inverseSurface: "#151B17",
  onInverseSurface: "#EAF0EB",
  inversePrimary: "#9AD8B8",
} as const;

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, `#${string}`>;

export const darkColors: Colors = {
  background: "#0F1411",
  surface: "#19201C",
  surfaceSecondary: "#212A25",
  border: "#2E3933",
  borderStrong: "#4A584F",
  track: "#262F2A",
  thumb: "#435048",
  textPrimary: "#EAF0EB",
  textSecondary: "#9DABA1",
  primary: "#86CBA7",
  onPrimary: "#0C2117",
  primaryContainer: "#1F382C",
  priorityHigh: "#F0B665",
  priorityHighContainer: "#3A2D18",
  priorityLow: "#9FC0CC",
  priorityLowContainer: "#1F2F35",
  error: "#F59A90",
  errorContainer: "#3D211E",
  inverseSurface: "#EAF0EB",
  onInverseSurface: "#151B17",
  inversePrimary: "#2A5A46",
};

/** A foreground colour with the container that it is readable on. */
export const tones = {
  primary: { foreground: "primary", container: "primaryContainer" },
  warning: { foreground: "priorityHigh", container: "priorityHighContainer" },
  info: { foreground: "priorityLow", container: "priorityLowContainer" },
  error: { foreground: "error", container: "errorContainer" },
  neutral: { foreground: "textSecondary", container: "surfaceSecondary" },
} as const satisfies Record<string, { foreground: ColorName; container: ColorName }>;

export type Tone = keyof typeof tones;

export const priorityTones: Record<Priority, Tone> = {
  low: "info",
  medium: "primary",
  high: "warning",
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { block: 10, card: 12, button: 14, sheet: 20, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  stripe: 4,
  /** Forms, lists and sheets are no wider than this on a tablet or desktop. */
  readableWidth: 640,
  /** From this window width, Today shows the timeline and the unscheduled list side by side. */
  wideWindow: 760,
} as const;

/** PostScript names, because the iOS segmented control does not resolve expo-font's aliases. */
export const fonts = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  input: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 28 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  callout: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const;

export const shadows = { floating: "0 6px 18px rgba(10, 20, 14, 0.24)" } as const;

export const motion = {
  enterMs: 260,
  exitMs: 160,
  /** How long a completed row stays in its list before it collapses. */
  completionPauseMs: 500,
} as const;
