import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { FoodAmount } from "@/domain/amount";
import type { DayKey } from "@/domain/dates";
import type { Entry } from "@/domain/entry";
import type { Food } from "@/domain/food";
import type { MealSlot } from "@/domain/meals";
import type { SavedMeal } from "@/domain/savedMeal";

export type TabRoutes = {
  Today: { date?: DayKey } | undefined;
  Foods: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  AddFood: { slot: MealSlot };
  /** `focusesAmount` opens the keyboard with the quantity selected. */
  FoodDetail: FoodAmount & { slot: MealSlot; focusesAmount?: boolean };
  EntryEdit: { entry: Entry };
  Scanner: { slot: MealSlot };
  MealDetail: { kind: "template" | "savedMeal"; id: string; slot: MealSlot };
  Suggestions: { date: DayKey };
  DayDetail: { date: DayKey };
  Streak: undefined;

  /**
   * `food` is a custom food to edit, or a USDA food to copy. `name` and `gtin` prefill the form.
   * With `slot`, saving continues to the saved food's Food Detail.
   */
  FoodEditor: { food?: Food; name?: string; gtin?: string; slot?: MealSlot };
  RecipeEditor: { foodId?: string };
  SavedMealEditor: { meal?: SavedMeal };

  WeightHistory: undefined;
  Expenditure: undefined;

  Goals: undefined;
  Profile: undefined;
  Reminders: undefined;
  About: undefined;
  Data: undefined;
  Restore: undefined;
  Import: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
    interface RootParamList extends RootRoutes {}
  }
}
