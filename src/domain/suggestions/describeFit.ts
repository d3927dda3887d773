import { formatNumber } from "../format";
import type { MacroTotals } from "../nutrients";
import { fitsRemainingKcal } from "./fitScore";
import type { Needs } from "./needs";
import { calculateProteinShare } from "./servingLimits";

const SMALL_PROTEIN_DEFICIT = 10;
const NOTABLE_PROTEIN_SHARE = 0.1;

const formatPercent = (share: number) => `${formatNumber(share * 100)}%`;

/** `5 g`, with a decimal only where a whole number would read 0. */
export function formatProteinDeficit(grams: number): string {
  return `${formatNumber(grams, grams < 1 ? 1 : 0)} g`;
}

function describeProtein(serving: MacroTotals, { status, remaining }: Needs): string | null {
  if (remaining.protein === 0) return null;
  const deficit = remaining.protein - serving.protein;
  if (deficit <= 0) return "Completes your protein goal";
  if (status === "proteinShort") {
    return `${formatPercent(calculateProteinShare(serving))} of its calories are protein`;
  }
  const share = serving.protein / remaining.protein;
  if (share < NOTABLE_PROTEIN_SHARE) return null;
  if (deficit <= SMALL_PROTEIN_DEFICIT)
    return `Leaves ${formatProteinDeficit(deficit)} protein to go`;
  return `${formatPercent(share)} of the protein you need`;
}

function describeEnergy({ kcal }: MacroTotals, { kcalBalance }: Needs): string {
  if (kcalBalance === Infinity) return `Adds ${formatNumber(kcal)} kcal`;
  const balance = kcalBalance - kcal;
  if (balance === 0) return "Meets your calorie goal";
  if (balance > 0) return `Leaves ${formatNumber(balance)} kcal`;
  return `Ends ${formatNumber(-balance)} kcal over your goal`;
}

/** One short, true sentence on what eating `serving` would do. */
export function describeFit(serving: MacroTotals, needs: Needs): string {
  if (needs.status === "goalsReached") return `Adds only ${formatNumber(serving.kcal)} kcal`;
  const isTooLarge = needs.status === "open" && !fitsRemainingKcal(serving, needs);
  return (isTooLarge ? null : describeProtein(serving, needs)) ?? describeEnergy(serving, needs);
}
