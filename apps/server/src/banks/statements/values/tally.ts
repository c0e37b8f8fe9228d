export function countOf<Item>(
  items: readonly Item[],
  test: (item: Item) => unknown,
): number {
  let count = 0;
  for (const item of items) if (test(item)) count++;
  return count;
}

export function shareOf<Item>(
  items: readonly Item[],
  test: (item: Item) => unknown,
): number {
  return items.length === 0 ? 0 : countOf(items, test) / items.length;
}

/** The first of the items that score highest. */
export function bestOf<Item>(
  items: Iterable<Item>,
  score: (item: Item) => number,
): Item | undefined {
  let best: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const itemScore = score(item);
    if (itemScore > bestScore) [best, bestScore] = [item, itemScore];
  }
  return best;
}

export function commonest<Item>(items: readonly Item[]): Item | undefined {
  const counts = new Map<Item, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return bestOf(counts, ([, count]) => count)?.[0];
}

/** At most `size` items, spread evenly over the list. */
export function spreadOf<Item>(items: readonly Item[], size: number): Item[] {
  const step = Math.max(1, Math.ceil(items.length / size));
  return items.filter((_, index) => index % step === 0);
}
