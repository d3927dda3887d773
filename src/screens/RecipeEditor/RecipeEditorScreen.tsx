import { EditorFallback } from "@/components/ingredients/EditorScreen";
import type { RootScreenProps } from "@/navigation/routes";
import { useRecipeToEdit } from "@/queries/recipes";
import { RecipeForm } from "./components/RecipeForm";

export function RecipeEditorScreen({ route }: RootScreenProps<"RecipeEditor">) {
  const { foodId } = route.params;
  return foodId ? <StoredRecipeForm foodId={foodId} /> : <RecipeForm />;
}

function StoredRecipeForm({ foodId }: { foodId: string }) {
  const query = useRecipeToEdit(foodId);
  return query.data ? <RecipeForm recipe={query.data} /> : <EditorFallback query={query} />;
}
