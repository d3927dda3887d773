import { MEAL_LABELS, MEALS, type Meal } from "@/domain/meals";
import { SegmentedControl } from "../forms/SegmentedControl";

export const MEAL_OPTIONS = MEALS.map((meal) => ({ value: meal, label: MEAL_LABELS[meal] }));

export function MealPicker({ meal, onChange }: { meal: Meal; onChange: (meal: Meal) => void }) {
  return <SegmentedControl label="Meal" options={MEAL_OPTIONS} value={meal} onChange={onChange} />;
}
