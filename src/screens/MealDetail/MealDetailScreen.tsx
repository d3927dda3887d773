import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions } from "react-native";
import { TextButton } from "@/components/buttons/TextButton";
import { CATALOG_UNAVAILABLE_TITLE } from "@/components/food/CatalogNotice";
import { TemplatePhoto } from "@/components/templates/TemplatePhoto";
import { formatCount } from "@/domain/format";
import { MEAL_LABELS, type MealSlot } from "@/domain/meals";
import type { RootScreenProps } from "@/navigation/routes";
import { useSavedMeals } from "@/queries/savedMeals";
import { useTemplates } from "@/queries/templates";
import { RADII } from "@/theme/tokens";
import { MealForm } from "./components/MealForm";
import { MissingMeal } from "./components/MissingMeal";
import { PlateIllustration } from "./components/PlateIllustration";

/** Leaves room for the totals between the photograph and the footer. */
const PHOTO_HEIGHT_SHARE = 0.27;

interface DetailProps {
  id: string;
  slot: MealSlot;
}

export function MealDetailScreen({ route: { params } }: RootScreenProps<"MealDetail">) {
  const Detail = params.kind === "template" ? TemplateDetail : SavedMealDetail;
  return <Detail key={params.id} id={params.id} slot={params.slot} />;
}

function TemplateDetail({ id, slot }: DetailProps) {
  const height = useWindowDimensions().height * PHOTO_HEIGHT_SHARE;
  const query = useTemplates();
  const template = query.data?.find((candidate) => candidate.id === id);
  if (!template) {
    return (
      <MissingMeal
        query={query}
        title={CATALOG_UNAVAILABLE_TITLE}
        message="This template needs it. You can still log your recent and custom foods."
      />
    );
  }
  const tags = template.mealTags.map((meal) => MEAL_LABELS[meal]);
  return (
    <MealForm
      meal={template}
      caption={[...tags, ...(template.isVegetarian ? ["Vegetarian"] : [])].join(" · ")}
      picture={<TemplatePhoto photo={template.photo} style={[styles.photo, { height }]} />}
      initialSlot={slot}
    />
  );
}

function SavedMealDetail({ id, slot }: DetailProps) {
  const navigation = useNavigation();
  const query = useSavedMeals();
  const meal = query.data?.find((candidate) => candidate.id === id);
  if (!meal) {
    return (
      <MissingMeal
        query={query}
        title="This meal was deleted"
        message="The days you logged it on haven’t changed."
      />
    );
  }
  return (
    <MealForm
      meal={{ id, name: meal.name, drafts: meal.items }}
      caption={`Saved meal · ${formatCount(meal.items.length, "food")}`}
      picture={<PlateIllustration drafts={meal.items} />}
      headerAction={
        <TextButton label="Edit" onPress={() => navigation.navigate("SavedMealEditor", { meal })} />
      }
      initialSlot={slot}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", borderRadius: RADII.card },
});
