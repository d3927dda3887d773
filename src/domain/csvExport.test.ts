import fc from "fast-check";
import Papa from "papaparse";
import { convertContent } from "@test/helpers/importFiles";
import { GRAM } from "./amount";
import { createEntriesCsvWriter, formatWeightsCsv } from "./csvExport";
import { createEntry } from "./entry";
import { planImport } from "./import/importPlan";
import { createNutrients } from "./nutrients";
import { convertToKg } from "./weight";

function createOatsEntry(name = "Oats") {
  const draft = {
    foodId: "oats",
    name,
    brand: "Müller",
    baseUnit: "g",
    referenceNutrients: createNutrients({ kcal: 379, protein: 13.2, carb: 67.7, fat: 6.5 }),
    amount: { quantity: 50, unit: GRAM },
  };
  const createdAt = "2027-01-08T08:00:00.000Z";
  return createEntry(draft, { id: "entry-1", date: "2027-01-08", meal: "breakfast", createdAt });
}

function formatEntries(entries, decimalSeparator = ".") {
  const writer = createEntriesCsvWriter(decimalSeparator);
  writer.addEntries(entries);
  return writer.getText();
}

test("starts with a byte order mark and ends lines with CRLF, for Excel", () => {
  const weights = [{ date: "2027-01-08", kg: 80.25 }];
  expect(formatWeightsCsv(weights, "kg", ".")).toBe(
    "\uFEFFDate,Weight (kg)\r\n2027-01-08,80.25\r\n",
  );
});

test.each([
  [".", "2027-01-08,Breakfast,Oats,Müller,50 g,50,,190,6.6,33.9,3.3,,,,,entry-1"],
  [",", "2027-01-08;Breakfast;Oats;Müller;50 g;50;;190;6,6;33,9;3,3;;;;;entry-1"],
])("writes an entry for the decimal separator %s", (separator, expectedRow) => {
  expect(formatEntries([createOatsEntry()], separator).split("\r\n")[1]).toBe(expectedRow);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=A1\nB"])(
  "keeps %j as text in a spreadsheet",
  (name) => {
    const [, row] = Papa.parse(formatEntries([createOatsEntry(name)])).data;
    expect(row[2]).toBe(`'${name}`);
  },
);

describe("importing an export", () => {
  test.each([".", ","])("restores an entry with the decimal separator %s", async (separator) => {
    const entry = createOatsEntry();
    const { entries } = await convertContent(formatEntries([entry], separator));
    expect(entries).toMatchObject([
      {
        date: entry.date,
        meal: entry.meal,
        draft: {
          name: "Oats",
          brand: "Müller",
          amount: { unit: { label: "50 g" } },
          referenceNutrients: entry.nutrients,
        },
      },
    ]);
  });

  test("restores any name unchanged", async () => {
    const name = fc.stringMatching(/^[=+\-@'",;a][=+\-@'",; aé]{0,8}[a'"]$/);
    const property = fc.asyncProperty(name, fc.constantFrom(".", ","), async (text, separator) => {
      const { entries } = await convertContent(formatEntries([createOatsEntry(text)], separator));
      expect(entries[0].draft.name).toBe(text);
    });
    await fc.assert(property, { seed: 7 });
  });

  test("adds nothing to the diary that it came from", async () => {
    const entry = createOatsEntry();
    const records = await convertContent(formatEntries([entry]));
    const plan = planImport(records, { entries: [entry], weightDates: [] });
    expect(plan).toMatchObject({ entries: [], existingCount: 1 });
  });

  test("adds a row that was copied in a spreadsheet with its id", async () => {
    const entry = createOatsEntry();
    const records = await convertContent(formatEntries([entry, { ...entry, date: "2027-01-07" }]));
    const plan = planImport(records, { entries: [entry], weightDates: [] });
    expect(plan.entries).toMatchObject([{ date: "2027-01-07" }]);
  });

  test("restores a weight in pounds exactly, with no question", async () => {
    const weight = { date: "2027-01-08", kg: convertToKg(180.4, "lb") };
    const { weights } = await convertContent(formatWeightsCsv([weight], "lb", ","));
    expect(weights).toMatchObject([weight]);
  });
});
