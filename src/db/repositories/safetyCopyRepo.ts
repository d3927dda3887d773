import { BACKUP_FORMAT, BACKUP_VERSION, type Backup, type SafetyCopy } from "@/domain/backup";
import { CorruptDiaryError, UserFacingError } from "@/domain/errors";
import { flagsSchema } from "@/domain/flags";
import type { FileService } from "@/services/files";
import { readDiary } from "../diaryTables";
import { openUserDatabase } from "../openUserDatabase";
import type { Store } from "../store";
import { createFlagRepo } from "./flagRepo";

const FLAGS_FILE_NAME = /^(before-restore-(\d+)-.+)\.json$/;

/**
 * A safety copy is `<name>.db`, a copy of the database file, and `<name>.json`, the flags.
 * The flags are written last, so a copy is listed only when it is complete.
 */
export function createSafetyCopyRepo(store: Store, files: FileService) {
  const { database, databases, clock, createId } = store;

  /** A copy from before an app update is migrated as it opens. */
  async function readDiaryCopy(fileName: string) {
    const copy = await openUserDatabase({
      openUserDatabase: () => databases.openUserDatabaseCopy(fileName),
      copyUserDatabase: async () => undefined,
    });
    try {
      return await readDiary(copy);
    } finally {
      await copy.close();
    }
  }

  return {
    /** The newest first. */
    async listCopies(): Promise<SafetyCopy[]> {
      const copies = (await files.listNames("safetyCopies")).flatMap((fileName) => {
        const [, name, time] = FLAGS_FILE_NAME.exec(fileName) ?? [];
        return name ? { name, createdAt: new Date(Number(time)) } : [];
      });
      return copies.sort((first, second) => second.createdAt.getTime() - first.createdAt.getTime());
    },

    async createCopy(): Promise<SafetyCopy> {
      const createdAt = clock.getNow();
      const name = `before-restore-${createdAt.getTime()}-${createId()}`;
      const flags = await createFlagRepo(store).getFlags();
      await database.executeScript("PRAGMA wal_checkpoint(TRUNCATE)");
      await databases.copyUserDatabase(`${name}.db`);
      await files.writeText("safetyCopies", `${name}.json`, JSON.stringify(flags));
      return { name, createdAt };
    },

    async readCopy({ name, createdAt }: SafetyCopy): Promise<Backup> {
      const flags = flagsSchema.parse(
        JSON.parse(await files.readText("safetyCopies", `${name}.json`)),
      );
      const diary = await readDiaryCopy(`${name}.db`).catch((error: unknown) => {
        const isCorrupt = error instanceof CorruptDiaryError;
        throw isCorrupt ? new UserFacingError("This safety copy is damaged.") : error;
      });
      const exportedAt = createdAt.toISOString();
      return { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, flags, ...diary };
    },

    /** Best effort: a leftover file must not turn into a failed restore. */
    async deleteCopies(copies: SafetyCopy[]): Promise<void> {
      const fileNames = copies.flatMap(({ name }) => [`${name}.json`, `${name}.db`]);
      await Promise.allSettled(fileNames.map((name) => files.deleteFile("safetyCopies", name)));
    },
  };
}
