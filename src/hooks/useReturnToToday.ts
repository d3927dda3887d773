import { StackActions, useNavigation } from "@react-navigation/native";
import type { DayKey } from "@/domain/dates";

/** Returns a function that closes every screen above the tabs and shows `date` on the Today tab. */
export function useReturnToToday() {
  const navigation = useNavigation();
  return (date: DayKey) =>
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Today", params: { date } }));
}
