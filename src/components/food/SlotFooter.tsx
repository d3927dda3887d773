import { Button } from "../buttons/Button";
import { useIsLineShort } from "../typography/useIsLineShort";
import { SlotChooser } from "./SlotChooser";
import { SlotControls, type SlotControlsProps } from "./SlotControls";

/** `SlotControls` for a screen's footer. Large text would fill the screen, so it gets a button. */
export function SlotFooter(props: SlotControlsProps) {
  const { slot, onChange, submitLabel, isSubmitDisabled, onSubmit } = props;
  const isLineShort = useIsLineShort();
  if (!isLineShort) return <SlotControls {...props} />;
  return (
    <>
      <SlotChooser
        sheetTitle="Meal and day"
        slot={slot}
        onChange={onChange}
        renderButton={(button) => (
          <Button {...button} variant="neutral" icon="calendar-blank-outline" />
        )}
      />
      <Button label={submitLabel} disabled={isSubmitDisabled} onPress={onSubmit} />
    </>
  );
}
