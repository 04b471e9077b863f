// Comparing each item with a fixed number of others keeps the check linear in the text.
const NEIGHBOURS = 24;

/** The items around a position, given as a share of the list's length. */
export function nearby<Item>(
  items: readonly Item[],
  position: number,
): readonly Item[] {
  if (items.length <= NEIGHBOURS) return items;
  const from = Math.round(position * (items.length - NEIGHBOURS));
  return items.slice(from, from + NEIGHBOURS);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
