import { Button } from "@/components/buttons/Button";
import { describeIntake, IntakeOverview } from "@/components/charts/IntakeOverview";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { StateMessage } from "@/components/feedback/StateMessage";
import { Card } from "@/components/layout/Card";
import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/typography/AppText";
import { SectionTitle } from "@/components/typography/SectionTitle";
import { formatRelativeDay } from "@/domain/dates";
import { sumNutrient } from "@/domain/dayNutrients";
import type { Entry } from "@/domain/entry";
import { formatCount } from "@/domain/format";
import type { Goals } from "@/domain/goals";
import { DETAIL_NUTRIENTS, formatNutrient, NUTRIENT_LABELS, sumMacros } from "@/domain/nutrients";
import { useCurrentSlot } from "@/hooks/useCurrentSlot";
import { useToday } from "@/hooks/useToday";
import type { RootScreenProps } from "@/navigation/routes";
import { useDayEntries } from "@/queries/entries";
import { useGoals } from "@/queries/goals";
import { ProteinByMeal } from "./components/ProteinByMeal";

export function DayDetailScreen({ route, navigation }: RootScreenProps<"DayDetail">) {
  const { date } = route.params;
  const today = useToday();
  const goals = useGoals(date);
  const query = useDayEntries(date);
  const getCurrentSlot = useCurrentSlot();
  const entries = query.data?.entries;

  return (
    <Screen header={<ScreenHeader title={formatRelativeDay(date, today)} />}>
      {!entries && <QueryFallback query={query} blockHeights={[186, 220, 230]} />}
      {entries?.length === 0 && (
        <StateMessage
          icon="chart-donut"
          title="Nothing logged yet"
          message="Log a food to see fiber, sugars, sodium and your protein by meal."
        >
          <Button
            label="Add food"
            icon="magnify"
            onPress={() => navigation.replace("AddFood", { slot: { ...getCurrentSlot(), date } })}
          />
        </StateMessage>
      )}
      {entries && entries.length > 0 && <DayBreakdown entries={entries} goals={goals} />}
    </Screen>
  );
}

function DayBreakdown({ entries, goals }: { entries: Entry[]; goals: Goals }) {
  const intake = sumMacros(entries.map((entry) => entry.nutrients));
  return (
    <>
      <Card accessible role="img" aria-label={describeIntake({ intake, goals })}>
        <IntakeOverview intake={intake} goals={goals} />
      </Card>
      <SectionTitle>Protein by meal</SectionTitle>
      <ProteinByMeal entries={entries} />
      <SectionTitle>More nutrients</SectionTitle>
      <ListCard>
        {DETAIL_NUTRIENTS.map((key) => {
          const { total, unknownCount } = sumNutrient(entries, key);
          return (
            <ListRow
              key={key}
              title={NUTRIENT_LABELS[key]}
              subtitle={
                unknownCount > 0
                  ? `No value for ${unknownCount} of ${formatCount(entries.length, "food")}`
                  : undefined
              }
              accessory={<AppText weight="bold">{formatNutrient(key, total)}</AppText>}
            />
          );
        })}
      </ListCard>
    </>
  );
}
