import { View } from "react-native";
import type { IconName } from "../media/Icon";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

interface MenuItem {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Marks the current choice of a menu that picks one value. */
  isSelected?: boolean;
  onSelect: () => void;
}

interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  onClose: () => void;
  /** For a menu whose `onSelect` functions unmount it themselves. */
  staysOpen?: boolean;
}

/** Calls `onClose` before the selected item's `onSelect`. */
export function MenuSheet({ title, items, onClose, staysOpen }: MenuSheetProps) {
  const isChoice = items.some((item) => item.isSelected !== undefined);
  return (
    <Sheet title={title} onClose={onClose}>
      <View role={isChoice ? "radiogroup" : undefined}>
        {items.map(({ onSelect, isDestructive, isSelected, ...item }) => (
          <ListRow
            key={item.title}
            {...item}
            tone={isDestructive ? "error" : "primary"}
            accessory={null}
            isChecked={isSelected}
            onPress={() => {
              if (!staysOpen) onClose();
              onSelect();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
