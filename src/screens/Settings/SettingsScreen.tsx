import { useNavigation } from "@react-navigation/native";
import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { SectionTitle } from "@/components/typography/SectionTitle";
import { useServices } from "@/services/ServicesContext";
import { DisplayCard } from "./components/DisplayCard";
import { GoalsCard } from "./components/GoalsCard";
import { WaterSettingsCard } from "./components/WaterSettingsCard";

export function SettingsScreen() {
  const navigation = useNavigation();
  const { appVersion } = useServices();
  return (
    <Screen isTab header={<TabHeader title="Settings" />}>
      <GoalsCard />
      <SectionTitle>Water</SectionTitle>
      <WaterSettingsCard />
      <SectionTitle>Display</SectionTitle>
      <DisplayCard />
      <SectionTitle>Data</SectionTitle>
      <ListCard>
        <ListRow
          title="Your data"
          subtitle="Export, restore or delete all data"
          icon="database-outline"
          onPress={() => navigation.navigate("Data")}
        />
        <ListRow
          title="Import from another app"
          subtitle="Bring your food and weight history"
          icon="tray-arrow-down"
          onPress={() => navigation.navigate("Import")}
        />
      </ListCard>
      <ListCard>
        <ListRow
          title="About Gramleaf"
          subtitle="Privacy and credits"
          value={appVersion}
          icon="leaf"
          onPress={() => navigation.navigate("About")}
        />
      </ListCard>
    </Screen>
  );
}
