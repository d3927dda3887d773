import { FieldRow } from "@/components/forms/FieldRow";
import type { Option, SingleChoiceProps } from "@/components/forms/options";
import { SegmentedControl } from "@/components/forms/SegmentedControl";
import { ListCard } from "@/components/layout/ListCard";
import type { IconName } from "@/components/media/Icon";
import { IconTile } from "@/components/media/IconTile";
import { BODY_UNIT_OPTIONS } from "@/components/profile/profileOptions";
import type { Flags } from "@/domain/flags";
import { VOLUME_UNITS, volumeUnitSchema } from "@/domain/water";
import { useFlags, useSaveFlags } from "@/queries/flags";

const VOLUME_UNIT_OPTIONS = volumeUnitSchema.options.map((value) => ({
  value,
  label: VOLUME_UNITS[value].label,
}));

const THEME_OPTIONS: Option<Flags["theme"]>[] = [
  { value: "system", label: "Auto" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

function ChoiceRow<Value>({ icon, ...props }: SingleChoiceProps<Value> & { icon: IconName }) {
  return (
    <FieldRow
      title={props.label}
      leading={<IconTile icon={icon} tone="muted" size={36} />}
      controlWidth={168}
    >
      <SegmentedControl {...props} />
    </FieldRow>
  );
}

export function DisplayCard() {
  const flags = useFlags();
  const saveFlags = useSaveFlags();
  return (
    <ListCard>
      <ChoiceRow
        label="Body units"
        icon="scale-bathroom"
        options={BODY_UNIT_OPTIONS}
        value={flags.weightUnit}
        onChange={(weightUnit) => saveFlags.run({ weightUnit })}
      />
      <ChoiceRow
        label="Water units"
        icon="cup-outline"
        options={VOLUME_UNIT_OPTIONS}
        value={flags.volumeUnit}
        onChange={(volumeUnit) => saveFlags.run({ volumeUnit })}
      />
      <ChoiceRow
        label="Theme"
        icon="theme-light-dark"
        options={THEME_OPTIONS}
        value={flags.theme}
        onChange={(theme) => saveFlags.run({ theme })}
      />
    </ListCard>
  );
}
