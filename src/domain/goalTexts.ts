import { formatNumber } from "./format";
import { isOverGoal } from "./goals";
import type { MacroTotals } from "./nutrients";

/** `46 g protein`, never less than 1 g. Null once the goal is met. */
function formatProteinLeft(intake: MacroTotals, goals: MacroTotals): string | null {
  const grams = goals.protein - intake.protein;
  return grams > 0 ? `${formatNumber(Math.max(1, grams))} g protein` : null;
}

/** Empty if there is no protein goal. */
export function describeProteinLeft(intake: MacroTotals, goals: MacroTotals): string {
  if (goals.protein === 0) return "";
  const proteinLeft = formatProteinLeft(intake, goals);
  return proteinLeft ? `${proteinLeft} to go` : "Protein goal met";
}

/** What a day's goals would look like at `intake`. `dayText` is `today` or `that day`. */
export function describeOutcome(intake: MacroTotals, goals: MacroTotals, dayText: string): string {
  if (goals.kcal === 0) return `Brings you to ${formatNumber(intake.kcal)} kcal ${dayText}`;
  const kcalText = `${formatNumber(Math.abs(goals.kcal - intake.kcal))} kcal`;
  if (isOverGoal(intake.kcal, goals.kcal)) return `Puts you ${kcalText} over ${dayText}`;
  const proteinLeft = formatProteinLeft(intake, goals);
  if (proteinLeft) return `Leaves ${kcalText} and ${proteinLeft} ${dayText}`;
  return `Leaves ${kcalText} ${dayText}${goals.protein > 0 ? ", with protein met" : ""}`;
}
