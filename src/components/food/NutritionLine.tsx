import { formatNumber } from "@/domain/format";
import type { Nutrients } from "@/domain/nutrients";
import { AppText } from "../typography/AppText";
import { joinNumbersToUnits, NO_BREAK_SPACE } from "../typography/noBreakSpace";
import { Strong } from "../typography/Strong";
import { useIsTextLarge } from "../typography/useIsTextLarge";

type EnergyAndProtein = Pick<Nutrients, "kcal" | "protein">;

function formatProtein(protein: number | null): string {
  if (protein === null) return `${formatNumber(null)} protein`;
  return `${formatNumber(protein, protein < 10 ? 1 : 0)} g protein`;
}

/** `248 kcal · 47 g protein` as plain text, for a toast or a spoken name. */
export function formatNutritionLine({ kcal, protein }: EnergyAndProtein): string {
  return `${formatNumber(kcal)} kcal · ${formatProtein(protein)}`;
}

interface NutritionLineProps {
  nutrients: EnergyAndProtein;
  /** Appended after the protein, such as the amount. */
  detail?: string;
}

export function NutritionLine({ nutrients, detail }: NutritionLineProps) {
  // With large text, "47 g protein" can be wider than its column, so it must be able to wrap.
  const proteinSpace = useIsTextLarge() ? " " : NO_BREAK_SPACE;
  return (
    <AppText variant="caption" color="secondaryText">
      {formatNumber(nutrients.kcal)} kcal ·{" "}
      <Strong color="protein">
        {formatProtein(nutrients.protein).replaceAll(" ", proteinSpace)}
      </Strong>
      {detail ? `${NO_BREAK_SPACE}· ${joinNumbersToUnits(detail)}` : ""}
    </AppText>
  );
}
