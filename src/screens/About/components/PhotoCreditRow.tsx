import { StyleSheet, View } from "react-native";
import { Row } from "@/components/layout/Row";
import { TemplatePhoto } from "@/components/templates/TemplatePhoto";
import { AppText } from "@/components/typography/AppText";
import type { MealTemplate } from "@/domain/templates/mealTemplate";
import { RADII, SPACING } from "@/theme/tokens";

export function PhotoCreditRow({ template: { name, photo, credit } }: { template: MealTemplate }) {
  return (
    <Row gap="md" style={styles.row}>
      <TemplatePhoto photo={photo} style={styles.photo} />
      <View style={styles.texts}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {credit.author} · {credit.license}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  photo: { width: 44, height: 44, borderRadius: RADII.tile },
  texts: { flex: 1, gap: SPACING.xxs },
});
