import { TextButton } from "@/components/buttons/TextButton";
import { SlotTitle } from "@/components/food/SlotTitle";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useOvernightReset } from "@/hooks/useOvernightReset";
import { useReturnToToday } from "@/hooks/useReturnToToday";
import type { RootScreenProps } from "@/navigation/routes";
import { FoodFinder } from "./components/FoodFinder";
import { RunningTotal } from "./components/RunningTotal";
import { useAdditions } from "./hooks/useAdditions";

export function AddFoodScreen({ route, navigation }: RootScreenProps<"AddFood">) {
  const { slot } = route.params;
  const returnToToday = useReturnToToday();
  const { entries, recordAddition, undoLastAddition, clearAdditions } = useAdditions();
  useOvernightReset(slot, (currentSlot) => {
    navigation.setParams({ slot: currentSlot });
    clearAdditions();
  });

  return (
    <Screen
      hasOwnScroll
      header={
        <ScreenHeader
          isModal
          title={<SlotTitle slot={slot} onChange={(slot) => navigation.setParams({ slot })} />}
          actions={<TextButton label="Done" onPress={() => returnToToday(slot.date)} />}
        />
      }
      footer={entries.length > 0 && <RunningTotal entries={entries} onUndo={undoLastAddition} />}
    >
      <FoodFinder slot={slot} addedEntries={entries} onLogged={recordAddition} />
    </Screen>
  );
}
