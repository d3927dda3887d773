import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

const PHOTO_SIZE = { width: 880, height: 660 };
const JPEG_QUALITY = 82;

async function encodePhoto(sourcePath: string): Promise<Buffer> {
  try {
    // sharp omits all metadata by default. Some sources hold GPS positions: never keep it.
    return await sharp(sourcePath)
      .autoOrient()
      .resize({ ...PHOTO_SIZE, fit: "cover", position: "center" })
      .jpeg({ quality: JPEG_QUALITY, mozjpeg: true })
      .toBuffer();
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new Error(`Cannot decode photograph ${sourcePath}: ${reason}`, { cause: error });
  }
}

/** Writes the image at `sourcePath` to `outputPath` as an upright 4:3 JPEG with no metadata. */
export async function writePhoto(sourcePath: string, outputPath: string): Promise<void> {
  const jpeg = await encodePhoto(sourcePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, jpeg);
}
