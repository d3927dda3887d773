import { EditorFallback } from "@/components/ingredients/EditorScreen";
import type { RootScreenProps } from "@/navigation/routes";
import { useFoodToEdit } from "@/queries/customFoods";
import { FoodForm, type FoodFormProps } from "./components/FoodForm";

export function FoodEditorScreen({ route: { params } }: RootScreenProps<"FoodEditor">) {
  if (params.food) return <StoredFoodForm params={params} food={params.food} />;
  return <FoodForm params={params} />;
}

function StoredFoodForm({ params, food }: Required<FoodFormProps>) {
  const query = useFoodToEdit(food);
  if (!query.data) return <EditorFallback query={query} />;
  return <FoodForm params={params} food={query.data} />;
}
