import { expect } from "@playwright/test";
import { pressButton } from "../support/actions";
import { openTab } from "../support/navigation";
import {
  answerPermissionPrompt,
  listPendingNotifications,
  openPreview,
  restartApp,
  tapNotification,
} from "../support/preview";
import { enterBody, turnOnReminders } from "../support/settingsSteps";
import { test } from "../support/test";

test("keeps the goals from onboarding after a restart", async ({ page }) => {
  await openPreview(page, { reset: "1" });
  await pressButton(page, "Continue");
  await enterBody(page);
  await pressButton(page, "Continue");
  await pressButton(page, "Save and start");
  await page.getByRole("tab", { name: "Today" }).waitFor();

  await restartApp(page);

  await openTab(page, "Settings");
  await expect(page.getByRole("group", { name: /^2,259 kcal, Protein 128 g/ })).toBeVisible();
});

test("clears the form's errors as the fields are corrected", async ({ page }) => {
  await openPreview(page, { reset: "1" });
  await pressButton(page, "Continue");
  await page.getByText("About you").waitFor();
  await pressButton(page, "Continue");
  await page.getByText("Check the marked fields").waitFor();

  await enterBody(page);

  await expect(page.getByRole("alert")).toHaveCount(0);
  await expect(page.getByText("Check the marked fields")).toBeHidden();
});

test("cancels today's reminders when the water goal is reached", async ({ page }) => {
  const getPendingCount = async () => (await listPendingNotifications(page)).length;
  await openPreview(page, { demo: "empty" });
  await turnOnReminders(page);
  await answerPermissionPrompt(page, "Allow");
  await expect(page.getByText("Next reminder today at 13:00")).toBeVisible();
  await expect.poll(getPendingCount).toBe(60);
  const [firstReminder] = await listPendingNotifications(page);

  await tapNotification(page);
  await page.getByRole("button", { name: "Add 500 ml" }).click({ clickCount: 4 });

  await expect(page.getByRole("img", { name: "Water, 2,000 of 2,000 ml" })).toBeVisible();
  await expect.poll(() => listPendingNotifications(page)).not.toContainEqual(firstReminder);
});
