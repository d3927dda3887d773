import { getServingAmount, listUnits, type Amount } from "./amount";
import { createFoodDraft, type EntryDraft } from "./entry";
import { foodSchema, type Food, type UserFood } from "./food";

/** Null if `food` can no longer express the amount, such as grams of a food with no weight. */
function convertAmount({ amount, baseUnit }: EntryDraft, food: Food): Amount | null {
  const unit = listUnits(food).find(({ label }) => label === amount.unit.label);
  if (unit) return { ...amount, unit };
  if (baseUnit !== null) return baseUnit === food.baseUnit ? amount : null;
  // A food with no weight has one unit, so its serving was renamed.
  return food.portions.length > 0 ? { ...amount, unit: getServingAmount(food).unit } : null;
}

/**
 * An item of a saved meal or a recipe with the values of `food`, which is the item's corrected
 * food or its edited copy. The item stays as it is if its amount does not apply to `food`.
 */
export function updateDraft(draft: EntryDraft, food: Food): EntryDraft {
  const amount = convertAmount(draft, food);
  // Parsing drops the fields that only a stored row has.
  return amount ? createFoodDraft({ food: foodSchema.parse(food), amount }) : draft;
}

/** Updates each of `drafts` whose food is among `foods` or is replaced by one of them. */
export function updateDrafts(drafts: readonly EntryDraft[], foods: readonly UserFood[]) {
  return drafts.map((draft) => {
    const food = foods.find(
      ({ id, replacesFoodId }) =>
        draft.foodId !== null && [id, replacesFoodId].includes(draft.foodId),
    );
    return food ? updateDraft(draft, food) : draft;
  });
}
