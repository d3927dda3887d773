export const FONT_FAMILIES = {
  medium: "PlusJakartaSans_500Medium",
  semibold: "PlusJakartaSans_600SemiBold",
  bold: "PlusJakartaSans_700Bold",
  extraBold: "PlusJakartaSans_800ExtraBold",
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontSize: 32, lineHeight: 38, fontFamily: FONT_FAMILIES.extraBold },
  title: { fontSize: 26, lineHeight: 32, fontFamily: FONT_FAMILIES.extraBold },
  figure: { fontSize: 22, lineHeight: 28, fontFamily: FONT_FAMILIES.extraBold },
  section: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILIES.bold },
  label: { fontSize: 15, lineHeight: 20, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 15, lineHeight: 20, fontFamily: FONT_FAMILIES.medium },
  caption: { fontSize: 13, lineHeight: 17, fontFamily: FONT_FAMILIES.medium },
  micro: { fontSize: 11, lineHeight: 15, fontFamily: FONT_FAMILIES.semibold },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The largest font scale of any text. */
export const MAX_FONT_SCALE = 2;

/** The largest font scale in a navigation bar or the tab bar. Above it, columns stack. */
export const COMPACT_FONT_SCALE = 1.3;
