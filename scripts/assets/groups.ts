export type Group<Item> = [Item, ...Item[]];

export function appendToGroup<Key, Item>(
  groups: Map<Key, Group<Item>>,
  key: Key,
  item: Item,
): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupByKey<Key, Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Group<Item>> {
  const groups = new Map<Key, Group<Item>>();
  for (const item of items) appendToGroup(groups, getKey(item), item);
  return groups;
}

/** The first item for each key, in the order of `items`. */
export function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => unknown): Item[] {
  return [...groupByKey(items, getKey).values()].map(([item]) => item);
}

export function countValues<Value>(values: Value[]): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}
