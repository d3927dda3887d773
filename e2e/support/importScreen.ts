import type { Page } from "@playwright/test";
import { pickFile } from "./actions";
import { openSetting } from "./navigation";

export async function openImportScreen(page: Page) {
  await openSetting(page, "Import from another app");
  await page.getByText("Bring your history").waitFor();
}

export async function chooseImportFile(page: Page, name: string, content: string | Uint8Array) {
  const file = { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
  await pickFile(page, "Choose a file", file);
}
