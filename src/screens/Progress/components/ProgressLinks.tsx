import { useNavigation } from "@react-navigation/native";
import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { formatRelativeDay } from "@/domain/dates";
import { formatNumber } from "@/domain/format";
import { describeMissingEvidence } from "@/domain/progress/describeMissingEvidence";
import type { ProgressReport } from "@/domain/progress/progressReport";
import { formatWeight } from "@/domain/weight";
import { useToday } from "@/hooks/useToday";
import { useFlags } from "@/queries/flags";
import { TargetRow } from "./TargetRow";

export function ProgressLinks({ report }: { report: ProgressReport }) {
  const navigation = useNavigation();
  const today = useToday();
  const { weightUnit } = useFlags();
  const { estimate } = report.expenditure;
  const latestPoint = report.trend.at(-1);
  return (
    <ListCard>
      <ListRow
        icon="fire"
        tone="warning"
        title={
          estimate
            ? `You burn about ${formatNumber(estimate.kcal)} kcal a day`
            : "Learning what you burn"
        }
        subtitle={
          estimate ? "From 4 weeks of food and weight" : describeMissingEvidence(report.expenditure)
        }
        onPress={() => navigation.navigate("Expenditure")}
      />
      {latestPoint && (
        <TargetRow
          target={report.target}
          trend={{ kg: latestPoint.trendKg, weeklyRate: report.weeklyRate }}
        />
      )}
      {latestPoint && (
        <ListRow
          icon="scale-bathroom"
          title="All weights"
          subtitle={`Latest: ${formatWeight(latestPoint.kg, weightUnit)} · ${formatRelativeDay(latestPoint.date, today)}`}
          onPress={() => navigation.navigate("WeightHistory")}
        />
      )}
    </ListCard>
  );
}
