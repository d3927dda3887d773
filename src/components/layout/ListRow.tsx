import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/tokens";
import type { Tone } from "@/theme/tones";
import { Touchable } from "../buttons/Touchable";
import { Icon, type IconName } from "../media/Icon";
import { IconTile } from "../media/IconTile";
import { AppText } from "../typography/AppText";
import { joinNumbersToUnits } from "../typography/noBreakSpace";
import { useIsTextLarge } from "../typography/useIsTextLarge";
import { Row } from "./Row";

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. On a row with `onPress` it must not be a control. */
  accessory?: ReactNode;
  /** Makes the row a radio button, with a check mark when true. */
  isChecked?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, icon, tone, accessory, isChecked, onPress } = props;
  const isTextLarge = useIsTextLarge();
  const chevron = onPress && <Icon name="chevron-right" color="secondaryText" />;
  const content = (
    <>
      {icon && !isTextLarge && <IconTile icon={icon} tone={tone} size={36} />}
      <Row spreads wraps style={styles.texts}>
        <View style={styles.titles}>
          <AppText variant="label" color={tone === "error" ? "destructive" : "text"}>
            {joinNumbersToUnits(title)}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondaryText">
              {joinNumbersToUnits(subtitle)}
            </AppText>
          ) : null}
        </View>
        {value ? <AppText color="secondaryText">{value}</AppText> : null}
      </Row>
      {isChecked && <Icon name="check" color="primary" />}
      {accessory === undefined ? chevron : accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? "button" : "radio"}
      aria-checked={isChecked}
      label={[title, subtitle, value].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  titles: { flexShrink: 1, gap: SPACING.xxs },
});
