import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import type { CatalogFood } from "./catalog/catalogFood";
import { writeCatalog } from "./catalog/writeCatalog";
import { collectFoods, type Log } from "./collectFoods";
import { calculateFingerprint } from "./fingerprint";
import { readManifest, writeManifest, type AssetManifest } from "./manifest";
import { CATALOG_FILE_NAME, findDataDirectory, GENERATED_DIRECTORY } from "./paths";
import { replaceDirectory } from "./replaceDirectory";
import { buildTemplates } from "./templates/buildTemplates";

interface BuildOptions {
  /** Ignores the data directory. */
  isStarter?: boolean;
  outputDirectory?: string;
  log?: Log;
}

async function buildCatalog(foods: CatalogFood[], directory: string) {
  const catalogPath = path.join(directory, CATALOG_FILE_NAME);
  await writeCatalog(foods, catalogPath);
  const bytes = fs.readFileSync(catalogPath);
  return {
    contentHash: createHash("sha256").update(bytes).digest("hex").slice(0, 16),
    byteCount: bytes.length,
    foodCount: foods.length,
    barcodeCount: foods.reduce((count, food) => count + food.gtins.length, 0),
  };
}

function describeAssets({ catalog, templates }: AssetManifest): string {
  return [
    `${catalog.foodCount.toLocaleString("en-US")} foods`,
    `${catalog.barcodeCount.toLocaleString("en-US")} barcodes`,
    `${(catalog.byteCount / 1e6).toFixed(1)} MB`,
    `${templates.length} meal templates`,
  ].join(", ");
}

/** Builds the catalog and the templates, unless `outputDirectory` has them from the same inputs. */
export async function buildAssets({
  isStarter = false,
  outputDirectory = GENERATED_DIRECTORY,
  log = console.log,
}: BuildOptions = {}): Promise<AssetManifest> {
  const dataDirectory = isStarter ? null : findDataDirectory();
  const kind = dataDirectory ? "full" : "starter";
  const fingerprint = calculateFingerprint(dataDirectory);

  const previousManifest = readManifest(outputDirectory);
  if (previousManifest?.fingerprint === fingerprint) {
    log(`The ${kind} assets are up to date: ${describeAssets(previousManifest)}.`);
    return previousManifest;
  }

  log(`Building the ${kind} assets${dataDirectory ? ` from ${dataDirectory}` : ""}.`);
  const foods = await collectFoods(dataDirectory, log);
  return replaceDirectory(outputDirectory, async (directory) => {
    log("Resizing the photographs…");
    const templates = await buildTemplates({
      dataDirectory,
      outputDirectory: directory,
      catalogFoodIds: new Set(foods.map(({ id }) => id)),
    });
    log("Writing the catalog…");
    const catalog = await buildCatalog(foods, directory);
    const manifest: AssetManifest = { kind, fingerprint, catalog, templates };
    writeManifest(directory, manifest);
    log(`Built the ${kind} assets: ${describeAssets(manifest)}.`);
    return manifest;
  });
}
