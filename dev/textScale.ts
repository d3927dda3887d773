// Simulates the system's text size. react-native-web always reports a font scale of 1.
import { Dimensions, type TextProps } from "react-native";
import { getOptions } from "./previewOptions";

const TEXT_SELECTOR = "#root :is([dir='auto'], [dir='auto'] span, input, textarea)";
const SCALED_CLASS = "text-scaled";

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

const getFontScale = () => Number(getOptions().textScale ?? 1);

/** react-native-web drops the props that limit scaling, so they are read from React's tree. */
function getMaxScale(element: HTMLElement): number {
  const [, elementFiber] =
    Object.entries(element).find(([key]) => key.startsWith("__reactFiber")) ?? [];
  for (let fiber: Fiber | null = elementFiber; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (typeof maxFontSizeMultiplier === "number") return maxFontSizeMultiplier || Infinity;
  }
  return Infinity;
}

function scaleRenderedText() {
  const fontScale = getFontScale();
  document.body.classList.remove(SCALED_CLASS);
  if (fontScale === 1) return;

  const measurements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxScale(element));
    const scaleLength = (length: string) =>
      length === "normal" ? length : `calc(${length} * ${scale})`;
    element.dataset.scaledText = "";
    element.style.setProperty("--scaled-font-size", scaleLength(fontSize));
    element.style.setProperty("--scaled-line-height", scaleLength(lineHeight));
  }
  document.body.classList.add(SCALED_CLASS);
}

/** Applies the option `textScale` to the rendered text and to `useWindowDimensions`. */
export function applyTextScale() {
  window.visualViewport?.dispatchEvent(new Event("resize"));
  scaleRenderedText();
}

/** Call before the first render, so that this `Dimensions` listener precedes the app's. */
export function installTextScale() {
  const setFontScale = () => (Dimensions.get("window").fontScale = getFontScale());
  setFontScale();
  Dimensions.addEventListener("change", setFontScale);
  new MutationObserver(scaleRenderedText).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
