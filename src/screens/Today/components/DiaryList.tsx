import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { TOAST_CLEARANCE } from "@/components/feedback/toastLayout";
import { useEntryRemoval } from "@/components/food/useEntryRemoval";
import { ScrollArea } from "@/components/layout/ScrollArea";
import { VirtualList } from "@/components/layout/VirtualList";
import { AppText } from "@/components/typography/AppText";
import { shiftDay, type DayKey } from "@/domain/dates";
import { useDayEntries } from "@/queries/entries";
import { SPACING } from "@/theme/tokens";
import { createDiaryRows, type DiaryRow } from "../diaryRows";
import { WaterCard } from "../water/WaterCard";
import { CardSlice } from "./CardSlice";
import { EntryRow } from "./EntryRow";
import { FLOATING_ACTIONS_CLEARANCE } from "./FloatingActions";
import { GroupRow } from "./GroupRow";
import { MealMenu, type MealSelection } from "./MealMenu";
import { MealRow } from "./MealRow";
import { RepeatRow } from "./RepeatRow";
import { SummaryCard } from "./SummaryCard";
import { WeekStrip } from "./WeekStrip";

interface DiaryListProps {
  date: DayKey;
  onChangeDate: (date: DayKey) => void;
}

export function DiaryList({ date, onChangeDate }: DiaryListProps) {
  const query = useDayEntries(date);
  const previousDay = useDayEntries(shiftDay(date, -1)).data;
  const removeEntries = useEntryRemoval();
  const [selection, setSelection] = useState<MealSelection | null>(null);

  const day = query.data;
  const isPreviousDayLoaded = day && previousDay?.date === shiftDay(day.date, -1);
  const rows = day
    ? createDiaryRows(day.entries, isPreviousDayLoaded ? previousDay.entries : [])
    : [];

  function renderRow(row: DiaryRow) {
    switch (row.type) {
      case "meal":
        return (
          <MealRow
            slot={{ date, meal: row.meal }}
            entries={row.entries}
            onOpenMenu={setSelection}
          />
        );
      case "repeat":
        return <RepeatRow slot={{ date, meal: row.meal }} entries={row.entries} />;
      case "group":
        return (
          <GroupRow
            group={row.group}
            slot={{ date, meal: row.meal }}
            entries={row.entries}
            onOpenMenu={setSelection}
          />
        );
      case "entry":
        return <EntryRow key={row.key} entry={row.entry} onDelete={removeEntries} />;
    }
  }

  const weekStrip = <WeekStrip date={date} onSelect={onChangeDate} />;
  if (!day && query.isError) {
    return (
      <ScrollArea>
        {weekStrip}
        <View style={styles.error}>
          <QueryFallback query={query} />
        </View>
      </ScrollArea>
    );
  }

  return (
    <>
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item, index }) => (
          <CardSlice
            isFirst={item.type === "meal"}
            isLast={(rows[index + 1]?.type ?? "meal") === "meal"}
          >
            {renderRow(item)}
          </CardSlice>
        )}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {weekStrip}
            {day ? (
              <>
                <SummaryCard date={day.date} entries={day.entries} />
                <WaterCard date={date} />
              </>
            ) : (
              <QueryFallback query={query} blockHeights={[230, 62, 70, 70]} />
            )}
            {day?.entries.length === 0 && (
              <AppText variant="caption" color="secondaryText" align="center">
                Nothing logged yet
              </AppText>
            )}
          </View>
        }
      />
      {selection && day && (
        <MealMenu
          selection={selection}
          dayEntries={day.entries}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingBottom: FLOATING_ACTIONS_CLEARANCE + TOAST_CLEARANCE,
  },
  error: { flexGrow: 1, paddingBottom: FLOATING_ACTIONS_CLEARANCE - SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
