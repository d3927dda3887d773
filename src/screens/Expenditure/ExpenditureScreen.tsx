import { Notice } from "@/components/feedback/Notice";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/typography/AppText";
import { SectionTitle } from "@/components/typography/SectionTitle";
import { CheckInCard } from "@/components/weight/CheckInCard";
import { formatDay, type DayKey } from "@/domain/dates";
import { getNextCheckInDay } from "@/domain/progress/goalProposal";
import type { ProgressReport } from "@/domain/progress/progressReport";
import { useToday } from "@/hooks/useToday";
import { useProgressReport } from "@/queries/progress";
import { EstimateBreakdown } from "./components/EstimateBreakdown";
import { EvidenceProgress } from "./components/EvidenceProgress";

const EXPLANATION = [
  "When your weight holds steady, you burn what you eat. When it falls, you burn more than you eat, and when it rises, less.",
  "Gramleaf compares your last 4 weeks of food with the change in your weight. It leaves out today, days you didn’t log, days that look only partly logged, and a weight that looks mistyped.",
  "Once a week it may suggest new goals, never more than 150 kcal from your current goal and never below 1,200. Nothing changes unless you accept.",
];

function describeNextCheckIn({ lastCheckIn }: ProgressReport, today: DayKey): string {
  const nextDay = lastCheckIn && getNextCheckInDay(lastCheckIn);
  return nextDay && nextDay > today
    ? `Your next check-in is on ${formatDay(nextDay, "EEEE, MMMM d")}.`
    : "No change to your goals is suggested this week.";
}

export function ExpenditureScreen() {
  const today = useToday();
  const query = useProgressReport(today);
  const report = query.data;
  const estimate = report?.expenditure.estimate;
  return (
    <Screen header={<ScreenHeader title="What you burn" />}>
      {!report && <QueryFallback query={query} blockHeights={[150, 230]} />}
      {report && !estimate && <EvidenceProgress evidence={report.expenditure} />}
      {report && estimate && (
        <>
          <EstimateBreakdown estimate={estimate} evidence={report.expenditure} />
          {report.proposal ? (
            <CheckInCard proposal={report.proposal} />
          ) : (
            <Notice
              tone="primary"
              icon="calendar-check-outline"
              message={describeNextCheckIn(report, today)}
            />
          )}
        </>
      )}
      <SectionTitle>How it works</SectionTitle>
      <Card>
        {EXPLANATION.map((paragraph) => (
          <AppText key={paragraph} color="secondaryText">
            {paragraph}
          </AppText>
        ))}
      </Card>
    </Screen>
  );
}
