import { expect } from "@playwright/test";
import { getButton, pickFile, pressButton } from "../support/actions";
import { openTab } from "../support/navigation";
import { openPreview } from "../support/preview";
import { test } from "../support/test";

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
  await expect(page.getByText("Edit entry")).toBeHidden();
  await pressButton(page, "Undo");

  await expect(row).toBeVisible();
});

test("an exported backup restores the diary after deleting all data", async ({ page }) => {
  await openPreview(page, { demo: "1" });
  const summary = await getButton(page, /Show day details/).getAttribute("aria-label");
  await openTab(page, "Settings");
  await pressButton(page, /^Your data/);
  const download = page.waitForEvent("download");
  await pressButton(page, "Export backup");
  const backupPath = await (await download).path();

  await pressButton(page, "Delete all data");
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await pressButton(page, "Delete everything");
  await pressButton(page, "Restore from a backup");
  await pickFile(page, "Choose a backup file", backupPath);
  await pressButton(page, "Restore this backup");

  await expect(getButton(page, /Show day details/)).toHaveAttribute("aria-label", summary);
});
