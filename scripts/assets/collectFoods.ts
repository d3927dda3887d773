import { STAPLE_FOODS } from "@data/stapleFoods";
import type { CatalogFood } from "./catalog/catalogFood";
import { createGenericFoods } from "./generic/genericFoods";
import { removeDuplicates } from "./groups";
import { ARCHIVE_NAMES, getArchivePath, SR28_DIRECTORY } from "./paths";
import { SURVEY_ID_PREFIX } from "./usda/genericRecord";
import { readSrLegacy, readSurvey } from "./usda/readGenericArchives";
import { readSr28 } from "./usda/readSr28";

export type Log = (message: string) => void;

function collectStarterFoods(log: Log): CatalogFood[] {
  log("Reading SR28…");
  const staples = STAPLE_FOODS.filter(({ id }) => !id.startsWith(SURVEY_ID_PREFIX));
  return createGenericFoods(readSr28(SR28_DIRECTORY), staples);
}

async function collectFullFoods(dataDirectory: string, log: Log): Promise<CatalogFood[]> {
  log("Reading SR Legacy, SR28 and the survey foods…");
  const records = [
    ...(await readSrLegacy(getArchivePath(dataDirectory, ARCHIVE_NAMES.srLegacy))),
    // SR28 adds the foods that SR Legacy dropped, so every id of the starter build stays valid.
    ...readSr28(SR28_DIRECTORY),
    ...(await readSurvey(getArchivePath(dataDirectory, ARCHIVE_NAMES.survey))),
  ];
  const genericFoods = createGenericFoods(
    removeDuplicates(records, ({ id }) => id),
    STAPLE_FOODS,
  );
  return genericFoods;
}

/** Every food of the full catalog, or of the starter catalog if `dataDirectory` is null. */
export async function collectFoods(dataDirectory: string | null, log: Log): Promise<CatalogFood[]> {
  return dataDirectory ? collectFullFoods(dataDirectory, log) : collectStarterFoods(log);
}
