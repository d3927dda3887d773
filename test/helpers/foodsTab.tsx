import { createUserFoodRepo } from "@/db/repositories/userFoodRepo";
import { createTestCatalog } from "./createTestCatalog";
import { press, renderApp, typeInto } from "./renderApp";

export function saveCustomFood(store, food) {
  return createUserFoodRepo(store).saveFood({
    replacesFoodId: null,
    isFavorite: false,
    deletedAt: null,
    ...food,
    source: "custom",
  });
}

/** The user's custom foods and recipes. */
export async function listOwnFoods(store) {
  return (await createUserFoodRepo(store).listOwnFoods()).map(({ food }) => food);
}

/** Renders the app on the test catalog and shows `segment` of the Foods tab. */
export async function openFoodsTab(segment, options) {
  const app = await renderApp({ openCatalog: createTestCatalog(), ...options });
  await press("Foods", "tab");
  await press(segment, "radio");
  return app;
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await typeInto(label, text);
}
