import fs from "node:fs";
import { setUpTemporaryDirectory } from "@test/helpers/temporaryDirectory";
import { writeCsvArchive } from "@test/helpers/usdaArchives";
import { readCsv } from "./readCsv";

const getPath = setUpTemporaryDirectory();
const writeArchive = (tables) => writeCsvArchive(getPath("foods.zip"), tables);

async function readNames(archivePath) {
  const names = [];
  const table = { fileName: "food.csv", columns: { name: "description" } };
  await readCsv(archivePath, table, ({ name }) => names.push(name));
  return names;
}

test("a file is matched by its whole name", async () => {
  const archivePath = writeArchive({
    "branded_food.csv": [{ description: "Wrong" }],
    "food.csv": [{ id: 1, description: "Oats" }],
  });
  expect(await readNames(archivePath)).toEqual(["Oats"]);
});

test("quotes, line breaks and accents survive chunk boundaries", async () => {
  const names = Array.from({ length: 20_000 }, (_, index) => `"Crème",\r\nbrûlée ${index}`);
  const archivePath = writeArchive({ "food.csv": names.map((description) => ({ description })) });
  expect(await readNames(archivePath)).toEqual(names);
});

test.each([
  ["file", { "other.csv": [{ description: "Oats" }] }, /food\.csv in .*foods\.zip: .*no such file/],
  ["column", { "food.csv": [{ name: "Oats" }] }, /foods\.zip: The column description is missing/],
  ["field", { "food.csv": [{ id: 1, description: "Oats" }, { id: 2 }] }, /foods\.zip: A row has 1/],
])("a missing %s is reported with the archive's name", async (_, tables, expectedMessage) => {
  await expect(readNames(writeArchive(tables))).rejects.toThrow(expectedMessage);
});

test("a truncated archive is reported with its name", async () => {
  const archivePath = writeArchive({ "food.csv": [{ description: "Oats" }] });
  fs.truncateSync(archivePath, 60);
  await expect(readNames(archivePath)).rejects.toThrow(/foods\.zip/);
});

test("content that does not match its checksum is rejected", async () => {
  const archivePath = writeArchive({ "food.csv": [{ description: "Oats" }] });
  const bytes = fs.readFileSync(archivePath);
  const checksumOffset = bytes.indexOf("PK\x01\x02") + 16;
  bytes[checksumOffset] ^= 1;
  fs.writeFileSync(archivePath, bytes);
  await expect(readNames(archivePath)).rejects.toThrow(/checksum/);
});
