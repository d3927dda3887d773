import type { IconName } from "@/components/media/Icon";

export type Segment = "foods" | "meals" | "recipes" | "favorites";

interface SegmentContent {
  label: string;
  /** What the segment's create button makes. */
  noun: "food" | "meal" | "recipe" | null;
  emptyState: { icon: IconName; title: string; message: string };
}

export const SEGMENTS: Record<Segment, SegmentContent> = {
  foods: {
    label: "Foods",
    noun: "food",
    emptyState: {
      icon: "food-apple-outline",
      title: "Add your own foods",
      message: "Copy a label once, then find it by search or barcode like any other food.",
    },
  },
  meals: {
    label: "Meals",
    noun: "meal",
    emptyState: {
      icon: "silverware-fork-knife",
      title: "Log a whole meal at once",
      message: "Save foods that you often eat together, like your usual breakfast.",
    },
  },
  recipes: {
    label: "Recipes",
    noun: "recipe",
    emptyState: {
      icon: "pot-steam-outline",
      title: "Cook once, log by the serving",
      message: "Add the ingredients and how much it makes. Gramleaf works out the rest.",
    },
  },
  favorites: {
    label: "Favorites",
    noun: null,
    emptyState: {
      icon: "star-outline",
      title: "No favorites yet",
      message: "Open any food and tap its star to keep it here for next time.",
    },
  },
};

export const SEGMENT_OPTIONS = (["foods", "meals", "recipes", "favorites"] as const).map(
  (value) => ({ value, label: SEGMENTS[value].label }),
);
