import { useController, useFormState } from "react-hook-form";
import { ChoiceCards } from "../forms/ChoiceCards";
import { CompactNumberField } from "../forms/CompactNumberField";
import { FieldError } from "../forms/FieldError";
import { FieldRow } from "../forms/FieldRow";
import { SegmentedControl } from "../forms/SegmentedControl";
import { ListCard } from "../layout/ListCard";
import { Row } from "../layout/Row";
import { SectionTitle } from "../typography/SectionTitle";
import { ACTIVITY_OPTIONS, BODY_UNIT_OPTIONS, SEX_OPTIONS } from "./profileOptions";
import type { BodyForm } from "./useBodyForm";

const CONTROL_WIDTH = 180;

export function BodyFields({ form: { control }, unit, changeUnit }: BodyForm) {
  const { errors } = useFormState({ control });
  const { field: sex } = useController({ control, name: "sex" });
  const { field: activity } = useController({ control, name: "activity" });
  const heightError = errors.height?.cm ?? errors.height?.feet ?? errors.height?.inches;

  return (
    <>
      <ListCard>
        <FieldRow title="Units" controlWidth={CONTROL_WIDTH}>
          <SegmentedControl
            label="Units"
            options={BODY_UNIT_OPTIONS}
            value={unit}
            onChange={changeUnit}
          />
        </FieldRow>
        <FieldRow title="Sex" error={errors.sex?.message} controlWidth={CONTROL_WIDTH}>
          <SegmentedControl
            label="Sex"
            options={SEX_OPTIONS}
            value={sex.value}
            onChange={sex.onChange}
          />
        </FieldRow>
        <FieldRow title="Age" error={errors.age?.message} controlWidth={CONTROL_WIDTH}>
          <CompactNumberField control={control} name="age" label="Age" unit="years" />
        </FieldRow>
        <FieldRow title="Height" error={heightError?.message} controlWidth={CONTROL_WIDTH}>
          {unit === "kg" ? (
            <CompactNumberField
              control={control}
              name="height.cm"
              label="Height"
              unit="cm"
              numeric="decimal"
            />
          ) : (
            <Row>
              <CompactNumberField
                control={control}
                name="height.feet"
                label="Height, feet"
                unit="ft"
              />
              <CompactNumberField
                control={control}
                name="height.inches"
                label="Height, inches"
                unit="in"
                numeric="decimal"
              />
            </Row>
          )}
        </FieldRow>
        <FieldRow title="Weight" error={errors.weight?.text?.message} controlWidth={CONTROL_WIDTH}>
          <CompactNumberField
            control={control}
            name="weight.text"
            label="Weight"
            unit={unit}
            numeric="decimal"
          />
        </FieldRow>
      </ListCard>
      <SectionTitle>How active are you?</SectionTitle>
      <FieldError message={errors.activity?.message} />
      <ChoiceCards
        label="Activity"
        options={ACTIVITY_OPTIONS}
        value={activity.value}
        onChange={activity.onChange}
      />
    </>
  );
}
