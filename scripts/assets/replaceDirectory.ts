import fs from "node:fs";
import path from "node:path";

/**
 * Lets `fillDirectory` write into a temporary sibling of `directory`, which replaces `directory`
 * only if `fillDirectory` resolves.
 */
export async function replaceDirectory<Result>(
  directory: string,
  fillDirectory: (temporaryDirectory: string) => Promise<Result>,
): Promise<Result> {
  fs.mkdirSync(path.dirname(directory), { recursive: true });
  const workDirectory = fs.mkdtempSync(`${directory}-tmp-`);
  const nextDirectory = path.join(workDirectory, "next");
  try {
    fs.mkdirSync(nextDirectory);
    const result = await fillDirectory(nextDirectory);
    if (fs.existsSync(directory)) fs.renameSync(directory, path.join(workDirectory, "previous"));
    fs.renameSync(nextDirectory, directory);
    return result;
  } finally {
    fs.rmSync(workDirectory, { recursive: true, force: true });
  }
}
