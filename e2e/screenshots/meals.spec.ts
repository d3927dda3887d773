import type { Page } from "@playwright/test";
import { pressButton, pressFirstButton } from "../support/actions";
import { defineScreenshot } from "../support/defineScreenshot";
import { openAddFoodSegment } from "../support/navigation";
import { setPreviewOptions } from "../support/preview";

async function openFirstTemplate(page: Page) {
  await openAddFoodSegment(page, "Templates");
  await pressFirstButton(page, /^(Chicken quinoa bowl|Japanese chicken curry),/);
  await page.getByRole("button", { name: /^Log \d/ }).waitFor();
}

defineScreenshot("templates", { demo: "empty" }, async (page) => {
  await openAddFoodSegment(page, "Templates");
  await page.getByRole("radio", { name: "Dinner" }).waitFor();
});

defineScreenshot("templates-loading", { demo: "empty", catalog: "slow" }, async (page) => {
  await openAddFoodSegment(page, "Templates");
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
});

defineScreenshot(
  "templates-unavailable",
  { demo: "empty", catalog: "unavailable" },
  async (page) => {
    await openAddFoodSegment(page, "Templates");
    await page.getByText("Templates need it.").waitFor();
  },
);

defineScreenshot("meal-detail", { demo: "1" }, openFirstTemplate);

defineScreenshot("meal-detail-adjusted", { demo: "1" }, async (page) => {
  await openFirstTemplate(page);
  await pressButton(page, "Larger portion");
  await page.getByRole("checkbox").last().click();
  await page.getByText("Left out").waitFor();
});

defineScreenshot("meal-detail-saved", { demo: "1" }, async (page) => {
  await openAddFoodSegment(page, "Saved");
  await pressButton(page, /^My usual breakfast,/);
  await page.getByText("Saved meal · 3 foods").waitFor();
});

const openSuggestions = (page: Page) => pressButton(page, /^What should I eat/);

function defineSuggestions(
  name: string,
  options: Parameters<typeof defineScreenshot>[1],
  text: string,
) {
  defineScreenshot(name, options, async (page) => {
    await openSuggestions(page);
    await page.getByText(text).waitFor();
  });
}

defineSuggestions("suggestions", { demo: "1", now: "2027-01-08T18:30" }, "Meals for dinner");
defineSuggestions(
  "suggestions-morning",
  { demo: "empty", now: "2027-01-08T07:30" },
  "Single foods",
);
defineSuggestions("suggestions-goals-reached", { demo: "over" }, "Goals reached today");
defineSuggestions(
  "suggestions-empty",
  { demo: "empty", catalog: "unavailable" },
  "Nothing to suggest",
);

defineScreenshot("suggestions-protein-short", { demo: "empty" }, async (page) => {
  await pressButton(page, "Add food");
  await page.keyboard.type("2400 kcal 90g protein");
  await pressButton(page, /^Add Quick add/);
  await pressButton(page, "Done");
  await openSuggestions(page);
  await page.getByText("Leanest protein").waitFor();
});

defineScreenshot("suggestions-logged", { demo: "1" }, async (page) => {
  await openSuggestions(page);
  await pressFirstButton(page, /^Log /);
  await page.getByRole("button", { name: "Undo" }).waitFor();
});

defineScreenshot("suggestions-meal-menu", { demo: "1" }, async (page) => {
  await openSuggestions(page);
  await pressButton(page, "Lunch, change meal");
  await page.getByText("Suggest for").waitFor();
});

defineScreenshot("suggestions-loading", { demo: "empty", catalog: "slow" }, async (page) => {
  await openSuggestions(page);
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
});

async function openStreak(page: Page) {
  await pressButton(page, /^Streak,/);
  await page.getByText("Best streak").waitFor();
}

defineScreenshot("streak", { demo: "1", now: "2027-01-22T12:41" }, openStreak);
defineScreenshot("streak-empty", { demo: "empty" }, openStreak);

defineScreenshot("streak-error", { demo: "1" }, async (page) => {
  const badge = page.getByRole("button", { name: /^Streak,/ });
  await badge.waitFor();
  await setPreviewOptions(page, { reads: "fail" });
  await badge.click();
  await page.getByRole("button", { name: "Try again" }).waitFor();
});

defineScreenshot("streak-milestone", { demo: "empty" }, async (page) => {
  for (let dayIndex = 0; dayIndex < 3; dayIndex++) {
    if (dayIndex > 0) await pressButton(page, "Previous day");
    await openFirstTemplate(page);
    await pressButton(page, /^Log \d/);
  }
  await page.getByText("3 days in a row").waitFor();
});
