import fs from "node:fs";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { BYTES_PER_MEGABYTE } from "@/domain/bytes";

export interface Download {
  url: string;
  outputPath: string;
  /** Rejects if the file is not of the expected kind, such as an error page sent with status 200. */
  validateFile(filePath: string): Promise<void>;
}

interface DownloadOptions {
  log?: (message: string) => void;
  /** The longest wait for the response or for its next bytes. */
  idleTimeoutMs?: number;
}

const PROGRESS_STEP_BYTES = 20 * BYTES_PER_MEGABYTE;

const formatMegabytes = (byteCount: number) => `${Math.round(byteCount / BYTES_PER_MEGABYTE)} MB`;

async function saveResponse(url: string, filePath: string, options: Required<DownloadOptions>) {
  const { log, idleTimeoutMs } = options;
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new Error(`The server sent nothing for ${idleTimeoutMs / 1000} s.`)),
    idleTimeoutMs,
  );
  try {
    const { ok, status, headers, body } = await fetch(url, { signal: controller.signal });
    if (!ok || !body) throw new Error(`The server answered with HTTP status ${status}.`);
    const totalByteCount = Number(headers.get("content-length"));
    const totalText = totalByteCount > 0 ? ` of ${formatMegabytes(totalByteCount)}` : "";

    await pipeline(async function* reportProgress() {
      let byteCount = 0;
      for await (const bytes of body) {
        timer.refresh();
        byteCount += bytes.length;
        const hasReachedStep = byteCount % PROGRESS_STEP_BYTES < bytes.length;
        if (hasReachedStep) log(`  ${formatMegabytes(byteCount)}${totalText}`);
        yield bytes;
      }
    }, fs.createWriteStream(filePath));
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}

async function downloadFile(download: Download, options: Required<DownloadOptions>) {
  const temporaryPath = `${download.outputPath}.part`;
  fs.mkdirSync(path.dirname(temporaryPath), { recursive: true });
  try {
    await saveResponse(download.url, temporaryPath, options);
    await download.validateFile(temporaryPath);
    fs.renameSync(temporaryPath, download.outputPath);
  } finally {
    fs.rmSync(temporaryPath, { force: true });
  }
}

/** `fetch` rejects with "fetch failed" or "terminated", and gives the reason as the cause. */
function describeFetchError({ name, message, cause }: Error): string {
  return name === "TypeError" && cause ? `${message}: ${(cause as Error).message}` : message;
}

/** Downloads each file that is not there yet. Continues after a failure, and returns the failures. */
export async function downloadFiles(
  downloads: Download[],
  { log = console.log, idleTimeoutMs = 60_000 }: DownloadOptions = {},
): Promise<string[]> {
  const failures: string[] = [];
  for (const [index, download] of downloads.entries()) {
    const fileName = path.basename(download.outputPath);
    const isDownloaded = fs.existsSync(download.outputPath);
    log(`[${index + 1}/${downloads.length}] ${fileName}${isDownloaded ? " (already there)" : ""}`);
    if (isDownloaded) continue;
    try {
      await downloadFile(download, { log, idleTimeoutMs });
    } catch (error) {
      failures.push(`${fileName} from ${download.url}: ${describeFetchError(error as Error)}`);
    }
  }
  return failures;
}
