import type { ColorName } from "./tokens";

/** Foreground and background pairs that have a contrast of at least 4.5. */
export const TONES = {
  solid: { foreground: "onPrimary", background: "primary" },
  primary: { foreground: "primary", background: "primaryTint" },
  neutral: { foreground: "text", background: "fill" },
  muted: { foreground: "secondaryText", background: "fill" },
  inverse: { foreground: "onInverse", background: "inverse" },
  water: { foreground: "water", background: "waterTint" },
  warning: { foreground: "warning", background: "warningTint" },
  error: { foreground: "destructive", background: "destructiveTint" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
