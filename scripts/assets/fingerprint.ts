import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { PROJECT_DIRECTORY } from "./paths";

const BUILD_ENTRY_PATH = path.join(PROJECT_DIRECTORY, "scripts/assets/buildAssets.ts");
const LOCAL_IMPORT = /from "((?:\.|@\/|@data\/)[^"]*)"/g;

function resolveImport(specifier: string, importerPath: string): string {
  const basePath = specifier.startsWith(".")
    ? path.resolve(path.dirname(importerPath), specifier)
    : path.join(PROJECT_DIRECTORY, specifier.replace("@/", "src/").replace("@data/", "data/"));
  return specifier.endsWith(".json") ? basePath : `${basePath}.ts`;
}

/** The text of the build's entry file and of each project file that it imports, directly or not. */
function readBuildSources(): string[] {
  const sources: string[] = [];
  const sourcePaths = new Set([BUILD_ENTRY_PATH]);
  for (const sourcePath of sourcePaths) {
    const source = fs.readFileSync(sourcePath, "utf8");
    sources.push(source);
    for (const [, specifier = ""] of source.matchAll(LOCAL_IMPORT)) {
      sourcePaths.add(resolveImport(specifier, sourcePath));
    }
  }
  return sources;
}

/** Names, sizes and modification times, because hashing a 450 MB archive takes seconds. */
function describeFiles(directory: string): string[] {
  if (!fs.existsSync(directory)) return [];
  return fs.readdirSync(directory).map((fileName) => {
    const { size, mtimeMs } = fs.statSync(path.join(directory, fileName));
    return `${fileName} ${size} ${mtimeMs}`;
  });
}

/** A hash that changes when an input of the asset build changes. */
export function calculateFingerprint(dataDirectory: string | null): string {
  const dataFiles = dataDirectory
    ? ["usda", "photos"].map((name) => describeFiles(path.join(dataDirectory, name)))
    : null;
  const lockfile = fs.readFileSync(path.join(PROJECT_DIRECTORY, "package-lock.json"), "utf8");
  return createHash("sha256")
    .update(JSON.stringify([readBuildSources(), lockfile, dataFiles]))
    .digest("hex");
}
