export function groupBy<Item>(items: Item[], getKey: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The first item with the lowest cost, or undefined when `items` is empty. */
export function findMinimum<Item>(
  items: Item[],
  getCost: (item: Item) => number,
): Item | undefined {
  let best: { item: Item; cost: number } | undefined;
  for (const item of items) {
    const cost = getCost(item);
    if (!best || cost < best.cost) best = { item, cost };
  }
  return best?.item;
}
