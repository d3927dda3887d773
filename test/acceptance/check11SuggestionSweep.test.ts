import { createSuggestionRepo } from "@/db/repositories/suggestionRepo";
import { createTemplateRepo } from "@/db/repositories/templateRepo";
import { MEALS } from "@/domain/meals";
import { calculateMacroKcal } from "@/domain/nutrients";
import { createTestStore } from "../helpers/createTestStore";
import { logIntake } from "../helpers/meals";
import { loadStarterAssets } from "../helpers/starterAssets";

const DATE = "2027-01-08";
const GOALS = { kcal: 2259, protein: 128, carb: 296, fat: 63 };
const INTAKES = [0, 50, 100, 150, 200, 250, 275, 300].flatMap((carb) =>
  [10, 25, 40, 55, 70].map((fat) => {
    const macros = { protein: 100, carb, fat };
    return { ...macros, kcal: calculateMacroKcal(macros) };
  }),
);

test.each(MEALS)(
  "check 11: at %s, every suggestion that can be is a protein source that fits",
  async (meal) => {
    const { openCatalog, mealTemplates } = loadStarterAssets();
    const store = await createTestStore({ openCatalog });
    const allTemplates = await createTemplateRepo(store).resolveTemplates(mealTemplates);
    const suggestionRepo = createSuggestionRepo(store, mealTemplates);

    for (const intake of INTAKES) {
      await store.database.execute("DELETE FROM entries");
      await logIntake(store, DATE, intake);
      const maxKcal = Math.min(GOALS.kcal - intake.kcal + 100, GOALS.kcal * 0.4);
      const qualifies = ({ totals }) => totals.protein >= 15 && totals.kcal <= maxKcal;
      const templateCount = Math.min(3, allTemplates.filter(qualifies).length);

      const { foods, templates } = await suggestionRepo.getSuggestions({
        date: DATE,
        meal,
        goals: GOALS,
      });

      expect({
        intake,
        foods: foods.map(qualifies),
        templates: templates.slice(0, templateCount).map(({ template }) => qualifies(template)),
      }).toEqual({
        intake,
        foods: Array(5).fill(true),
        templates: Array(templateCount).fill(true),
      });
    }
  },
);
