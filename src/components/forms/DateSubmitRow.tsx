import { StyleSheet, View } from "react-native";
import type { DayKey } from "@/domain/dates";
import { SPACING } from "@/theme/tokens";
import { Button } from "../buttons/Button";
import { Row } from "../layout/Row";
import { DateButton } from "./DateButton";

export interface SubmitProps {
  submitLabel: string;
  isSubmitDisabled?: boolean;
  onSubmit: () => void;
}

interface DateSubmitRowProps extends SubmitProps {
  date: DayKey;
  onChangeDate: (date: DayKey) => void;
}

/** The date button beside the primary action. If they do not fit, each fills a line. */
export function DateSubmitRow(props: DateSubmitRowProps) {
  const { date, onChangeDate, submitLabel, isSubmitDisabled, onSubmit } = props;
  return (
    <Row wraps style={styles.row}>
      <View style={styles.date}>
        <DateButton date={date} onChange={onChangeDate} />
      </View>
      <Button
        label={submitLabel}
        disabled={isSubmitDisabled}
        onPress={onSubmit}
        style={styles.submit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.sm, marginTop: SPACING.xs },
  date: { flexGrow: 1 },
  // The action takes the spare width of a shared line.
  submit: { flexGrow: 1000 },
});
