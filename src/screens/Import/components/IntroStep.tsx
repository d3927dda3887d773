import { useState } from "react";
import { Button } from "@/components/buttons/Button";
import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { AppText } from "@/components/typography/AppText";
import { SectionTitle } from "@/components/typography/SectionTitle";
import { MAX_FILE_MEGABYTES, MAX_UNZIPPED_MEGABYTES } from "@/domain/import/limits";
import { TRACKER_GUIDES, type TrackerGuide } from "../trackerGuides";
import { GuideSheet } from "./GuideSheet";
import { PastImports } from "./PastImports";
import { StepHeading } from "./StepHeading";
import { StepScreen } from "./StepScreen";

export function IntroStep({ onPickFile }: { onPickFile: () => void }) {
  const [openGuide, setOpenGuide] = useState<TrackerGuide | null>(null);
  return (
    <StepScreen
      footer={<Button label="Choose a file" icon="file-import-outline" onPress={onPickFile} />}
    >
      <StepHeading
        title="Bring your history"
        message="Add your food and weights from another tracker. You’ll see a preview first, and nothing in your diary is replaced."
      />
      <SectionTitle>How to get your file</SectionTitle>
      <ListCard>
        {TRACKER_GUIDES.map((guide) => (
          <ListRow
            key={guide.name}
            title={guide.name}
            subtitle={guide.contents}
            icon={guide.icon}
            tone={guide.tone}
            onPress={() => setOpenGuide(guide)}
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="secondaryText">
        Gramleaf’s own CSV files work too. A CSV or zip file can be up to {MAX_FILE_MEGABYTES} MB,
        or {MAX_UNZIPPED_MEGABYTES} MB unzipped. It never leaves this phone.
      </AppText>
      <PastImports />
      {openGuide && <GuideSheet guide={openGuide} onClose={() => setOpenGuide(null)} />}
    </StepScreen>
  );
}
