import type { Page } from "@playwright/test";
import { strToU8, zipSync } from "fflate";
import { shiftDay } from "../../src/domain/dates";
import { pressButton } from "../support/actions";
import { defineScreenshot } from "../support/defineScreenshot";
import { chooseImportFile, openImportScreen } from "../support/importScreen";
import { setPreviewOptions } from "../support/preview";

const FILE_NAME = "cronometer-export-2025-01-01-to-2027-01-06.zip";
const MEAL_ROWS = [
  "Breakfast,Greek yogurt with honey,200 g,218,20.4",
  'Lunch,"Burrito bowl with grilled chicken, black beans, brown rice and guacamole",1 bowl,845,52',
  "Dinner,Salmon and quinoa,1 plate,610,42",
];
const INVALID_ROWS = [
  "2026-02-30,Lunch,Rice,1 cup,205,4.3",
  "2026-03-02,Lunch,Rice,1 cup,,",
  "2026-03-03,Lunch,Rice,1 cup,#VALUE!,4.3",
  "2027-06-01,Dinner,Birthday cake,1 slice,420,4",
];
const DAYS = Array.from({ length: 420 }, (_, index) => shiftDay("2027-01-06", -index));
const FOOD_ROWS = DAYS.flatMap((day) => MEAL_ROWS.map((row) => `${day},${row}`));
const WEIGHT_ROWS = DAYS.map((day, index) => `${day},${(79.4 + index / 100).toFixed(1)}`);

const createCsv = (...rows: string[]) => strToU8(`${rows.join("\n")}\n`);
const EXPORT_ZIP = zipSync({
  "servings.csv": createCsv(
    "Day,Group,Food Name,Amount,Energy (kcal),Protein (g)",
    ...FOOD_ROWS,
    ...INVALID_ROWS,
  ),
  "weights.csv": createCsv("Date,Weight (kg)", ...WEIGHT_ROWS),
});
const AMBIGUOUS_ZIP = zipSync({
  "food-logs.csv": createCsv("Date,Name,Calories", '03/04/2026,Pizza,"1,250"'),
  "weights.csv": createCsv("Date,Weight", "03/04/2026,142.6"),
});

async function openFilePreview(page: Page) {
  await openImportScreen(page);
  await chooseImportFile(page, FILE_NAME, EXPORT_ZIP);
  await page.getByText("Most recent").waitFor();
}

async function completeImport(page: Page) {
  await openFilePreview(page);
  await pressButton(page, "Add to diary");
  await page.getByText(/^Added/).waitFor();
}

async function openPastImports(page: Page) {
  await completeImport(page);
  await pressButton(page, "Back to imports");
  await page.getByRole("button", { name: "Undo import of" }).scrollIntoViewIfNeeded();
}

async function openQuestions(page: Page) {
  await openImportScreen(page);
  await chooseImportFile(page, "loseit-export.zip", AMBIGUOUS_ZIP);
  await page.getByRole("radio", { name: "Month first" }).click();
}

defineScreenshot("import-intro", { demo: "empty" }, openImportScreen);

defineScreenshot("import-guide", { demo: "empty" }, async (page) => {
  await openImportScreen(page);
  await pressButton(page, /^Cronometer/);
  await page.getByText("Export from Cronometer").waitFor();
});

defineScreenshot("import-reading", { demo: "empty" }, async (page) => {
  await openImportScreen(page);
  await setPreviewOptions(page, { reads: "slow" });
  await chooseImportFile(page, FILE_NAME, EXPORT_ZIP);
  await page.getByText("Reading your file").waitFor();
});

defineScreenshot("import-questions", { demo: "empty" }, openQuestions);

defineScreenshot("import-preview-after-questions", { demo: "empty", units: "us" }, async (page) => {
  await openQuestions(page);
  await page.getByRole("radio", { name: "marks thousands" }).click();
  await page.getByRole("radio", { name: "Pounds" }).click();
  await pressButton(page, "Continue");
  await page.getByText("Change my answers").waitFor();
});

defineScreenshot("import-preview", { demo: "1" }, openFilePreview);

defineScreenshot("import-nothing-new", { demo: "empty" }, async (page) => {
  await openPastImports(page);
  await chooseImportFile(page, FILE_NAME, EXPORT_ZIP);
  await page.getByText("Nothing new to add").waitFor();
});

defineScreenshot("import-saving", { demo: "empty" }, async (page) => {
  await openFilePreview(page);
  await setPreviewOptions(page, { reads: "slow" });
  await pressButton(page, "Add to diary");
  await page.getByText("Adding to your diary").waitFor();
});

defineScreenshot("import-save-error", { demo: "empty" }, async (page) => {
  await openFilePreview(page);
  await setPreviewOptions(page, { writes: "full" });
  await pressButton(page, "Add to diary");
  await page.getByText("storage is full").waitFor();
});

defineScreenshot("import-done", { demo: "empty" }, completeImport);

defineScreenshot("import-refused", { demo: "empty" }, async (page) => {
  await openImportScreen(page);
  await chooseImportFile(page, "export.xlsx", zipSync({ "xl/workbook.xml": createCsv() }));
  await page.getByText("spreadsheet workbook").waitFor();
});

defineScreenshot("import-past-imports", { demo: "empty" }, openPastImports);

defineScreenshot("import-undo", { demo: "empty" }, async (page) => {
  await openPastImports(page);
  await pressButton(page, /^Undo import of/);
  await page.getByText("Undo this import?").waitFor();
});
