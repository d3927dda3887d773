import { existsSync } from "node:fs";
import path from "node:path";
import type { MealTemplate } from "@/domain/templates/mealTemplate";
import { STAPLE_FOODS } from "@data/stapleFoods";
import { TEMPLATES, type SourcedTemplate } from "@data/templates";
import { writePhoto } from "./writePhoto";

const MIN_TEMPLATE_COUNT = 13;
const STAPLE_IDS_BY_NAME = new Map(STAPLE_FOODS.map(({ name, id }) => [name, id]));

interface BuiltTemplate extends Omit<MealTemplate, "photo"> {
  /** Relative to the output directory, with forward slashes. */
  photoPath: string;
}

interface BuildTemplatesOptions {
  /** Null for the starter build. */
  dataDirectory: string | null;
  outputDirectory: string;
  catalogFoodIds: Set<string>;
}

function findSourcePhoto(template: SourcedTemplate, dataDirectory: string | null): string | null {
  const photoDirectories = {
    stock: dataDirectory && path.join(dataDirectory, "photos"),
    howToCook: path.join(path.dirname(require.resolve("how-to-cook/package.json")), "dishes"),
  };
  const directory = photoDirectories[template.photoSource];
  if (!directory) return null;
  const sourcePath = path.join(directory, template.photoFile);
  return existsSync(sourcePath) ? sourcePath : null;
}

function createBuiltTemplate(
  template: SourcedTemplate,
  catalogFoodIds: Set<string>,
): BuiltTemplate {
  const { id, name, mealTags, isVegetarian, components, credit } = template;
  const items = components.map(([stapleName, baseAmount]) => {
    const foodId = STAPLE_IDS_BY_NAME.get(stapleName);
    if (!foodId) throw new Error(`Template ${id}: no staple food is named "${stapleName}".`);
    if (!catalogFoodIds.has(foodId)) {
      throw new Error(`Template ${id}: food id ${foodId} (${stapleName}) is not in the catalog.`);
    }
    return { foodId, baseAmount };
  });
  return { id, name, mealTags, isVegetarian, items, credit, photoPath: `photos/${id}.jpg` };
}

/**
 * Returns the entries of `templates` whose photograph is available, in order, and writes those
 * photographs under `outputDirectory`.
 */
export async function buildTemplates(
  { dataDirectory, outputDirectory, catalogFoodIds }: BuildTemplatesOptions,
  templates: SourcedTemplate[] = TEMPLATES,
): Promise<BuiltTemplate[]> {
  const available = templates.flatMap((definition) => {
    const sourcePath = findSourcePhoto(definition, dataDirectory);
    return sourcePath
      ? { sourcePath, template: createBuiltTemplate(definition, catalogFoodIds) }
      : [];
  });
  if (available.length < MIN_TEMPLATE_COUNT) {
    throw new Error(
      `Only ${available.length} templates have a photograph; the minimum is ${MIN_TEMPLATE_COUNT}. ` +
        "Run `npm ci` to restore the how-to-cook package.",
    );
  }
  // Sequential, so that no write is still pending when a failure reaches the caller's cleanup.
  for (const { sourcePath, template } of available) {
    await writePhoto(sourcePath, path.join(outputDirectory, template.photoPath));
  }
  return available.map(({ template }) => template);
}
