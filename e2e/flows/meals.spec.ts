import { expect } from "@playwright/test";
import { openPreview, restartApp } from "../support/preview";
import { test } from "../support/test";

test("logs a template at 1.5×, which starts a streak that survives a restart", async ({ page }) => {
  await openPreview(page, { demo: "empty" });
  await page.getByRole("button", { name: "Add food", exact: true }).click();
  await page.getByRole("searchbox").fill("japanese curry");
  await page.getByRole("button", { name: /^Japanese chicken curry,/ }).click();
  await page.getByRole("button", { name: "Larger portion" }).click();
  await page.getByRole("button", { name: "Larger portion" }).click();
  await expect(page.getByText("1.5×")).toBeVisible();
  await page.getByRole("button", { name: /^Log [\d,]+ kcal/ }).click();
  await expect(page.getByRole("button", { name: "Streak, 1 day" })).toBeVisible();

  await restartApp(page);

  await expect(page.getByText(/^Japanese chicken curry · [\d,]+ kcal$/)).toBeVisible();
  await expect(page.getByRole("button", { name: "Streak, 1 day" })).toBeVisible();
});

test("logs a suggestion and undoes it", async ({ page }) => {
  await openPreview(page, { demo: "empty" });
  await page.getByRole("button", { name: /^What should I eat/ }).click();
  const wholeGoal = page.getByRole("group", { name: /^2,259 kcal, Protein 128 g/ });
  await expect(wholeGoal).toBeVisible();

  await page.getByRole("button", { name: /^Log / }).first().click();
  await expect(wholeGoal).toBeHidden();
  await page.getByRole("button", { name: "Undo" }).click();

  await expect(wholeGoal).toBeVisible();
});
