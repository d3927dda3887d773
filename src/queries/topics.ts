import type { QueryClient } from "@tanstack/react-query";

export const ALL_TOPICS = [
  "checkIns",
  "entries",
  "flags",
  "foods",
  "goals",
  "imports",
  "metadata",
  "profile",
  "safetyCopies",
  "savedMeals",
  "water",
  "weights",
] as const;

/** A kind of stored data. A write names the topics it changes, and a query those it reads. */
export type Topic = (typeof ALL_TOPICS)[number];

export function createQueryKey(topics: readonly Topic[], key: readonly unknown[]) {
  return [topics, ...key] as const;
}

export function invalidateTopics(queryClient: QueryClient, changedTopics: readonly Topic[]) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [topics] }) =>
      Array.isArray(topics) && changedTopics.some((topic) => topics.includes(topic)),
  });
}
