import { expect } from "@playwright/test";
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
