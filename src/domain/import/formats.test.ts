import Papa from "papaparse";
import {
  convertContent,
  createFixtureZip,
  createZip,
  describeEntries,
  readImportFixture,
} from "@test/helpers/importFiles";
import { formatWeight } from "../weight";

const convertFixture = (name, options) => convertContent(readImportFixture(name), options);
const listAmounts = ({ entries }) => entries.map(({ draft }) => draft.amount.unit.label);
const describeWeights = ({ weights }, unit) =>
  weights.map(({ date, kg }) => `${date} ${formatWeight(kg, unit)}`);

describe("MyFitnessPal", () => {
  const zip = createFixtureZip(
    "myfitnesspal-nutrition.csv",
    "myfitnesspal-measurements.csv",
    "myfitnesspal-exercise.csv",
  );

  test("imports one entry a meal and no exercise", async () => {
    expect(describeEntries(await convertContent(zip))).toEqual([
      "2026-10-05 breakfast Breakfast total 412.4",
      "2026-10-05 dinner Dinner total 1204",
      "2026-10-16 snack Snack total 180",
    ]);
  });

  test("imports weights in the chosen unit", async () => {
    const conversion = await convertContent(zip, { weightUnit: "lb" });
    expect(describeWeights(conversion, "lb")).toEqual([
      "2026-10-05 180.4 lb",
      "2026-10-16 179.0 lb",
    ]);
  });
});

describe("Cronometer", () => {
  test("imports a serving with no food, no weight, total carbs and unknown nutrients as null", async () => {
    const { entries } = await convertFixture("cronometer-servings.csv");
    expect(entries[1].draft).toEqual({
      foodId: null,
      name: "Lentil Stew",
      brand: null,
      baseUnit: null,
      amount: { quantity: 1, unit: { label: "600 g", baseAmount: null } },
      referenceNutrients: {
        kcal: 1020.25,
        protein: 54.1,
        carb: 121.3,
        fat: 32.4,
        fiber: 31.2,
        sugars: 10.8,
        saturatedFat: null,
        sodium: 1430.5,
      },
    });
  });

  test("takes the meal from the group, else from the time, else snack", async () => {
    const { entries } = await convertFixture("cronometer-servings.csv");
    expect(entries.map(({ meal }) => meal)).toEqual(["breakfast", "dinner", "snack"]);
  });

  test("uses a daily summary only for the days that have no servings", async () => {
    const zip = createFixtureZip("cronometer-dailysummary.csv", "cronometer-servings.csv");
    const totals = describeEntries(await convertContent(zip)).filter((text) => /total/.test(text));
    expect(totals).toEqual(["2026-10-14 snack Daily total 2105.4"]);
  });

  test("uses a summary's Total row only for the days that have no meal rows", async () => {
    const summary = `Date,Group,Energy (kcal),Protein (g)
2026-10-05,Lunch,700,30
2026-10-05,Total,700,30
2026-10-06,Total,1900,90
`;
    expect(describeEntries(await convertContent(summary))).toEqual([
      "2026-10-05 lunch Lunch total 700",
      "2026-10-06 snack Daily total 1900",
    ]);
  });

  test("imports only the weights of the biometrics, each in its own unit", async () => {
    const conversion = await convertFixture("cronometer-biometrics.csv");
    expect(describeWeights(conversion, "kg")).toEqual(["2026-10-05 81.8 kg", "2026-10-16 81.2 kg"]);
  });
});

describe("MacroFactor", () => {
  test("imports day-first dates with the meal of each time", async () => {
    expect(describeEntries(await convertFixture("macrofactor-food.csv"))).toEqual([
      "2026-10-05 breakfast Greek Yogurt 217.5",
      "2026-10-05 lunch Burrito, Chicken 1085",
      "2026-10-13 snack Almonds 162",
    ]);
  });

  test("keeps the serving text", async () => {
    const conversion = await convertFixture("macrofactor-food.csv");
    expect(listAmounts(conversion)).toEqual(["1.5 cup", "1 burrito", "28 g"]);
  });

  test("takes the weight unit from the header", async () => {
    const { weights } = await convertFixture("macrofactor-weight.csv");
    expect(weights.map(({ kg }) => kg)).toEqual([81.8, 81.25]);
  });

  test("imports both totals and weights from one table", async () => {
    const table =
      "Date,Weight (kg),Calories (kcal),Protein (g)\n2026-10-05,80,,\n2026-10-06,,1900,90\n";
    expect(await convertContent(table)).toMatchObject({
      entries: [{ date: "2026-10-06" }],
      weights: [{ date: "2026-10-05", kg: 80 }],
      skippedRows: [],
    });
  });
});

describe("Lose It", () => {
  const zip = createFixtureZip(
    "loseit-exercise-logs.csv",
    "loseit-food-logs.csv",
    "loseit-weights.csv",
  );

  test("imports the row totals of foods that are not deleted, and no exercise", async () => {
    expect(describeEntries(await convertContent(zip))).toEqual([
      "2026-08-05 breakfast Oatmeal 249",
      "2026-08-27 dinner Pizza, Pepperoni 1252",
    ]);
  });

  test("reads the weights' dates in the order that the food log proves", async () => {
    const conversion = await convertContent(zip, { weightUnit: "lb" });
    expect(describeWeights(conversion, "lb")).toEqual([
      "2026-08-05 182.4 lb",
      "2026-08-09 181.6 lb",
    ]);
  });

  test("reads the weekly export's Type as the meal, and skips its exercise rows", async () => {
    const weekly = `Date,Name,Type,Calories,Fat (g)
08/27/2026,Rice,Lunch,200,1
08/27/2026,Running,Exercise,300,n/a
`;
    expect(describeEntries(await convertContent(weekly))).toEqual(["2026-08-27 lunch Rice 200"]);
  });

  test("counts a row once when two files of a zip have it", async () => {
    const foodLog = readImportFixture("loseit-food-logs.csv");
    const { entries } = await convertContent(createZip({ "a.csv": foodLog, "b.csv": foodLog }));
    expect(entries).toHaveLength(2);
  });
});

describe.each([
  "myfitnesspal-nutrition.csv",
  "cronometer-servings.csv",
  "macrofactor-food.csv",
  "loseit-food-logs.csv",
])("%s saved by a spreadsheet", (name) => {
  const original = readImportFixture(name);
  const rows = Papa.parse(original.trim()).data;
  const formatNumbers = (locale) =>
    rows.map((row) =>
      row.map((cell) => (/^[\d.]+$/.test(cell) ? Number(cell).toLocaleString(locale) : cell)),
    );
  const listRecords = ({ entries }) => entries.map(({ line, ...record }) => record);

  test.each([
    ["semicolons and German numbers", Papa.unparse(formatNumbers("de"), { delimiter: ";" })],
    ["tabs and French numbers", Papa.unparse(formatNumbers("fr"), { delimiter: "\t" })],
    ["thousands commas", Papa.unparse(formatNumbers("en"))],
    ["a byte order mark and quoted cells", `\uFEFF${Papa.unparse(rows, { quotes: true })}`],
    ["a title and empty rows", `My diary, 2026\n\n${original.replaceAll("\n", "\n,,,\n")}`],
    ["an uppercase header", original.replace(/.*/, (header) => header.toUpperCase())],
    ["reversed columns", Papa.unparse(rows.map((row) => [...row].reverse()))],
    ["carriage returns", original.replaceAll("\n", "\r")],
  ])("gives the same entries and ids with %s", async (_, content) => {
    const expected = listRecords(await convertContent(original));
    expect(listRecords(await convertContent(content))).toEqual(expected);
  });
});
