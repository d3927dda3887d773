import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { zipSync } from "fflate";
import { pressButton } from "../support/actions";
import { chooseImportFile, openImportScreen } from "../support/importScreen";
import { openPreview, restartApp } from "../support/preview";
import { test } from "../support/test";

const LOSE_IT_FILES = ["loseit-food-logs.csv", "loseit-weights.csv", "loseit-exercise-logs.csv"];
const LOSE_IT_ZIP = zipSync(
  Object.fromEntries(
    LOSE_IT_FILES.map((name) => [name, readFileSync(`test/fixtures/import/${name}`)]),
  ),
);

test("imports a Lose It zip, and undoes the import after a restart", async ({ page }) => {
  await openPreview(page, { demo: "empty" });
  await openImportScreen(page);
  await chooseImportFile(page, "loseit-export.zip", LOSE_IT_ZIP);
  await page.getByRole("radio", { name: "Pounds" }).click();
  await pressButton(page, "Continue");
  await pressButton(page, "Add to diary");
  await expect(page.getByText("Added 2 entries and 2 weights")).toBeVisible();
  await pressButton(page, "See your diary");
  await expect(page.getByText("Pizza, Pepperoni")).toBeVisible();

  await restartApp(page);
  await openImportScreen(page);
  await pressButton(page, "Undo import of loseit-export.zip");
  await pressButton(page, "Undo import");
  await expect(page.getByText("Import undone")).toBeVisible();
  await expect(page.getByText("Past imports")).toBeHidden();
});
