import { useIsFocused, useNavigation } from "@react-navigation/native";
import { Chip } from "@/components/buttons/Chip";
import { useIsTextLarge } from "@/components/typography/useIsTextLarge";
import { formatCount, formatNumber } from "@/domain/format";
import { useToday } from "@/hooks/useToday";
import { useCurrentStreak } from "@/queries/streak";
import { useMilestoneCelebration } from "./useMilestoneCelebration";

export function StreakBadge() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isTextLarge = useIsTextLarge();
  const streak = useCurrentStreak(useToday(), { subscribed: isFocused }).data;
  useMilestoneCelebration(isFocused ? streak : undefined);
  if (!streak) return null;

  const label = formatCount(streak.dayCount, "day");
  return (
    <Chip
      icon="fire"
      label={isTextLarge ? formatNumber(streak.dayCount) : label}
      spokenLabel={`Streak, ${label}`}
      tone={streak.dayCount > 0 ? "warning" : "muted"}
      onPress={() => navigation.navigate("Streak")}
    />
  );
}
