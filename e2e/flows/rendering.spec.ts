// These run in the preview because it has React Compiler on, as the phone does. Jest has it off.
import { expect, type Page } from "@playwright/test";
import { getButton, pressButton, searchFoods } from "../support/actions";
import { openPreview, setPreviewOptions } from "../support/preview";
import { installRenderRecorder, recordRenders, type Render } from "../support/renderRecorder";
import { test } from "../support/test";

const listNames = (renders: Render[]) => [...new Set(renders.map(({ name }) => name))];

function listNamesOutside(renders: Render[], ...parentNames: string[]) {
  return listNames(renders.filter(({ path }) => !path.some((name) => parentNames.includes(name))));
}

async function openSearch(page: Page, text: string, loadedButtonName: RegExp) {
  await pressButton(page, "Add food");
  await searchFoods(page, text);
  await getButton(page, loadedButtonName).first().waitFor();
}

test.beforeEach(async ({ page }) => {
  await installRenderRecorder(page);
  await openPreview(page, { demo: "1" });
  await getButton(page, /^Streak/).waitFor();
});

test("a water tap renders only the water card and the reminder sync", async ({ page }) => {
  const renders = await recordRenders(page, async () => {
    await pressButton(page, "Add 250 ml of water");
    await page.getByLabel(/^Water, 1,500 /).waitFor();
  });

  expect(listNames(renders)).toContain("WaterSummary");
  expect(listNamesOutside(renders, "WaterCard", "ReminderSync")).toEqual([]);
});

test("a search keystroke renders only the search field and its results", async ({ page }) => {
  await openSearch(page, "pea", /^Add Pea/);

  const renders = await recordRenders(page, async () => {
    await page.keyboard.press("r");
    await getButton(page, /^Add Pear/)
      .first()
      .waitFor();
  });

  expect(listNames(renders)).toContain("NutritionRow");
  expect(listNamesOutside(renders, "FoodFinder")).toEqual([]);
});

const LISTS = [
  { listName: "the recent foods", text: "", loadedButtonName: /^Add Banana/ },
  { listName: "search results", text: "pea", loadedButtonName: /^Add Pea/ },
  { listName: "a typed meal", text: "2 eggs, 1 pea", loadedButtonName: /^Log all/ },
];

for (const { listName, text, loadedButtonName } of LISTS) {
  test(`a keystroke renders no row of ${listName} while its search is pending`, async ({
    page,
  }) => {
    await openSearch(page, text, loadedButtonName);
    await setPreviewOptions(page, { reads: "slow" });

    const renders = await recordRenders(page, () => page.keyboard.press("r"));

    expect(listNames(renders)).toContain("SearchField");
    expect(listNames(renders)).not.toContain("NutritionRow");
  });
}
