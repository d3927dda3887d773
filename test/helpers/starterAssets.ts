import fs from "node:fs";
import path from "node:path";
import { readManifest } from "../../scripts/assets/manifest";
import { CATALOG_FILE_NAME, STARTER_ASSETS_DIRECTORY } from "../../scripts/assets/paths";
import { openNodeConnection } from "../../scripts/lib/nodeSqlite";

/** node-sqlite3-wasm locks a file even to read it, so each worker process opens its own copy. */
async function openCatalog() {
  const copyPath = path.join(process.env.GRAMLEAF_TEST_CATALOG_DIR, `${process.pid}.db`);
  if (!fs.existsSync(copyPath)) {
    fs.copyFileSync(path.join(STARTER_ASSETS_DIRECTORY, CATALOG_FILE_NAME), copyPath);
  }
  return openNodeConnection(copyPath, { readOnly: true });
}

/** The starter catalog and templates, as options for `createTestStore` and `renderApp`. */
export function loadStarterAssets() {
  const { templates } = readManifest(STARTER_ASSETS_DIRECTORY);
  const mealTemplates = templates.map(({ photoPath, ...template }, index) => ({
    ...template,
    photo: index + 1,
  }));
  return { openCatalog, mealTemplates };
}
