import { z } from "zod";

const MAX_NAME_LENGTH = 200;

export const optionalNameField = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

/** The Zod schema of the name of a food, a recipe or a saved meal. */
export const nameField = optionalNameField.min(1, "Enter a name");
