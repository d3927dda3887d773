import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { ResolvedTemplate } from "@/domain/templates/resolvedTemplate";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { Touchable } from "../buttons/Touchable";
import { formatNutritionLine, NutritionLine } from "../food/NutritionLine";
import { AppText } from "../typography/AppText";
import { TemplatePhoto } from "./TemplatePhoto";

interface TemplateCardProps {
  template: ResolvedTemplate;
  /** A third line, such as the reason for a suggestion. */
  note?: string;
  onPress: () => void;
  /** A separate control in the lower corner of a wide card. */
  action?: ReactNode;
}

export function TemplateCard({ template, note, onPress, action }: TemplateCardProps) {
  const styles = useStyles();
  const [actionWidth, setActionWidth] = useState(0);
  const { name, photo, totals } = template;
  return (
    <View style={styles.card}>
      <Touchable
        label={[name, formatNutritionLine(totals), note].filter(Boolean).join(", ")}
        onPress={onPress}
        style={styles.main}
      >
        <TemplatePhoto photo={photo} style={action ? styles.widePhoto : styles.photo} />
        <View style={styles.texts}>
          <AppText variant="label" style={!action && styles.narrowName}>
            {name}
          </AppText>
          <View style={[styles.details, { marginRight: actionWidth }]}>
            <NutritionLine nutrients={totals} />
            {note ? (
              <AppText variant="caption" color="secondaryText">
                {note}
              </AppText>
            ) : null}
          </View>
        </View>
      </Touchable>
      {/* The action lies over the card, because one control must not contain another. */}
      {action ? (
        <View
          onLayout={(event) => setActionWidth(event.nativeEvent.layout.width)}
          style={styles.action}
        >
          {action}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    overflow: "hidden",
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  main: { flexGrow: 1 },
  photo: { width: "100%", aspectRatio: 4 / 3 },
  widePhoto: { width: "100%", aspectRatio: 5 / 3 },
  texts: { gap: SPACING.xxs, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  narrowName: { fontSize: 14 },
  details: { gap: SPACING.xxs },
  action: { position: "absolute", right: SPACING.md, bottom: 6 },
}));
