export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of several options. */
export interface SingleChoiceProps<Value> {
  /** The spoken name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** The role, spoken name, state and action of the control for one `option`. */
export function getRadioProps<Value>(
  option: Option<Value>,
  { value, onChange }: SingleChoiceProps<Value>,
) {
  return {
    role: "radio",
    label: option.label,
    "aria-checked": option.value === value,
    onPress: () => onChange(option.value),
  } as const;
}
