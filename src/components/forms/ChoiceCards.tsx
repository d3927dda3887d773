import { View } from "react-native";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { Touchable } from "../buttons/Touchable";
import { Icon, type IconName } from "../media/Icon";
import { IconTile } from "../media/IconTile";
import { AppText } from "../typography/AppText";
import { useFontScale } from "../typography/useFontScale";
import { useIsTextLarge } from "../typography/useIsTextLarge";
import { getRadioProps, type Option, type SingleChoiceProps } from "./options";

export interface CardOption<Value> extends Option<Value> {
  description: string;
  /** A card with an icon is full width. Cards without one are two to a row. */
  icon?: IconName;
}

interface ChoiceCardsProps<Value> extends SingleChoiceProps<Value> {
  options: readonly CardOption<Value>[];
}

export function ChoiceCards<Value>(props: ChoiceCardsProps<Value>) {
  const { label, options, value } = props;
  const styles = useStyles();
  const fontScale = useFontScale();
  const isTextLarge = useIsTextLarge();
  // Large text widens a half card past 50%, which gives it a row of its own.
  const halfStyle = [styles.half, { width: `${40 * fontScale}%` as const }];
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ icon, ...option }) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            {...getRadioProps(option, props)}
            accessibilityHint={option.description}
            style={[styles.card, icon ? styles.wide : halfStyle, isSelected && styles.selected]}
          >
            {icon && !isTextLarge && (
              <IconTile icon={icon} tone={isSelected ? "solid" : "primary"} size={48} />
            )}
            <View style={styles.texts}>
              <View style={styles.titleRow}>
                <AppText variant={icon ? "section" : "label"}>{option.label}</AppText>
                {!icon && isSelected && <Icon name="check-circle" color="primary" size={18} />}
              </View>
              <AppText variant="caption" color="secondaryText">
                {option.description}
              </AppText>
            </View>
            {icon && isSelected && <Icon name="check-circle" color="primary" size={24} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
  },
  wide: { width: "100%", padding: SPACING.lg, borderRadius: RADII.card },
  half: {
    flexGrow: 1,
    maxWidth: "100%",
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  // The shadow thickens the border without moving the content.
  selected: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs },
  titleRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
}));
