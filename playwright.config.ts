import { defineConfig } from "@playwright/test";
import { findChromium } from "./e2e/support/findChromium";
import { PHONE_SIZES } from "./e2e/support/phoneSizes";

const port = process.env.GRAMLEAF_PORT ?? "8081";
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  workers: Number(process.env.GRAMLEAF_WORKERS ?? 1),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // The first test also waits for Metro to build the bundle.
  timeout: 360_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: PHONE_SIZES.regular,
    locale: "en-US",
    timezoneId: "America/Los_Angeles",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
        "--disable-quic",
        "--disable-gpu",
      ],
    },
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      use: { deviceScaleFactor: Number(process.env.GRAMLEAF_PIXEL_RATIO ?? 1) },
    },
  ],
  webServer: {
    command: `npm run dev -- --localhost --port ${port}`,
    url: `${baseURL}/status`,
    reuseExistingServer: !process.env.CI,
    // Includes a full asset build.
    timeout: 600_000,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  },
});
