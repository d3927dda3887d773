import { expect } from "@playwright/test";
import { pressButton } from "../support/actions";
import { openPreview, restartApp } from "../support/preview";
import { test } from "../support/test";

test("a write survives an immediate restart", async ({ page }) => {
  await openPreview(page, { demo: "empty" });
  await pressButton(page, "Add 250 ml of water");
  await page.getByLabel(/^Water, 250 /).waitFor();
  await restartApp(page);
  await expect(page.getByLabel(/^Water, 250 /)).toBeVisible();
});

test("a desktop window loads demo data from the control panel", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await openPreview(page);
  await pressButton(page, "Demo data");
  const app = page.frameLocator("iframe");
  await expect(app.getByText("12 days")).toBeVisible({ timeout: 90_000 });
});

for (const platform of ["ios", "android"]) {
  test(`Expo Go on ${platform} gets the phone entry at the preview's address`, async ({
    request,
  }) => {
    const response = await request.get("/", {
      headers: { "expo-platform": platform, accept: "application/expo+json" },
    });
    const { launchAsset } = await response.json();
    expect(new URL(launchAsset.url).pathname).toMatch(/^\/index(\.ts)?\.bundle$/);
  });
}
