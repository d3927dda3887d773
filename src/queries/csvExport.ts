import { createImportRepo } from "@/db/repositories/importRepo";
import { createWeightRepo } from "@/db/repositories/weightRepo";
import type { Store } from "@/db/store";
import { createEntriesCsvWriter, formatWeightsCsv } from "@/domain/csvExport";
import { toDayKey } from "@/domain/dates";
import type { WeightUnit } from "@/domain/weight";
import { useServices } from "@/services/ServicesContext";
import { useFlags } from "./flags";
import { useStoreMutation, type WriteOptions } from "./useStoreMutation";

type CsvExportKind = "entries" | "weights";

async function createEntriesCsv(store: Store): Promise<string> {
  const writer = createEntriesCsvWriter(store.locale.decimalSeparator);
  await createImportRepo(store).readEntryPages(writer.addEntries);
  return writer.getText();
}

async function createWeightsCsv(store: Store, unit: WeightUnit): Promise<string> {
  const weights = await createWeightRepo(store).listWeights();
  return formatWeightsCsv(weights, unit, store.locale.decimalSeparator);
}

/** Writes the CSV file and opens the share sheet. The file is kept if sharing fails. */
export function useExportCsv(options?: WriteOptions<void, CsvExportKind>) {
  const { files } = useServices();
  const { weightUnit } = useFlags();
  return useStoreMutation({
    topics: [],
    async write(store, kind: CsvExportKind) {
      const text = await (kind === "entries"
        ? createEntriesCsv(store)
        : createWeightsCsv(store, weightUnit));
      const fileName = `gramleaf-${kind}-${toDayKey(store.clock.getNow())}.csv`;
      await files.writeText("exports", fileName, text);
      await files.shareFile("exports", fileName, "text/csv");
    },
    ...options,
  });
}
