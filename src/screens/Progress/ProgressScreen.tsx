import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/buttons/Button";
import { Chip } from "@/components/buttons/Chip";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { StateMessage } from "@/components/feedback/StateMessage";
import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollArea } from "@/components/layout/ScrollArea";
import { TabHeader } from "@/components/layout/TabHeader";
import { VirtualList } from "@/components/layout/VirtualList";
import { SectionTitle } from "@/components/typography/SectionTitle";
import { useIsTextLarge } from "@/components/typography/useIsTextLarge";
import { CheckInCard } from "@/components/weight/CheckInCard";
import { WeightSheet } from "@/components/weight/WeightSheet";
import { WEEKS_PER_PAGE, type ProgressReport } from "@/domain/progress/progressReport";
import { useToday } from "@/hooks/useToday";
import { useProgressReport } from "@/queries/progress";
import { SPACING } from "@/theme/tokens";
import { IntakeCard } from "./components/IntakeCard";
import { ProgressLinks } from "./components/ProgressLinks";
import { WeekCard } from "./components/WeekCard";
import { WeightCard } from "./components/WeightCard";

export function ProgressScreen() {
  const isTextLarge = useIsTextLarge();
  const today = useToday();
  const [weekCount, setWeekCount] = useState(WEEKS_PER_PAGE);
  const [isLoggingWeight, setIsLoggingWeight] = useState(false);
  const query = useProgressReport(today, { weekCount, subscribed: useIsFocused() });
  const report = query.data;
  const logWeight = () => setIsLoggingWeight(true);

  function loadEarlierWeeks() {
    if (report?.hasEarlierWeeks) setWeekCount(report.weeks.length + WEEKS_PER_PAGE);
  }

  return (
    <Screen
      isTab
      hasOwnScroll
      header={
        <TabHeader
          title="Progress"
          action={
            <Chip
              label="Log weight"
              icon={isTextLarge ? undefined : "plus"}
              tone="solid"
              onPress={logWeight}
            />
          }
        />
      }
    >
      {report ? (
        <VirtualList
          data={report.weeks}
          keyExtractor={(week) => week.firstDay}
          renderItem={({ item }) => <WeekCard week={item} />}
          onEndReached={loadEarlierWeeks}
          contentContainerStyle={styles.content}
          ListHeaderComponent={<Overview report={report} onLogWeight={logWeight} />}
        />
      ) : (
        <ScrollArea>
          <QueryFallback query={query} blockHeights={[330, 170, 90]} />
        </ScrollArea>
      )}
      {isLoggingWeight && <WeightSheet onClose={() => setIsLoggingWeight(false)} />}
    </Screen>
  );
}

function Overview({ report, onLogWeight }: { report: ProgressReport; onLogWeight: () => void }) {
  const latestPoint = report.trend.at(-1);
  return (
    <View style={styles.overview}>
      {latestPoint ? (
        <WeightCard report={report} latestPoint={latestPoint} />
      ) : (
        <Card isList>
          <StateMessage
            icon="scale-bathroom"
            title="Log your first weight"
            message="A few weigh-ins a week are enough to see your real trend."
          >
            <Button label="Add a weight" icon="plus" onPress={onLogWeight} />
          </StateMessage>
        </Card>
      )}
      <ProgressLinks report={report} />
      {report.proposal && <CheckInCard proposal={report.proposal} />}
      <IntakeCard dayTotals={report.dayTotals} />
      {report.weeks.length > 0 && <SectionTitle>Weekly summaries</SectionTitle>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  overview: { gap: SPACING.md, paddingBottom: SPACING.md },
});
