import { useNavigation } from "@react-navigation/native";
import { IconButton } from "@/components/buttons/IconButton";
import type { Food } from "@/domain/food";
import type { MealSlot } from "@/domain/meals";
import { useSetFavorite } from "@/queries/userFoods";

const EDIT_LABELS: Record<Food["source"], string> = {
  usda: "Edit a copy",
  custom: "Edit food",
  recipe: "Edit recipe",
};

interface FoodActionsProps {
  food: Food;
  isFavorite: boolean;
  slot: MealSlot;
}

export function FoodActions({ food, isFavorite, slot }: FoodActionsProps) {
  const navigation = useNavigation();
  const setFavorite = useSetFavorite();

  function openEditor() {
    if (food.source === "recipe") navigation.navigate("RecipeEditor", { foodId: food.id });
    else navigation.navigate("FoodEditor", { food, slot });
  }

  return (
    <>
      <IconButton
        icon={isFavorite ? "star" : "star-outline"}
        color={isFavorite ? "carb" : "text"}
        label={isFavorite ? "Remove from favorites" : "Add to favorites"}
        onPress={() => setFavorite.run({ food, isFavorite: !isFavorite })}
      />
      <IconButton icon="pencil-outline" label={EDIT_LABELS[food.source]} onPress={openEditor} />
    </>
  );
}
