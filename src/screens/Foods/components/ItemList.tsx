import { useState } from "react";
import { StyleSheet } from "react-native";
import { TOAST_CLEARANCE } from "@/components/feedback/toastLayout";
import { MenuSheet } from "@/components/layout/MenuSheet";
import { VirtualList } from "@/components/layout/VirtualList";
import type { SegmentItem } from "../hooks/useSegmentItems";
import { ItemRow } from "./ItemRow";

export function ItemList({ items }: { items: SegmentItem[] }) {
  const [menuItem, setMenuItem] = useState<SegmentItem | null>(null);
  return (
    <>
      <VirtualList
        data={items}
        keyExtractor={(item) => item.id}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item, index }) => (
          <ItemRow item={item} hasDivider={index > 0} onOpenMenu={() => setMenuItem(item)} />
        )}
      />
      {menuItem?.onEdit && (
        <MenuSheet
          title={menuItem.name}
          items={[
            { title: "Edit", icon: "pencil-outline", onSelect: menuItem.onEdit },
            {
              title: "Delete",
              subtitle: "Days you already logged don’t change",
              icon: "trash-can-outline",
              isDestructive: true,
              onSelect: menuItem.onRemove,
            },
          ]}
          onClose={() => setMenuItem(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: TOAST_CLEARANCE } });
