// The documented behavior of the expo-file-system classes, on a temporary directory.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

let rootPath;

class FileSystemEntry {
  constructor(base, ...segments) {
    this.path = path.join(base.path ?? fileURLToPath(base), ...segments);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get parentDirectory() {
    return new Directory(this, "..");
  }
  /** Throws if the entry does not exist. */
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends FileSystemEntry {
  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.path} already exists.`);
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export class File extends FileSystemEntry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  async text() {
    return fs.readFileSync(this.path, "utf8");
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }
  /** Afterwards, this object refers to the destination. */
  async move(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.path} already exists.`);
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
}

export const Paths = {};

beforeEach(() => {
  rootPath = fs.mkdtempSync(path.join(os.tmpdir(), "gramleaf device "));
  for (const name of ["document", "cache", "bundle"]) {
    Paths[name] = new Directory({ path: rootPath }, name);
    Paths[name].create();
  }
});

afterEach(() => fs.rmSync(rootPath, { recursive: true }));
