import { Switch } from "react-native";
import { useTheme } from "@/theme/ThemeContext";

interface ThemedSwitchProps {
  /** The spoken name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ThemedSwitch({ label, value, onChange }: ThemedSwitchProps) {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      hitSlop={10}
      trackColor={{ true: colors.primary, false: colors.fieldBorder }}
      ios_backgroundColor={colors.fieldBorder}
      thumbColor={value ? colors.onPrimary : colors.secondaryText}
    />
  );
}
