import { parsePortionLabel } from "../amount";
import type { Unit } from "../food";
import { splitWords } from "../search/words";
import { SIZES, UNITS, type TypedUnit } from "./units";

/** A food's portion, with its label taken apart: `2 large slices (3 oz)`. */
export interface Portion {
  unit: Unit;
  /** 2 */
  count: number;
  /** `large`, `slices` */
  words: string[];
  /** `large` */
  size: string | null;
  /** The mass or volume unit that the label counts, if it counts one. */
  measure: Extract<TypedUnit, { size: number }> | null;
}

export function parsePortion(unit: Unit): Portion {
  const { count, noun } = parsePortionLabel(unit.label) ?? { count: 1, noun: unit.label };
  const words = splitWords(noun.replace(/[,(].*/, ""));
  const findEntry = <Value>(table: Map<string, Value>, candidates: string[]) =>
    candidates.map((candidate) => table.get(candidate)).find(Boolean) ?? null;
  const leadingPhrases = [words.slice(0, 2).join(" "), ...words.slice(0, 1)];
  const typedUnit = findEntry(UNITS, leadingPhrases);
  return {
    unit,
    count,
    words,
    size: findEntry(SIZES, [...leadingPhrases, ...splitWords(noun)]),
    measure: typedUnit?.kind === "portion" ? null : typedUnit,
  };
}

/** Also finds a size that is not one of `SIZES`, such as `double` or `6 inch`. */
export function hasSize(portion: Portion, size: string): boolean {
  return SIZES.has(size) ? portion.size === size : portion.unit.label.includes(size);
}
