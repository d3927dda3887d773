import { randomBytes } from "node:crypto";
import {
  convertContent,
  createImportFile,
  createZip,
  describeEntries,
  readImportFixture,
} from "@test/helpers/importFiles";
import { readImportFile } from "./readImportFile";

const HEADER = "Date,Food Name,Calories\n";
const FOOD_LOG = `${HEADER}2026-10-05,Crème,120\n`;
const WITHOUT_NUTRIENTS = "Day,Time,Group,Food Name,Amount\n2026-10-05,,Lunch,Rice,1.00 cup\n";

describe("refusals", () => {
  test.each([
    ["an empty file", "", /file is empty/],
    ["a header with no rows", HEADER, /no food or weight rows/],
    ["an xlsx workbook", createZip({ "xl/workbook.xml": "<workbook/>" }), /workbook.*CSV UTF-8/],
    ["an xls workbook", [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1], /workbook.*CSV UTF-8/],
    ["a truncated zip", createZip({ "a.csv": FOOD_LOG }).slice(0, 60), /zip is incomplete/],
    ["a zip of photographs", createZip({ "a.jpg": "image" }), /no CSV files/],
    ["Windows-1252 text", Buffer.from(FOOD_LOG, "latin1"), /UTF-8.*save it again/],
    ["UTF-16 text", Buffer.from(`\uFEFF${FOOD_LOG}`, "utf16le"), /UTF-8.*save it again/],
    ["an export without nutrient columns", WITHOUT_NUTRIENTS, /no calories or nutrients/],
    ["an export with empty nutrients", `${HEADER}2026-10-05,Rice,\n`, /no calories or nutrients/],
    ["an exercise log", readImportFixture("myfitnesspal-exercise.csv"), /exercise log/],
    ["a lifting log", "Date,Weight,Reps\n2026-10-05,80,5\n", /exercise log/],
    ["an unrelated table", "Name,Phone\nAda,555\n", /no food or weight columns/],
    ["an unclosed quote", `${FOOD_LOG}2026-10-06,"Rice,9\n2026-10-07,Egg,8\n`, /Line 3.*quotation/],
  ])("names the cause for %s", async (_, content, message) => {
    await expect(readImportFile(createImportFile(content))).rejects.toThrow(message);
  });

  test("points a JSON backup to restore", async () => {
    await expect(readImportFile(createImportFile("{}", "backup.json"))).rejects.toThrow(/restore/);
  });
});

describe("limits", () => {
  test("refuses an oversized file without reading it", async () => {
    const file = { name: "big.csv", byteCount: 50_000_001, readBytes: jest.fn() };
    await expect(readImportFile(file)).rejects.toThrow(/limit of 50 MB/);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test("refuses a zip whose declared unzipped size is over the limit", async () => {
    const zip = Buffer.from(createZip({ "a.csv": randomBytes(200_000) }));
    const uncompressedSizeOffset = zip.lastIndexOf("PK\x01\x02") + 24;
    zip.writeUInt32LE(100_000_001, uncompressedSizeOffset);
    await expect(readImportFile(createImportFile(zip))).rejects.toThrow(/100 MB when unzipped/);
  });

  test("refuses more rows than the limit", async () => {
    const file = createImportFile(`Date,Weight (kg)\n${"2026-10-05,80\n".repeat(250_001)}`);
    await expect(readImportFile(file)).rejects.toThrow(/limit of 250,000 rows/);
  });
});

describe("a file of several chunks", () => {
  const ROW_COUNT = 20_000;
  const content = HEADER + '2026-10-05,"Crème,\r\nbrûlée 🍮",120\r\n'.repeat(ROW_COUNT);

  test("keeps rows and characters that cross a chunk boundary", async () => {
    const descriptions = describeEntries(await convertContent(content));
    expect(descriptions).toEqual(Array(ROW_COUNT).fill("2026-10-05 snack Crème, brûlée 🍮 120"));
  });

  test("counts the lines inside quoted cells", async () => {
    const { entries } = await convertContent(content);
    expect(entries.at(-1).line).toBe(2 * ROW_COUNT);
  });

  test("reports increasing progress", async () => {
    const fractions = [];
    await readImportFile(createImportFile(content), async (value) => void fractions.push(value));
    expect(new Set(fractions).size).toBeGreaterThan(4);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  });

  test("stops when the progress reporter rejects", async () => {
    const cancelMidway = async (fraction) => fraction > 0.3 && Promise.reject(new Error("Stop"));
    await expect(readImportFile(createImportFile(content), cancelMidway)).rejects.toThrow("Stop");
  });
});

describe("a zip", () => {
  test("reads CSV files in subdirectories and ignores macOS metadata", async () => {
    const zip = createZip({ "export/FOOD.CSV": FOOD_LOG, "__MACOSX/export/._FOOD.CSV": "\0\x05" });
    expect(await convertContent(zip)).toMatchObject({ entries: [{ line: 2 }], skippedRows: [] });
  });

  test("ignores an unrelated file that is not UTF-8", async () => {
    const notes = Buffer.from("Date,Note\n2026-10-05,Café\n", "latin1");
    const { entries } = await convertContent(createZip({ "a.csv": FOOD_LOG, "notes.csv": notes }));
    expect(entries).toHaveLength(1);
  });

  test("lists a food file without nutrients as skipped, and reads the others", async () => {
    const summary = readImportFixture("cronometer-dailysummary.csv");
    const zip = createZip({ "servings.csv": WITHOUT_NUTRIENTS, "dailysummary.csv": summary });
    const { entries, skippedRows } = await convertContent(zip);
    expect(entries).toHaveLength(2);
    expect(skippedRows).toEqual([
      { fileName: "servings.csv", line: 1, reason: expect.stringMatching(/no calories/) },
    ]);
  });
});
