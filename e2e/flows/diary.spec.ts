import { expect } from "@playwright/test";
import { openPreview } from "../support/preview";
import { test } from "../support/test";

const getButton = (page, name) => page.getByRole("button", { name }).first();

test("a swipe deletes an entry, and Undo restores it", async ({ page }) => {
  await openPreview(page, { demo: "1" });
  const row = getButton(page, /^Oats, dry, 50 g/);
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();

  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(row).toBeHidden();
  await getButton(page, "Undo").click();

  await expect(row).toBeVisible();
});

test("an exported backup restores the diary after deleting all data", async ({ page }) => {
  await openPreview(page, { demo: "1" });
  const summary = await getButton(page, /Show day details/).getAttribute("aria-label");
  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, /^Your data/).click();
  const download = page.waitForEvent("download");
  await getButton(page, "Export backup").click();
  const backupPath = await (await download).path();

  await getButton(page, "Delete all data").click();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await getButton(page, "Delete everything").click();
  await page.getByRole("button", { name: "Restore from a backup", exact: true }).click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose a backup file").click();
  await (await fileChooser).setFiles(backupPath);
  await getButton(page, "Restore this backup").click();

  await expect(getButton(page, /Show day details/)).toHaveAttribute("aria-label", summary);
});
