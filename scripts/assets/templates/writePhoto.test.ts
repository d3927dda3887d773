import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import sharp from "sharp";
import { writePhoto } from "./writePhoto";

const directory = mkdtempSync(path.join(os.tmpdir(), "gramleaf-photo-"));
const outputPath = path.join(directory, "output.jpg");

afterAll(() => rmSync(directory, { recursive: true }));

/** A square image whose left half is black and whose right half is white. */
function createImage() {
  const create = { width: 200, height: 400, channels: 3, background: "black" };
  return sharp({ create }).extend({ right: 200, background: "white" }).jpeg();
}

async function convertPhoto(fileName, sourceBytes) {
  const sourcePath = path.join(directory, fileName);
  writeFileSync(sourcePath, sourceBytes);
  await writePhoto(sourcePath, outputPath);
  return sharp(readFileSync(outputPath));
}

test("crops to a 4:3 JPEG", async () => {
  const output = await convertPhoto("square.png", await createImage().png().toBuffer());

  const { format, width, height } = await output.metadata();
  expect([format, width / height]).toEqual(["jpeg", 4 / 3]);
});

test("applies the EXIF orientation", async () => {
  const upsideDown = await createImage().withMetadata({ orientation: 3 }).toBuffer();

  const output = await convertPhoto("rotated.jpg", upsideDown);

  const [topLeftRed] = await output.raw().toBuffer();
  expect(topLeftRed).toBeGreaterThan(250);
});

test("strips the GPS position", async () => {
  const exif = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } };

  const output = await convertPhoto("gps.jpg", await createImage().withExif(exif).toBuffer());

  expect((await output.metadata()).exif).toBeUndefined();
});

test("rejects a truncated file by name", async () => {
  const truncated = (await createImage().toBuffer()).subarray(0, -200);

  await expect(convertPhoto("truncated.jpg", truncated)).rejects.toThrow("truncated.jpg");
});
