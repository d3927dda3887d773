import fs from "node:fs";
import { POPULAR_PRODUCTS } from "@data/popularProducts";
import { STAPLE_FOODS } from "@data/stapleFoods";
import { readBrandedFoods } from "./branded/brandedFoods";
import { createPopularFoods } from "./branded/popularFoods";
import type { CatalogFood } from "./catalog/catalogFood";
import { createGenericFoods } from "./generic/genericFoods";
import { removeDuplicates } from "./groups";
import { ARCHIVE_NAMES, getArchivePath, listArchivePaths, SR28_DIRECTORY } from "./paths";
import { SURVEY_ID_PREFIX } from "./usda/genericRecord";
import { readSrLegacy, readSurvey } from "./usda/readGenericArchives";
import { readSr28 } from "./usda/readSr28";

export type Log = (message: string) => void;

function collectStarterFoods(log: Log): CatalogFood[] {
  log("Reading SR28…");
  const staples = STAPLE_FOODS.filter(({ id }) => !id.startsWith(SURVEY_ID_PREFIX));
  return [
    ...createGenericFoods(readSr28(SR28_DIRECTORY), staples),
    ...createPopularFoods(POPULAR_PRODUCTS),
  ];
}

async function collectGenericFoods(dataDirectory: string, log: Log): Promise<CatalogFood[]> {
  log("Reading SR Legacy, SR28 and the survey foods…");
  const records = [
    ...(await readSrLegacy(getArchivePath(dataDirectory, ARCHIVE_NAMES.srLegacy))),
    // SR28 adds the foods that SR Legacy dropped, so every id of the starter build stays valid.
    ...readSr28(SR28_DIRECTORY),
    ...(await readSurvey(getArchivePath(dataDirectory, ARCHIVE_NAMES.survey))),
  ];
  return createGenericFoods(
    removeDuplicates(records, ({ id }) => id),
    STAPLE_FOODS,
  );
}

async function collectBrandedFoods(dataDirectory: string, log: Log): Promise<CatalogFood[]> {
  log("Reading the branded foods, which can take a few minutes…");
  const { foods, counts, problems } = await readBrandedFoods(
    getArchivePath(dataDirectory, ARCHIVE_NAMES.branded),
    createPopularFoods(POPULAR_PRODUCTS),
  );
  for (const [reason, count] of [...counts].sort()) {
    log(`${count.toLocaleString("en-US").padStart(11)}  ${reason}`);
  }
  const matchCount = POPULAR_PRODUCTS.length - problems.length;
  log(`${matchCount} of ${POPULAR_PRODUCTS.length} popular products match the archive.`);
  for (const problem of problems) log(`  Update data/popularProducts.ts: ${problem}`);
  return foods;
}

/** Every food of the full catalog, or of the starter catalog if `dataDirectory` is null. */
export async function collectFoods(dataDirectory: string | null, log: Log): Promise<CatalogFood[]> {
  if (!dataDirectory) return collectStarterFoods(log);

  const missingPath = listArchivePaths(dataDirectory).find((file) => !fs.existsSync(file));
  if (missingPath) {
    throw new Error(`${missingPath} is missing. Pass --starter to build without the archives.`);
  }
  return [
    ...(await collectGenericFoods(dataDirectory, log)),
    ...(await collectBrandedFoods(dataDirectory, log)),
  ];
}
