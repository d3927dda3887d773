import { StyleSheet, View } from "react-native";
import { Row } from "../layout/Row";
import type { IconName } from "../media/Icon";
import { IconTile } from "../media/IconTile";
import { AppText } from "../typography/AppText";
import { useIsTextLarge } from "../typography/useIsTextLarge";

const LONG_NAME_LENGTH = 36;

interface FoodHeadingProps {
  icon: IconName;
  name: string;
  caption: string;
}

export function FoodHeading({ icon, name, caption }: FoodHeadingProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <Row gap="md">
      {!isTextLarge && <IconTile icon={icon} size={56} />}
      <View style={styles.texts}>
        <AppText variant={name.length > LONG_NAME_LENGTH ? "section" : "figure"} role="heading">
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
