import { THEMES } from "./tokens";
import { TONES } from "./tones";

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ...["text", "secondaryText", "primary", "water", "warning", "destructive"].flatMap((color) => [
    [color, "background"],
    [color, "card"],
  ]),
  ["inverseAccent", "inverse"],
  ["text", "raised"],
];

describe.each(Object.values(THEMES))("the $scheme theme", ({ colors }) => {
  test.each(TEXT_PAIRS)("%s text on %s meets WCAG AA", (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(["protein", "carb", "fat", "water"])(
    "the %s bar stands out from its track",
    (color) => {
      expect(calculateContrast(colors[color], colors.fill)).toBeGreaterThanOrEqual(3);
    },
  );
});
