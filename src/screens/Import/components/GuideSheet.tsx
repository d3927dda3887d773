import { View } from "react-native";
import { Notice } from "@/components/feedback/Notice";
import { Row } from "@/components/layout/Row";
import { Sheet } from "@/components/layout/Sheet";
import { AppText } from "@/components/typography/AppText";
import { useFontScale } from "@/components/typography/useFontScale";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import type { TrackerGuide } from "../trackerGuides";

export function GuideSheet({ guide, onClose }: { guide: TrackerGuide; onClose: () => void }) {
  const styles = useStyles();
  const numberSize = 28 * useFontScale();
  return (
    <Sheet title={`Export from ${guide.name}`} onClose={onClose}>
      {guide.steps.map((text, index) => (
        <Row key={text} gap="md" style={styles.step}>
          <View style={[styles.number, { width: numberSize, height: numberSize }]}>
            <AppText variant="caption" weight="bold">
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{text}</AppText>
        </Row>
      ))}
      <Notice tone="primary" message={guide.note} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { alignItems: "flex-start" },
  number: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  text: { flex: 1, paddingTop: SPACING.xs },
}));
