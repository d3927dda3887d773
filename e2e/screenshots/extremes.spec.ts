import fs from "node:fs";
import { addDays, lightFormat } from "date-fns";
import { pickFile, pressFirstButton } from "../support/actions";
import { defineScreenshot } from "../support/defineScreenshot";
import { openTab } from "../support/navigation";

const BACKUP = JSON.parse(fs.readFileSync("test/fixtures/version1/backup.json", "utf8"));
const LONG_NAME =
  "Slow-roasted heritage tomato, caramelized onion and smoked mozzarella tart with a rosemary spelt crust".slice(
    0,
    100,
  );

/** Restores the fixture with `changes`, in kg and with the system's theme. */
async function restoreDiary(page, changes) {
  const flags = { ...BACKUP.flags, theme: "system", weightUnit: "kg" };
  const buffer = Buffer.from(JSON.stringify({ ...BACKUP, flags, ...changes }));
  await pressFirstButton(page, "Restore from a backup");
  await pickFile(page, "Choose a backup file", {
    name: "backup.json",
    mimeType: "application/json",
    buffer,
  });
  await pressFirstButton(page, "Restore this backup");
  await page.getByText("Your backup is restored").waitFor();
  await page.getByText("Your backup is restored").waitFor({ state: "hidden" });
}

for (const count of [2, 2000]) {
  defineScreenshot(`progress-${count}-weights`, {}, async (page) => {
    const weightLogs = Array.from({ length: count }, (_, age) => ({
      date: lightFormat(addDays(new Date(2027, 0, 8), -age), "yyyy-MM-dd"),
      kg: 80 + age / 200 + 3 * Math.sin(age / 120) + 0.6 * Math.sin(age * 7),
      importId: null,
    }));
    await restoreDiary(page, { weightLogs });
    await openTab(page, "Progress");
    await page.getByRole("radio", { name: "All time" }).click();
  });
}

const LONG_ENTRIES = BACKUP.entries.map((entry) => ({
  ...entry,
  name: LONG_NAME,
  brand: "The Countryside Bakery",
}));

defineScreenshot("today-long-names", {}, async (page) => {
  await restoreDiary(page, { entries: LONG_ENTRIES });
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 380);
});

defineScreenshot("entry-edit-long-name", {}, async (page) => {
  await restoreDiary(page, { entries: LONG_ENTRIES });
  await pressFirstButton(page, /^Slow-roasted/);
});
