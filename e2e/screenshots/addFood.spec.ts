import type { Page } from "@playwright/test";
import { pressButton, pressFirstButton, searchFoods } from "../support/actions";
import { defineScreenshot } from "../support/defineScreenshot";
import { openAddFoodSegment } from "../support/navigation";
import { setPreviewOptions } from "../support/preview";

const MEAL_LINE = "2 eggs, 1 toast and 250 ml milk";

async function openSearch(page: Page, text: string) {
  await pressButton(page, "Add food");
  await searchFoods(page, text);
}

defineScreenshot("add-food-first-use", { demo: "empty" }, async (page) => {
  await pressButton(page, "Add food");
  await page.getByText("A whole meal in one line").waitFor();
});

defineScreenshot("add-food-recent", { demo: "1" }, async (page) => {
  await pressButton(page, "Add food");
  await page.getByText("Usual for lunch").waitFor();
});

defineScreenshot("add-food-loading", { demo: "1" }, async (page) => {
  await setPreviewOptions(page, { reads: "slow" });
  await pressButton(page, "Add food");
  await page.getByRole("button", { name: "Quick add" }).waitFor();
});

defineScreenshot("add-food-error", { demo: "1" }, async (page) => {
  await pressButton(page, "Add food");
  await page.getByText("Usual for lunch").waitFor();
  await setPreviewOptions(page, { reads: "fail" });
  await page.getByLabel("Search foods").fill("egg");
  await page.getByRole("button", { name: "Try again" }).waitFor();
});

defineScreenshot("add-food-saved", { demo: "1" }, async (page) => {
  await openAddFoodSegment(page, "Saved");
  await page.getByText("My foods").waitFor();
});

defineScreenshot("add-food-saved-empty", { demo: "empty" }, async (page) => {
  await openAddFoodSegment(page, "Saved");
  await page.getByText("Nothing saved yet").waitFor();
});

defineScreenshot("add-food-results", { demo: "empty" }, async (page) => {
  await openSearch(page, "150g chicken br");
  await pressButton(page, "Add Chicken breast, cooked");
  await page.getByRole("button", { name: "Undo" }).waitFor();
});

defineScreenshot("add-food-results-with-templates", { demo: "1" }, async (page) => {
  await openSearch(page, "egg");
  await page.getByText("Template").first().waitFor();
});

defineScreenshot("add-food-missing-unit", { demo: "empty" }, async (page) => {
  await openSearch(page, "2 slices chicken");
  await page.getByText("size for this food").first().waitFor();
});

defineScreenshot("add-food-no-matches", { demo: "empty" }, async (page) => {
  await openSearch(page, "zzyzx");
  await page.getByText("No matches").waitFor();
});

defineScreenshot("add-food-catalog-opening", { demo: "empty", catalog: "slow" }, async (page) => {
  await openSearch(page, "oats");
  await page.getByText("Getting the food database ready").waitFor();
});

defineScreenshot("add-food-no-catalog", { demo: "empty", catalog: "unavailable" }, async (page) => {
  await openSearch(page, "oats");
  await page.getByText("Food database unavailable").waitFor();
});

defineScreenshot("add-food-meal", { demo: "empty" }, async (page) => {
  await openSearch(page, MEAL_LINE);
  await page.getByRole("button", { name: "Log all 3" }).waitFor();
});

defineScreenshot("add-food-meal-full-disk", { demo: "empty" }, async (page) => {
  await openSearch(page, MEAL_LINE);
  await setPreviewOptions(page, { writes: "full" });
  await pressButton(page, "Log all 3");
  await page.getByText(/storage is full/).waitFor();
});

defineScreenshot("add-food-meal-unmatched", { demo: "empty" }, async (page) => {
  await openSearch(page, "2 eggs, 1 zzyzx, 3 cans banana, 1 apple and 120 kcal");
  await pressFirstButton(page, /^Remove Apple/);
  await page.getByRole("button", { name: "Log 3 of 4" }).waitFor();
});

defineScreenshot("add-food-meal-swap", { demo: "empty" }, async (page) => {
  await openSearch(page, MEAL_LINE);
  await pressFirstButton(page, /^Swap Milk/);
  await page.getByRole("dialog").getByText("250 ml").first().waitFor();
});

defineScreenshot("add-food-meal-amount", { demo: "empty" }, async (page) => {
  await openSearch(page, MEAL_LINE);
  await pressFirstButton(page, /^Egg, /);
  await page.getByRole("button", { name: "Use this amount" }).waitFor();
});

defineScreenshot("add-food-quick-row", { demo: "empty" }, async (page) => {
  await openSearch(page, "450 cal 30g protein 12g fat");
  await page.getByText("Tap the row").waitFor();
});

defineScreenshot("add-food-quick-form", { demo: "empty" }, async (page) => {
  await pressButton(page, "Add food");
  await pressButton(page, "Quick add");
  await page.getByRole("textbox", { name: "Calories" }).fill("450");
  await page.getByRole("textbox", { name: "Fat" }).fill("lots");
  await pressButton(page, "Add");
  await page.getByText("Enter a number from").waitFor();
});
