import { useQueryClient } from "@tanstack/react-query";
import { createBackupRepo } from "@/db/repositories/backupRepo";
import { createMetadataRepo } from "@/db/repositories/metadataRepo";
import { createSafetyCopyRepo } from "@/db/repositories/safetyCopyRepo";
import type { Store } from "@/db/store";
import { readBackupFile, type Backup, type RecordCounts, type SafetyCopy } from "@/domain/backup";
import { useServices } from "@/services/ServicesContext";
import { ALL_TOPICS } from "./topics";
import { useStoreMutation, type WriteOptions } from "./useStoreMutation";
import { useStoreQuery } from "./useStoreQuery";

export interface RestorePreview {
  backup: Backup;
  /** What the restore would replace. */
  currentCounts: RecordCounts;
}

export function useLastExportTime() {
  return useStoreQuery({
    key: ["lastExportAt"],
    topics: ["metadata"],
    read: (store) => createMetadataRepo(store).findValue("lastExportAt"),
  });
}

export function useSafetyCopies() {
  const { files } = useServices();
  return useStoreQuery({
    key: ["safetyCopies"],
    topics: ["safetyCopies"],
    read: (store) => createSafetyCopyRepo(store, files).listCopies(),
  });
}

export function useExportBackup(options?: WriteOptions<void, void>) {
  const { files } = useServices();
  return useStoreMutation({
    topics: ["metadata"],
    write: (store) => createBackupRepo(store, files).exportBackup(),
    ...options,
  });
}

/** Reads a safety copy or, given null, a file that the user picks. The result is null on cancel. */
export function usePreviewRestore(options: WriteOptions<RestorePreview | null, SafetyCopy | null>) {
  const { files } = useServices();

  async function pickBackup() {
    const file = await files.pickFile();
    return file && readBackupFile(file);
  }

  return useStoreMutation({
    topics: [],
    async write(store, safetyCopy: SafetyCopy | null) {
      const backup = await (safetyCopy
        ? createSafetyCopyRepo(store, files).readCopy(safetyCopy)
        : pickBackup());
      return (
        backup && { backup, currentCounts: await createBackupRepo(store, files).countRecords() }
      );
    },
    ...options,
  });
}

/** A write of all data. It empties the cache of closed screens, which would show the old data. */
function useReplaceAllData<Variables>(
  write: (store: Store, variables: Variables) => Promise<void>,
  options?: WriteOptions<void, Variables>,
) {
  const queryClient = useQueryClient();
  return useStoreMutation({
    topics: ALL_TOPICS,
    runsOnce: true,
    async write(store, variables: Variables) {
      await write(store, variables);
      queryClient.removeQueries({ type: "inactive" });
    },
    ...options,
  });
}

export function useRestoreBackup(options?: WriteOptions<void, Backup>) {
  const { files } = useServices();
  return useReplaceAllData(
    (store, backup: Backup) => createBackupRepo(store, files).restoreBackup(backup),
    options,
  );
}

export function useDeleteAllData(options?: WriteOptions<void, void>) {
  const { files, notifications } = useServices();
  return useReplaceAllData(async (store) => {
    await notifications.cancelAll();
    await createBackupRepo(store, files).deleteAllData();
  }, options);
}
