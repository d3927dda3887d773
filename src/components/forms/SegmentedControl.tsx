import { View } from "react-native";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { Touchable } from "../buttons/Touchable";
import { AppText } from "../typography/AppText";
import { useIsLineShort } from "../typography/useIsLineShort";
import { getRadioProps, type SingleChoiceProps } from "./options";

export function SegmentedControl<Value>(props: SingleChoiceProps<Value>) {
  const { label, options, value } = props;
  // Four large labels do not fit on one line, and would wrap as three and one.
  const hasTwoColumns = useIsLineShort() && options.length > 3;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            {...getRadioProps(option, props)}
            style={[styles.target, hasTwoColumns && styles.halfWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="caption"
                weight="semibold"
                color={isSelected ? "text" : "secondaryText"}
                numberOfLines={1}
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
  halfWidth: { minWidth: "50%" },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xs,
    borderRadius: RADII.tile - 2,
  },
  selected: { backgroundColor: colors.raised, boxShadow: "0 1px 3px rgba(20, 20, 18, 0.12)" },
}));
