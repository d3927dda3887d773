// Usage: npm run search:evaluate [-- --catalog FILE]
import { parseArgs } from "node:util";
import { createFoodRepo } from "@/db/repositories/foodRepo";
import { formatFixed } from "@/domain/format";
import { openScriptStore } from "./lib/openScriptStore";
import { reportFailure } from "./lib/reportFailure";
import { CASE_SETS, listFailures, readCases } from "./searchEvaluation/evaluateCases";

const TARGET_PERCENT = 95;

async function runCommand() {
  const { values } = parseArgs({ options: { catalog: { type: "string" } } });
  const store = await openScriptStore(values.catalog);
  const surveyFoods = await (await store.catalog)?.selectFoods("WHERE id LIKE '%-fndds-%' LIMIT 1");
  const isFullBuild = surveyFoods?.length === 1;
  console.log(`Evaluating the ${isFullBuild ? "full" : "starter"} catalog.`);

  for (const caseSet of CASE_SETS) {
    const cases = readCases(caseSet.fileName).filter(
      ({ build }) => isFullBuild || build !== "full",
    );
    const failures = await listFailures(createFoodRepo(store), cases, caseSet.kind);
    const correctCount = cases.length - failures.length;
    const percent = (100 * correctCount) / cases.length;
    console.log(
      `${caseSet.fileName}: ${correctCount}/${cases.length}, ${formatFixed(percent, 1)}%`,
    );
    for (const failure of failures) console.log(`  ${failure}`);
    if (percent < TARGET_PERCENT) process.exitCode = 1;
  }
}

runCommand().catch(reportFailure);
