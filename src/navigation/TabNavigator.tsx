import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { FoodsScreen } from "@/screens/Foods/FoodsScreen";
import { ProgressScreen } from "@/screens/Progress/ProgressScreen";
import { SettingsScreen } from "@/screens/Settings/SettingsScreen";
import { TodayScreen } from "@/screens/Today/TodayScreen";
import { ReminderSync } from "./ReminderSync";
import type { TabRoutes } from "./routes";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <>
      <ReminderSync />
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Foods" component={FoodsScreen} />
        <Tabs.Screen name="Progress" component={ProgressScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
    </>
  );
}
