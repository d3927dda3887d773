import type { Page } from "@playwright/test";

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole("textbox", { name, exact: true }).fill(text);
  }
}

export async function openFoodsTab(page: Page, segment: string) {
  await page.getByRole("tab", { name: "Foods" }).click();
  await page.getByRole("radio", { name: segment }).click();
}

export function searchFoods(page: Page, text: string) {
  return page.getByRole("searchbox", { name: "Search foods" }).fill(text);
}
