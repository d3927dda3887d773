import type { Page } from "@playwright/test";
import { openSetting } from "./navigation";

/** Fills the body fields with a moderately active man of 30 years, 180 cm and 80 kg. */
export async function enterBody(page: Page) {
  await page.getByRole("radio", { name: "Male", exact: true }).click();
  await page.getByRole("textbox", { name: "Age" }).fill("30");
  await page.getByRole("textbox", { name: "Height" }).fill("180");
  await page.getByRole("textbox", { name: "Weight" }).fill("80");
  await page.getByRole("radio", { name: "Moderate" }).click();
}

export async function turnOnReminders(page: Page) {
  await openSetting(page, "Reminders");
  await page.getByRole("switch", { name: "Water reminders" }).click();
}
