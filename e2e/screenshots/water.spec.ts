import type { Page } from "@playwright/test";
import { pressButton, pressFirstButton } from "../support/actions";
import { defineScreenshot, waitUntilIdle } from "../support/defineScreenshot";
import { openTab } from "../support/navigation";

async function openWaterSheet(page: Page) {
  await pressButton(page, "Custom amount and water log");
  await page.getByRole("dialog").waitFor();
}

defineScreenshot("water-sheet", { demo: "1" }, openWaterSheet);

defineScreenshot("water-sheet-empty-invalid", { demo: "empty" }, async (page) => {
  await openWaterSheet(page);
  await pressButton(page, "Add water");
  await page.getByText("Enter a whole number").waitFor();
});

defineScreenshot("water-undo", { demo: "1" }, async (page) => {
  await openWaterSheet(page);
  await pressFirstButton(page, /^Remove/);
  await page.getByRole("button", { name: "Undo" }).waitFor();
});

defineScreenshot("water-goal", { demo: "1" }, async (page) => {
  await openWaterSheet(page);
  await pressButton(page, /^Daily goal/);
  await page.getByRole("button", { name: "Save goal" }).waitFor();
});

defineScreenshot("water-goal-reached-fl-oz", { demo: "1" }, async (page) => {
  await openTab(page, "Settings");
  await page.getByRole("radio", { name: "fl oz" }).click();
  await openTab(page, "Today");
  await page.getByRole("button", { name: "Add 16 fl oz" }).click({ clickCount: 3 });
  await page
    .getByRole("img", { name: /^Water.*goal reached/ })
    .evaluate((summary) => summary.scrollIntoView());
});

defineScreenshot("water-undo-full-sheet", { demo: "1" }, async (page) => {
  await page.getByRole("button", { name: "Add 250 ml of water" }).click({ clickCount: 16 });
  await openWaterSheet(page);
  // A click during the opening animation makes the browser scroll the sheet's container.
  await waitUntilIdle(page);
  await pressFirstButton(page, /^Remove/);
  await page.getByRole("button", { name: "Undo" }).waitFor();
});
