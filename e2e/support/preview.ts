import { expect, type Page, type Response } from "@playwright/test";
import type { PreviewOptions } from "../../dev/previewOptions";

/** A Friday, at lunch time. */
const DEFAULT_NOW = "2027-01-08T12:41";
const BUNDLE_TIMEOUT_MS = 300_000;
const STARTUP_TIMEOUT_MS = 90_000;

async function assertSuccess(response: Response | null) {
  if (!response || response.ok()) return;
  const body = (await response.text()).slice(0, 2000);
  throw new Error(`GET ${response.url()} returned status ${response.status()}: ${body}`);
}

async function startApp(page: Page, navigate: () => Promise<Response | null>) {
  const [bundle] = await Promise.all([
    page.waitForResponse(/dev\/index\.bundle/, { timeout: BUNDLE_TIMEOUT_MS }),
    navigate().then(assertSuccess),
  ]);
  await assertSuccess(bundle);
  await expect(page.locator("#splash")).toHaveCount(0, { timeout: STARTUP_TIMEOUT_MS });
}

/** Starts the app with `options` and waits until it hides its splash screen. */
export function openPreview(page: Page, options: PreviewOptions = {}) {
  const parameters = new URLSearchParams({ now: DEFAULT_NOW, ...options });
  return startApp(page, () => page.goto(`/?${parameters}`, { waitUntil: "commit" }));
}

/** Starts the app again with its stored data and current options. */
export function restartApp(page: Page) {
  return startApp(page, () => page.reload({ waitUntil: "commit" }));
}

/** Changes options of the running app. `undefined` removes an option. */
export function setPreviewOptions(page: Page, changes: PreviewOptions) {
  return page.evaluate((options) => window.previewControls.setOptions(options), changes);
}

/** Simulates a return to the foreground. */
export function resumeApp(page: Page) {
  return page.evaluate(() => window.previewControls.resumeApp());
}

export function tapNotification(page: Page) {
  return page.evaluate(() => window.previewControls.tapNotification());
}

export function listPendingNotifications(page: Page) {
  return page.evaluate(() => window.previewControls.listPendingNotifications());
}

/** Shows `digits` to the running camera. */
export async function scanBarcode(page: Page, digits: string) {
  const field = page.getByLabel("Simulated barcode");
  await field.fill(digits);
  await field.press("Enter");
}

/** Confirms `value` in the open picker: `2027-01-05` for a date, `08:30` for a time. */
export async function pickDateTime(page: Page, value: string) {
  const dialog = page.locator("dialog.system-dialog");
  await dialog.locator("input").fill(value);
  await dialog.getByRole("button", { name: "Done" }).click();
}

/** Answers the open permission prompt. */
export function answerPermissionPrompt(page: Page, answer: "Allow" | "Don’t allow") {
  const dialog = page.locator("dialog.system-dialog");
  return dialog.getByRole("button", { name: answer, exact: true }).click();
}
