import type { Page } from "@playwright/test";
import { fillFields, pressButton, searchFoods } from "../support/actions";
import { defineScreenshot } from "../support/defineScreenshot";
import { openFoodsTab } from "../support/navigation";
import { scanBarcode, setPreviewOptions } from "../support/preview";

for (const segment of ["Foods", "Meals", "Favorites"]) {
  defineScreenshot(`foods-tab-${segment.toLowerCase()}`, { demo: "1" }, (page) =>
    openFoodsTab(page, segment),
  );
}

for (const segment of ["Foods", "Meals", "Recipes", "Favorites"]) {
  defineScreenshot(`foods-tab-${segment.toLowerCase()}-empty`, { demo: "empty" }, (page) =>
    openFoodsTab(page, segment),
  );
}

for (const reads of ["slow", "fail"] as const) {
  defineScreenshot(`foods-tab-reads-${reads}`, { demo: "empty" }, async (page) => {
    await setPreviewOptions(page, { reads });
    await openFoodsTab(page, "Foods");
  });
}

defineScreenshot("foods-tab-no-match", { demo: "1" }, async (page) => {
  await openFoodsTab(page, "Foods");
  await page.getByRole("searchbox").fill("Flapjack");
});

defineScreenshot("foods-tab-menu", { demo: "1" }, async (page) => {
  await openFoodsTab(page, "Foods");
  await pressButton(page, "Options for Seeded sourdough");
  await page.getByRole("dialog").waitFor();
});

async function openNewFood(page: Page) {
  await openFoodsTab(page, "Foods");
  await pressButton(page, "New food");
}

defineScreenshot("food-editor-new", { demo: "empty" }, openNewFood);

defineScreenshot("food-editor-invalid", { demo: "empty" }, async (page) => {
  await openNewFood(page);
  await fillFields(page, { Barcode: "123", Protein: "x" });
  await pressButton(page, "Save food");
  await page.getByText("Enter a name").waitFor();
});

defineScreenshot("food-editor-warning", { demo: "empty" }, async (page) => {
  await openNewFood(page);
  await fillFields(page, { Name: "Granola", "Serving size": "50", "Serving name": "1 scoop" });
  await fillFields(page, { Calories: "320", Protein: "5", Carbs: "30", Fat: "8" });
  await pressButton(page, "Add fiber, sugars and more");
  await page.getByLabel("Sodium").focus();
});

defineScreenshot("food-editor-camera", { demo: "empty", camera: "granted" }, async (page) => {
  await openNewFood(page);
  await pressButton(page, "Scan the barcode");
  await page.getByText("Point the camera").waitFor();
});

defineScreenshot("food-editor-copy", { demo: "empty", camera: "granted" }, async (page) => {
  await pressButton(page, "Scan barcode");
  await scanBarcode(page, "016000275287");
  await pressButton(page, "Edit a copy");
  await page.getByText("Your copy replaces").waitFor();
});

async function openNewRecipe(page: Page) {
  await openFoodsTab(page, "Recipes");
  await pressButton(page, "New recipe");
}

async function addIngredients(page: Page) {
  await openNewRecipe(page);
  await fillFields(page, { Name: "Chicken fried rice", "Number of servings": "4" });
  await pressButton(page, "Add ingredients");
  await searchFoods(page, "600 g rice, 400 g chicken breast, 2 eggs");
  await pressButton(page, "Add 3 foods");
}

defineScreenshot("recipe-editor-new", { demo: "empty" }, openNewRecipe);

defineScreenshot("recipe-editor-picker", { demo: "empty" }, async (page) => {
  await addIngredients(page);
  await searchFoods(page, "2 tbsp oil");
  await page
    .getByRole("button", { name: /oil.*kcal/i })
    .first()
    .waitFor();
});

defineScreenshot("recipe-editor-typed-list", { demo: "empty" }, async (page) => {
  await openNewRecipe(page);
  await pressButton(page, "Add ingredients");
  await searchFoods(page, "600 g rice, 2 eggs, 1 zzyzx");
  await page.getByText("No match for").waitFor();
});

defineScreenshot("recipe-editor-filled", { demo: "empty" }, async (page) => {
  await addIngredients(page);
  await pressButton(page, "Done");
});

defineScreenshot("saved-meal-editor", { demo: "1" }, async (page) => {
  await openFoodsTab(page, "Meals");
  await pressButton(page, "Options for My usual breakfast");
  await pressButton(page, "Edit");
  await page.getByText("Whole meal").waitFor();
});

defineScreenshot("foods-tab-undo", { demo: "1" }, async (page) => {
  await openFoodsTab(page, "Foods");
  await pressButton(page, "Options for Seeded sourdough");
  await pressButton(page, /^Delete,/);
  await page.getByRole("button", { name: "Undo" }).waitFor();
});
