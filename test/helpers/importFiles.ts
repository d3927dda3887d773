import { readFileSync } from "node:fs";
import { join } from "node:path";
import { zipSync } from "fflate";
import { convertSource } from "@/domain/import/convertSource";
import { readImportFile } from "@/domain/import/readImportFile";

export function readImportFixture(name) {
  return readFileSync(join(__dirname, "../fixtures/import", name), "utf8");
}

/** `contents` maps each path to its text or bytes. */
export function createZip(contents) {
  const files = Object.entries(contents).map(([path, content]) => [
    path,
    new Uint8Array(Buffer.from(content)),
  ]);
  return zipSync(Object.fromEntries(files));
}

export function createFixtureZip(...names) {
  return createZip(Object.fromEntries(names.map((name) => [name, readImportFixture(name)])));
}

/** `content` is text or bytes. */
export function createImportFile(content, name = "export.csv") {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

/** Runs the importer on text or bytes, on the default day of the fake clock. */
export async function convertContent(content, options = {}) {
  const source = await readImportFile(createImportFile(content));
  return convertSource(source, { today: "2027-01-08", ...options });
}

/** `date meal name kcal` for each entry. */
export function describeEntries({ entries }) {
  return entries.map(
    ({ date, meal, draft }) => `${date} ${meal} ${draft.name} ${draft.referenceNutrients.kcal}`,
  );
}
