import type { DayKey } from "@/domain/dates";
export function WaterCard(_props: { date: DayKey }) {
  return null;
}
