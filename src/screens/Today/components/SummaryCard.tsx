import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Touchable } from "@/components/buttons/Touchable";
import { describeIntake, IntakeOverview } from "@/components/charts/IntakeOverview";
import { Card } from "@/components/layout/Card";
import { Divider } from "@/components/layout/Divider";
import { Row } from "@/components/layout/Row";
import { Icon } from "@/components/media/Icon";
import { AppText } from "@/components/typography/AppText";
import type { DayKey } from "@/domain/dates";
import type { Entry } from "@/domain/entry";
import { describeProteinLeft } from "@/domain/goalTexts";
import { sumMacros } from "@/domain/nutrients";
import { useToday } from "@/hooks/useToday";
import { useGoals } from "@/queries/goals";
import { SPACING } from "@/theme/tokens";

export function SummaryCard({ date, entries }: { date: DayKey; entries: Entry[] }) {
  const navigation = useNavigation();
  const isToday = date === useToday();
  const goals = useGoals(date);
  const intake = sumMacros(entries.map((entry) => entry.nutrients));
  const proteinText = describeProteinLeft(intake, goals);

  return (
    <Card isList>
      <Touchable
        label={`${describeIntake({ intake, goals })}. Show day details`}
        onPress={() => navigation.navigate("DayDetail", { date })}
        style={styles.overview}
      >
        <IntakeOverview intake={intake} goals={goals} />
      </Touchable>
      {isToday && (
        <>
          <Divider />
          <Touchable
            label={`What should I eat? ${proteinText}`}
            onPress={() => navigation.navigate("Suggestions", { date })}
            style={styles.link}
          >
            <Icon name="lightbulb-on-outline" size={20} color="primary" />
            <Row spreads wraps style={styles.linkTexts}>
              <AppText weight="bold" color="primary">
                What should I eat?
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {proteinText}
              </AppText>
            </Row>
            <Icon name="chevron-right" size={20} color="secondaryText" />
          </Touchable>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: 14, paddingBottom: SPACING.md },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  linkTexts: { flex: 1, marginLeft: SPACING.xs },
});
