import { useState } from "react";
import { IconButton } from "@/components/buttons/IconButton";
import { AmountEditor } from "@/components/food/AmountEditor";
import { FoodHeading } from "@/components/food/FoodHeading";
import { CATEGORY_ICONS } from "@/components/food/foodIcons";
import { NutritionTable } from "@/components/food/NutritionTable";
import { QuickAddFields } from "@/components/food/QuickAddFields";
import { SlotFooter } from "@/components/food/SlotFooter";
import { TotalsPreview } from "@/components/food/TotalsPreview";
import { useEntryRemoval } from "@/components/food/useEntryRemoval";
import { DiscardGuard } from "@/components/forms/DiscardGuard";
import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/typography/AppText";
import { isSameUnit } from "@/domain/amount";
import { changeEntryAmount, listUnitsOfDraft, type Entry } from "@/domain/entry";
import { formatSlot, type MealSlot } from "@/domain/meals";
import { hasEditableNutrients } from "@/domain/forms/quickAddForm";
import { useAmountInput } from "@/hooks/useAmountInput";
import { useReturnToToday } from "@/hooks/useReturnToToday";
import { useToday } from "@/hooks/useToday";
import type { RootScreenProps } from "@/navigation/routes";
import { useSaveEntries } from "@/queries/entries";
import { useUserFood } from "@/queries/userFoods";
import { useNutrientForm } from "./hooks/useNutrientForm";

function hasEntryChanged(original: Entry, edited: Entry): boolean {
  return (
    original.date !== edited.date ||
    original.meal !== edited.meal ||
    original.amount.quantity !== edited.amount.quantity ||
    !isSameUnit(original.amount.unit, edited.amount.unit)
  );
}

export function EntryEditScreen({ route }: RootScreenProps<"EntryEdit">) {
  const { entry } = route.params;
  const today = useToday();
  const food = useUserFood(entry.foodId).data;
  const [slot, setSlot] = useState<MealSlot>({ date: entry.date, meal: entry.meal });
  const input = useAmountInput(entry.amount);
  const { control, correctedEntry, isDirty, isInvalid } = useNutrientForm(entry);
  const returnToToday = useReturnToToday();
  const saveEntries = useSaveEntries({ runsOnce: true, onSuccess: () => returnToToday(slot.date) });
  const removeEntries = useEntryRemoval({
    runsOnce: true,
    onRemoved: () => returnToToday(entry.date),
  });

  const editedEntry = {
    ...changeEntryAmount(correctedEntry, input.amount ?? { quantity: 0, unit: input.unit }),
    ...slot,
  };
  const caption = [entry.brand, entry.group?.name, formatSlot(entry, today)]
    .filter(Boolean)
    .join(" · ");
  const showsFields = hasEditableNutrients(entry);
  // With the fields, it leaves the footer, which would otherwise cover them above a keyboard.
  const amountEditor = (
    <AmountEditor input={input} units={listUnitsOfDraft(entry, food)} baseUnit={entry.baseUnit} />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Edit entry"
          actions={
            <IconButton
              icon="trash-can-outline"
              label="Delete entry"
              color="destructive"
              onPress={() => removeEntries([entry])}
            />
          }
        />
      }
      isFooterRaised
      footer={
        <>
          {!showsFields && amountEditor}
          <SlotFooter
            slot={slot}
            onChange={setSlot}
            submitLabel="Save"
            isSubmitDisabled={input.amount === null || isInvalid}
            onSubmit={() => saveEntries.run([editedEntry])}
          />
        </>
      }
    >
      <FoodHeading
        icon={entry.foodId === null ? "lightning-bolt" : CATEGORY_ICONS[food?.category ?? "other"]}
        name={correctedEntry.name}
        caption={caption}
      />
      {showsFields && (
        <>
          <Card>
            <AppText variant="section" role="heading">
              For {entry.amount.unit.label}
            </AppText>
            <QuickAddFields control={control} />
          </Card>
          <Card>{amountEditor}</Card>
        </>
      )}
      <TotalsPreview
        nutrients={editedEntry.nutrients}
        date={slot.date}
        replacedEntryId={entry.id}
      />
      <NutritionTable source={correctedEntry} amount={input.amount ?? entry.amount} />
      <DiscardGuard hasChanges={isDirty || hasEntryChanged(entry, editedEntry)} />
    </Screen>
  );
}
