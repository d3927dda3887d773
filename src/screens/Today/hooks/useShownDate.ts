import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";
import type { DayKey } from "@/domain/dates";
import { useToday } from "@/hooks/useToday";
import type { TabRoutes } from "@/navigation/routes";

/** The day on screen: the route's `date` if that is a past day, else today. */
export function useShownDate({ route, navigation }: BottomTabScreenProps<TabRoutes, "Today">) {
  const today = useToday();
  const requestedDate = route.params?.date;
  const showDate = (date: DayKey) => navigation.setParams({ date });

  // Without a `date`, the screen moves on to the new day at midnight.
  useEffect(() => {
    if (requestedDate && requestedDate >= today) navigation.setParams({ date: undefined });
  }, [navigation, requestedDate, today]);

  useEffect(
    () =>
      navigation.addListener("tabPress", () => {
        if (navigation.isFocused()) navigation.setParams({ date: undefined });
      }),
    [navigation],
  );

  return [requestedDate && requestedDate < today ? requestedDate : today, showDate] as const;
}
