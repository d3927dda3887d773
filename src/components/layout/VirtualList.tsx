import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { View, type LayoutChangeEvent, type ViewProps } from "react-native";

/** FlashList 2.0.2 throws on a layout event that arrives after its row has left the list. */
function Cell({ onLayout, ...props }: ViewProps) {
  function reportLayout(event: LayoutChangeEvent) {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes("index out of bounds")) throw error;
    }
  }
  return <View {...props} onLayout={reportLayout} />;
}

/** A FlashList that keeps its scroll offset, not its visible row, when the data changes. */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
