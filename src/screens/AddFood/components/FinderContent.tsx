import { useLayoutEffect, useRef } from "react";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { StateMessage } from "@/components/feedback/StateMessage";
import { ScrollArea } from "@/components/layout/ScrollArea";
import { listSearchItems } from "@/domain/foodListItems";
import { useInterpretedLine, useIsCatalogOpening } from "@/queries/search";
import { useMealSources } from "../hooks/useMealSources";
import type { LoggingTarget } from "../loggingTarget";
import { BrowseSegments } from "./BrowseSegments";
import { MealLine } from "./MealLine";
import { SearchResults } from "./SearchResults";

interface FinderContentProps {
  text: string;
  target: LoggingTarget;
  onChangeText: (text: string) => void;
  /** Called after the "+" of a row that the text has found. */
  onAddResult: () => void;
}

/** Chooses what to show for `text`. The previous content stays until the new one has loaded. */
export function FinderContent({ text, target, onChangeText, onAddResult }: FinderContentProps) {
  const { data: line, isPlaceholderData: isStale, error, refetch } = useInterpretedLine(text);
  const isCatalogOpening = useIsCatalogOpening();
  const mealSources = useMealSources();

  // A ref, so that the rows do not render again each time a keystroke makes them stale.
  const isStaleRef = useRef(isStale);
  useLayoutEffect(() => {
    isStaleRef.current = isStale;
  }, [isStale]);

  const segments = <BrowseSegments target={target} onChangeText={onChangeText} />;
  if (text.trim() === "") return segments;
  if (error) {
    return (
      <ScrollArea>
        <QueryFallback query={{ error, refetch }} />
      </ScrollArea>
    );
  }
  if (isCatalogOpening && (isStale || !line)) {
    return (
      <ScrollArea>
        <StateMessage
          icon="database-clock-outline"
          title="Getting the food database ready"
          message="This takes a moment after an install or update. Your results will appear here."
        />
      </ScrollArea>
    );
  }
  if (!line) return segments;

  const lineTarget: LoggingTarget = {
    ...target,
    addItem(item) {
      if (isStaleRef.current) return;
      target.addItem(item);
      onAddResult();
    },
  };
  if (line.kind === "meal") {
    return (
      <MealLine
        line={line}
        isStaleRef={isStaleRef}
        namedMeals={listSearchItems(line.text, [], mealSources)}
        target={lineTarget}
        onChangeText={onChangeText}
      />
    );
  }
  return <SearchResults line={line} mealSources={mealSources} target={lineTarget} />;
}
