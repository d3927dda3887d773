import { chooseOption, pickFile, pressFirstButton } from "../support/actions";
import { defineScreenshot, waitUntilIdle } from "../support/defineScreenshot";
import { openSetting, openTab } from "../support/navigation";

const BACKUP_PATH = "test/fixtures/version1/backup.json";

const openData = (page) => openSetting(page, "Your data");

async function chooseBackup(page, path) {
  await openData(page);
  await pressFirstButton(page, /^Restore from a backup/);
  await pickFile(page, "Choose a backup file", path);
}

defineScreenshot("data", { demo: "1" }, openData);

defineScreenshot(
  "data-sharing-unavailable",
  { demo: "empty", sharing: "unavailable" },
  async (page) => {
    await openData(page);
    await pressFirstButton(page, "Export backup");
    await page.getByRole("alert").waitFor();
  },
);

defineScreenshot("data-damaged", { demo: "empty", reads: "corrupt" }, async (page) => {
  await openData(page);
  await pressFirstButton(page, "Export backup");
  await page.getByRole("button", { name: "Share diary file" }).waitFor();
});

defineScreenshot("data-delete", { demo: "empty" }, async (page) => {
  await openData(page);
  await pressFirstButton(page, "Delete all data");
  const field = page.getByLabel("Type DELETE to confirm");
  // Focus before the sheet stops moving scrolls the page in a browser.
  await field.waitFor();
  await waitUntilIdle(page);
  await field.fill("DELETE");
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
  await pressFirstButton(page, "Restore this backup");
  await page.getByText("Your backup is restored").waitFor();
  await page.getByText("Your backup is restored").waitFor({ state: "hidden" });
  // The backup selects the dark theme, which would override each variant's color scheme.
  await openTab(page, "Settings");
  await chooseOption(page, "Auto");
  await openData(page);
  await pressFirstButton(page, /^Restore from a backup/);
  await page.getByText("Go back to a safety copy").waitFor();
});

defineScreenshot("restore-preview-counts", { demo: "1", textScale: "2" }, async (page) => {
  await chooseBackup(page, BACKUP_PATH);
  await page
    .getByText("This phone", { exact: true })
    .evaluate((heading) => heading.scrollIntoView());
});
