import { StateMessage } from "@/components/feedback/StateMessage";
import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { SectionTitle } from "@/components/typography/SectionTitle";
import { useServices } from "@/services/ServicesContext";
import { PhotoCreditRow } from "./components/PhotoCreditRow";

export function AboutScreen() {
  const { appVersion, mealTemplates } = useServices();
  return (
    <Screen header={<ScreenHeader title="About" />}>
      <StateMessage icon="leaf" tone="solid" title="Gramleaf" message={`Version ${appVersion}`} />
      <SectionTitle>Privacy</SectionTitle>
      <ListCard>
        <ListRow
          icon="shield-lock-outline"
          title="Everything stays on this phone"
          subtitle="No account, ads or tracking. Gramleaf collects nothing and never goes online."
        />
        <ListRow
          icon="camera-outline"
          title="The camera only reads barcodes"
          subtitle="No picture is saved or sent."
        />
        <ListRow
          icon="tray-arrow-up"
          title="Only you can export your diary"
          subtitle="It isn’t in your phone’s backups, so export it now and then to keep a copy."
        />
      </ListCard>
      <SectionTitle>Credits</SectionTitle>
      <ListCard>
        <ListRow
          icon="food-apple-outline"
          tone="muted"
          title="Food data"
          subtitle="U.S. Department of Agriculture, Agricultural Research Service, FoodData Central. Public domain."
        />
        <ListRow
          icon="format-font"
          tone="muted"
          title="Typeface"
          subtitle="Plus Jakarta Sans by Tokotype. SIL Open Font License 1.1."
        />
        <ListRow
          icon="shape-outline"
          tone="muted"
          title="Icons"
          subtitle="Material Design Icons by Pictogrammers. Apache License 2.0."
        />
      </ListCard>
      <SectionTitle>Photographs</SectionTitle>
      <ListCard>
        {mealTemplates.map((template) => (
          <PhotoCreditRow key={template.id} template={template} />
        ))}
      </ListCard>
    </Screen>
  );
}
