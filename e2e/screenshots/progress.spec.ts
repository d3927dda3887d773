import { pressFirstButton } from "../support/actions";
import { defineScreenshot } from "../support/defineScreenshot";
import { openTab } from "../support/navigation";
import { setPreviewOptions } from "../support/preview";

const DEMO = { demo: "1" };

async function logWeight(page, text) {
  await pressFirstButton(page, "Log weight");
  await page.getByLabel("Weight", { exact: true }).fill(text);
  await pressFirstButton(page, "Save weight");
}

function defineProgress(name, options, steps) {
  defineScreenshot(name, options, async (page) => {
    await openTab(page, "Progress");
    await steps(page);
  });
}

defineProgress("progress", DEMO, (page) => page.getByText("Trend weight").waitFor());

defineProgress("progress-touch", DEMO, (page) => page.getByLabel(/^Weight chart/).click());

defineProgress("progress-weeks", DEMO, async (page) => {
  await page.getByText("Trend weight").hover();
  await page.mouse.wheel(0, 720);
  await page.getByText("This week").waitFor();
});

defineProgress("progress-empty", { demo: "empty" }, (page) =>
  page.getByText("Log your first weight").waitFor(),
);

defineProgress("progress-one-weight", { demo: "empty" }, async (page) => {
  await logWeight(page, "80");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
});

defineProgress("progress-weight-invalid", DEMO, (page) => logWeight(page, "8"));

defineProgress("progress-target", DEMO, async (page) => {
  await pressFirstButton(page, /target weight|^Target/);
  await page.getByLabel("Target weight", { exact: true }).fill("75");
  await pressFirstButton(page, "Save target");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
});

defineProgress("weight-history", DEMO, (page) => pressFirstButton(page, /^All weights/));

defineProgress("weight-edit", DEMO, async (page) => {
  await pressFirstButton(page, /^All weights/);
  await pressFirstButton(page, /^\d+\.\d kg/);
  await page.getByRole("dialog").waitFor();
});

defineProgress("weight-history-error", DEMO, async (page) => {
  await page.getByText("Trend weight").waitFor();
  await setPreviewOptions(page, { reads: "fail" });
  await pressFirstButton(page, /^All weights/);
  await page.getByRole("button", { name: "Try again" }).waitFor();
});

defineProgress("expenditure", DEMO, (page) => pressFirstButton(page, /^You burn about/));

defineProgress("expenditure-learning", { demo: "empty" }, (page) =>
  pressFirstButton(page, /^Learning what you burn/),
);

for (const [name, reads, text] of [
  ["loading", "slow", "Log weight"],
  ["error", "fail", "Try again"],
]) {
  defineScreenshot(`progress-${name}`, DEMO, async (page) => {
    await setPreviewOptions(page, { reads });
    await openTab(page, "Progress");
    await page.getByRole("button", { name: text }).first().waitFor();
  });
}
