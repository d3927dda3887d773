import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SlotFooter } from "@/components/food/SlotFooter";
import { TotalsPreview } from "@/components/food/TotalsPreview";
import { useLogAndReturn } from "@/components/food/useLogAndReturn";
import { ListCard } from "@/components/layout/ListCard";
import { Row } from "@/components/layout/Row";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText } from "@/components/typography/AppText";
import { SectionTitle } from "@/components/typography/SectionTitle";
import { sumDrafts, type EntryDraft } from "@/domain/entry";
import { formatNumber } from "@/domain/format";
import type { MealSlot } from "@/domain/meals";
import { scaleDraft } from "@/domain/templates/portionFactor";
import { useOvernightReset } from "@/hooks/useOvernightReset";
import { ComponentRow } from "./ComponentRow";
import { PortionStepper } from "./PortionStepper";

interface MealFormProps {
  meal: { id: string; name: string; drafts: EntryDraft[] };
  caption: string;
  picture: ReactNode;
  headerAction?: ReactNode;
  initialSlot: MealSlot;
}

/** Scales a template or a saved meal and logs it, one entry for each included component. */
export function MealForm({ meal, caption, picture, headerAction, initialSlot }: MealFormProps) {
  const [slot, setSlot] = useState(initialSlot);
  const [factor, setFactor] = useState(1);
  // Drafts, not indexes: after an edit of the saved meal, an index could name another food.
  const [omittedDrafts, setOmittedDrafts] = useState<EntryDraft[]>([]);
  const logAndReturn = useLogAndReturn();
  useOvernightReset(slot, setSlot);

  const drafts = meal.drafts
    .filter((draft) => !omittedDrafts.includes(draft))
    .map((draft) => scaleDraft(draft, factor));
  const totals = sumDrafts(drafts);

  function toggleDraft(draft: EntryDraft) {
    const others = omittedDrafts.filter((omitted) => omitted !== draft);
    setOmittedDrafts(omittedDrafts.includes(draft) ? others : [...others, draft]);
  }

  return (
    <Screen
      header={<ScreenHeader actions={headerAction} />}
      isFooterRaised
      footer={
        <>
          <PortionStepper factor={factor} onChange={setFactor} />
          <SlotFooter
            slot={slot}
            onChange={setSlot}
            submitLabel={drafts.length > 0 ? `Log ${formatNumber(totals.kcal)} kcal` : "Log"}
            isSubmitDisabled={drafts.length === 0}
            onSubmit={() =>
              logAndReturn({
                ...slot,
                drafts,
                template: { templateId: meal.id, name: meal.name },
              })
            }
          />
        </>
      }
    >
      {picture}
      <View>
        <AppText variant="figure" role="heading">
          {meal.name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      </View>
      <TotalsPreview nutrients={totals} date={slot.date} />
      <Row spreads wraps style={styles.listTitle}>
        <SectionTitle>What’s in it</SectionTitle>
        <AppText variant="caption" color={drafts.length > 0 ? "secondaryText" : "warning"}>
          {drafts.length > 0 ? "Tap a food to leave it out" : "Choose at least one food"}
        </AppText>
      </Row>
      <ListCard>
        {meal.drafts.map((draft, index) => (
          <ComponentRow
            key={index}
            draft={scaleDraft(draft, factor)}
            isIncluded={!omittedDrafts.includes(draft)}
            onToggle={() => toggleDraft(draft)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ listTitle: { alignItems: "baseline" } });
