// Usage: npm run -s catalog:query [-- --json] [--catalog FILE] < lines
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";
import { createFoodRepo } from "@/db/repositories/foodRepo";
import { formatAmountWithWeight, getBaseAmount } from "@/domain/amount";
import { roundHalfUp } from "@/domain/numbers";
import type { FoodMatch, LineInterpretation } from "@/domain/typedLine/lineInterpretation";
import { openScriptStore } from "./lib/openScriptStore";
import { reportFailure } from "./lib/reportFailure";

const TEXT_RESULT_COUNT = 10;

/** The rows that the search screen shows. For a meal, these are the best match of each item. */
function listMatches(line: LineInterpretation): FoodMatch[] {
  if (line.kind === "quickAdd") return [];
  if (line.isCatalogUnavailable) throw new Error("A catalog query failed. Rebuild the catalog.");
  return line.kind === "meal" ? line.items.flatMap((item) => item.matches[0] ?? []) : line.matches;
}

function createJsonResult({ food, amount }: FoodMatch) {
  const baseAmount = getBaseAmount(amount);
  return {
    id: food.id,
    name: food.name,
    brand: food.brand,
    kcal100: food.referenceNutrients.kcal,
    protein100: food.referenceNutrients.protein,
    baseAmount: baseAmount === null ? null : roundHalfUp(baseAmount, 2),
  };
}

function formatMatch({ food, amount, missingUnit, outOfRangeAmount }: FoodMatch): string {
  const fields = [
    food.brand ? `${food.name} (${food.brand})` : food.name,
    `${food.referenceNutrients.kcal} kcal/100 ${food.baseUnit}`,
    formatAmountWithWeight(amount, food.baseUnit),
    missingUnit && `no "${missingUnit}"`,
    outOfRangeAmount && `${outOfRangeAmount} is out of range`,
  ];
  return `  ${fields.filter(Boolean).join(" | ")}`;
}

async function runCommand() {
  const { values } = parseArgs({
    options: { json: { type: "boolean" }, catalog: { type: "string" } },
  });
  const foodRepo = createFoodRepo(await openScriptStore(values.catalog));
  for await (const input of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const startTime = performance.now();
    const line = await foodRepo.interpretLine(input);
    const durationMs = roundHalfUp(performance.now() - startTime, 2);
    const matches = listMatches(line);
    if (values.json) {
      console.log(JSON.stringify({ input, durationMs, results: matches.map(createJsonResult) }));
    } else {
      const rows = matches.slice(0, TEXT_RESULT_COUNT).map(formatMatch);
      console.log([`${input} (${line.kind}, ${durationMs} ms)`, ...rows].join("\n"));
    }
  }
}

runCommand().catch(reportFailure);
