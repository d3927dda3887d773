import { HOW_TO_COOK_TEMPLATES } from "./templates/howToCookTemplates";
import { STOCK_PHOTO_TEMPLATES } from "./templates/stockPhotoTemplates";
import type { TemplateDefinition } from "./templates/templateDefinition";

/** `stock` photographs are in the data directory; `howToCook` ones are in the npm package. */
type PhotoSource = "stock" | "howToCook";

export interface SourcedTemplate extends TemplateDefinition {
  photoSource: PhotoSource;
}

/** In display order. Onboarding shows the photographs of the first three that a build includes. */
export const TEMPLATES: SourcedTemplate[] = [
  ...STOCK_PHOTO_TEMPLATES.map((template) => ({ ...template, photoSource: "stock" as const })),
  ...HOW_TO_COOK_TEMPLATES.map((template) => ({ ...template, photoSource: "howToCook" as const })),
];
