import { pressButton } from "../support/actions";
import { defineScreenshot } from "../support/defineScreenshot";
import { openSetting, openTab } from "../support/navigation";
import {
  answerPermissionPrompt,
  pickDateTime,
  resumeApp,
  setPreviewOptions,
} from "../support/preview";
import { turnOnReminders } from "../support/settingsSteps";

defineScreenshot("settings", { demo: "1" }, (page) => openTab(page, "Settings"));

defineScreenshot("settings-end", { demo: "1" }, async (page) => {
  await openTab(page, "Settings");
  await page.getByText("About Gramleaf").scrollIntoViewIfNeeded();
});

defineScreenshot("settings-goals", { demo: "1" }, async (page) => {
  await openSetting(page, "Daily goals");
  await page.getByText("Recalculate").waitFor();
});

defineScreenshot("settings-goals-discard", { demo: "1" }, async (page) => {
  await openSetting(page, "Daily goals");
  await page.getByRole("textbox", { name: "Protein" }).fill("1500");
  await pressButton(page, "Save goals");
  await pressButton(page, "Back");
  await page.getByText("Discard your changes?").waitFor();
});

defineScreenshot("settings-profile", { demo: "1", units: "us" }, async (page) => {
  await openSetting(page, "Profile");
  await page.getByText("Save profile").waitFor();
});

defineScreenshot("settings-profile-incomplete", { reset: "1" }, async (page) => {
  await pressButton(page, "Skip");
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

defineScreenshot("settings-reminders-refused-once", { demo: "empty" }, async (page) => {
  await turnOnReminders(page);
  await answerPermissionPrompt(page, "Don’t allow");
  await page.getByText("Notifications are turned off").waitFor();
});

defineScreenshot(
  "settings-reminders-denied-invalid",
  { demo: "empty", notifications: "blocked" },
  async (page) => {
    await turnOnReminders(page);
    await pressButton(page, /^End/);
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

defineScreenshot("settings-goals-recalculated", { demo: "1" }, async (page) => {
  await openSetting(page, "Daily goals");
  await pressButton(page, /^Recalculate/);
  await page.getByText("Save to use these goals").waitFor();
});
