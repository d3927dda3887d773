import { expect, type Page } from "@playwright/test";
import { chooseOption, getButton, pressButton } from "../support/actions";
import { openPreview, restartApp } from "../support/preview";
import { enterBody } from "../support/settingsSteps";
import { test } from "../support/test";

async function finishOnboarding(page: Page) {
  await chooseOption(page, /^Lose weight/);
  await pressButton(page, "Continue");
  await enterBody(page);
  await pressButton(page, "Continue");
  await pressButton(page, "Save and start");
}

async function openAddFood(page: Page) {
  await pressButton(page, "Add food");
  await expect(page.getByLabel("Search foods")).toBeFocused();
}

test("logs 50 g of oats after onboarding, and keeps them after a restart", async ({ page }) => {
  await openPreview(page);
  await finishOnboarding(page);
  await expect(getButton(page, /^0 of 2,259 kcal/)).toBeVisible();

  await openAddFood(page);
  await page.keyboard.type("oats");
  await pressButton(page, /^Oats, dry, /);
  await page.getByRole("textbox", { name: "Quantity" }).fill("50");
  await chooseOption(page, "g");
  await chooseOption(page, "Breakfast");
  await pressButton(page, "Log 190 kcal");
  await expect(getButton(page, /^190 of 2,259 kcal/)).toBeVisible();

  await restartApp(page);
  await expect(getButton(page, /^190 of 2,259 kcal/)).toBeVisible();
  await expect(getButton(page, /^Oats, dry, 50 g, 190 kcal/)).toBeVisible();
});

test("typing after a tap on + starts the next search", async ({ page }) => {
  await openPreview(page, { demo: "empty" });
  await openAddFood(page);
  await page.getByLabel("Search foods").fill("2 eggs");
  await pressButton(page, "Add Egg");
  await expect(page.getByText("1 added · 143 kcal")).toBeVisible();

  await page.keyboard.type("banana");

  await expect(page.getByLabel("Search foods")).toHaveValue("banana");
});

test("a double tap on + logs once", async ({ page }) => {
  await openPreview(page, { demo: "empty" });
  await openAddFood(page);
  await page.getByLabel("Search foods").fill("2 eggs");

  await getButton(page, "Add Egg").dblclick();

  await pressButton(page, "Done");
  await expect(getButton(page, /^143 of 2,259 kcal/)).toBeVisible();
});

test("a new search starts at the top of the list", async ({ page }) => {
  await openPreview(page, { demo: "empty" });
  await openAddFood(page);
  await page.getByLabel("Search foods").fill("chicken");
  const firstResult = getButton(page, "Add Chicken breast, cooked");
  await firstResult.hover();
  await page.mouse.wheel(0, 1500);
  await expect(firstResult).not.toBeInViewport();

  await page.getByLabel("Search foods").fill("egg");

  await expect(getButton(page, "Add Egg")).toBeInViewport();
});

test("logs a meal typed in one line", async ({ page }) => {
  await openPreview(page, { demo: "empty" });
  await openAddFood(page);
  await page.getByLabel("Search foods").fill("150g chicken breast and 200g rice");

  await pressButton(page, "Log all 2");

  await expect(getButton(page, /^508 of 2,259 kcal/)).toBeVisible();
});
