import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { SPACING } from "@/theme/tokens";
import { Chip } from "../buttons/Chip";
import { getRadioProps, type SingleChoiceProps } from "./options";

/** A row of chips that scrolls to the edges of a parent with the standard margin. */
export function ChipGroup<Value>(props: SingleChoiceProps<Value>) {
  const { label, options, value } = props;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroll}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            {...getRadioProps(option, props)}
            tone={option.value === value ? "inverse" : "neutral"}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  chips: { flexDirection: "row", gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
