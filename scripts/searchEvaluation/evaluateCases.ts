import fs from "node:fs";
import path from "node:path";
import Papa from "papaparse";
import { z } from "zod";
import type { FoodRepo } from "@/db/repositories/foodRepo";
import { getBaseAmount } from "@/domain/amount";
import { formatNumber } from "@/domain/format";
import { isInRange } from "@/domain/numbers";
import type { LineInterpretation, MealItem } from "@/domain/typedLine/lineInterpretation";

/** In a `queries` set, an expected number is kcal per 100; in a `lines` set, the g or ml logged. */
export const CASE_SETS = [
  { fileName: "tuningQueries.csv", kind: "queries" },
  { fileName: "heldOutQueries.csv", kind: "queries" },
  { fileName: "secondHeldOutQueries.csv", kind: "queries" },
  { fileName: "tuningLines.csv", kind: "lines" },
  { fileName: "heldOutLines.csv", kind: "lines" },
  { fileName: "secondHeldOutLines.csv", kind: "lines" },
] as const;
type CaseSet = (typeof CASE_SETS)[number];

/** A single expected number allows for USDA's several weights of one portion. */
const TOLERANCE = 0.1;

const caseSchema = z.object({
  input: z.string(),
  /** `pattern=value` for each item, separated by `; `. */
  expected: z.string(),
  /** `full` if the starter build lacks the food. */
  build: z.literal("full").optional(),
});
type EvaluationCase = z.infer<typeof caseSchema>;

type Item = Pick<MealItem, "matches" | "quickAdd">;

export function readCases(fileName: string): EvaluationCase[] {
  const text = fs.readFileSync(path.join(__dirname, fileName), "utf8");
  const { data } = Papa.parse(text, { header: true, delimiter: ",", skipEmptyLines: true });
  return z.array(caseSchema).parse(data);
}

function listItems(line: LineInterpretation): Item[] {
  if (line.kind === "meal") return line.items;
  if (line.kind === "search") return [{ matches: line.matches, quickAdd: null }];
  return [{ matches: [], quickAdd: line }];
}

/** The item as the expectations name it. `value` is a number, or why the item has none. */
function describeItem({ matches: [match], quickAdd }: Item, kind: CaseSet["kind"]) {
  if (quickAdd) return { name: "quick add", value: quickAdd.nutrients.kcal };
  if (!match) return { name: "unmatched", value: "none" };
  const { food, amount, missingUnit, outOfRangeAmount } = match;
  const name = `${food.brand ?? ""} ${food.name}`.trim();
  if (missingUnit || outOfRangeAmount) return { name, value: missingUnit ? "missing" : "range" };
  return { name, value: kind === "lines" ? getBaseAmount(amount) : food.referenceNutrients.kcal };
}

/** `expected` is `any`, a word from `describeItem`, a number or a range such as `30-45`. */
function isExpectedValue(value: number | string | null, expected: string): boolean {
  if (expected === "any") return true;
  if (typeof value !== "number") return value === expected;
  const [min = NaN, max] = expected.split("-").map(Number);
  if (max !== undefined) return isInRange(value, { min, max });
  return Math.abs(value - min) <= min * TOLERANCE;
}

/** A description of each case whose first result, for any of its items, is not the expected one. */
export async function listFailures(
  foodRepo: FoodRepo,
  cases: EvaluationCase[],
  kind: CaseSet["kind"],
): Promise<string[]> {
  const failures: string[] = [];
  for (const { input, expected } of cases) {
    const line = await foodRepo.interpretLine(input);
    const items = listItems(line).map((item) => describeItem(item, kind));
    const expectations = expected.split("; ").map((text) => text.split("="));
    const isCorrect =
      items.length === expectations.length &&
      items.every(({ name, value }, index) => {
        const [pattern = "", expectedValue = "any"] = expectations[index] ?? [];
        return new RegExp(pattern, "i").test(name) && isExpectedValue(value, expectedValue);
      });
    const actual = items.map(
      ({ name, value }) => `${name}=${typeof value === "number" ? formatNumber(value, 1) : value}`,
    );
    if (!isCorrect) failures.push(`${input} → ${actual.join("; ")} (expected ${expected})`);
  }
  return failures;
}
