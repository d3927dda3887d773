import { calculateNutrients, formatAmount, type FoodAmount } from "@/domain/amount";
import { IconTile } from "../media/IconTile";
import { CATEGORY_ICONS } from "./foodIcons";
import { NutritionRow, type NutritionRowProps } from "./NutritionRow";

type FoodRowProps = FoodAmount &
  Pick<NutritionRowProps, "note" | "isNoteWarning" | "onPress" | "action">;

export function FoodRow({ food, amount, ...props }: FoodRowProps) {
  return (
    <NutritionRow
      {...props}
      leading={<IconTile icon={CATEGORY_ICONS[food.category]} tone="muted" />}
      name={food.name}
      brand={food.brand}
      nutrients={calculateNutrients(food.referenceNutrients, amount)}
      detail={formatAmount(amount)}
    />
  );
}
