import type { Page } from "@playwright/test";
import { MIN_TOUCH_SIZE } from "../../src/theme/tokens";

const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "switch", "tab"];
const CONTROL_SELECTOR = ["input", "textarea", ...CONTROL_ROLES.map((role) => `[role=${role}]`)];

/** Lists the app's controls whose box is under 44 pt in either direction. None has a `hitSlop`. */
export function listSmallTargets(page: Page) {
  return page.locator(`#root :is(${CONTROL_SELECTOR})`).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility())
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((control) => `${control.ariaLabel}: ${control.offsetWidth} × ${control.offsetHeight}`),
    MIN_TOUCH_SIZE,
  );
}
