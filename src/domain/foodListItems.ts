import type { FoodAmount } from "./amount";
import { createFoodDraft, type Entry, type EntryDraft, type EntryGroup } from "./entry";
import { matchTemplates } from "./templates/matchTemplates";
import { MEAL_LABELS, type Meal } from "./meals";
import { createQuickAddDraft } from "./forms/quickAddForm";
import type { ResolvedTemplate } from "./templates/resolvedTemplate";
import type { SavedMeal } from "./savedMeal";
import type { FoodMatch, QuickAdd } from "./typedLine/lineInterpretation";

const MAX_RESULT_COUNT = 50;
const MAX_TEMPLATE_COUNT = 3;
/** The number of foods above the saved meals, and above the templates, in search results. */
const LEADING_FOOD_COUNTS = { savedMeal: 1, template: 4 };

/** A row that can be logged. `id` is the id of its food, saved meal or template. */
export type LoggableItem = { id: string } & (
  | { kind: "food"; match: FoodAmount & Partial<FoodMatch> }
  | { kind: "savedMeal"; meal: SavedMeal }
  | { kind: "template"; template: ResolvedTemplate }
  | { kind: "quickAdd"; quickAdd: QuickAdd }
);
export type FoodListItem = LoggableItem | { kind: "heading"; id: string; title: string };

export interface MealSources {
  savedMeals: readonly SavedMeal[];
  templates: readonly ResolvedTemplate[];
}

export type FamiliarFoods = Record<"usual" | "favorites" | "recent", FoodAmount[]>;

function createFoodItem(match: FoodAmount): LoggableItem {
  return { kind: "food", id: match.food.id, match };
}

function createSavedMealItem(meal: SavedMeal): LoggableItem {
  return { kind: "savedMeal", id: meal.id, meal };
}

function createTemplateItem(template: ResolvedTemplate): LoggableItem {
  return { kind: "template", id: template.id, template };
}

function createSection(title: string, items: LoggableItem[]): FoodListItem[] {
  return items.length === 0 ? [] : [{ kind: "heading", id: title, title }, ...items];
}

/** The usual foods at `meal`, the favorites and the recent foods, with each food listed once. */
export function listFamiliarItems(foods: FamiliarFoods, meal: Meal): FoodListItem[] {
  const sections = [
    [`Usual for ${MEAL_LABELS[meal].toLowerCase()}`, foods.usual],
    ["Favorites", foods.favorites],
    ["Recently logged", foods.recent],
  ] as const;
  const listedIds = new Set<string>();
  return sections.flatMap(([title, matches]) => {
    const unlistedMatches = matches.filter(({ food }) => !listedIds.has(food.id));
    unlistedMatches.forEach(({ food }) => listedIds.add(food.id));
    return createSection(title, unlistedMatches.map(createFoodItem));
  });
}

export function listSavedItems(savedMeals: SavedMeal[], ownFoods: FoodAmount[]): FoodListItem[] {
  const listFoodItems = (source: "recipe" | "custom") =>
    ownFoods.filter(({ food }) => food.source === source).map(createFoodItem);
  return [
    ...createSection("Meals", savedMeals.map(createSavedMealItem)),
    ...createSection("Recipes", listFoodItems("recipe")),
    ...createSection("My foods", listFoodItems("custom")),
  ];
}

/** `matches`, with the saved meals and templates that match `text` below the best of them. */
export function listSearchItems(
  text: string,
  matches: readonly FoodMatch[],
  { savedMeals, templates }: MealSources,
): LoggableItem[] {
  const foodItems = matches.map(createFoodItem);
  return [
    ...foodItems.slice(0, LEADING_FOOD_COUNTS.savedMeal),
    ...matchTemplates(savedMeals, text).map(createSavedMealItem),
    ...foodItems.slice(LEADING_FOOD_COUNTS.savedMeal, LEADING_FOOD_COUNTS.template),
    ...matchTemplates(templates, text).slice(0, MAX_TEMPLATE_COUNT).map(createTemplateItem),
    ...foodItems.slice(LEADING_FOOD_COUNTS.template),
  ].slice(0, MAX_RESULT_COUNT);
}

/** What logging `item` writes. */
export function getItemDrafts(item: LoggableItem): {
  drafts: EntryDraft[];
  template?: Omit<EntryGroup, "id">;
} {
  switch (item.kind) {
    case "food":
      return { drafts: [createFoodDraft(item.match)] };
    case "quickAdd":
      return { drafts: [createQuickAddDraft(item.quickAdd)] };
    case "savedMeal":
      return { drafts: item.meal.items, template: { templateId: item.id, name: item.meal.name } };
    case "template":
      return {
        drafts: item.template.drafts,
        template: { templateId: item.id, name: item.template.name },
      };
  }
}

/** The name, with the brand that tells products of the same name apart. */
export function getItemName(item: LoggableItem): string {
  const { drafts, template } = getItemDrafts(item);
  return template?.name ?? [drafts[0]?.name, drafts[0]?.brand].filter(Boolean).join(", ");
}

/** How many times `item` occurs in `entries`. The entries of one logged meal count once. */
export function countItemLoggings(item: LoggableItem, entries: readonly Entry[]): number {
  const loggingIds = entries
    .filter(({ group, foodId }) => (group?.templateId ?? foodId) === item.id)
    .map(({ group, id }) => group?.id ?? id);
  return new Set(loggingIds).size;
}

/** Says why a row does not have the typed amount. */
export function describeIgnoredAmount(match: Partial<FoodMatch>): string | undefined {
  if (match.missingUnit) return `No “${match.missingUnit}” size for this food`;
  if (match.outOfRangeAmount) return `${match.outOfRangeAmount} is out of range`;
  return undefined;
}
