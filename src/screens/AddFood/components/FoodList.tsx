import type { FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "@/components/layout/Divider";
import { VirtualList } from "@/components/layout/VirtualList";
import { SectionTitle } from "@/components/typography/SectionTitle";
import type { FoodListItem } from "@/domain/foodListItems";
import { SPACING } from "@/theme/tokens";
import type { LoggingTarget } from "../loggingTarget";
import { LoggableRow } from "./LoggableRow";

interface FoodListProps {
  items: FoodListItem[];
  target: LoggingTarget;
  /** The list scrolls to the top when this changes. */
  scrollKey?: string;
  header?: ReactElement;
  footer?: ReactElement;
}

export function FoodList({ items, target, scrollKey, header, footer }: FoodListProps) {
  const list = useRef<FlashListRef<FoodListItem>>(null);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [scrollKey]);

  return (
    <VirtualList
      ref={list}
      data={items}
      keyExtractor={(item) => `${item.kind}:${item.id}`}
      getItemType={(item) => item.kind}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ItemSeparatorComponent={RowSeparator}
      renderItem={({ item }) =>
        item.kind === "heading" ? (
          <View style={styles.heading}>
            <SectionTitle>{item.title}</SectionTitle>
          </View>
        ) : (
          <LoggableRow item={item} target={target} />
        )
      }
    />
  );
}

function RowSeparator(props: Record<"leadingItem" | "trailingItem", FoodListItem>) {
  const isBetweenRows =
    props.leadingItem.kind !== "heading" && props.trailingItem.kind !== "heading";
  return isBetweenRows ? <Divider /> : null;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.xxs },
  footer: { paddingTop: SPACING.sm },
});
