import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { MacroColumns } from "@/components/food/MacroColumns";
import { ListCard } from "@/components/layout/ListCard";
import { ListRow } from "@/components/layout/ListRow";
import { GOAL_TYPE_LABELS } from "@/components/profile/profileOptions";
import { formatHeight } from "@/domain/height";
import type { Profile } from "@/domain/profile";
import type { WeightUnit } from "@/domain/weight";
import { useToday } from "@/hooks/useToday";
import { useFlags } from "@/queries/flags";
import { useGoals } from "@/queries/goals";
import { useProfile } from "@/queries/profile";
import { SPACING } from "@/theme/tokens";

function describeProfile(profile: Profile | null, unit: WeightUnit): string {
  if (!profile?.age || !profile.heightCm) return "Add your details for suggested goals";
  const height = formatHeight(profile.heightCm, unit);
  return `${GOAL_TYPE_LABELS[profile.goalType]} · ${profile.age} years · ${height}`;
}

export function GoalsCard() {
  const navigation = useNavigation();
  const goals = useGoals(useToday());
  const profile = useProfile();
  const { weightUnit } = useFlags();
  return (
    <ListCard>
      <View style={styles.goals}>
        <ListRow title="Daily goals" icon="target" onPress={() => navigation.navigate("Goals")} />
        <MacroColumns values={goals} macroDecimalCount={0} />
      </View>
      <ListRow
        title="Profile"
        subtitle={describeProfile(profile, weightUnit)}
        icon="account-outline"
        onPress={() => navigation.navigate("Profile")}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ goals: { paddingBottom: SPACING.lg } });
