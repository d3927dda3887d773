import { screen } from "@testing-library/react-native";
import { createEntryRepo } from "@/db/repositories/entryRepo";
import { createTestCatalog } from "@test/helpers/createTestCatalog";
import { press, renderApp } from "@test/helpers/renderApp";
import { setWindow } from "@test/helpers/setWindow";

async function openFoodDetail(fontScale) {
  setWindow({ fontScale });
  const { store } = await renderApp({ openCatalog: createTestCatalog() });
  await press(/^What should I eat/);
  await press(/^Chicken breast, cooked/);
  return store;
}

test.each([
  { fontScale: 1, expectedCount: 1 },
  { fontScale: 2, expectedCount: 0 },
])(
  "shows $expectedCount meal picker at font scale $fontScale",
  async ({ fontScale, expectedCount }) => {
    await openFoodDetail(fontScale);

    expect(screen.queryAllByRole("radio", { name: "Dinner" })).toHaveLength(expectedCount);
  },
);

test("with large text, logs to the meal that is chosen in the sheet", async () => {
  const store = await openFoodDetail(2);

  await press("Lunch · Today, change meal or day");
  await press("Dinner", "radio");
  await press("Choose");
  await press(/^Log \d/);

  expect(await createEntryRepo(store).listEntries("2027-01-08")).toMatchObject([
    { meal: "dinner" },
  ]);
});
