import { StyleSheet } from "react-native";
import {
  calculateNutrients,
  formatAmountWithWeight,
  getServingAmount,
  type Amount,
} from "@/domain/amount";
import type { Food } from "@/domain/food";
import { formatNutrient, NUTRIENT_KEYS, NUTRIENT_LABELS } from "@/domain/nutrients";
import { SPACING } from "@/theme/tokens";
import { ListCard } from "../layout/ListCard";
import { Row } from "../layout/Row";
import { AppText } from "../typography/AppText";

interface NutritionTableProps {
  source: Pick<Food, "baseUnit" | "referenceNutrients">;
  /** The amount in the first column. The second is 100 g or ml, unless the food has no weight. */
  amount: Amount;
}

export function NutritionTable({
  source: { baseUnit, referenceNutrients },
  amount,
}: NutritionTableProps) {
  const amounts =
    baseUnit === null ? [amount] : [amount, getServingAmount({ baseUnit, portions: [] })];
  const columns = amounts
    .map((columnAmount) => ({
      title: formatAmountWithWeight(columnAmount, baseUnit),
      nutrients: calculateNutrients(referenceNutrients, columnAmount),
    }))
    .filter((column, index, all) => index === 0 || column.title !== all[0]?.title);

  return (
    <ListCard>
      <Row style={styles.row}>
        <AppText variant="caption" color="secondaryText" role="heading">
          Nutrition
        </AppText>
        {columns.map(({ title }, index) => (
          <AppText
            key={title}
            variant="caption"
            color="secondaryText"
            align="right"
            style={index === 0 ? styles.firstColumn : styles.secondColumn}
          >
            {title}
          </AppText>
        ))}
      </Row>
      {NUTRIENT_KEYS.map((key) => (
        <Row key={key} accessible style={styles.row}>
          <AppText>{NUTRIENT_LABELS[key]}</AppText>
          {columns.map(({ title, nutrients }, index) => (
            <AppText
              key={title}
              align="right"
              weight={index === 0 ? "bold" : "medium"}
              color={index === 0 ? "text" : "secondaryText"}
              style={index === 0 ? styles.firstColumn : styles.secondColumn}
            >
              {formatNutrient(key, nutrients[key])}
            </AppText>
          ))}
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  firstColumn: { flexGrow: 1, flexBasis: 0, minWidth: "28%" },
  secondColumn: { width: "26%", flexShrink: 0 },
});
