import { expect } from "@playwright/test";
import { pressButton, pressFirstButton } from "../support/actions";
import { openPreview, restartApp } from "../support/preview";
import { test } from "../support/test";

test("logs a template at 1.5×, which starts a streak that survives a restart", async ({ page }) => {
  await openPreview(page, { demo: "empty" });
  await pressButton(page, "Add food");
  await page.getByRole("searchbox").fill("japanese curry");
  await pressButton(page, /^Japanese chicken curry,/);
  await pressButton(page, "Larger portion");
  await pressButton(page, "Larger portion");
  await expect(page.getByText("1.5×")).toBeVisible();
  await pressButton(page, /^Log [\d,]+ kcal/);
  await expect(page.getByRole("button", { name: "Streak, 1 day" })).toBeVisible();

  await restartApp(page);

  await expect(page.getByText(/^Japanese chicken curry · [\d,]+ kcal$/)).toBeVisible();
  await expect(page.getByRole("button", { name: "Streak, 1 day" })).toBeVisible();
});

test("logs a suggestion and undoes it", async ({ page }) => {
  await openPreview(page, { demo: "empty" });
  await pressButton(page, /^What should I eat/);
  const wholeGoal = page.getByRole("group", { name: /^2,259 kcal, Protein 128 g/ });
  await expect(wholeGoal).toBeVisible();

  await pressFirstButton(page, /^Log /);
  await expect(wholeGoal).toBeHidden();
  await pressButton(page, "Undo");

  await expect(wholeGoal).toBeVisible();
});
