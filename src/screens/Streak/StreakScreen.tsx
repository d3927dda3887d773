import { StyleSheet } from "react-native";
import { MonthCalendar } from "@/components/charts/MonthCalendar";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { useIsScreenNarrow } from "@/components/layout/useIsScreenNarrow";
import { AppText } from "@/components/typography/AppText";
import { useReturnToToday } from "@/hooks/useReturnToToday";
import { useToday } from "@/hooks/useToday";
import { useStreaks } from "@/queries/streak";
import { SPACING } from "@/theme/tokens";
import { MilestoneCard } from "./components/MilestoneCard";
import { StreakSummary } from "./components/StreakSummary";

export function StreakScreen() {
  const today = useToday();
  const query = useStreaks(today);
  const returnToToday = useReturnToToday();
  const isScreenNarrow = useIsScreenNarrow();
  const calendar = <MonthCalendar selectedDate={today} onSelect={returnToToday} />;
  return (
    <Screen header={<ScreenHeader title="Streak" />}>
      {query.data ? (
        <>
          <StreakSummary {...query.data} />
          <MilestoneCard dayCount={query.data.current.dayCount} />
          {/* Seven 44 pt days do not fit inside a card on a narrow screen. */}
          {isScreenNarrow ? calendar : <Card style={styles.calendar}>{calendar}</Card>}
          <AppText variant="caption" color="secondaryText" align="center">
            A day counts when you log any food. It’s on target within 10% of your calorie goal, with
            at least 90% of your protein.
          </AppText>
        </>
      ) : (
        <QueryFallback query={query} blockHeights={[140, 130, 340]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ calendar: { paddingTop: SPACING.xs } });
