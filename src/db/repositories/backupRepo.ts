import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  recordCountsSchema,
  type Backup,
  type RecordCounts,
} from "@/domain/backup";
import { toDayKey } from "@/domain/dates";
import type { FileService } from "@/services/files";
import { clearDiary, readDiary, replaceDiary } from "../diaryTables";
import type { Store } from "../store";
import { createFlagRepo } from "./flagRepo";
import { createMetadataRepo } from "./metadataRepo";
import { createProfileRepo } from "./profileRepo";
import { createSafetyCopyRepo } from "./safetyCopyRepo";

const KEPT_SAFETY_COPY_COUNT = 3;

export function createBackupRepo(store: Store, files: FileService) {
  const { database, clock, keyValueStore } = store;
  const flagRepo = createFlagRepo(store);

  async function createBackup(): Promise<Backup> {
    return {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      exportedAt: clock.getNow().toISOString(),
      flags: await flagRepo.getFlags(),
      ...(await database.runTransaction(readDiary)),
    };
  }

  /** The flags are written inside the transaction, so that a failure of either undoes both. */
  async function replaceData(backup: Backup) {
    const previousFlags = await flagRepo.getFlags();
    try {
      await database.runTransaction(async (transaction) => {
        await replaceDiary(transaction, backup);
        await flagRepo.saveFlags(backup.flags);
      });
    } catch (error) {
      await flagRepo.saveFlags(previousFlags);
      throw error;
    }
  }

  return {
    createBackup,

    async countRecords(): Promise<RecordCounts> {
      const [row] = await database.queryRows(
        `SELECT (SELECT count(*) FROM entries) AS entries,
           (SELECT count(*) FROM weight_logs) AS weightLogs,
           (SELECT count(*) FROM water_logs) AS waterLogs,
           (SELECT count(*) FROM foods WHERE source <> 'usda' AND deleted_at IS NULL) AS ownFoods,
           (SELECT count(*) FROM saved_meals) AS savedMeals`,
      );
      return recordCountsSchema.parse(row);
    },

    /** Writes the backup file and opens the share sheet. The file is kept if sharing fails. */
    async exportBackup(): Promise<void> {
      const backup = await createBackup();
      const lastExport = { name: "lastExportAt", value: backup.exportedAt } as const;
      const metadata = [
        ...backup.metadata.filter(({ name }) => name !== lastExport.name),
        lastExport,
      ];
      const fileName = `${BACKUP_FORMAT}-${toDayKey(clock.getNow())}.json`;
      await files.writeText("exports", fileName, JSON.stringify({ ...backup, metadata }));
      await files.shareFile("exports", fileName, "application/json");
      await createMetadataRepo(store).saveItem(lastExport);
    },

    /** Replaces all data, after a safety copy of any existing diary is complete. */
    async restoreBackup(backup: Backup): Promise<void> {
      if (!(await createProfileRepo(store).findProfile())) return replaceData(backup);

      const safetyCopyRepo = createSafetyCopyRepo(store, files);
      const olderCopies = await safetyCopyRepo.listCopies();
      const copy = await safetyCopyRepo.createCopy();
      try {
        await replaceData(backup);
      } catch (error) {
        await safetyCopyRepo.deleteCopies([copy]);
        throw error;
      }
      await safetyCopyRepo.deleteCopies(olderCopies.slice(KEPT_SAFETY_COPY_COUNT - 1));
    },

    /** The diary goes last, so that after a failure the user can still reach this action. */
    async deleteAllData(): Promise<void> {
      await files.deleteAllFiles();
      await database.runTransaction(async (transaction) => {
        await clearDiary(transaction);
        await keyValueStore.clear();
      });
      // Deleted rows stay in free pages and in the write-ahead log until both are rewritten.
      await database.executeScript("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)");
    },
  };
}
