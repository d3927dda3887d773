import fs from "node:fs";
import os from "node:os";
import path from "node:path";

/** Gives each test of the file an empty directory. The returned function joins a path to it. */
export function setUpTemporaryDirectory() {
  let directory;
  beforeEach(() => void (directory = fs.mkdtempSync(path.join(os.tmpdir(), "gramleaf-"))));
  afterEach(() => fs.rmSync(directory, { recursive: true }));
  return (...segments) => path.join(directory, ...segments);
}
