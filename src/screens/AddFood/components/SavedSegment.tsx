import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/buttons/Button";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { StateMessage } from "@/components/feedback/StateMessage";
import { ScrollArea } from "@/components/layout/ScrollArea";
import { listSavedItems } from "@/domain/foodListItems";
import { useSavedMeals } from "@/queries/savedMeals";
import { useOwnFoods } from "@/queries/userFoods";
import type { LoggingTarget } from "../loggingTarget";
import { FoodList } from "./FoodList";

export function SavedSegment({ target }: { target: LoggingTarget }) {
  const navigation = useNavigation();
  const mealsQuery = useSavedMeals();
  const foodsQuery = useOwnFoods();

  if (!mealsQuery.data || !foodsQuery.data) {
    return (
      <ScrollArea>
        <QueryFallback query={mealsQuery.data ? foodsQuery : mealsQuery} />
      </ScrollArea>
    );
  }

  const items = listSavedItems(mealsQuery.data, foodsQuery.data);
  if (items.length > 0) return <FoodList items={items} target={target} />;
  return (
    <ScrollArea>
      <StateMessage
        icon="bookmark-outline"
        title="Nothing saved yet"
        message="Your meals, recipes and custom foods will appear here, one tap away."
      >
        <Button label="Create a meal" onPress={() => navigation.navigate("SavedMealEditor", {})} />
        <Button
          label="Create a recipe"
          variant="primary"
          onPress={() => navigation.navigate("RecipeEditor", {})}
        />
      </StateMessage>
    </ScrollArea>
  );
}
