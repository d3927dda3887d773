import he from "he";
import { cleanPunctuation, rewriteText, type Rewrite } from "./rewriteText";

const CHARACTER_REWRITES: Rewrite[] = [
  [/[’‘`´]/g, "'"],
  [/["“”]+/g, '"'],
  [/^"(.*)"$/, "$1"],
  [/[®™©*\uFFFD\p{Cc}]|\((r|tm)\)/giu, " "],
];

/** Decodes HTML entities, and removes trademark signs and stray characters. */
export function cleanLabelText(text: string): string {
  // `he` would also decode `SALT&REGULAR` as `SALT®ULAR`, so it gets only terminated entities.
  const decodedText = text.replace(/&#?\w+;/g, (entity) => he.decode(entity.toLowerCase()));
  return cleanPunctuation(rewriteText(decodedText, CHARACTER_REWRITES));
}
