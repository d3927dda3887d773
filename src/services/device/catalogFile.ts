import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import type { SqlConnection } from "../sql";
import { ensureDirectory } from "./directories";
import { replaceFile } from "./replaceFile";
import { openSqliteFile } from "./sqliteConnection";

/** The wording of SQLITE_CORRUPT, of FTS5 and of the JSON functions. expo-sqlite exposes no code. */
const CORRUPTION_MESSAGE = /malformed|corrupt/i;

export interface BundledCatalog {
  /** The bundler's asset id of the SQLite file. */
  asset: number;
  contentHash: string;
  byteCount: number;
}

async function copyAsset({ asset, byteCount }: BundledCatalog, destination: File) {
  const { localUri } = await Asset.fromModule(asset).downloadAsync();
  if (!localUri) throw new Error(`Catalog asset ${asset} has no localUri.`);

  // Android first unpacks the asset into the cache. Moving that file avoids a second full copy.
  const source = new File(localUri);
  await (localUri.startsWith(Paths.cache.uri)
    ? source.move(destination)
    : source.copy(destination));

  if (destination.size !== byteCount) {
    throw new Error(`The catalog copy has ${destination.size} bytes; expected ${byteCount}.`);
  }
}

/** Deletes `file` when a query finds it corrupt, so that the next launch installs it again. */
function deleteOnCorruption(connection: SqlConnection, file: File): SqlConnection {
  return {
    ...connection,
    queryRows: (sql, parameters) =>
      connection.queryRows(sql, parameters).catch((error: unknown) => {
        if (CORRUPTION_MESSAGE.test(String(error)) && file.exists) file.delete();
        throw error;
      }),
  };
}

/** expo-sqlite has no read-only flag, and opens any file without reading it. */
async function openReadOnly(file: File): Promise<SqlConnection> {
  const connection = await openSqliteFile(file);
  try {
    await connection.executeScript("PRAGMA query_only = ON; SELECT count(*) FROM sqlite_schema");
    return deleteOnCorruption(connection, file);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/**
 * Opens the installed catalog, and installs it first if it is missing, truncated or unreadable.
 * The file is named by its content, so an app update with new data installs its own.
 */
export async function openCatalogFile(catalog: BundledCatalog): Promise<SqlConnection> {
  const directory = ensureDirectory("catalog");
  const file = new File(directory, `${catalog.contentHash}.db`);
  if (file.exists && file.size === catalog.byteCount) {
    const connection = await openReadOnly(file).catch(() => null);
    if (connection) return connection;
  }

  // Older catalogs and interrupted copies go first, so that the new one has their space.
  for (const obsoleteFile of directory.list()) obsoleteFile.delete();
  await replaceFile(file, (temporaryFile) => copyAsset(catalog, temporaryFile));
  return openReadOnly(file);
}
