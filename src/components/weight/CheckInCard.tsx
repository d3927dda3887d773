import { StyleSheet } from "react-native";
import { formatNumber } from "@/domain/format";
import type { GoalProposal } from "@/domain/progress/goalProposal";
import { useAnswerCheckIn } from "@/queries/progress";
import { SPACING } from "@/theme/tokens";
import { Button } from "../buttons/Button";
import { showToast } from "../feedback/toasts";
import { MacroColumns } from "../food/MacroColumns";
import { Card } from "../layout/Card";
import { ListRow } from "../layout/ListRow";
import { Row } from "../layout/Row";

/** Offers the week's proposed goals. Nothing changes until the user accepts. */
export function CheckInCard({ proposal }: { proposal: GoalProposal }) {
  const { currentGoals, proposedGoals } = proposal;
  const change = proposedGoals.kcal - currentGoals.kcal;
  const answerCheckIn = useAnswerCheckIn({
    runsOnce: true,
    onSuccess: (_result, { decision }) =>
      showToast(
        decision === "accepted" ? "Your new goals apply from today" : "Your goals stay as they are",
      ),
  });
  return (
    <Card style={styles.card}>
      <ListRow
        icon="calendar-check-outline"
        title="Weekly check-in"
        subtitle={`Your results suggest ${formatNumber(Math.abs(change))} kcal a day ${change > 0 ? "more" : "less"} than your goal of ${formatNumber(currentGoals.kcal)}.`}
      />
      <MacroColumns values={proposedGoals} />
      <Row wraps style={styles.actions}>
        <Button
          label="Not now"
          variant="neutral"
          onPress={() => answerCheckIn.run({ proposal, decision: "dismissed" })}
          style={styles.action}
        />
        <Button
          label="Use new goals"
          onPress={() => answerCheckIn.run({ proposal, decision: "accepted" })}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  actions: { rowGap: SPACING.sm },
  action: { flexGrow: 1 },
});
