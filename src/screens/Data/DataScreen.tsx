import { useState } from "react";
import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { SectionTitle } from "@/components/typography/SectionTitle";
import type { RootScreenProps } from "@/navigation/routes";
import { BackupCard } from "./components/BackupCard";
import { CsvExportCard } from "./components/CsvExportCard";
import { DeleteAllSheet } from "./components/DeleteAllSheet";

export function DataScreen({ navigation }: RootScreenProps<"Data">) {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <Screen header={<ScreenHeader title="Your data" />}>
      <BackupCard />
      <ListCard>
        <ListRow
          icon="backup-restore"
          title="Restore from a backup"
          subtitle="Replaces what is on this phone"
          onPress={() => navigation.navigate("Restore")}
        />
      </ListCard>
      <SectionTitle>For a spreadsheet</SectionTitle>
      <CsvExportCard />
      <SectionTitle>Start over</SectionTitle>
      <ListCard>
        <ListRow
          icon="trash-can-outline"
          tone="error"
          title="Delete all data"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListCard>
      {isConfirmingDeletion && <DeleteAllSheet onClose={() => setIsConfirmingDeletion(false)} />}
    </Screen>
  );
}
