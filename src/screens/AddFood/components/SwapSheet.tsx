import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { StateMessage } from "@/components/feedback/StateMessage";
import { FoodRow } from "@/components/food/FoodRow";
import { SearchField } from "@/components/forms/SearchField";
import { Divider } from "@/components/layout/Divider";
import { Sheet } from "@/components/layout/Sheet";
import { describeIgnoredAmount } from "@/domain/foodListItems";
import type { FoodMatch } from "@/domain/typedLine/lineInterpretation";
import { useInterpretedLine } from "@/queries/search";

const MAX_MATCH_COUNT = 12;

interface SwapSheetProps {
  /** The item as typed, with its amount. */
  text: string;
  onChoose: (match: FoodMatch) => void;
  onClose: () => void;
}

/** Searches for another food for one item of a typed meal. */
export function SwapSheet({ onClose, ...props }: SwapSheetProps) {
  return (
    <Sheet title="Choose a food" onClose={onClose}>
      <SwapSearch {...props} />
    </Sheet>
  );
}

function SwapSearch({ text: initialText, onChoose }: Omit<SwapSheetProps, "onClose">) {
  const [text, setText] = useState(initialText);
  const query = useInterpretedLine(text);
  const matches = query.data?.kind === "search" ? query.data.matches : [];

  function chooseMatch(match: FoodMatch) {
    if (!query.isPlaceholderData) onChoose(match);
  }

  return (
    <>
      <SearchField label="Search for this item" value={text} onChangeText={setText} />
      <View style={styles.results}>
        {matches.slice(0, MAX_MATCH_COUNT).map((match, index) => (
          <Fragment key={match.food.id}>
            {index > 0 && <Divider />}
            <FoodRow
              food={match.food}
              amount={match.amount}
              note={describeIgnoredAmount(match)}
              isNoteWarning
              onPress={() => chooseMatch(match)}
            />
          </Fragment>
        ))}
        {query.data === undefined && <QueryFallback query={query} />}
        {query.data !== undefined && matches.length === 0 && (
          <StateMessage
            icon="magnify"
            title={query.data ? "No matches" : "Find a food"}
            message="Type one food, with its amount if you like."
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ results: { minHeight: 240 } });
