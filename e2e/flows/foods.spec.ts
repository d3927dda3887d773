import { expect } from "@playwright/test";
import { fillFields, pressButton, searchFoods } from "../support/actions";
import { openFoodsTab } from "../support/navigation";
import { answerPermissionPrompt, openPreview, restartApp, scanBarcode } from "../support/preview";
import { test } from "../support/test";

test("scans a food that was created from its barcode, after a restart", async ({ page }) => {
  await openPreview(page, { demo: "empty" });
  await pressButton(page, "Scan barcode");
  await answerPermissionPrompt(page, "Allow");
  await scanBarcode(page, "4006381333931");
  await pressButton(page, "Create custom food");
  await fillFields(page, { Name: "Oat bar", "Serving size": "40", Calories: "160" });
  await pressButton(page, "Save food");
  await pressButton(page, "Log 160 kcal");
  await expect(page.getByRole("button", { name: /^Oat bar/ })).toBeVisible();

  await restartApp(page);
  await pressButton(page, "Scan barcode");
  await scanBarcode(page, "4006381333931");

  await expect(page.getByRole("heading", { name: "Oat bar" })).toBeVisible();
});

test("shows the calorie warning without scrolling", async ({ page }) => {
  await openPreview(page, { demo: "empty" });
  await pressButton(page, "Add food");
  await pressButton(page, "Custom food");

  await fillFields(page, { Calories: "1200", Protein: "24", Carbs: "3", Fat: "1" });

  await expect(page.getByText(/about 117 kcal/)).toBeInViewport({ ratio: 1 });
});

test("creates a recipe and logs one serving", async ({ page }) => {
  await openPreview(page, { demo: "empty" });
  await openFoodsTab(page, "Recipes");
  await pressButton(page, "New recipe");
  await fillFields(page, { Name: "Egg fried rice", "Number of servings": "2" });
  await pressButton(page, "Add ingredients");
  await searchFoods(page, "300 g rice, 2 eggs");
  await pressButton(page, "Add 2 foods");
  await pressButton(page, "Done");
  await pressButton(page, "Save recipe");

  await pressButton(page, /^Egg fried rice/);
  await pressButton(page, /^Log \d+ kcal/);

  await expect(page.getByRole("button", { name: /^Egg fried rice, 1 serving/ })).toBeVisible();
});

test("deletes a custom food with a swipe", async ({ page }) => {
  await openPreview(page, { demo: "1" });
  await openFoodsTab(page, "Foods");
  const row = page.getByRole("button", { name: /^Seeded sourdough/ });
  const { y } = await row.boundingBox();

  await page.mouse.move(300, y + 20);
  await page.mouse.down();
  await page.mouse.move(100, y + 20, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByText("Deleted Seeded sourdough")).toBeVisible();
  await expect(row).toHaveCount(0);
});
