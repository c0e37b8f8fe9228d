import fc from 'fast-check';

const MOST_ROLLS = 5_000;

export type Dice = ReturnType<typeof seededDice>;

export function seededDice(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: MOST_ROLLS });
  let next = 0;
  const below = (limit: number) => rolls[next++ % MOST_ROLLS] % limit;
  return {
    below,
    oneIn: (odds: number) => below(odds) === 0,
    pick: <Item>(items: readonly Item[]): Item | undefined =>
      items[below(items.length || 1)],
  };
}
