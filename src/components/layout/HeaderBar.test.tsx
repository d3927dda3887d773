import { screen } from "@testing-library/react-native";
import { press, renderApp } from "@test/helpers/renderApp";

const getMaxFontScale = (text) => screen.getByText(text).props.maxFontSizeMultiplier;

beforeEach(async () => {
  await renderApp();
  await press("Add food");
});

test("an action stops growing at the same font scale as the title", () => {
  expect(getMaxFontScale("Done")).toBe(getMaxFontScale("Lunch · Today"));
});

test("a segment below the header grows to 200%", () => {
  expect(getMaxFontScale("Templates")).toBe(2);
});
