import { View } from "react-native";
import { Touchable } from "@/components/buttons/Touchable";
import { Card } from "@/components/layout/Card";
import { Icon } from "@/components/media/Icon";
import { AppText } from "@/components/typography/AppText";
import type { RequiredOption } from "@/domain/import/conventions";
import { useToday } from "@/hooks/useToday";
import { createThemedStyles } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { createQuestion } from "../createQuestion";
import { RowLocationText } from "./RowLocationText";

interface QuestionCardProps {
  option: RequiredOption;
  answer?: string;
  onAnswer: (answer: string) => void;
}

export function QuestionCard({ option, answer, onAnswer }: QuestionCardProps) {
  const styles = useStyles();
  const { title, choices } = createQuestion(option, useToday());
  return (
    <Card>
      <View style={styles.texts}>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        <RowLocationText location={option.sample} />
      </View>
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {choices.map(({ value, label, hint }) => (
          <Touchable
            key={value}
            role="radio"
            label={`${label}, ${hint}`}
            aria-checked={value === answer}
            onPress={() => onAnswer(value)}
            style={[styles.choice, value === answer && styles.selected]}
          >
            <View style={styles.texts}>
              <AppText variant="label">{label}</AppText>
              <AppText variant="caption" color="secondaryText">
                {hint}
              </AppText>
            </View>
            <Icon
              name={value === answer ? "check-circle" : "circle-outline"}
              color={value === answer ? "primary" : "secondaryText"}
            />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  texts: { flexShrink: 1, gap: SPACING.xxs },
  choices: { gap: SPACING.sm },
  choice: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADII.control,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
