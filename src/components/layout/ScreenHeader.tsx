import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/tokens";
import { IconButton } from "../buttons/IconButton";
import { AppText } from "../typography/AppText";
import { HeaderBar } from "./HeaderBar";
import { Row } from "./Row";

interface ScreenHeaderProps {
  /** Text, or a control such as a meal picker. */
  title?: ReactNode;
  /** Shows a close icon instead of a back arrow. */
  isModal?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({ title, isModal, actions }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <HeaderBar gap="xs" style={styles.header}>
      <Row style={styles.side}>
        <IconButton
          icon={isModal ? "close" : "chevron-left"}
          label={isModal ? "Close" : "Back"}
          onPress={() => navigation.goBack()}
        />
      </Row>
      <View style={styles.title}>
        {typeof title === "string" ? (
          <AppText variant="section" role="heading" align="center" numberOfLines={2}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View style={[styles.side, styles.actions]}>{actions ?? <View style={styles.spacer} />}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: SPACING.sm },
  side: { flexGrow: 1, flexShrink: 0, minWidth: MIN_TOUCH_SIZE + SPACING.lg },
  title: { flexShrink: 1 },
  actions: { flexDirection: "row", justifyContent: "flex-end" },
  // As wide as the back button, so that the title is centered.
  spacer: { width: MIN_TOUCH_SIZE },
});
