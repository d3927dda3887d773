import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { createThemedStyles } from "@/theme/ThemeContext";
import { Icon } from "../media/Icon";

const ACTION_WIDTH = 96;

interface SwipeRowProps {
  onDelete: () => void;
  /** Must have an opaque background, and offer another way to delete. */
  children: ReactNode;
}

/** Deletes on a left swipe. In a recycling list, give it the item's id as its key. */
export function SwipeRow({ onDelete, children }: SwipeRowProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      rightThreshold={ACTION_WIDTH * 0.75}
      overshootRight={false}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon name="trash-can-outline" color="onPrimary" />
        </View>
      )}
      ref={swipeable}
      onSwipeableOpen={() => {
        onDelete();
        // The row stays in the list if the deletion fails.
        swipeable.current?.close();
      }}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: {
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.destructive,
  },
}));
