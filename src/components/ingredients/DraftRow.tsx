import { calculateNutrients, formatAmount } from "@/domain/amount";
import type { EntryDraft } from "@/domain/entry";
import { IconButton } from "../buttons/IconButton";
import { CATEGORY_ICONS } from "../food/foodIcons";
import { NutritionRow } from "../food/NutritionRow";
import { IconTile } from "../media/IconTile";

interface DraftRowProps {
  draft: EntryDraft;
  note?: string;
  onPress: () => void;
  onRemove: () => void;
}

/**
 * A food in a list that the user is putting together. Key it by index, so that a double tap on
 * Remove reaches the same guarded button and does not remove the next food too.
 */
export function DraftRow({ draft, onRemove, ...props }: DraftRowProps) {
  return (
    <NutritionRow
      {...props}
      leading={<IconTile icon={CATEGORY_ICONS[draft.food?.category ?? "other"]} tone="muted" />}
      name={draft.name}
      brand={draft.brand}
      nutrients={calculateNutrients(draft.referenceNutrients, draft.amount)}
      detail={formatAmount(draft.amount)}
      action={
        <IconButton
          icon="close"
          label={`Remove ${draft.name}`}
          color="secondaryText"
          ignoresDoubleTap
          onPress={onRemove}
        />
      }
    />
  );
}
