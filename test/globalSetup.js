const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

/** Builds the starter assets, and creates the directory for the workers' copies of the catalog. */
module.exports = async function setUpTests({ rootDir }) {
  execFileSync(process.execPath, ["--import", "tsx", "test/buildStarterAssets.ts"], {
    cwd: rootDir,
    stdio: ["ignore", "ignore", "inherit"],
  });

  const copyDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "gramleaf-test-"));
  process.env.GRAMLEAF_TEST_CATALOG_DIR = copyDirectory;
  process.once("exit", () => fs.rmSync(copyDirectory, { recursive: true, force: true }));
};
