import type { Page } from "@playwright/test";

export async function openImportScreen(page: Page) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Import from another app" }).click();
  await page.getByText("Bring your history").waitFor();
}

export async function chooseImportFile(page: Page, name: string, content: string | Uint8Array) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).click();
  const file = { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
