import type { Page } from "@playwright/test";
import { chooseOption, pressButton } from "./actions";

export function openTab(page: Page, name: "Today" | "Foods" | "Progress" | "Settings") {
  return page.getByRole("tab", { name }).click();
}

export async function openFoodsTab(page: Page, segment: string) {
  await openTab(page, "Foods");
  await chooseOption(page, segment);
}

export async function openAddFoodSegment(page: Page, segment: string) {
  await pressButton(page, "Add food");
  await chooseOption(page, segment);
}

export async function openSetting(page: Page, rowTitle: string) {
  await openTab(page, "Settings");
  await pressButton(page, new RegExp(`^${rowTitle}`));
}
