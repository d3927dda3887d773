import fs from "node:fs";
import path from "node:path";
import type { MealTemplate } from "@/domain/templates/mealTemplate";
import { CATALOG_FILE_NAME } from "./paths";

const MANIFEST_FILE_NAME = "manifest.json";
const INDEX_FILE_NAME = "index.js";

/** Describes the output of one asset build. */
export interface AssetManifest {
  kind: "starter" | "full";
  fingerprint: string;
  catalog: { contentHash: string; byteCount: number; foodCount: number; barcodeCount: number };
  templates: (Omit<MealTemplate, "photo"> & { photoPath: string })[];
}

/** The module that assets/generated.d.ts declares. */
function formatIndexModule({ catalog, templates }: AssetManifest): string {
  const formatRequire = (filePath: string) => `require(${JSON.stringify(`./${filePath}`)})`;
  const templateLines = templates.map(
    ({ photoPath, ...template }) =>
      `  { ...${JSON.stringify(template)}, photo: ${formatRequire(photoPath)} },`,
  );
  return [
    "// Written by `npm run assets:build`.",
    "export const catalog = {",
    `  asset: ${formatRequire(CATALOG_FILE_NAME)},`,
    `  contentHash: "${catalog.contentHash}",`,
    `  byteCount: ${catalog.byteCount},`,
    "};",
    "export const mealTemplates = [",
    ...templateLines,
    "];",
    "",
  ].join("\n");
}

/** Writes the manifest, and the module through which the app imports the assets. */
export function writeManifest(directory: string, manifest: AssetManifest): void {
  fs.writeFileSync(path.join(directory, INDEX_FILE_NAME), formatIndexModule(manifest));
  fs.writeFileSync(path.join(directory, MANIFEST_FILE_NAME), JSON.stringify(manifest));
}

/** The manifest in `directory`, or null if it or a file that it lists is missing or truncated. */
export function readManifest(directory: string): AssetManifest | null {
  const getByteCount = (filePath: string) => fs.statSync(path.join(directory, filePath)).size;
  try {
    const text = fs.readFileSync(path.join(directory, MANIFEST_FILE_NAME), "utf8");
    const manifest: AssetManifest = JSON.parse(text);
    const otherPaths = [INDEX_FILE_NAME, ...manifest.templates.map(({ photoPath }) => photoPath)];
    const isComplete =
      getByteCount(CATALOG_FILE_NAME) === manifest.catalog.byteCount &&
      otherPaths.every((filePath) => getByteCount(filePath) > 0);
    return isComplete ? manifest : null;
  } catch {
    return null;
  }
}
