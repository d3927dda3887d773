import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { FoodRow } from "@/components/food/FoodRow";
import { NutritionRow } from "@/components/food/NutritionRow";
import { IconTile } from "@/components/media/IconTile";
import { TemplateRow } from "@/components/templates/TemplateRow";
import { sumDrafts } from "@/domain/entry";
import { describeIgnoredAmount, type LoggableItem } from "@/domain/foodListItems";
import { formatCount, formatNumber } from "@/domain/format";
import { NUTRIENT_LABELS } from "@/domain/nutrients";
import { createQuickAddDraft } from "@/domain/quickAddForm";
import type { QuickAdd } from "@/domain/typedLine/lineInterpretation";
import type { LoggingTarget } from "../loggingTarget";
import { AddButton } from "./AddButton";
import { QuickAddSheet } from "./QuickAddSheet";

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

interface QuickAddRowProps {
  quickAdd: QuickAdd;
  target: LoggingTarget;
  action: ReactNode;
}

/** `40 g carbs · 12 g fat`, without the values that were not typed. */
function formatCarbAndFat({ nutrients }: QuickAdd): string {
  return (["carb", "fat"] as const)
    .filter((macro) => nutrients[macro] !== null)
    .map(
      (macro) => `${formatNumber(nutrients[macro], 1)} g ${NUTRIENT_LABELS[macro].toLowerCase()}`,
    )
    .join(" · ");
}

function QuickAddRow({ quickAdd, target, action }: QuickAddRowProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <NutritionRow
        leading={<IconTile icon="lightning-bolt" />}
        name={createQuickAddDraft(quickAdd).name}
        nutrients={quickAdd.nutrients}
        detail={formatCarbAndFat(quickAdd)}
        action={action}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <QuickAddSheet
          target={target}
          initialValues={quickAdd}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
