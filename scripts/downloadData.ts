// Usage: npm run data:download
import { DOWNLOAD_DIRECTORY } from "./assets/paths";
import { downloadFiles } from "./download/downloadFiles";
import { listDownloads } from "./download/listDownloads";

async function runCommand(): Promise<void> {
  console.log(`Downloading about 470 MB into ${DOWNLOAD_DIRECTORY}.`);
  const failures = await downloadFiles(listDownloads(DOWNLOAD_DIRECTORY));
  if (failures.length === 0) {
    console.log("Done. Run `npm run assets:build` to make the full build.");
    return;
  }
  console.error(["These downloads failed:", ...failures].join("\n  "));
  console.error("Run the command again to retry them, or save the files there yourself.");
  process.exitCode = 1;
}

void runCommand();
