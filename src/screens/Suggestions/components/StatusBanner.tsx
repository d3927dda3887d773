import { StyleSheet, View } from "react-native";
import { Row } from "@/components/layout/Row";
import { Icon, type IconName } from "@/components/media/Icon";
import { AppText } from "@/components/typography/AppText";
import type { DayKey } from "@/domain/dates";
import { formatNumber } from "@/domain/format";
import { formatProteinDeficit } from "@/domain/suggestions/describeFit";
import type { Needs } from "@/domain/suggestions/needs";
import { useToday } from "@/hooks/useToday";
import { useTheme } from "@/theme/ThemeContext";
import { RADII, SPACING } from "@/theme/tokens";
import { TONES, type Tone } from "@/theme/tones";

interface BannerContent {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

function describeStatus(
  { status, kcalBalance, remaining }: Needs,
  isToday: boolean,
): BannerContent {
  const excess = kcalBalance < 0 ? `+${formatNumber(-kcalBalance)} kcal over. ` : "";
  if (status === "goalsReached") {
    return {
      tone: "primary",
      icon: "check-decagram",
      title: isToday ? "Goals reached today" : "Goals reached",
      message: `${excess}Still hungry? Go light.`,
    };
  }
  return {
    tone: "warning",
    icon: "arm-flex",
    title: kcalBalance > 0 ? "Calories are nearly used up" : "Calories are used up",
    message: `${excess}${formatProteinDeficit(remaining.protein)} of protein to go.`,
  };
}

/** Says that the day's calories are used up. It renders nothing while they are not. */
export function StatusBanner({ needs, date }: { needs: Needs; date: DayKey }) {
  const { colors } = useTheme();
  const isToday = date === useToday();
  if (needs.status === "open") return null;
  const { tone, icon, title, message } = describeStatus(needs, isToday);
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={40} color={foreground} />
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="section" role="heading" color={foreground}>
          {title}
        </AppText>
        <AppText variant="caption">{message}</AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.lg, borderRadius: RADII.card },
  texts: { flex: 1, gap: SPACING.xxs },
});
