import { useState } from "react";
import { StyleSheet } from "react-native";
import { formatAmountWithWeight, isMeasure, isSameUnit, parsePortionLabel } from "@/domain/amount";
import type { BaseUnit, Unit } from "@/domain/food";
import { useChangeAnnouncement } from "@/hooks/useAnnouncement";
import type { AmountInput } from "@/hooks/useAmountInput";
import { SPACING } from "@/theme/tokens";
import { COMPACT_FONT_SCALE, FONT_FAMILIES } from "@/theme/typography";
import { IconButton } from "../buttons/IconButton";
import { ChipGroup } from "../forms/ChipGroup";
import { FieldError } from "../forms/FieldError";
import { FieldFrame } from "../forms/FieldFrame";
import { PlainInput } from "../forms/PlainInput";
import { Row } from "../layout/Row";
import { AppText } from "../typography/AppText";
import { useIsTextLarge } from "../typography/useIsTextLarge";

interface AmountEditorProps {
  input: AmountInput;
  units: Unit[];
  baseUnit: BaseUnit | null;
  autoFocus?: boolean;
}

/** What follows the quantity: `g`, `large` or `× ½ cup`. */
function formatUnitSuffix(unit: Unit): string {
  if (isMeasure(unit)) return unit.label;
  const portion = parsePortionLabel(unit.label);
  return portion?.count === 1 ? portion.noun : `× ${unit.label}`;
}

/** The quantity field with its steppers, and the unit chips. */
export function AmountEditor({ input, units, baseUnit, autoFocus }: AmountEditorProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isTextLarge = useIsTextLarge();
  const selectedUnit = units.find((unit) => isSameUnit(unit, input.unit)) ?? input.unit;
  const allUnits = units.includes(selectedUnit) ? units : [selectedUnit, ...units];
  const options = allUnits.map((unit) => ({
    value: unit,
    label: isMeasure(unit) ? unit.label : formatAmountWithWeight({ quantity: 1, unit }, baseUnit),
  }));
  const unitSuffix = formatUnitSuffix(input.unit);
  // The keyboard speaks what is typed.
  useChangeAnnouncement(isFocused ? undefined : `${input.text} ${unitSuffix}`);

  return (
    <>
      <Row gap="md">
        <IconButton
          icon="minus"
          label="Decrease quantity"
          tone="primary"
          size={48}
          onPress={() => input.stepAmount(-1)}
        />
        <FieldFrame isFocused={isFocused} hasError={input.amount === null} style={styles.frame}>
          <PlainInput
            aria-label="Quantity"
            numeric="decimal"
            autoFocus={autoFocus}
            value={input.text}
            onChangeText={input.setText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              styles.quantity,
              isTextLarge && styles.scaledQuantity,
              isTextLarge && input.text.length > 3 && styles.longQuantity,
            ]}
          />
          {/* With large text, the selected chip repeats the unit at full size. */}
          <AppText
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.unit}
          >
            {unitSuffix}
          </AppText>
        </FieldFrame>
        <IconButton
          icon="plus"
          label="Increase quantity"
          tone="primary"
          size={48}
          onPress={() => input.stepAmount(1)}
        />
      </Row>
      <FieldError message={input.error} />
      {(options.length > 1 || isTextLarge) && (
        <ChipGroup
          label="Unit"
          options={options}
          value={selectedUnit}
          onChange={input.changeUnit}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: SPACING.sm, paddingLeft: SPACING.xs },
  quantity: { flex: 5, fontSize: 26, fontFamily: FONT_FAMILIES.extraBold, textAlign: "right" },
  scaledQuantity: { fontSize: 20 },
  // Four digits still fit at the largest font scale on a 320 pt screen.
  longQuantity: { minWidth: 110 },
  unit: { flex: 4 },
});
