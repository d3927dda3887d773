import { screen } from "@testing-library/react-native";
import { createEntryRepo } from "@/db/repositories/entryRepo";
import { press, renderApp } from "../helpers/renderApp";
import { loadStarterAssets } from "../helpers/starterAssets";

async function logTemplateAtOneAndAHalf() {
  const assets = loadStarterAssets();
  const template = assets.mealTemplates.find(({ name }) => name === "Japanese chicken curry");
  const { store } = await renderApp(assets);
  await press("Add to Lunch");
  await press("Templates", "radio");
  await press(/^Japanese chicken curry,/);
  await press("Larger portion");
  await press("Larger portion");
  await press(/^Log [\d,]+ kcal$/);
  return { template, listEntries: () => createEntryRepo(store).listEntries("2027-01-08") };
}

test("check 6: a template at 1.5× logs each component with scaled grams and its templateId", async () => {
  const { template, listEntries } = await logTemplateAtOneAndAHalf();

  expect(await listEntries()).toMatchObject(
    template.items.map(({ foodId, baseAmount }) => ({
      foodId,
      meal: "lunch",
      amount: { quantity: baseAmount * 1.5, unit: { baseAmount: 1 } },
      group: { templateId: template.id },
    })),
  );
  expect(screen.getByText(/^Japanese chicken curry · [\d,]+ kcal$/)).toBeOnTheScreen();
});

test("check 6: deleting one entry of a template leaves the others", async () => {
  const { listEntries } = await logTemplateAtOneAndAHalf();
  const [firstEntry, ...otherEntries] = await listEntries();

  await press(new RegExp(`^${firstEntry.name}, ${firstEntry.amount.quantity} g`));
  await press(/^Delete/);

  expect(await listEntries()).toEqual(otherEntries);
});
