// Comparing each item with a fixed number of others keeps the check linear in the text.
const NEIGHBOURS = 24;

/** The items around a position, given as a share of the list's length. */
export const nearby = <Item>(items: Item[], position: number): Item[] => {
  const from = position * Math.max(0, items.length - NEIGHBOURS) + 0.5;
  return items.slice(from, from + NEIGHBOURS);
};

/** Gives the items that have a key. */
export const indexBy = <Item, Key>(
  items: Item[],
  keyOf: (item: Item) => Key,
): ((key: Key) => Item[]) => {
  const groups = groupBy(items, keyOf);
  return key => groups.get(key) ?? [];
};

export const groupBy = <Item, Key>(
  items: Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
};

/** One item for each key: the last. */
export const distinct = <Item>(
  items: Item[],
  keyOf: (item: Item) => unknown,
): Item[] => [...new Map(items.map(item => [keyOf(item), item])).values()];

/** The built-in `flatMap` is several times slower. */
export const flatMap = <Item, Result>(
  items: Item[],
  expand: (item: Item, index: number) => Result[],
): Result[] => {
  const results: Result[] = [];
  items.forEach((item, index) => {
    for (const result of expand(item, index)) results.push(result);
  });
  return results;
};
