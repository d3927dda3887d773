const LIGHT_COLORS = {
  background: "#FBF8F2",
  card: "#FFFFFF",
  fill: "#F1EBE0",
  /** The selected segment, which lies on `fill`. */
  raised: "#FFFFFF",
  border: "#ECE5D8",
  fieldBorder: "#DFD6C5",
  text: "#141412",
  secondaryText: "#6A655D",
  primary: "#1F6F4A",
  onPrimary: "#FFFFFF",
  primaryTint: "#E3EFE7",
  protein: "#1F6F4A",
  carb: "#B07812",
  fat: "#C56A3D",
  water: "#25689E",
  waterTint: "#E4EFF8",
  warning: "#9C4A20",
  warningTint: "#FAEBDD",
  destructive: "#C23636",
  destructiveTint: "#FCEFEE",
  /** Toasts and selected chips. */
  inverse: "#141412",
  onInverse: "#F6F3ED",
  inverseAccent: "#7FDDAE",
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: "#0F1411",
  card: "#18201B",
  fill: "#232D27",
  raised: "#37453C",
  border: "#26312A",
  fieldBorder: "#37453C",
  text: "#F6F3ED",
  secondaryText: "#9AA79F",
  primary: "#3ABF84",
  onPrimary: "#08100C",
  primaryTint: "#1B3328",
  protein: "#3ABF84",
  carb: "#F3C56B",
  fat: "#D08B5B",
  water: "#6DB4EA",
  waterTint: "#182B38",
  warning: "#F0A772",
  warningTint: "#33261B",
  destructive: "#FF6B6B",
  destructiveTint: "#381E1E",
  inverse: "#F6F3ED",
  onInverse: "#141412",
  inverseAccent: "#1F6F4A",
};

export interface Theme {
  scheme: "light" | "dark";
  colors: Record<ColorName, string>;
}

export const THEMES: Record<Theme["scheme"], Theme> = {
  light: { scheme: "light", colors: LIGHT_COLORS },
  dark: { scheme: "dark", colors: DARK_COLORS },
};

/** `lg` is the screen margin and card padding, and `md` the gap between cards. */
export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { tile: 12, control: 16, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const TODAY_HEADER_HEIGHT = 52;
export const FLOATING_SHADOW = "0 4px 20px rgba(20, 20, 18, 0.14)";
