import type { MealTemplate } from "@/domain/templates/mealTemplate";

/** A meal template before the asset build resolves its foods and resizes its photograph. */
export interface TemplateDefinition extends Omit<MealTemplate, "items" | "photo"> {
  /** Each names a staple that both builds have. `baseAmount` is in ml if it has a density, else g. */
  components: [stapleName: string, baseAmount: number][];
  photoFile: string;
}
