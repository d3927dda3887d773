import pluralize from "pluralize";
import { removeStopWords, splitWords } from "../search/words";

/**
 * The templates in whose name each word of `query` starts a word, in any order and in singular or
 * plural. It also serves saved meals, which have a name too.
 */
export function matchTemplates<Template extends { name: string }>(
  templates: readonly Template[],
  query: string,
): Template[] {
  const queryWords = removeStopWords(splitWords(query));
  if (queryWords.length === 0) return [];
  return templates.filter(({ name }) => {
    const nameWords = splitWords(name);
    return queryWords.every((queryWord) =>
      nameWords.some((nameWord) => isWordMatch(nameWord, queryWord)),
    );
  });
}

function isWordMatch(nameWord: string, queryWord: string): boolean {
  return (
    nameWord.startsWith(queryWord) || pluralize.singular(nameWord) === pluralize.singular(queryWord)
  );
}
