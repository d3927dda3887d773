import { UserFacingError } from "@/domain/errors";
import type { DatabaseService } from "@/services/sql";
import { MIGRATIONS } from "./migrations/migrations";
import { createUserDatabase, type UserDatabase } from "./userDatabase";

type DatabaseSource = Pick<DatabaseService, "openUserDatabase" | "copyUserDatabase">;

async function migrateDatabase(
  database: UserDatabase,
  databases: DatabaseSource,
  migrations: readonly string[],
) {
  const [versionRow] = await database.queryRows("PRAGMA user_version");
  const version = Number(versionRow?.user_version);
  if (version > migrations.length) {
    throw new UserFacingError(
      "Your diary was saved by a newer version of Gramleaf. Update the app to open it.",
    );
  }
  await database.executeScript("PRAGMA journal_mode = WAL");
  if (version === migrations.length) return;

  if (version > 0) {
    await database.executeScript("PRAGMA wal_checkpoint(TRUNCATE)");
    await databases.copyUserDatabase(`before-migration-${version}.db`);
  }
  await database.runTransaction(async (transaction) => {
    for (const script of migrations.slice(version)) await transaction.executeScript(script);
    await transaction.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** Opens and migrates the user database. On failure it rejects and leaves the data unchanged. */
export async function openUserDatabase(
  databases: DatabaseSource,
  migrations = MIGRATIONS,
): Promise<UserDatabase> {
  const database = createUserDatabase(await databases.openUserDatabase());
  try {
    await migrateDatabase(database, databases, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
