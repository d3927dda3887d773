import { defineScreenshot } from "../support/defineScreenshot";
import { pickDateTime, resumeApp, setPreviewOptions } from "../support/preview";
import { openSetting, turnOnReminders } from "../support/settingsSteps";

defineScreenshot("settings", { demo: "1" }, (page) =>
  page.getByRole("tab", { name: "Settings" }).click(),
);

defineScreenshot("settings-end", { demo: "1" }, async (page) => {
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByText("About Gramleaf").scrollIntoViewIfNeeded();
});

defineScreenshot("settings-goals", { demo: "1" }, async (page) => {
  await openSetting(page, "Daily goals");
  await page.getByText("Recalculate").waitFor();
});

defineScreenshot("settings-goals-discard", { demo: "1" }, async (page) => {
  await openSetting(page, "Daily goals");
  await page.getByRole("textbox", { name: "Protein" }).fill("1500");
  await page.getByRole("button", { name: "Save goals" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByText("Discard your changes?").waitFor();
});

defineScreenshot("settings-profile", { demo: "1", units: "us" }, async (page) => {
  await openSetting(page, "Profile");
  await page.getByText("Save profile").waitFor();
});

defineScreenshot("settings-profile-incomplete", { reset: "1" }, async (page) => {
  await page.getByRole("button", { name: "Skip" }).click();
  await openSetting(page, "Profile");
  await page.getByText("Save profile").waitFor();
});

defineScreenshot("settings-profile-loading", { demo: "empty" }, async (page) => {
  await setPreviewOptions(page, { reads: "slow" });
  await openSetting(page, "Profile");
});

defineScreenshot("settings-profile-error", { demo: "empty" }, async (page) => {
  await setPreviewOptions(page, { reads: "fail" });
  await openSetting(page, "Profile");
  await page.getByRole("button", { name: "Try again" }).waitFor();
});

defineScreenshot("settings-reminders-off", { demo: "empty" }, (page) =>
  openSetting(page, "Reminders"),
);

defineScreenshot(
  "settings-reminders",
  { demo: "empty", notifications: "granted", units: "us" },
  async (page) => {
    await turnOnReminders(page);
    await page.getByText("Next reminder").waitFor();
  },
);

defineScreenshot(
  "settings-reminders-denied-invalid",
  { demo: "empty", notifications: "blocked" },
  async (page) => {
    await turnOnReminders(page);
    await page.getByRole("button", { name: /^End/ }).click();
    await pickDateTime(page, "07:00");
    await page.getByText("The end can’t be before the start").waitFor();
  },
);

defineScreenshot(
  "settings-reminders-not-asked",
  { demo: "empty", notifications: "granted" },
  async (page) => {
    await turnOnReminders(page);
    await page.getByText("Next reminder").waitFor();
    await setPreviewOptions(page, { notifications: "undetermined" });
    await resumeApp(page);
    await page.getByRole("button", { name: "Allow notifications" }).waitFor();
  },
);

defineScreenshot("settings-about", { demo: "empty" }, (page) =>
  openSetting(page, "About Gramleaf"),
);

defineScreenshot("settings-about-photos", { demo: "empty" }, async (page) => {
  await openSetting(page, "About Gramleaf");
  await page.getByText("Photographs").evaluate((heading) => heading.scrollIntoView());
});
