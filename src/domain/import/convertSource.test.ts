import fc from "fast-check";
import { convertContent, describeEntries } from "@test/helpers/importFiles";
import { createEntry, entrySchema } from "../entry";

const createFoodLog = (...rows) => ["Date,Food Name,Calories,Protein (g)", ...rows, ""].join("\n");
const listOptionNames = ({ requiredOptions }) => requiredOptions.map(({ name }) => name);

describe("required options", () => {
  test.each([
    ["dateOrder", createFoodLog("01/02/2026,Rice,200,4"), "01/02/2026"],
    ["decimalSeparator", createFoodLog('2026-01-02,Pizza,"1,200",40'), "1,200"],
    ["weightUnit", "Date,Weight\n2026-01-02,120.5\n", "120.5"],
  ])("asks for %s and imports nothing that depends on it", async (name, content, text) => {
    expect(await convertContent(content)).toEqual({
      entries: [],
      weights: [],
      skippedRows: [],
      requiredOptions: [{ name, sample: { fileName: "export.csv", line: 2, text } }],
    });
  });

  test("applies the answers", async () => {
    const options = { dateOrder: "day-first", decimalSeparator: "." };
    const conversion = await convertContent(createFoodLog('01/02/2026,Pizza,"1,200",40'), options);
    expect(describeEntries(conversion)).toEqual(["2026-02-01 snack Pizza 1200"]);
  });

  test("prefers the file's evidence to an answer", async () => {
    const content = createFoodLog("01/02/2026,Rice,200,4", "01/13/2026,Rice,200,4");
    const { entries } = await convertContent(content, { dateOrder: "day-first" });
    expect(entries[0].date).toBe("2026-01-02");
  });

  test("reads an ambiguous number by the decimals of another column", async () => {
    const content = "Date;Food Name;Calories;Protein (g)\n2026-01-02;Pizza;1.200;40,5\n";
    expect(describeEntries(await convertContent(content))).toEqual(["2026-01-02 snack Pizza 1200"]);
  });

  test("asks about an ambiguous number when the other numbers disagree", async () => {
    const content = createFoodLog("2026-01-02,Pizza,1.200,40.5", '2026-01-02,Rice,200,"4,5"');
    expect(listOptionNames(await convertContent(content))).toEqual(["decimalSeparator"]);
  });

  test("asks for no unit when each weight states one", async () => {
    expect(listOptionNames(await convertContent("Date,Weight\n2026-01-02,80 kg\n"))).toEqual([]);
  });

  test("refuses dates in both orders, naming a line of each", async () => {
    const content = createFoodLog("13/01/2026,Rice,200,4", "01/14/2026,Rice,200,4");
    await expect(convertContent(content)).rejects.toThrow(/line 2.*day first.*line 3.*month first/);
  });
});

describe("skipped rows", () => {
  test.each([
    ["2027-01-09,Rice,200,4", "“2027-01-09” is in the future."],
    ["2026-02-30,Rice,200,4", "“2026-02-30” isn’t a date."],
    [",Rice,200,4", "It has no date."],
    ["2026-01-02,Rice,,4", "It has no calories."],
    ["2026-01-02,Rice,-200,4", "Calories “-200” is negative."],
    ["2026-01-02,Rice,200000,4", "Calories “200000” is too high."],
    ["2026-01-02,Rice,200,#VALUE!", "Protein “#VALUE!” isn’t a number."],
    ["2026-01-02,Rice,200,4 oz", "Protein has the unknown unit “oz”."],
    ["2026-01-02,Rice,200,4,5", "It has more values than the header has columns."],
  ])("skips %s with its line and reason", async (row, reason) => {
    const { entries, skippedRows } = await convertContent(
      createFoodLog("2026-01-01,Egg,70,6", row),
    );
    expect(entries).toHaveLength(1);
    expect(skippedRows).toEqual([{ fileName: "export.csv", line: 3, reason }]);
  });

  test("skips a last row that is cut off", async () => {
    const { skippedRows } = await convertContent(`${createFoodLog()}2026-01-02,Rice,20`);
    expect(skippedRows[0].reason).toMatch(/ends in the middle/);
  });

  test("skips a daily total of zero", async () => {
    const { skippedRows } = await convertContent("Date,Calories,Protein\n2026-01-02,0,0\n");
    expect(skippedRows[0].reason).toBe("No food was logged on this day.");
  });

  test("skips an implausible weight", async () => {
    const { skippedRows } = await convertContent("Date,Weight (kg)\n2026-01-02,8.1\n");
    expect(skippedRows[0].reason).toBe("Weight “8.1” is outside 20.0 kg to 400.0 kg.");
  });

  test("keeps the last of a day's weights", async () => {
    const conversion = await convertContent("Date,Weight (kg)\n2026-01-02,81\n2026-01-02,80\n");
    expect(conversion).toMatchObject({ weights: [{ kg: 80 }], skippedRows: [{ line: 2 }] });
  });
});

test("converts kJ and grams of sodium", async () => {
  const { entries } = await convertContent(
    "Date,Food,Energy (kJ),Sodium (g)\n2026-01-02,Rice,4184,0.5\n",
  );
  expect(entries[0].draft.referenceNutrients).toMatchObject({
    kcal: expect.closeTo(1000),
    sodium: 500,
  });
});

test("keeps the id formula that stored entries depend on", async () => {
  const { entries } = await convertContent(createFoodLog("2026-01-02,Rice,200,4"));
  expect(entries[0].id).toBe("import-food-2026-01-02-cmfiig-1");
});

test("turns every row into a valid entry or a skipped row", async () => {
  const cell = fc.oneof(fc.stringMatching(/^[-\d.,e ga/]{0,8}$/), fc.nat(3000).map(String));
  const row = fc.array(cell, { minLength: 5, maxLength: 5 });
  const property = fc.asyncProperty(fc.array(row, { maxLength: 20 }), async (rows) => {
    const lines = [["1", "1", "1", "1", "1"], ...rows].map(
      (cells) => `2026-01-02;${cells.join(";")}\n`,
    );
    const content = `Date;Name;Calories;Fat;Quantity;Units\n${lines.join("")}`;
    const { entries, skippedRows } = await convertContent(content, { decimalSeparator: "." });
    expect(entries.length + skippedRows.length).toBe(lines.length);
    for (const { draft, ...context } of entries) {
      entrySchema.parse(createEntry(draft, { ...context, createdAt: "2027-01-08T12:00:00.000Z" }));
    }
  });
  await fc.assert(property, { seed: 7 });
});
