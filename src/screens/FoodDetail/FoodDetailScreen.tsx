import { AmountEditor } from "@/components/food/AmountEditor";
import { FoodHeading } from "@/components/food/FoodHeading";
import { CATEGORY_ICONS } from "@/components/food/foodIcons";
import { NutritionTable } from "@/components/food/NutritionTable";
import { SlotFooter } from "@/components/food/SlotFooter";
import { TotalsPreview } from "@/components/food/TotalsPreview";
import { useLogAndReturn } from "@/components/food/useLogAndReturn";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { calculateNutrients, getDefaultAmount, getServingAmount, listUnits } from "@/domain/amount";
import { createFoodDraft } from "@/domain/entry";
import type { Food } from "@/domain/food";
import { FOOD_CATEGORY_LABELS } from "@/domain/foodCategories";
import { formatNumber } from "@/domain/format";
import type { MealSlot } from "@/domain/meals";
import { useAmountInput } from "@/hooks/useAmountInput";
import { useOvernightReset } from "@/hooks/useOvernightReset";
import type { RootRoutes, RootScreenProps } from "@/navigation/routes";
import { useUserFood } from "@/queries/userFoods";
import { FoodActions } from "./components/FoodActions";

function describeOrigin(food: Food): string {
  if (food.source === "recipe") return "My recipe";
  if (food.source === "custom") return [food.brand, "My food"].filter(Boolean).join(" · ");
  return food.brand ? `${food.brand} · USDA` : `USDA · ${FOOD_CATEGORY_LABELS[food.category]}`;
}

export function FoodDetailScreen({ route: { params }, navigation }: RootScreenProps<"FoodDetail">) {
  const storedFood = useUserFood(params.food.id).data;
  // The user's own food can be edited while this screen is in the stack.
  const food = storedFood && storedFood.source !== "usda" ? storedFood : params.food;
  const unitsKey = JSON.stringify([food.id, listUnits(food)]);
  const hasSameUnits = unitsKey === JSON.stringify([food.id, listUnits(params.food)]);
  const amount = hasSameUnits ? params.amount : getDefaultAmount(food, params.amount);
  return (
    <FoodDetailForm
      key={unitsKey}
      {...params}
      food={food}
      amount={amount}
      onChangeSlot={(slot) => navigation.setParams({ slot })}
      isFavorite={storedFood?.isFavorite ?? false}
    />
  );
}

type FoodDetailFormProps = RootRoutes["FoodDetail"] & {
  isFavorite: boolean;
  onChangeSlot: (slot: MealSlot) => void;
};

function FoodDetailForm({
  food,
  isFavorite,
  focusesAmount,
  slot,
  amount: initialAmount,
  onChangeSlot,
}: FoodDetailFormProps) {
  const input = useAmountInput(initialAmount);
  const logAndReturn = useLogAndReturn();
  useOvernightReset(slot, onChangeSlot);

  const { amount } = input;
  const nutrients = calculateNutrients(
    food.referenceNutrients,
    amount ?? { quantity: 0, unit: input.unit },
  );

  return (
    <Screen
      header={
        <ScreenHeader actions={<FoodActions food={food} isFavorite={isFavorite} slot={slot} />} />
      }
      isFooterRaised
      footer={
        <>
          <AmountEditor
            input={input}
            units={listUnits(food)}
            baseUnit={food.baseUnit}
            autoFocus={focusesAmount}
          />
          <SlotFooter
            slot={slot}
            onChange={onChangeSlot}
            submitLabel={amount ? `Log ${formatNumber(nutrients.kcal)} kcal` : "Log"}
            isSubmitDisabled={amount === null}
            onSubmit={() =>
              amount && logAndReturn({ ...slot, drafts: [createFoodDraft({ food, amount })] })
            }
          />
        </>
      }
    >
      <FoodHeading
        icon={CATEGORY_ICONS[food.category]}
        name={food.name}
        caption={describeOrigin(food)}
      />
      <TotalsPreview nutrients={nutrients} date={slot.date} />
      <NutritionTable source={food} amount={getServingAmount(food)} />
    </Screen>
  );
}
