import { formatNumber } from "./format";
import { roundHalfUp } from "./numbers";
import type { WeightUnit } from "./weight";

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

interface ImperialHeight {
  feet: number;
  inches: number;
}

/** Rounds to whole inches. */
export function convertToImperialHeight(cm: number): ImperialHeight {
  const totalInches = roundHalfUp(cm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

export function convertToCm({ feet, inches }: ImperialHeight): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

/** `180 cm`, or `5 ft 11 in` when weights are in lb. */
export function formatHeight(cm: number, unit: WeightUnit): string {
  if (unit === "kg") return `${formatNumber(cm, 1)} cm`;
  const { feet, inches } = convertToImperialHeight(cm);
  return `${feet} ft ${inches} in`;
}
