import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useProfile } from "@/queries/profile";
import { AboutScreen } from "@/screens/About/AboutScreen";
import { AddFoodScreen } from "@/screens/AddFood/AddFoodScreen";
import { DataScreen } from "@/screens/Data/DataScreen";
import { DayDetailScreen } from "@/screens/DayDetail/DayDetailScreen";
import { EntryEditScreen } from "@/screens/EntryEdit/EntryEditScreen";
import { ExpenditureScreen } from "@/screens/Expenditure/ExpenditureScreen";
import { FoodDetailScreen } from "@/screens/FoodDetail/FoodDetailScreen";
import { FoodEditorScreen } from "@/screens/FoodEditor/FoodEditorScreen";
import { GoalsScreen } from "@/screens/Goals/GoalsScreen";
import { ImportScreen } from "@/screens/Import/ImportScreen";
import { MealDetailScreen } from "@/screens/MealDetail/MealDetailScreen";
import { OnboardingScreen } from "@/screens/Onboarding/OnboardingScreen";
import { ProfileScreen } from "@/screens/Profile/ProfileScreen";
import { RecipeEditorScreen } from "@/screens/RecipeEditor/RecipeEditorScreen";
import { RemindersScreen } from "@/screens/Reminders/RemindersScreen";
import { RestoreScreen } from "@/screens/Restore/RestoreScreen";
import { SavedMealEditorScreen } from "@/screens/SavedMealEditor/SavedMealEditorScreen";
import { ScannerScreen } from "@/screens/Scanner/ScannerScreen";
import { StreakScreen } from "@/screens/Streak/StreakScreen";
import { SuggestionsScreen } from "@/screens/Suggestions/SuggestionsScreen";
import { WeightHistoryScreen } from "@/screens/WeightHistory/WeightHistoryScreen";
import type { RootRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootRoutes>();

// These slide up as stack cards. An iOS native modal would cover the sheets, which render at the root.
const MODAL_OPTIONS = {
  animation: "slide_from_bottom",
  animationDuration: 250,
  gestureEnabled: false,
} as const;

export function RootNavigator() {
  const hasProfile = useProfile() !== null;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasProfile ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AddFood" component={AddFoodScreen} options={MODAL_OPTIONS} />
          <Stack.Screen name="Scanner" component={ScannerScreen} options={MODAL_OPTIONS} />
          <Stack.Screen name="FoodDetail" component={FoodDetailScreen} />
          <Stack.Screen name="EntryEdit" component={EntryEditScreen} />
          <Stack.Screen name="MealDetail" component={MealDetailScreen} />
          <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
          <Stack.Screen name="DayDetail" component={DayDetailScreen} />
          <Stack.Screen name="Streak" component={StreakScreen} />
          <Stack.Screen name="FoodEditor" component={FoodEditorScreen} />
          <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
          <Stack.Screen name="SavedMealEditor" component={SavedMealEditorScreen} />
          <Stack.Screen name="WeightHistory" component={WeightHistoryScreen} />
          <Stack.Screen name="Expenditure" component={ExpenditureScreen} />
          <Stack.Screen name="Goals" component={GoalsScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Data" component={DataScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {/* The key closes this screen when a restore creates the profile. */}
      <Stack.Screen name="Restore" component={RestoreScreen} navigationKey={String(hasProfile)} />
    </Stack.Navigator>
  );
}
