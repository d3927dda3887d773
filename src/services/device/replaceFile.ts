import { File } from "expo-file-system";

export const TEMPORARY_SUFFIX = ".partial";

/**
 * Lets `writeFile` fill a temporary file and then renames it, so that `target` is never partly
 * written. If `writeFile` fails, `target` is unchanged.
 */
export async function replaceFile(
  target: File,
  writeFile: (temporaryFile: File) => void | Promise<void>,
): Promise<void> {
  const temporaryFile = new File(target.parentDirectory, target.name + TEMPORARY_SUFFIX);
  const deleteTemporaryFile = () => temporaryFile.exists && temporaryFile.delete();
  deleteTemporaryFile();
  try {
    await writeFile(temporaryFile);
  } catch (error) {
    deleteTemporaryFile();
    throw error;
  }
  await temporaryFile.move(target, { overwrite: true });
}
