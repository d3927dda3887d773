import type { Page } from "@playwright/test";
import { defineScreenshot } from "../support/defineScreenshot";

async function openWaterSheet(page: Page) {
  await page.getByRole("button", { name: "Custom amount and water log" }).click();
  await page.getByRole("dialog").waitFor();
}

defineScreenshot("water-sheet", { demo: "1" }, openWaterSheet);

defineScreenshot("water-sheet-empty-invalid", { demo: "empty" }, async (page) => {
  await openWaterSheet(page);
  await page.getByRole("button", { name: "Add water" }).click();
  await page.getByText("Enter a whole number").waitFor();
});

defineScreenshot("water-undo", { demo: "1" }, async (page) => {
  await openWaterSheet(page);
  await page
    .getByRole("button", { name: /^Remove/ })
    .first()
    .click();
  await page.getByRole("button", { name: "Undo" }).waitFor();
});

defineScreenshot("water-goal", { demo: "1" }, async (page) => {
  await openWaterSheet(page);
  await page.getByRole("button", { name: /^Daily goal/ }).click();
  await page.getByRole("button", { name: "Save goal" }).waitFor();
});

defineScreenshot("water-goal-reached-fl-oz", { demo: "1" }, async (page) => {
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("radio", { name: "fl oz" }).click();
  await page.getByRole("tab", { name: "Today" }).click();
  await page.getByRole("button", { name: "Add 16 fl oz" }).click({ clickCount: 3 });
  await page
    .getByRole("img", { name: /^Water.*goal reached/ })
    .evaluate((summary) => summary.scrollIntoView());
});
