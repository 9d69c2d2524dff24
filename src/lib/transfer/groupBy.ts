/** The items under each of their keys, in their own order. */
export function groupBy<Item>(
  items: Iterable<Item>,
  keysOf: (item: Item) => string[],
  groups = new Map<string, Item[]>(),
): Map<string, Item[]> {
  for (const item of items) {
    for (const key of keysOf(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

/** The items under any of these keys, each once. */
export function itemsUnder<Item>(groups: Map<string, Item[]>, keys: Iterable<string>): Item[] {
  return [...new Set([...keys].flatMap((key) => groups.get(key) ?? []))];
}
