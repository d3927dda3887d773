import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import type { PreviewOptions } from "../../dev/previewOptions";
import { PHONE_SIZES } from "./phoneSizes";
import { openPreview, setPreviewOptions } from "./preview";
import { test } from "./test";

const OUTPUT_DIRECTORY = "screenshots";
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const IDLE_DURATION_MS = 250;
const IDLE_TIMEOUT_MS = 4000;

const VARIANTS = [
  { name: "390-light", size: PHONE_SIZES.regular, colorScheme: "light", runsAxe: true },
  { name: "390-dark", size: PHONE_SIZES.regular, colorScheme: "dark", runsAxe: true },
  { name: "320-dark", size: PHONE_SIZES.small, colorScheme: "dark" },
  { name: "320-light", size: PHONE_SIZES.small, colorScheme: "light" },
  { name: "390-large-text", size: PHONE_SIZES.regular, colorScheme: "light", textScale: "2" },
];

function listSelectedVariants() {
  const names = process.env.GRAMLEAF_VARIANTS?.split(",");
  const variants = VARIANTS.filter(({ name }) => names?.includes(name) ?? true);
  if (variants.length === 0) throw new Error(`GRAMLEAF_VARIANTS names no variant: ${names}.`);
  return variants;
}

/** Waits until the app stops changing the DOM. An endless animation ends the wait by timeout. */
function waitUntilIdle(page: Page) {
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
 * `screenshots/<name>.<variant>.png` for each variant. It fails if axe finds a violation.
 */
export function defineScreenshot(
  name: string,
  options: PreviewOptions,
  performSteps?: (page: Page) => Promise<unknown>,
) {
  test(name, async ({ page }) => {
    await openPreview(page, options);
    await performSteps?.(page);
    for (const variant of listSelectedVariants()) {
      await page.setViewportSize(variant.size);
      await page.emulateMedia({ colorScheme: variant.colorScheme });
      if (variant.textScale) await setPreviewOptions(page, { textScale: variant.textScale });
      await waitUntilIdle(page);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variant.name}.png` });
      if (variant.runsAxe) {
        expect.soft(await listAxeViolations(page), `axe on ${variant.name}`).toEqual([]);
      }
    }
  });
}
