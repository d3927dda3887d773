import type { Page } from "@playwright/test";
import type { PreviewOptions } from "../../dev/previewOptions";
import { fillFields, pressButton, searchFoods } from "../support/actions";
import { defineScreenshot } from "../support/defineScreenshot";
import { scanBarcode } from "../support/preview";

const UNKNOWN_BARCODE = "4006381333931";

function defineScannerScreenshot(
  name: string,
  options: PreviewOptions,
  performSteps: (page: Page) => Promise<unknown>,
) {
  defineScreenshot(name, { demo: "empty", camera: "granted", ...options }, async (page) => {
    await pressButton(page, "Scan barcode");
    await performSteps(page);
  });
}

const waitForText = (text: string) => (page: Page) => page.getByText(text).waitFor();

async function scanTwoProducts(page: Page) {
  await page.getByRole("radio", { name: "Keep scanning" }).click();
  await scanBarcode(page, "016000275287");
  await page.getByText("1 added").waitFor();
  await scanBarcode(page, "894700010137");
  await page.getByText("2 added").waitFor();
}

defineScannerScreenshot("scanner", {}, waitForText("Point the camera"));
defineScannerScreenshot("scanner-denied", { camera: "denied" }, waitForText("Allow camera"));
defineScannerScreenshot("scanner-blocked", { camera: "blocked" }, waitForText("Open settings"));
defineScannerScreenshot("scanner-camera-error", { camera: "error" }, waitForText("didn’t start"));

defineScannerScreenshot("scanner-not-found", {}, async (page) => {
  await scanBarcode(page, UNKNOWN_BARCODE);
  await page.getByText("Product not found").waitFor();
});

defineScannerScreenshot("scanner-catalog-unavailable", { catalog: "unavailable" }, async (page) => {
  await scanBarcode(page, UNKNOWN_BARCODE);
  await page.getByRole("dialog", { name: "Food database unavailable" }).waitFor();
});

defineScannerScreenshot("scanner-attach-barcode", {}, async (page) => {
  await scanBarcode(page, UNKNOWN_BARCODE);
  await pressButton(page, "Add barcode to an existing food");
  await searchFoods(page, "yogurt");
  await page
    .getByRole("button", { name: /yogurt.*kcal/i })
    .first()
    .waitFor();
});

defineScannerScreenshot("scanner-typed-digits", {}, async (page) => {
  await pressButton(page, "Type barcode");
  await fillFields(page, { "Barcode digits": "016000275" });
  await pressButton(page, "Look up");
  await page.getByRole("alert").waitFor();
});

defineScannerScreenshot("scanner-keep-scanning-empty", {}, (page) =>
  page.getByRole("radio", { name: "Keep scanning" }).click(),
);

defineScannerScreenshot("scanner-keep-scanning", {}, scanTwoProducts);

defineScannerScreenshot("scanner-amount", {}, async (page) => {
  await scanTwoProducts(page);
  await pressButton(page, /^Cheerios.*kcal/);
  await page.getByRole("dialog").waitFor();
});

defineScannerScreenshot("scanner-already-added", {}, async (page) => {
  await scanTwoProducts(page);
  await pressButton(page, "Type barcode");
  await fillFields(page, { "Barcode digits": "016000275287" });
  await pressButton(page, "Look up");
  await page.getByText("Already added").waitFor();
});
