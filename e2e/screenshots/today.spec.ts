import { pressFirstButton, scrollDown } from "../support/actions";
import { defineScreenshot } from "../support/defineScreenshot";
import { setPreviewOptions } from "../support/preview";

const DEMO = { demo: "1" };
const waitForSheet = (page, name) => page.getByRole("dialog", { name }).waitFor();

defineScreenshot("today-filled", DEMO, (page) => page.getByText("kcal left").waitFor());

defineScreenshot("today-empty", { demo: "empty" }, (page) =>
  page.getByText("Nothing logged yet").waitFor(),
);

defineScreenshot("today-over", { demo: "over" }, (page) =>
  page.getByText("over", { exact: true }).waitFor(),
);

defineScreenshot("today-meals", DEMO, async (page) => {
  await page.getByText("kcal left").waitFor();
  await scrollDown(page, 2000);
  await page
    .getByText(/^Same as yesterday/)
    .first()
    .waitFor();
});

defineScreenshot("today-past-day", DEMO, async (page) => {
  await pressFirstButton(page, /^Tuesday, January 5/);
  await page.getByText("Tue, Jan 5").waitFor();
});

defineScreenshot("today-loading", { ...DEMO, reads: "slow" }, (page) =>
  page.getByLabel("Loading").first().waitFor(),
);

defineScreenshot("today-error", { ...DEMO, reads: "fail" }, (page) =>
  page.getByText("This couldn’t be loaded").first().waitFor(),
);

defineScreenshot("today-damaged", { ...DEMO, reads: "corrupt" }, (page) =>
  page.getByText("Your diary file is damaged").first().waitFor(),
);

defineScreenshot("today-calendar", DEMO, async (page) => {
  await pressFirstButton(page, "Today, open calendar");
  await waitForSheet(page, "Go to a day");
});

defineScreenshot("today-meal-menu", DEMO, async (page) => {
  await pressFirstButton(page, "Breakfast options");
  await waitForSheet(page, "Breakfast");
});

for (const [name, action, title] of [
  ["copy", "Copy to…", "Copy Breakfast to"],
  ["copy-day", "Copy the whole day to…", "Copy the whole day to"],
  ["save", "Save as a meal", "Save as a meal"],
]) {
  defineScreenshot(`today-meal-${name}`, DEMO, async (page) => {
    await pressFirstButton(page, "Breakfast options");
    await pressFirstButton(page, action);
    await waitForSheet(page, title);
  });
}

defineScreenshot("today-undo", DEMO, async (page) => {
  await pressFirstButton(page, "Breakfast options");
  await pressFirstButton(page, "Clear Breakfast");
  await page.getByRole("button", { name: "Undo" }).waitFor();
});

defineScreenshot("day-detail", DEMO, async (page) => {
  await pressFirstButton(page, /Show day details/);
  await page.getByText("Protein by meal").waitFor();
});

defineScreenshot("day-detail-empty", { demo: "empty" }, async (page) => {
  await pressFirstButton(page, /Show day details/);
  await page.getByText(/^Log a food to see/).waitFor();
});

defineScreenshot("day-detail-over", { demo: "over" }, async (page) => {
  await pressFirstButton(page, /Show day details/);
  await page.getByText("Protein by meal").waitFor();
});

defineScreenshot("entry-edit", DEMO, async (page) => {
  await pressFirstButton(page, /kcal, .* protein$/);
  await page.getByText("Edit entry").waitFor();
});

defineScreenshot("entry-edit-quick-add", { demo: "empty" }, async (page) => {
  await pressFirstButton(page, "Add food");
  await page.getByRole("searchbox").fill("burrito 450 kcal");
  await pressFirstButton(page, /^Add burrito/i);
  await pressFirstButton(page, "Done");
  await pressFirstButton(page, /^burrito/i);
  await page.getByRole("textbox", { name: "Protein" }).fill("30");
});

defineScreenshot("entry-edit-discard", DEMO, async (page) => {
  await pressFirstButton(page, /kcal, .* protein$/);
  await pressFirstButton(page, "Increase quantity");
  await pressFirstButton(page, "Back");
  await waitForSheet(page, "Discard your changes?");
});

async function openFood(page, query, name) {
  await pressFirstButton(page, "Add food");
  await page.getByRole("searchbox").fill(query);
  await pressFirstButton(page, name);
  await page.getByLabel("Quantity", { exact: true }).waitFor();
}

defineScreenshot("food-detail", DEMO, (page) => openFood(page, "oats", /^Oats, dry/));

defineScreenshot("food-detail-meal-sheet", { ...DEMO, textScale: "2" }, async (page) => {
  await openFood(page, "oats", /^Oats, dry/);
  await page.getByLabel("Quantity", { exact: true }).fill("1250");
  await page
    .getByRole("button", { name: /change meal or day$/ })
    .last()
    .click();
  await waitForSheet(page, "Meal and day");
});

defineScreenshot("food-detail-invalid", DEMO, async (page) => {
  await openFood(page, "cheerios", /^Cheerios/);
  await page.getByLabel("Quantity", { exact: true }).fill("9000");
});

defineScreenshot("food-detail-full-disk", DEMO, async (page) => {
  await openFood(page, "milk", /^Milk/);
  await setPreviewOptions(page, { writes: "full" });
  await pressFirstButton(page, /^Log \d/);
  await page.getByText(/storage is full/).waitFor();
});

defineScreenshot("recovery-crash", { ...DEMO, picker: "crash" }, async (page) => {
  await pressFirstButton(page, /^Oats, dry/);
  await pressFirstButton(page, "Date, Today");
  await page.getByText("Something went wrong").waitFor();
});

for (const userDatabase of ["corrupt", "newer"]) {
  defineScreenshot(`recovery-${userDatabase}`, { userDatabase }, (page) =>
    page.getByText("Share diary file").waitFor(),
  );
}
