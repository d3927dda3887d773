import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/buttons/Button";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { StateMessage } from "@/components/feedback/StateMessage";
import { TOAST_CLEARANCE } from "@/components/feedback/toastLayout";
import { Divider } from "@/components/layout/Divider";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollArea } from "@/components/layout/ScrollArea";
import { SwipeRow } from "@/components/layout/SwipeRow";
import { VirtualList } from "@/components/layout/VirtualList";
import { useWeightRemoval } from "@/components/weight/useWeightRemoval";
import { WeightSheet } from "@/components/weight/WeightSheet";
import { formatRelativeDay } from "@/domain/dates";
import { formatWeight, formatWeightChange, type WeightLog } from "@/domain/weight";
import { useToday } from "@/hooks/useToday";
import { useFlags } from "@/queries/flags";
import { useWeights } from "@/queries/weights";
import { createThemedStyles } from "@/theme/ThemeContext";
import { SPACING } from "@/theme/tokens";

export function WeightHistoryScreen() {
  const styles = useStyles();
  const today = useToday();
  const { weightUnit } = useFlags();
  const query = useWeights();
  const removeWeight = useWeightRemoval();
  const [sheet, setSheet] = useState<{ weight?: WeightLog } | null>(null);
  const weights = [...(query.data ?? [])].reverse();

  function renderWeight(weight: WeightLog, previousWeight: WeightLog | undefined) {
    return (
      <SwipeRow key={weight.date} onDelete={() => removeWeight(weight)}>
        <View style={styles.row}>
          <ListRow
            title={formatWeight(weight.kg, weightUnit)}
            subtitle={formatRelativeDay(weight.date, today)}
            value={
              previousWeight &&
              `${formatWeightChange(weight.kg - previousWeight.kg, weightUnit)} ${weightUnit}`
            }
            onPress={() => setSheet({ weight })}
          />
          <Divider />
        </View>
      </SwipeRow>
    );
  }

  return (
    <Screen
      hasOwnScroll
      header={<ScreenHeader title="All weights" />}
      footer={<Button label="Log weight" icon="plus" onPress={() => setSheet({})} />}
    >
      {weights.length > 0 ? (
        <VirtualList
          data={weights}
          contentContainerStyle={styles.content}
          keyExtractor={(weight) => weight.date}
          renderItem={({ item, index }) => renderWeight(item, weights[index + 1])}
        />
      ) : (
        <ScrollArea>
          {query.data ? (
            <StateMessage
              icon="scale-bathroom"
              title="No weights yet"
              message="Each weight you log is listed here."
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScrollArea>
      )}
      {sheet && <WeightSheet weight={sheet.weight} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: TOAST_CLEARANCE },
  row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.background },
}));
