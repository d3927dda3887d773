import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { ScrollArea } from "@/components/layout/ScrollArea";
import { listFamiliarItems, type FamiliarFoods, type LoggableItem } from "@/domain/foodListItems";
import { useFamiliarFoods } from "@/queries/userFoods";
import type { LoggingTarget } from "../loggingTarget";
import { FoodList } from "./FoodList";
import { ManualEntryActions } from "./ManualEntryActions";
import { TypingGuide } from "./TypingGuide";

interface RecentSegmentProps {
  target: LoggingTarget;
  onChangeText: (text: string) => void;
}

export function RecentSegment({ target, onChangeText }: RecentSegmentProps) {
  const navigation = useNavigation();
  const query = useFamiliarFoods(target.slot);
  // Logging moves a food to the top, so the list is frozen from a "+" until the user leaves it.
  const [frozenFoods, setFrozenFoods] = useState<FamiliarFoods>();
  useEffect(() => navigation.addListener("blur", () => setFrozenFoods(undefined)), [navigation]);
  const foods = frozenFoods ?? query.data;

  function addItem(item: LoggableItem) {
    setFrozenFoods(foods);
    target.addItem(item);
  }

  const actions = <ManualEntryActions target={target} />;
  const items = foods ? listFamiliarItems(foods, target.slot.meal) : [];
  if (items.length > 0) {
    return <FoodList items={items} target={{ ...target, addItem }} header={actions} />;
  }
  return (
    <ScrollArea>
      {actions}
      {foods ? <TypingGuide onChoose={onChangeText} /> : <QueryFallback query={query} />}
    </ScrollArea>
  );
}
