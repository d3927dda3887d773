import { MEAL_ICONS } from "@/components/food/foodIcons";
import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { SectionTitle } from "@/components/typography/SectionTitle";
import { formatRelativeDay, type DayKey } from "@/domain/dates";
import { formatNumber } from "@/domain/format";
import { getDayRange, type ImportPlan } from "@/domain/import/importPlan";
import { MEAL_LABELS } from "@/domain/meals";
import { formatWeight } from "@/domain/weight";
import { useToday } from "@/hooks/useToday";
import { useFlags } from "@/queries/flags";

const SHOWN_ENTRY_COUNT = 3;

function filterLastDay<Item extends { date: DayKey }>(records: Item[]): Item[] {
  const lastDay = getDayRange(records)?.lastDay;
  return records.filter(({ date }) => date === lastDay);
}

/** Records that the user remembers best, so that a wrong answer is noticed before the import. */
export function LatestRecords({ plan }: { plan: ImportPlan }) {
  const today = useToday();
  const { weightUnit } = useFlags();
  const entries = filterLastDay(plan.entries).slice(0, SHOWN_ENTRY_COUNT);
  const [weight] = filterLastDay(plan.weights);
  return (
    <>
      <SectionTitle>Most recent</SectionTitle>
      <ListCard>
        {entries.map(({ id, date, meal, draft }) => (
          <ListRow
            key={id}
            title={draft.name}
            subtitle={`${formatNumber(draft.referenceNutrients.kcal)} kcal · ${MEAL_LABELS[meal]} · ${formatRelativeDay(date, today)}`}
            icon={MEAL_ICONS[meal]}
          />
        ))}
        {weight && (
          <ListRow
            title={formatWeight(weight.kg, weightUnit)}
            subtitle={`Weight · ${formatRelativeDay(weight.date, today)}`}
            icon="scale-bathroom"
            tone="water"
          />
        )}
      </ListCard>
    </>
  );
}
