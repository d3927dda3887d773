import { createTestCatalog } from "./createTestCatalog";
import { press, renderApp } from "./renderApp";

/** Renders the app on the test catalog and shows `segment` of the Foods tab. */
export async function openFoodsTab(segment, options) {
  const app = await renderApp({ openCatalog: createTestCatalog(), ...options });
  await press("Foods", "tab");
  await press(segment, "radio");
  return app;
}

export async function openSetting(rowTitle) {
  await press("Settings", "tab");
  await press(new RegExp(`^${rowTitle}`));
}
