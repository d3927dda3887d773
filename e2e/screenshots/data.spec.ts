import { defineScreenshot } from "../support/defineScreenshot";

const BACKUP_PATH = "test/fixtures/version1/backup.json";
const press = (page, name) => page.getByRole("button", { name }).first().click();

async function openData(page) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await press(page, /^Your data/);
}

async function chooseBackup(page, path) {
  await openData(page);
  await press(page, /^Restore from a backup/);
  const fileChooser = page.waitForEvent("filechooser");
  await press(page, "Choose a backup file");
  await (await fileChooser).setFiles(path);
}

defineScreenshot("data", { demo: "1" }, openData);

defineScreenshot(
  "data-sharing-unavailable",
  { demo: "empty", sharing: "unavailable" },
  async (page) => {
    await openData(page);
    await press(page, "Export backup");
    await page.getByRole("alert").waitFor();
  },
);

defineScreenshot("data-delete", { demo: "empty" }, async (page) => {
  await openData(page);
  await press(page, "Delete all data");
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
});

defineScreenshot("restore-refused", { demo: "empty" }, async (page) => {
  await chooseBackup(page, "package.json");
  await page.getByText("Nothing was changed").waitFor();
});

defineScreenshot("restore-preview", { demo: "1" }, async (page) => {
  await chooseBackup(page, BACKUP_PATH);
  await page.getByText("This backup is complete").waitFor();
});

defineScreenshot("restore-safety-copy", { demo: "empty" }, async (page) => {
  await chooseBackup(page, BACKUP_PATH);
  await press(page, "Restore this backup");
  await openData(page);
  await press(page, /^Restore from a backup/);
  await page.getByText("Go back to a safety copy").waitFor();
});
