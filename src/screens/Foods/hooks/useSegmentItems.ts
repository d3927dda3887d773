import { useIsFocused, useNavigation } from "@react-navigation/native";
import { showUndoToast } from "@/components/feedback/toasts";
import { CATEGORY_ICONS } from "@/components/food/foodIcons";
import type { NutritionRowProps } from "@/components/food/NutritionRow";
import { useFoodRemoval } from "@/components/ingredients/useFoodRemoval";
import { useMealRemoval } from "@/components/ingredients/useMealRemoval";
import type { IconName } from "@/components/media/Icon";
import { calculateNutrients, formatAmount, type FoodAmount } from "@/domain/amount";
import { sumDrafts } from "@/domain/entry";
import { formatCount } from "@/domain/format";
import type { SavedMeal } from "@/domain/savedMeal";
import { useCurrentSlot } from "@/hooks/useCurrentSlot";
import { useSavedMeals } from "@/queries/savedMeals";
import { useFavoriteFoods, useOwnFoods, useSetFavorite } from "@/queries/userFoods";
import type { Segment } from "../segments";

/** A food, a recipe or a saved meal as a row of the list. */
export interface SegmentItem extends Pick<
  NutritionRowProps,
  "name" | "brand" | "nutrients" | "detail" | "onPress"
> {
  id: string;
  icon: IconName;
  /** Absent for a favorite, which can only be removed from the favorites. */
  onEdit?: () => void;
  onRemove: () => void;
}

/** `items` is undefined until `query` has loaded. */
export function useSegmentItems(segment: Segment) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const getCurrentSlot = useCurrentSlot();
  const ownFoods = useOwnFoods({ subscribed: isFocused });
  const favorites = useFavoriteFoods({ subscribed: isFocused });
  const savedMeals = useSavedMeals();
  const deleteFood = useFoodRemoval();
  const deleteMeal = useMealRemoval();
  const restoreFavorite = useSetFavorite();
  const removeFavorite = useSetFavorite({
    onSuccess: (_, { food }) =>
      showUndoToast("Removed from favorites", () =>
        restoreFavorite.run({ food, isFavorite: true }),
      ),
  });

  const describeFood = ({ food, amount }: FoodAmount) => ({
    id: food.id,
    icon: CATEGORY_ICONS[food.category],
    name: food.name,
    brand: food.brand,
    nutrients: calculateNutrients(food.referenceNutrients, amount),
    detail: formatAmount(amount),
    onPress: () => navigation.navigate("FoodDetail", { food, amount, slot: getCurrentSlot() }),
  });

  const createOwnFoodItem = ({ food, amount }: FoodAmount): SegmentItem => ({
    ...describeFood({ food, amount }),
    onEdit: () =>
      food.source === "recipe"
        ? navigation.navigate("RecipeEditor", { foodId: food.id })
        : navigation.navigate("FoodEditor", { food }),
    onRemove: () => deleteFood(food),
  });

  const createFavoriteItem = ({ food, amount }: FoodAmount): SegmentItem => ({
    ...describeFood({ food, amount }),
    onRemove: () => removeFavorite.run({ food, isFavorite: false }),
  });

  const createMealItem = (meal: SavedMeal): SegmentItem => ({
    id: meal.id,
    icon: "bookmark-outline",
    name: meal.name,
    nutrients: sumDrafts(meal.items),
    detail: formatCount(meal.items.length, "food"),
    onPress: () =>
      navigation.navigate("MealDetail", { kind: "savedMeal", id: meal.id, slot: getCurrentSlot() }),
    onEdit: () => navigation.navigate("SavedMealEditor", { meal }),
    onRemove: () => deleteMeal(meal),
  });

  // A query result is a new object on each render. The items depend only on its `data`, so that a
  // keystroke does not create them and render their rows again.
  const source = segment === "recipes" ? "recipe" : "custom";
  const foodItems = ownFoods.data
    ?.filter(({ food }) => food.source === source)
    .map(createOwnFoodItem);
  const favoriteItems = favorites.data?.map(createFavoriteItem);
  const mealItems = savedMeals.data?.map(createMealItem);

  if (segment === "meals") return { query: savedMeals, items: mealItems };
  if (segment === "favorites") return { query: favorites, items: favoriteItems };
  return { query: ownFoods, items: foodItems };
}
