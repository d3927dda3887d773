import { StyleSheet } from "react-native";
import type { ResolvedTemplate } from "@/domain/templates/resolvedTemplate";
import { RADII } from "@/theme/tokens";
import { NutritionRow, type NutritionRowProps } from "../food/NutritionRow";
import { TemplatePhoto } from "./TemplatePhoto";

interface TemplateRowProps extends Pick<NutritionRowProps, "onPress" | "action"> {
  template: ResolvedTemplate;
}

export function TemplateRow({ template, ...props }: TemplateRowProps) {
  return (
    <NutritionRow
      {...props}
      leading={<TemplatePhoto photo={template.photo} style={styles.thumbnail} />}
      name={template.name}
      nutrients={template.totals}
      detail="Template"
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: RADII.tile },
});
