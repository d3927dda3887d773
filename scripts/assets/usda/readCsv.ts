import path from "node:path";
import { PassThrough, type Readable } from "node:stream";
import { promisify } from "node:util";
import { crc32 } from "node:zlib";
import Papa from "papaparse";
import yauzl, { type Entry, type Options, type ZipFile } from "yauzl";
import { appendToGroup, type Group } from "../groups";

interface CsvTable<Key extends string> {
  fileName: string;
  /** For each key of a row, its column's header, or a pattern if the header varies by release. */
  columns: Record<Key, string | RegExp>;
}

const openZipFile = promisify<string, Options, ZipFile>(yauzl.open);

function findEntry(zipFile: ZipFile, fileName: string): Promise<Entry> {
  return new Promise((resolve, reject) => {
    zipFile.on("entry", (entry: Entry) => {
      if (path.posix.basename(entry.fileName) === fileName) resolve(entry);
      else zipFile.readEntry();
    });
    zipFile.on("end", () => reject(new Error("The archive has no such file.")));
    zipFile.on("error", reject);
    zipFile.readEntry();
  });
}

function createRowMapper<Key extends string>(header: string[], { columns }: CsvTable<Key>) {
  const columnIndexes = Object.entries<string | RegExp>(columns).map(([key, column]) => {
    const index = header.findIndex((name) =>
      typeof column === "string" ? name === column : column.test(name),
    );
    if (index < 0) throw new Error(`The column ${column} is missing.`);
    return { key: key as Key, index };
  });
  return (fields: string[]) => {
    if (fields.length !== header.length) {
      throw new Error(`A row has ${fields.length} fields, but the header has ${header.length}.`);
    }
    const row = {} as Record<Key, string>;
    for (const { key, index } of columnIndexes) row[key] = fields[index] ?? "";
    return row;
  };
}

/** Resolves to the CRC-32 of the text, which yauzl does not verify. */
function parseStream(stream: Readable, onFields: (fields: string[]) => void): Promise<number> {
  return new Promise((resolve, reject) => {
    let checksum = 0;
    stream.on("data", (bytes: Buffer) => (checksum = crc32(bytes, checksum)));
    stream.on("error", reject);
    Papa.parse<string[]>(stream.pipe(new PassThrough({ encoding: "utf8" })), {
      delimiter: ",",
      skipEmptyLines: true,
      beforeFirstChunk: (text) => text.replace(/^\uFEFF/, ""),
      chunk: ({ data }) => data.forEach(onFields),
      complete: () => resolve(checksum),
      error: reject,
    });
  });
}

/** Streams the rows of one CSV file in the zip file `archivePath`. An error names both files. */
export async function readCsv<Key extends string>(
  archivePath: string,
  table: CsvTable<Key>,
  onRow: (row: Record<Key, string>) => void,
): Promise<void> {
  let zipFile: ZipFile | undefined;
  let stream: Readable | undefined;
  try {
    zipFile = await openZipFile(archivePath, { lazyEntries: true, autoClose: false });
    const entry = await findEntry(zipFile, table.fileName);
    stream = await promisify<Entry, Readable>(zipFile.openReadStream.bind(zipFile))(entry);
    let mapRow: ((fields: string[]) => Record<Key, string>) | undefined;
    const checksum = await parseStream(stream, (fields) => {
      if (mapRow) onRow(mapRow(fields));
      else mapRow = createRowMapper(fields, table);
    });
    if (checksum !== entry.crc32) throw new Error("The checksum does not match.");
    if (!mapRow) throw new Error("The file is empty.");
  } catch (cause) {
    const { message } = cause as Error;
    throw new Error(`Cannot read ${table.fileName} in ${archivePath}: ${message}`, { cause });
  } finally {
    stream?.destroy();
    zipFile?.close();
  }
}

/** Reads a small table whole, and groups its rows by their `fdcId`. */
export async function readRowsByFdcId<Key extends string>(
  archivePath: string,
  { fileName, columns }: CsvTable<Key>,
): Promise<Map<string, Record<Key, string>[]>> {
  const rowsByFdcId = new Map<string, Group<Record<Key, string>>>();
  const table: CsvTable<Key | "fdcId"> = { fileName, columns: { ...columns, fdcId: "fdc_id" } };
  await readCsv(archivePath, table, (row) => appendToGroup(rowsByFdcId, row.fdcId, row));
  return rowsByFdcId;
}
