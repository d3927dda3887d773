import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/buttons/Button";
import { Chip } from "@/components/buttons/Chip";
import { TextButton } from "@/components/buttons/TextButton";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { showToast } from "@/components/feedback/toasts";
import { ListCard } from "@/components/layout/ListCard";
import { Row } from "@/components/layout/Row";
import { Sheet } from "@/components/layout/Sheet";
import { AppText } from "@/components/typography/AppText";
import { SectionTitle } from "@/components/typography/SectionTitle";
import { formatRelativeDay, toDayKey } from "@/domain/dates";
import type { ImportBatch } from "@/domain/import/importBatch";
import { useToday } from "@/hooks/useToday";
import { usePastImports, useUndoImport } from "@/queries/imports";
import { SPACING } from "@/theme/tokens";
import { formatImportCounts } from "../formatImportCounts";

const IMPORTS_PER_PAGE = 10;

function UndoSheet({ batch, onClose }: { batch: ImportBatch; onClose: () => void }) {
  const undoImport = useUndoImport({
    runsOnce: true,
    onSuccess() {
      onClose();
      showToast("Import undone");
    },
  });
  return (
    <Sheet title="Undo this import?" onClose={onClose}>
      <AppText color="secondaryText">
        This removes the {formatImportCounts(batch)} that came from {batch.fileName}, including any
        entries that you edited since. The rest of your diary stays.
      </AppText>
      <Button label="Keep it" onPress={onClose} />
      <Button label="Undo import" variant="error" onPress={() => undoImport.run(batch)} />
    </Sheet>
  );
}

function PastImportRow({ batch, onUndo }: { batch: ImportBatch; onUndo: () => void }) {
  const day = formatRelativeDay(toDayKey(new Date(batch.createdAt)), useToday());
  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
          {batch.fileName}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {day} · {formatImportCounts(batch)}
        </AppText>
      </View>
      <Chip label="Undo" spokenLabel={`Undo import of ${batch.fileName}`} onPress={onUndo} />
    </Row>
  );
}

export function PastImports() {
  const query = usePastImports();
  const [batchToUndo, setBatchToUndo] = useState<ImportBatch | null>(null);
  const [shownCount, setShownCount] = useState(IMPORTS_PER_PAGE);
  if (query.isError) return <QueryFallback query={query} />;
  return (
    <>
      {query.data && query.data.length > 0 && (
        <>
          <SectionTitle>Past imports</SectionTitle>
          <ListCard>
            {query.data.slice(0, shownCount).map((batch) => (
              <PastImportRow key={batch.id} batch={batch} onUndo={() => setBatchToUndo(batch)} />
            ))}
          </ListCard>
          {query.data.length > shownCount && (
            <TextButton
              label="Show earlier imports"
              onPress={() => setShownCount(shownCount + IMPORTS_PER_PAGE)}
            />
          )}
        </>
      )}
      {batchToUndo && <UndoSheet batch={batchToUndo} onClose={() => setBatchToUndo(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  texts: { flex: 1, gap: SPACING.xxs },
});
