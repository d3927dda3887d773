import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page, type ViewportSize } from "@playwright/test";
import type { PreviewOptions } from "../../dev/previewOptions";
import { listSmallTargets } from "./listSmallTargets";
import { PHONE_SIZES } from "./phoneSizes";
import { openPreview, setPreviewOptions } from "./preview";
import { test } from "./test";

const OUTPUT_DIRECTORY = "screenshots";
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const IDLE_DURATION_MS = 250;
const IDLE_TIMEOUT_MS = 4000;
const MIN_TOAST_DURATION_MS = 3000;

const VARIANTS = [
  { name: "390-light", size: PHONE_SIZES.regular, colorScheme: "light", runsAxe: true },
  { name: "390-dark", size: PHONE_SIZES.regular, colorScheme: "dark", runsAxe: true },
  { name: "320-dark", size: PHONE_SIZES.small, colorScheme: "dark" },
  { name: "320-light", size: PHONE_SIZES.small, colorScheme: "light", measuresTargets: true },
  { name: "320-large-text", size: PHONE_SIZES.small, colorScheme: "light", textScale: "2" },
  { name: "390-large-text", size: PHONE_SIZES.regular, colorScheme: "light", textScale: "2" },
];

function listSelectedVariants() {
  const names = process.env.GRAMLEAF_VARIANTS?.split(",");
  const variants = VARIANTS.filter(({ name }) => names?.includes(name) ?? true);
  if (variants.length === 0) throw new Error(`GRAMLEAF_VARIANTS names no variant: ${names}.`);
  return variants;
}

/** Waits until the app stops changing the DOM. An endless animation ends the wait by timeout. */
export function waitUntilIdle(page: Page) {
  return page.evaluate(
    async ([idleDurationMs, timeoutMs]) => {
      const deadline = performance.now() + timeoutMs;
      let changedAt = performance.now();
      const observer = new MutationObserver(() => (changedAt = performance.now()));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      while (performance.now() < Math.min(deadline, changedAt + idleDurationMs)) {
        await new Promise(requestAnimationFrame);
        const isLoading =
          document.fonts.status === "loading" ||
          [...document.images].some((image) => !image.complete && image.checkVisibility());
        if (isLoading) changedAt = performance.now();
      }
      observer.disconnect();
    },
    [IDLE_DURATION_MS, IDLE_TIMEOUT_MS],
  );
}

/** A new size also changes the safe area, which an open sheet reads only at the next resize. */
async function resizeViewport(page: Page, size: ViewportSize) {
  if (page.viewportSize()?.height === size.height) return;
  await page.setViewportSize({ ...size, height: size.height + 1 });
  await waitUntilIdle(page);
  await page.setViewportSize(size);
}

/** After the event `disablelongtimers`, no toast expires, so that every variant shows it. */
function installLongTimerSwitch(minDelayMs: number) {
  const { setTimeout } = window;
  let isDisabled = false;
  window.addEventListener("disablelongtimers", () => (isDisabled = true));
  Object.assign(window, {
    setTimeout: (callback: (...args: unknown[]) => void, delayMs = 0, ...args: unknown[]) =>
      setTimeout(() => {
        if (!isDisabled || delayMs < minDelayMs) callback(...args);
      }, delayMs),
  });
}

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_TAGS)
    .exclude(".status-bar")
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`),
  );
}

/**
 * Defines a test that opens the preview with `options`, runs `performSteps` once, then writes
 * `screenshots/<name>.<variant>.png` for each variant. It fails on an axe violation
 * or a target under 44 pt.
 */
export function defineScreenshot(
  name: string,
  options: PreviewOptions,
  performSteps?: (page: Page) => Promise<unknown>,
) {
  test(name, async ({ page }) => {
    await page.addInitScript(installLongTimerSwitch, MIN_TOAST_DURATION_MS);
    await openPreview(page, options);
    await performSteps?.(page);
    await page.evaluate(() => window.dispatchEvent(new Event("disablelongtimers")));
    for (const variant of listSelectedVariants()) {
      await resizeViewport(page, variant.size);
      await page.emulateMedia({ colorScheme: variant.colorScheme });
      if (variant.textScale) await setPreviewOptions(page, { textScale: variant.textScale });
      await waitUntilIdle(page);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variant.name}.png` });
      if (variant.runsAxe) {
        expect.soft(await listAxeViolations(page), `axe on ${variant.name}`).toEqual([]);
      }
      if (variant.measuresTargets) {
        expect.soft(await listSmallTargets(page), `targets on ${variant.name}`).toEqual([]);
      }
    }
  });
}
