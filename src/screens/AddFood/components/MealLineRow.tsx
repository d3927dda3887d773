import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/buttons/IconButton";
import { AmountSheet } from "@/components/food/AmountSheet";
import { CATEGORY_ICONS } from "@/components/food/foodIcons";
import { NutritionRow } from "@/components/food/NutritionRow";
import { ListRow } from "@/components/layout/ListRow";
import { Row } from "@/components/layout/Row";
import { IconTile } from "@/components/media/IconTile";
import { calculateNutrients, formatAmount } from "@/domain/amount";
import { createMatchChoice, type MealChoice, type MealRow } from "@/domain/typedLine/mealLine";
import { SwapSheet } from "./SwapSheet";

interface MealLineRowProps {
  row: MealRow;
  onChange: (choice: MealChoice) => void;
}

export function MealLineRow({ row, onChange }: MealLineRowProps) {
  const [openSheet, setOpenSheet] = useState<"amount" | "swap" | null>(null);
  const { draft, text } = row;
  const closeSheet = () => setOpenSheet(null);

  function applyChoice(choice: MealChoice) {
    closeSheet();
    onChange(choice);
  }

  return (
    <>
      <RowContent row={row} onChange={onChange} onOpenSheet={setOpenSheet} />
      {openSheet === "swap" && (
        <SwapSheet
          text={text}
          onChoose={(match) => applyChoice(createMatchChoice(match))}
          onClose={closeSheet}
        />
      )}
      {openSheet === "amount" && draft && (
        <AmountSheet
          draft={draft}
          submitLabel="Use this amount"
          onSubmit={(amount) => applyChoice({ draft: { ...draft, amount } })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

interface RowContentProps extends MealLineRowProps {
  onOpenSheet: (sheet: "amount" | "swap") => void;
}

function RowContent({ row, onChange, onOpenSheet }: RowContentProps) {
  const { draft, text, note, isRemoved } = row;
  const name = draft?.name ?? `“${text}”`;
  // A removed row stays in the list, so that it can be put back.
  const removeButton = (
    <IconButton
      icon={isRemoved ? "undo-variant" : "close"}
      label={`${isRemoved ? "Put back" : "Remove"} ${name}`}
      color="secondaryText"
      onPress={() => onChange({ draft, note, isRemoved: !isRemoved })}
    />
  );

  if (isRemoved || !draft) {
    return (
      <Row gap="xs" style={styles.row}>
        <View style={styles.main}>
          {isRemoved ? (
            <ListRow icon="minus" tone="muted" title={name} subtitle="Removed" />
          ) : (
            <ListRow
              icon="magnify"
              tone="warning"
              title={name}
              subtitle="No match. Tap to search."
              accessory={null}
              onPress={() => onOpenSheet("swap")}
            />
          )}
        </View>
        {removeButton}
      </Row>
    );
  }

  const icon = draft.food ? CATEGORY_ICONS[draft.food.category] : "lightning-bolt";
  return (
    <View style={styles.row}>
      <NutritionRow
        leading={<IconTile icon={icon} tone="muted" size={36} />}
        name={name}
        brand={draft.brand}
        nutrients={calculateNutrients(draft.referenceNutrients, draft.amount)}
        detail={formatAmount(draft.amount)}
        note={note}
        isNoteWarning
        onPress={() => onOpenSheet("amount")}
        action={
          <View style={styles.actions}>
            {draft.food && (
              <IconButton
                icon="swap-horizontal"
                label={`Swap ${name}`}
                color="primary"
                onPress={() => onOpenSheet("swap")}
              />
            )}
            {removeButton}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The icon buttons have padding of their own, which overlaps the screen margin.
  row: { marginRight: -10 },
  main: { flex: 1 },
  actions: { flexDirection: "row" },
});
