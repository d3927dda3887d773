import { View } from "react-native";
import { Notice } from "@/components/feedback/Notice";
import { Row } from "@/components/layout/Row";
import { Sheet } from "@/components/layout/Sheet";
import { AppText } from "@/components/typography/AppText";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { COMPACT_FONT_SCALE } from "@/theme/typography";
import type { TrackerGuide } from "../trackerGuides";

export function GuideSheet({ guide, onClose }: { guide: TrackerGuide; onClose: () => void }) {
  const styles = useStyles();
  return (
    <Sheet title={`Export from ${guide.name}`} onClose={onClose}>
      {guide.steps.map((text, index) => (
        <Row key={text} gap="md" style={styles.step}>
          <View style={styles.number}>
            <AppText variant="caption" weight="bold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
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
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  text: { flex: 1, paddingTop: SPACING.xs },
}));
