import fs from "node:fs";
import path from "node:path";
import { parseBackup, readBackupFile } from "./backup";

const TEXT = fs.readFileSync(
  path.join(__dirname, "../../test/fixtures/version1/backup.json"),
  "utf8",
);
const BACKUP = JSON.parse(TEXT);
const serializeWith = (changes) => JSON.stringify({ ...BACKUP, ...changes });

test("a backup saved again by a text editor reads like the original", () => {
  const resavedText = `\uFEFF${JSON.stringify(BACKUP, null, 2).replaceAll("\n", "\r\n")}\r\n`;

  expect(parseBackup(resavedText)).toEqual(parseBackup(TEXT));
});

test.each([
  ["empty", "", /is empty/],
  ["truncated", TEXT.slice(0, -20), /is incomplete/],
  ["a CSV file", "Date,Meal\n2027-01-08,Lunch", /isn’t a Gramleaf backup/],
  ["other JSON", '{"name":"other"}', /isn’t a Gramleaf backup/],
  ["newer", serializeWith({ version: 2 }), /newer version/],
  ["missing a table", serializeWith({ waterLogs: undefined }), /damaged: “waterLogs”/],
  [
    "repeating an id",
    serializeWith({ entries: [BACKUP.entries[0], BACKUP.entries[0]] }),
    /damaged: “entries”/,
  ],
  [
    "holding an impossible date",
    serializeWith({ entries: [{ ...BACKUP.entries[0], date: "2027-02-30" }] }),
    /damaged: “entries\[0\].date”/,
  ],
])("a file that is %s is refused with its cause", (_kind, text, message) => {
  expect(() => parseBackup(text)).toThrow(message);
});

test("an oversized file is refused without being read", async () => {
  const file = { byteCount: 200_000_001, readText: jest.fn() };

  await expect(readBackupFile(file)).rejects.toThrow(/larger than the 200 MB/);

  expect(file.readText).not.toHaveBeenCalled();
});
