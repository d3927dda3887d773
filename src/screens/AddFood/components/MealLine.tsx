import { Fragment, useState, type RefObject } from "react";
import { View } from "react-native";
import { useLogAndReturn } from "@/components/food/useLogAndReturn";
import { Divider } from "@/components/layout/Divider";
import { ScrollArea } from "@/components/layout/ScrollArea";
import { AppText } from "@/components/typography/AppText";
import { SectionTitle } from "@/components/typography/SectionTitle";
import type { LoggableItem } from "@/domain/foodListItems";
import { listMealRows, splitMealRows, type MealChoice } from "@/domain/typedLine/mealLine";
import { useLogEntries } from "@/queries/entries";
import type { InterpretedLine } from "@/queries/search";
import type { LoggingTarget } from "../loggingTarget";
import { FinderCatalogNotice } from "./FinderCatalogNotice";
import { LoggableRow } from "./LoggableRow";
import { MealLineFooter } from "./MealLineFooter";
import { MealLineRow } from "./MealLineRow";

interface MealLineProps {
  line: Extract<InterpretedLine, { kind: "meal" }>;
  /** True while `line` is the result of a previous text. */
  isStaleRef: RefObject<boolean>;
  /** The saved meals and templates whose name matches the whole line. */
  namedMeals: LoggableItem[];
  target: LoggingTarget;
  onChangeText: (text: string) => void;
}

/** A meal typed in one line: a row for each item, and one button that logs them. */
export function MealLine({ line, isStaleRef, namedMeals, target, onChangeText }: MealLineProps) {
  const [edits, setEdits] = useState<Record<string, MealChoice>>({});
  const rows = listMealRows(line.items, edits);
  const { drafts, unmatchedTexts } = splitMealRows(rows);

  const logAndReturn = useLogAndReturn();
  const logAndKeepUnmatched = useLogEntries({
    onSuccess(entries) {
      target.recordAddition(entries);
      onChangeText(unmatchedTexts.join(", "));
    },
  });

  function logMeal() {
    if (isStaleRef.current || logAndKeepUnmatched.isPending) return;
    const logEntries = unmatchedTexts.length === 0 ? logAndReturn : logAndKeepUnmatched.run;
    logEntries({ ...target.slot, drafts });
  }

  return (
    <>
      <ScrollArea>
        {line.isCatalogUnavailable && <FinderCatalogNotice />}
        <View>
          {rows.map((row) => (
            <Fragment key={row.key}>
              <MealLineRow
                row={row}
                onChange={(choice) => setEdits({ ...edits, [row.key]: choice })}
              />
              <Divider />
            </Fragment>
          ))}
        </View>
        <AppText variant="caption" color="secondaryText" align="center">
          Tap a food to change its amount.
        </AppText>
        {namedMeals.length > 0 && (
          <View>
            <SectionTitle>Matching meals</SectionTitle>
            {namedMeals.map((item) => (
              <LoggableRow key={item.id} item={item} target={target} />
            ))}
          </View>
        )}
      </ScrollArea>
      <MealLineFooter drafts={drafts} unmatchedCount={unmatchedTexts.length} onLog={logMeal} />
    </>
  );
}
