import type { Page } from "@playwright/test";
import { defineScreenshot } from "../support/defineScreenshot";
import { enterBody } from "../support/settingsSteps";

const pressContinue = (page: Page) => page.getByRole("button", { name: "Continue" }).click();

defineScreenshot("onboarding-goal", { reset: "1" }, (page) =>
  page.getByText("What’s your goal?").waitFor(),
);

defineScreenshot("onboarding-body", { reset: "1" }, async (page) => {
  await pressContinue(page);
  await enterBody(page);
});

defineScreenshot("onboarding-body-errors", { reset: "1", units: "us" }, async (page) => {
  await pressContinue(page);
  await page.getByText("About you").waitFor();
  await pressContinue(page);
  await page.getByText("Choose how active you are").waitFor();
});

defineScreenshot("onboarding-goals", { reset: "1" }, async (page) => {
  await pressContinue(page);
  await enterBody(page);
  await pressContinue(page);
  await page.getByText("Your daily goals").waitFor();
});
