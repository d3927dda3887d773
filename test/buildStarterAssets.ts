// globalSetup.js runs this file through tsx, which resolves the path aliases that Jest does not.
import { buildAssets } from "../scripts/assets/buildAssets";
import { STARTER_ASSETS_DIRECTORY } from "../scripts/assets/paths";

void buildAssets({ isStarter: true, outputDirectory: STARTER_ASSETS_DIRECTORY });
