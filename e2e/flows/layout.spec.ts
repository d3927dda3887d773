import { expect } from "@playwright/test";
import { getButton, pressButton, pressFirstButton, scrollDown } from "../support/actions";
import { openTab } from "../support/navigation";
import { openPreview } from "../support/preview";
import { test } from "../support/test";

/** The icon is above the title and the button below it, and the bars are not symmetric. */
const TOLERANCE = 40;

for (const tab of ["Today", "Progress"] as const) {
  test(`centers the error state of ${tab}`, async ({ page }) => {
    await openPreview(page, { demo: "1", reads: "fail" });
    await openTab(page, tab);

    const title = page.getByRole("heading", { name: "This couldn’t be loaded" });
    const getDistanceFromCenter = () =>
      title
        .last()
        .evaluate((element) => Math.abs(element.getBoundingClientRect().top - innerHeight / 2));

    await expect.poll(getDistanceFromCenter).toBeLessThan(TOLERANCE);
  });
}

test("scrolls the last row of Today clear of a toast", async ({ page }) => {
  await openPreview(page, { demo: "1" });
  await pressFirstButton(page, "Breakfast options");
  await pressButton(page, "Clear Breakfast");
  await getButton(page, "Undo").waitFor();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await scrollDown(page, 2000);

  const lastRow = page.getByText(/^Almonds · /);
  async function measureGap() {
    const rowBottom = await lastRow.evaluate((row) => row.getBoundingClientRect().bottom);
    const toastTop = await page
      .getByTestId("toast")
      .evaluate((toast) => toast.getBoundingClientRect().top);
    return toastTop - rowBottom;
  }

  await expect.poll(measureGap).toBeGreaterThan(0);
});
