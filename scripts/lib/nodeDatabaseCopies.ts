import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import type { DatabaseService, SqlExecutor } from "@/services/sql";
import { openNodeConnection } from "./nodeSqlite";

function createTemporaryFile() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "gramleaf-"));
  return {
    filePath: path.join(directory, "copy.db"),
    remove: () => fs.rmSync(directory, { recursive: true }),
  };
}

/** The file copies of an in-memory user database, for scripts and tests. They stay in memory. */
export function createNodeDatabaseCopies(
  source: SqlExecutor,
): Pick<DatabaseService, "copyUserDatabase" | "openUserDatabaseCopy"> {
  const bytesByName = new Map<string, Buffer>();
  return {
    async copyUserDatabase(copyName) {
      const { filePath, remove } = createTemporaryFile();
      try {
        await source.execute("VACUUM INTO ?", [filePath]);
        bytesByName.set(copyName, fs.readFileSync(filePath));
      } finally {
        remove();
      }
    },
    async openUserDatabaseCopy(copyName) {
      const { filePath, remove } = createTemporaryFile();
      fs.writeFileSync(filePath, bytesByName.get(copyName) ?? "");
      const connection = openNodeConnection(filePath);
      return { ...connection, close: () => connection.close().then(remove) };
    },
  };
}
