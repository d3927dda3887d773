import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/layout/Row";
import { AppText } from "@/components/typography/AppText";
import type { MealTemplate } from "@/domain/mealTemplate";
import { RADII, SPACING } from "@/theme/tokens";

export function PhotoCreditRow({ template: { name, photo, credit } }: { template: MealTemplate }) {
  return (
    <Row gap="md" style={styles.row}>
      <Image source={photo} alt="" style={styles.photo} />
      <View style={styles.texts}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {credit.author} · {credit.license}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={1} selectable>
          {credit.sourceUrl}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  photo: { width: 56, height: 56, borderRadius: RADII.tile },
  texts: { flex: 1, gap: SPACING.xxs },
});
