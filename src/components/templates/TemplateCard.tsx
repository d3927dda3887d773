import { View } from "react-native";
import type { ResolvedTemplate } from "@/domain/resolvedTemplate";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { Touchable } from "../buttons/Touchable";
import { formatNutritionLine, NutritionLine } from "../food/NutritionLine";
import { AppText } from "../typography/AppText";
import { TemplatePhoto } from "./TemplatePhoto";

interface TemplateCardProps {
  template: ResolvedTemplate;
  onPress: () => void;
}

export function TemplateCard({ template: { name, photo, totals }, onPress }: TemplateCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={`${name}, ${formatNutritionLine(totals)}`}
      onPress={onPress}
      style={styles.card}
    >
      <TemplatePhoto photo={photo} style={styles.photo} />
      <View style={styles.texts}>
        <AppText variant="label">{name}</AppText>
        <NutritionLine nutrients={totals} />
      </View>
    </Touchable>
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
  photo: { width: "100%", aspectRatio: 4 / 3 },
  texts: { gap: SPACING.xxs, paddingHorizontal: SPACING.md, paddingVertical: 10 },
}));
