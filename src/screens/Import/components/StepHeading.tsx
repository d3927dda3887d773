import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/typography/AppText";
import { SPACING } from "@/theme/tokens";

export function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.heading}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs, paddingVertical: SPACING.xs } });
