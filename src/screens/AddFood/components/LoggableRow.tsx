import { useNavigation } from "@react-navigation/native";
import { FoodRow } from "@/components/food/FoodRow";
import { NutritionRow } from "@/components/food/NutritionRow";
import { IconTile } from "@/components/media/IconTile";
import { TemplateRow } from "@/components/templates/TemplateRow";
import { sumDrafts } from "@/domain/entry";
import { describeIgnoredAmount, type LoggableItem } from "@/domain/foodListItems";
import { formatCount } from "@/domain/format";
import type { LoggingTarget } from "../loggingTarget";
import { AddButton } from "./AddButton";
import { QuickAddRow } from "./QuickAddRow";

interface LoggableRowProps {
  item: LoggableItem;
  target: LoggingTarget;
}

/** A row that opens its details when pressed, and logs with its "+". */
export function LoggableRow({ item, target }: LoggableRowProps) {
  const navigation = useNavigation();
  const { slot } = target;
  // The key stops a recycled row from treating the first tap on a new item as a double tap.
  const action = <AddButton key={item.id} item={item} target={target} />;
  const openMeal = (kind: "savedMeal" | "template") =>
    navigation.navigate("MealDetail", { kind, id: item.id, slot });

  switch (item.kind) {
    case "food": {
      const { food, amount } = item.match;
      return (
        <FoodRow
          food={food}
          amount={amount}
          note={describeIgnoredAmount(item.match)}
          isNoteWarning
          action={action}
          onPress={() => navigation.navigate("FoodDetail", { food, amount, slot })}
        />
      );
    }
    case "savedMeal":
      return (
        <NutritionRow
          leading={<IconTile icon="bookmark-outline" />}
          name={item.meal.name}
          nutrients={sumDrafts(item.meal.items)}
          detail={formatCount(item.meal.items.length, "food")}
          action={action}
          onPress={() => openMeal("savedMeal")}
        />
      );
    case "template":
      return (
        <TemplateRow
          template={item.template}
          action={action}
          onPress={() => openMeal("template")}
        />
      );
    case "quickAdd":
      return <QuickAddRow quickAdd={item.quickAdd} target={target} action={action} />;
  }
}
