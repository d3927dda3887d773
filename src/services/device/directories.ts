import { Directory, Paths } from "expo-file-system";

/** plugins/withIosBackupExclusion.js excludes this directory from backups. */
const DATABASE_DIRECTORY = "SQLite";

const DIRECTORY_PATHS = {
  databases: ["document", DATABASE_DIRECTORY],
  catalog: ["document", DATABASE_DIRECTORY, "catalog"],
  safetyCopies: ["document", DATABASE_DIRECTORY, "safety-copies"],
  exports: ["cache", "exports"],
  /** expo-document-picker copies each picked file here. */
  pickedFiles: ["cache", "DocumentPicker"],
} as const;

/** Creates the directory if it is missing, since the system can empty the cache at any time. */
export function ensureDirectory(name: keyof typeof DIRECTORY_PATHS): Directory {
  const [root, ...segments] = DIRECTORY_PATHS[name];
  const directory = new Directory(Paths[root], ...segments);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}
