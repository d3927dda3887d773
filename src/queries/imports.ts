import { createImportRepo, type ImportRequest } from "@/db/repositories/importRepo";
import type { Store } from "@/db/store";
import { toDayKey } from "@/domain/dates";
import type { ImportOptions, RequiredOption } from "@/domain/import/conventions";
import { convertSource, type ImportRecords } from "@/domain/import/convertSource";
import type { ImportPlan } from "@/domain/import/importPlan";
import { scaleProgress, type ProgressReporter } from "@/domain/import/progress";
import { readImportFile, type ImportSource } from "@/domain/import/readImportFile";
import type { ImportBatch } from "@/domain/import/importBatch";
import type { PickedFile } from "@/services/files";
import { useServices } from "@/services/ServicesContext";
import { useStoreMutation, type WriteOptions } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

const IMPORT_TOPICS = ["imports", "entries", "weights"] as const;
/** The progress of a preview at the end of each step. */
const PROGRESS = { read: 0.6, converted: 0.9 };

export interface ImportPreview {
  source: ImportSource;
  /** While there are any, `records` and `plan` are incomplete. */
  requiredOptions: RequiredOption[];
  records: ImportRecords;
  plan: ImportPlan;
}

interface PreviewRequest {
  /** A picked file, or the source of an earlier preview, which is not read again. */
  input: PickedFile | ImportSource;
  options?: ImportOptions;
  reportProgress: ProgressReporter;
}

async function createPreview(store: Store, request: PreviewRequest): Promise<ImportPreview> {
  const { input, options, reportProgress } = request;
  const source =
    "tables" in input
      ? input
      : await readImportFile(input, scaleProgress(reportProgress, 0, PROGRESS.read));
  const { requiredOptions, ...records } = await convertSource(
    source,
    { ...options, today: toDayKey(store.clock.getNow()) },
    scaleProgress(reportProgress, PROGRESS.read, PROGRESS.converted),
  );
  const plan = await createImportRepo(store).previewImport(records);
  await reportProgress(1);
  return { source, requiredOptions, records, plan };
}

export function usePastImports() {
  return useStoreQuery({
    key: ["pastImports"],
    topics: ["imports"],
    read: (store) => createImportRepo(store).listImports(),
  });
}

export function usePickImportFile(options: WriteOptions<PickedFile | null, void>) {
  const { files } = useServices();
  return useStoreMutation({ topics: [], write: () => files.pickFile(), ...options });
}

export function usePreviewImport(options: WriteOptions<ImportPreview, PreviewRequest>) {
  return useStoreMutation({ topics: [], write: createPreview, ...options });
}

type SaveRequest = ImportRequest & { reportProgress: ProgressReporter };

export function useSaveImport(options: WriteOptions<ImportBatch, SaveRequest>) {
  return useStoreMutation({
    topics: IMPORT_TOPICS,
    write: (store, request: SaveRequest) =>
      createImportRepo(store).saveImport(request, request.reportProgress),
    ...options,
  });
}

export function useUndoImport(options: WriteOptions<void, ImportBatch>) {
  return useStoreMutation({
    topics: [...IMPORT_TOPICS, "flags"],
    write: (store, batch: ImportBatch) => createImportRepo(store).undoImport(batch.id),
    ...options,
  });
}
