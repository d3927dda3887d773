import type { FileChooser, Page } from "@playwright/test";

type AccessibleName = string | RegExp;

/** A string must be the whole name. */
export function getButton(page: Page, name: AccessibleName) {
  return page.getByRole("button", { name, exact: true });
}

export function pressButton(page: Page, name: AccessibleName) {
  return getButton(page, name).click();
}

/** For a name that several buttons have. A string may be a part of the name. */
export function pressFirstButton(page: Page, name: AccessibleName) {
  return page.getByRole("button", { name }).first().click();
}

export function chooseOption(page: Page, name: AccessibleName) {
  return page.getByRole("radio", { name, exact: true }).click();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole("textbox", { name, exact: true }).fill(text);
  }
}

export function searchFoods(page: Page, text: string) {
  return page.getByRole("searchbox", { name: "Search foods" }).fill(text);
}

export async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

/** Presses the button that opens the file picker, and picks `file`. */
export async function pickFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser["setFiles"]>[0],
) {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}
