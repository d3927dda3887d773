import { View } from "react-native";
import { IconButton } from "@/components/buttons/IconButton";
import { NutritionRow } from "@/components/food/NutritionRow";
import { Divider } from "@/components/layout/Divider";
import { SwipeRow } from "@/components/layout/SwipeRow";
import { IconTile } from "@/components/media/IconTile";
import { createThemedStyles } from "@/theme/ThemeContext";
import { SPACING } from "@/theme/tokens";
import type { SegmentItem } from "../hooks/useSegmentItems";

interface ItemRowProps {
  item: SegmentItem;
  hasDivider: boolean;
  onOpenMenu: () => void;
}

export function ItemRow({ item, hasDivider, onOpenMenu }: ItemRowProps) {
  const styles = useStyles();
  const { id, icon, onEdit, onRemove, ...rowProps } = item;
  const action = onEdit ? (
    <IconButton
      icon="dots-horizontal"
      label={`Options for ${item.name}`}
      color="secondaryText"
      onPress={onOpenMenu}
    />
  ) : (
    <IconButton
      icon="star"
      label={`Remove ${item.name} from favorites`}
      color="carb"
      onPress={onRemove}
    />
  );
  return (
    <SwipeRow key={id} onDelete={onRemove}>
      <View style={styles.row}>
        {hasDivider && <Divider />}
        <NutritionRow {...rowProps} leading={<IconTile icon={icon} />} action={action} />
      </View>
    </SwipeRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.background },
}));
