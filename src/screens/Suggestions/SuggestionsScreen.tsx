import { useState } from "react";
import { Button } from "@/components/buttons/Button";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { StateMessage } from "@/components/feedback/StateMessage";
import { CatalogNotice } from "@/components/food/CatalogNotice";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useCurrentSlot } from "@/hooks/useCurrentSlot";
import { useOvernightReset } from "@/hooks/useOvernightReset";
import type { RootScreenProps } from "@/navigation/routes";
import { useSuggestions } from "@/queries/suggestions";
import { FoodSuggestions } from "./components/FoodSuggestions";
import { RemainingCard } from "./components/RemainingCard";
import { StatusBanner } from "./components/StatusBanner";
import { TemplateSuggestions } from "./components/TemplateSuggestions";

export function SuggestionsScreen({ route, navigation }: RootScreenProps<"Suggestions">) {
  const getCurrentSlot = useCurrentSlot();
  const [meal, setMeal] = useState(() => getCurrentSlot().meal);
  const slot = { date: route.params.date, meal };
  useOvernightReset(slot, (currentSlot) => {
    navigation.setParams({ date: currentSlot.date });
    setMeal(currentSlot.meal);
  });
  const query = useSuggestions(slot);
  const header = <ScreenHeader title="What should I eat?" />;

  if (!query.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={query} blockHeights={[110, 280, 64, 64, 64]} />
      </Screen>
    );
  }

  const { needs, templates, foods, isCatalogUnavailable } = query.data;
  return (
    <Screen header={header}>
      <StatusBanner needs={needs} date={slot.date} />
      <RemainingCard needs={needs} slot={slot} onChangeMeal={setMeal} />
      {isCatalogUnavailable && (
        <CatalogNotice message="Suggestions come from your recent and custom foods only." />
      )}
      {templates.length > 0 && <TemplateSuggestions suggestions={templates} slot={slot} />}
      {foods.length > 0 && (
        <FoodSuggestions suggestions={foods} status={needs.status} slot={slot} />
      )}
      {templates.length + foods.length === 0 && (
        <StateMessage
          icon="lightbulb-on-outline"
          title="Nothing to suggest yet"
          message="Foods you log or create show up here when they fit your day."
        >
          <Button
            label="Add food"
            variant="primary"
            onPress={() => navigation.navigate("AddFood", { slot })}
          />
        </StateMessage>
      )}
    </Screen>
  );
}
