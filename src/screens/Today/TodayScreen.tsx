import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { Screen } from "@/components/layout/Screen";
import type { TabRoutes } from "@/navigation/routes";
import { DateHeader } from "./components/DateHeader";
import { DiaryList } from "./components/DiaryList";
import { FloatingActions } from "./components/FloatingActions";
import { useShownDate } from "./hooks/useShownDate";

export function TodayScreen(props: BottomTabScreenProps<TabRoutes, "Today">) {
  const [date, showDate] = useShownDate(props);
  return (
    <Screen
      isTab
      hasOwnScroll
      isFooterFloating
      header={<DateHeader date={date} onChange={showDate} />}
      footer={<FloatingActions date={date} />}
    >
      <DiaryList date={date} onChangeDate={showDate} />
    </Screen>
  );
}
