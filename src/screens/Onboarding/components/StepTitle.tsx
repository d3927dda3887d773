import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/typography/AppText";
import { SPACING } from "@/theme/tokens";

export function StepTitle({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.container}>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs, paddingBottom: SPACING.sm } });
