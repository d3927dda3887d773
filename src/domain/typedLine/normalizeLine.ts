const MEAL = "(?:breakfast|brunch|lunch|dinner|supper|(?:a )?snack|dessert)";
/** A meal's name alone may start the name of a food: `breakfast burrito`. */
const MEAL_PHRASE = new RegExp(
  `^for ${MEAL}(?: |$)|^${MEAL}(?: ?: ?| - | was | (?=\\d|i ))(?=.*[a-z])| (?:for|at) ${MEAL}$`,
  "gi",
);
/** Recipes write `1 T` for a tablespoon and `1 t` for a teaspoon. */
const SPOON_LETTER = /(?<=[\d¼-¾]) ?(t)\.? (?!bone)(?=\S)/gi;

/** `text` on one line, with single spaces. */
export function normalizeLine(text: string): string {
  return text
    .trim()
    .replace(/\s*\n\s*/g, "; ")
    .replace(/\s+/g, " ")
    .replace(/[.!?]+$/, "")
    .replace(SPOON_LETTER, (_, letter) => (letter === "T" ? " tbsp " : " tsp "));
}

export const removeMealName = (text: string) => text.replace(MEAL_PHRASE, "");
