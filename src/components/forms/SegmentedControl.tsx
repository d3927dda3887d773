import { View } from "react-native";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { Touchable } from "../buttons/Touchable";
import { AppText } from "../typography/AppText";
import type { SingleChoiceProps } from "./options";

/** The largest scale at which the four meals fit on one line of a regular phone. */
const MAX_LABEL_SCALE = 1.5;

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="caption"
                weight="semibold"
                color={isSelected ? "text" : "secondaryText"}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: RADII.tile + 2,
    backgroundColor: colors.fill,
  },
  target: { flexGrow: 1, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tile - 2,
  },
  selected: { backgroundColor: colors.raised, boxShadow: "0 1px 3px rgba(20, 20, 18, 0.12)" },
}));
