import { pressButton } from "../support/actions";
import { defineScreenshot } from "../support/defineScreenshot";
import { enterBody } from "../support/settingsSteps";

defineScreenshot("onboarding-goal", { reset: "1" }, (page) =>
  page.getByText("What’s your goal?").waitFor(),
);

defineScreenshot("onboarding-body", { reset: "1" }, async (page) => {
  await pressButton(page, "Continue");
  await enterBody(page);
});

defineScreenshot("onboarding-body-errors", { reset: "1", units: "us" }, async (page) => {
  await pressButton(page, "Continue");
  await page.getByText("About you").waitFor();
  await pressButton(page, "Continue");
  await page.getByText("Choose how active you are").waitFor();
});

defineScreenshot("onboarding-goals", { reset: "1" }, async (page) => {
  await pressButton(page, "Continue");
  await enterBody(page);
  await pressButton(page, "Continue");
  await page.getByText("Your daily goals").waitFor();
});
