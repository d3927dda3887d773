import type { MacroTotals } from "../nutrients";
import { calculateFitScore, fitsRemainingKcal } from "./fitScore";
import type { Needs } from "./needs";
import { calculateProteinShare, getServingLimits, isWithinLimits } from "./servingLimits";

const PROTEIN_SOURCE_GRAMS = 15;

interface Candidate {
  /** At one serving. */
  totals: MacroTotals;
  /** False for something that few people would eat at this meal. */
  suitsMeal: boolean;
  /** Subtracted from the score. */
  scoreBonus: number;
}

function isNeededProteinSource({ totals }: Candidate, needs: Needs): boolean {
  return (
    needs.remaining.protein >= PROTEIN_SOURCE_GRAMS &&
    totals.protein >= PROTEIN_SOURCE_GRAMS &&
    fitsRemainingKcal(totals, needs)
  );
}

function getTierIndex(candidate: Candidate, needs: Needs): number {
  if (isNeededProteinSource(candidate, needs)) return candidate.suitsMeal ? 0 : 1;
  return candidate.suitsMeal && fitsRemainingKcal(candidate.totals, needs) ? 2 : 3;
}

function getSortValue({ totals, scoreBonus }: Candidate, needs: Needs): number {
  if (needs.status === "proteinShort") return -calculateProteinShare(totals);
  return calculateFitScore(totals, needs) - scoreBonus;
}

/**
 * Drops the candidates outside the serving limits, and returns the others in four tiers, each best
 * first: needed protein sources that suit the meal, those that do not, other candidates that suit
 * the meal and fit the calories, and the rest.
 */
export function rankCandidates<Item extends Candidate>(
  candidates: readonly Item[],
  needs: Needs,
): Item[][] {
  const limits = getServingLimits(needs);
  const ranked = candidates
    .filter(({ totals }) => isWithinLimits(totals, limits))
    .map((candidate) => ({ candidate, sortValue: getSortValue(candidate, needs) }))
    .sort((first, second) => first.sortValue - second.sortValue);
  const tiers: Item[][] = [[], [], [], []];
  for (const { candidate } of ranked) tiers[getTierIndex(candidate, needs)]?.push(candidate);
  return tiers;
}
