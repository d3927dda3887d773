import { EGG } from "@test/helpers/foods";
import { getServingAmount } from "../amount";
import { listMealRows, splitMealRows } from "./mealLine";
import { createNutrients } from "../nutrients";

const EGG_MATCH = { food: EGG, amount: getServingAmount(EGG) };
const EGG_ITEM = { text: "egg", matches: [EGG_MATCH], quickAdd: null };
const UNMATCHED_ITEM = { text: "zzyzx", matches: [], quickAdd: null };

test("an edit applies to one of two items with the same text", () => {
  const items = [EGG_ITEM, EGG_ITEM];
  const [, secondRow] = listMealRows(items, {});

  const rows = listMealRows(items, { [secondRow.key]: { ...secondRow, isRemoved: true } });

  expect(splitMealRows(rows).drafts).toHaveLength(1);
});

test("a row keeps its key when an item is typed before it", () => {
  const [row] = listMealRows([EGG_ITEM], {});

  expect(listMealRows([UNMATCHED_ITEM, EGG_ITEM], {})[1].key).toBe(row.key);
});

test("a row says when its food lacks the typed unit", () => {
  const item = { ...EGG_ITEM, matches: [{ ...EGG_MATCH, missingUnit: "can" }] };

  expect(listMealRows([item], {})[0].note).toBe("No “can” size for this food");
});

test("calories in a meal become a draft with no food", () => {
  const quickAdd = { name: null, nutrients: createNutrients({ kcal: 120 }) };

  const { drafts } = splitMealRows(listMealRows([{ ...UNMATCHED_ITEM, quickAdd }], {}));

  expect(drafts).toMatchObject([{ name: "Quick add", foodId: null }]);
});

test("an unmatched item that is removed is no longer reported", () => {
  const [row] = listMealRows([UNMATCHED_ITEM], {});

  expect(splitMealRows([row]).unmatchedTexts).toEqual(["zzyzx"]);
  expect(splitMealRows([{ ...row, isRemoved: true }]).unmatchedTexts).toEqual([]);
});
