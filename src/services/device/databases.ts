import { File } from "expo-file-system";
import { zipSync } from "fflate";
import { createSerialQueue } from "@/domain/serialQueue";
import type { DatabaseService } from "../sql";
import { openCatalogFile, type BundledCatalog } from "./catalogFile";
import { ensureDirectory } from "./directories";
import { files, getFile } from "./files";
import { replaceFile } from "./replaceFile";
import { openSqliteFile } from "./sqliteConnection";

const USER_DATABASE_NAME = "gramleaf.db";
const RECOVERY_ARCHIVE_NAME = "gramleaf-database.zip";

const getUserDatabaseFile = (suffix = "") =>
  new File(ensureDirectory("databases"), USER_DATABASE_NAME + suffix);

/** Includes the WAL, which holds the latest commits of a database that cannot be checkpointed. */
async function shareUserDatabase() {
  const bytesByName: Record<string, Uint8Array> = {};
  for (const file of [getUserDatabaseFile(), getUserDatabaseFile("-wal")]) {
    if (file.exists) bytesByName[file.name] = await file.bytes();
  }
  // Compressing tens of megabytes in JavaScript would block the screen for seconds.
  const archive = zipSync(bytesByName, { level: 0 });
  await replaceFile(getFile("exports", RECOVERY_ARCHIVE_NAME), (file) => file.write(archive));
  await files.shareFile("exports", RECOVERY_ARCHIVE_NAME, "application/zip");
}

export function createDatabaseService(catalog: BundledCatalog): DatabaseService {
  // A retried startup must not begin a second installation during the first.
  const enqueue = createSerialQueue();
  return {
    openCatalog: () => enqueue(() => openCatalogFile(catalog)),
    openUserDatabase: async () => openSqliteFile(getUserDatabaseFile()),
    copyUserDatabase: async (copyName) =>
      replaceFile(getFile("safetyCopies", copyName), (file) => getUserDatabaseFile().copy(file)),
    openUserDatabaseCopy: async (copyName) => openSqliteFile(getFile("safetyCopies", copyName)),
    shareUserDatabase,
  };
}
