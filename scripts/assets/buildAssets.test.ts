import fs from "node:fs";
import { setUpTemporaryDirectory } from "@test/helpers/temporaryDirectory";
import { buildAssets } from "./buildAssets";
import { calculateFingerprint } from "./fingerprint";
import { readManifest } from "./manifest";
import { listArchivePaths, STARTER_ASSETS_DIRECTORY } from "./paths";
import { replaceDirectory } from "./replaceDirectory";

const getPath = setUpTemporaryDirectory();
const log = jest.fn();
const build = (options) => buildAssets({ outputDirectory: getPath("output"), log, ...options });

function writeDamagedArchives(content = "not a zip file") {
  fs.mkdirSync(getPath("data/usda"), { recursive: true });
  for (const file of listArchivePaths(getPath("data"))) fs.writeFileSync(file, content);
}

beforeEach(() => {
  fs.cpSync(STARTER_ASSETS_DIRECTORY, getPath("output"), { recursive: true });
  jest.replaceProperty(process, "env", { ...process.env, GRAMLEAF_DATA_DIR: getPath("data") });
});
afterEach(() => jest.restoreAllMocks());

test("a build from unchanged inputs is skipped", async () => {
  await build({ isStarter: true });
  expect(log).toHaveBeenLastCalledWith(expect.stringContaining("starter assets are up to date"));
});

test("output with a truncated catalog does not count as built", () => {
  fs.truncateSync(getPath("output/catalog.db"), 4096);
  expect(readManifest(getPath("output"))).toBeNull();
});

test("a changed archive changes the fingerprint", () => {
  writeDamagedArchives("first");
  const firstFingerprint = calculateFingerprint(getPath("data"));
  writeDamagedArchives("second");
  expect(calculateFingerprint(getPath("data"))).not.toBe(firstFingerprint);
});

test("a missing archive fails the build with its name", async () => {
  await expect(build()).rejects.toThrow(/sr_legacy_food_csv.*\.zip is missing/);
});

test("a damaged archive fails the build with its name and keeps the previous output", async () => {
  writeDamagedArchives();
  await expect(build()).rejects.toThrow(/sr_legacy_food_csv.*\.zip/);
  expect(readManifest(getPath("output"))).toEqual(readManifest(STARTER_ASSETS_DIRECTORY));
});

test("a failure while writing leaves only the previous output", async () => {
  const failWriting = () => Promise.reject(new Error("The disk is full."));
  await expect(replaceDirectory(getPath("output"), failWriting)).rejects.toThrow("disk is full");
  expect(fs.readdirSync(getPath())).toEqual(["output"]);
  expect(readManifest(getPath("output"))).not.toBeNull();
});
