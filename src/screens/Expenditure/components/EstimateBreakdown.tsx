import { StyleSheet, View } from "react-native";
import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { IconTile } from "@/components/media/IconTile";
import { AppText } from "@/components/typography/AppText";
import { formatCount, formatNumber } from "@/domain/format";
import type { ExpenditureEstimate, ExpenditureEvidence } from "@/domain/progress/expenditure";
import { formatWeightChange } from "@/domain/weight";
import { useFlags } from "@/queries/flags";
import { SPACING } from "@/theme/tokens";

interface EstimateBreakdownProps {
  estimate: ExpenditureEstimate;
  evidence: ExpenditureEvidence;
}

function formatSignedKcal(kcal: number): string {
  return `${kcal > 0 ? "+" : ""}${formatNumber(kcal)}`;
}

/** The estimate, and three rows that add up to it. */
export function EstimateBreakdown({ estimate, evidence }: EstimateBreakdownProps) {
  const { weightUnit } = useFlags();
  const intakeKcal = Math.round(estimate.meanIntakeKcal);
  const measuredKcal = Math.round(estimate.measuredKcal);
  const partialText =
    evidence.partialDayCount > 0 ? `, without ${evidence.partialDayCount} partly logged` : "";
  const rows = [
    {
      title: "What you ate",
      subtitle: `Average of ${formatCount(evidence.completeDayCount, "day")}${partialText}`,
      figure: formatNumber(intakeKcal),
    },
    {
      title: "Your weight change",
      subtitle: `${formatWeightChange(estimate.kgPerDay * 7, weightUnit, 2)} ${weightUnit} a week`,
      figure: formatSignedKcal(measuredKcal - intakeKcal),
    },
    {
      title: "Starting estimate",
      subtitle: `${formatNumber(estimate.startingKcal)} from your ${estimate.isFromFormula ? "profile" : "goal"}. It counts for ${formatNumber((1 - estimate.evidenceShare) * 100)}%, and less as you weigh in.`,
      figure: formatSignedKcal(estimate.kcal - measuredKcal),
    },
  ];
  return (
    <ListCard>
      <View accessible style={styles.hero}>
        <IconTile icon="fire" tone="warning" size={56} />
        <AppText variant="display">{formatNumber(estimate.kcal)}</AppText>
        <AppText color="secondaryText">kcal a day</AppText>
      </View>
      {rows.map(({ figure, ...row }) => (
        <ListRow key={row.title} {...row} accessory={<AppText weight="bold">{figure}</AppText>} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: SPACING.xxs, paddingVertical: SPACING.lg },
});
