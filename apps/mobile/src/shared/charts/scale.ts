/** One value for each position of a chart. Null leaves a gap. */
export type Values = readonly (number | null)[];

/** One field of each item, from the API's decimal strings. */
export function valuesOf<Field extends string>(
  items: readonly Record<NoInfer<Field>, string | null>[],
  field: Field,
): Values {
  return items.map(({ [field]: amount }) =>
    amount === null ? null : Number(amount),
  );
}

/** Turns positions and values into points on the screen. */
export interface Plot {
  x: (index: number) => number;
  y: (value: number) => number;
  /** The distance between two positions. */
  step: number;
  /** The `y` that bars and areas grow from. */
  base: number;
}

const ROUND_STEPS = [1, 2, 2.5, 5, 10];
const MOST_INTERVALS = 5;

export interface Extent {
  lowest: number;
  highest: number;
  /** Whole, round and evenly spaced. */
  ticks: number[];
}

/** A scale that holds `least` to `most`. It reaches on to the next tick only when that is near. */
export function extentOf(least: number, most: number): Extent {
  const rough = Math.max(1, (most - least) / MOST_INTERVALS);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = ROUND_STEPS.map((round) => round * magnitude).find(
    (round) => round >= rough && Number.isInteger(round),
  ) as number;
  const first = Math.floor(least / step);
  const last = Math.max(first + 1, Math.round(most / step));
  return {
    lowest: first * step,
    highest: Math.max(most, last * step),
    ticks: Array.from(
      { length: last - first + 1 },
      (_, n) => (first + n) * step,
    ),
  };
}

/** At most `most` positions out of `count`, evenly spaced from the first. */
export function labelledIndexes(count: number, most: number): number[] {
  const every = Math.ceil(count / Math.max(1, most));
  return Array.from({ length: Math.ceil(count / every) }, (_, n) => n * every);
}

/** Each unbroken run of `values`, as "x,y" points. */
export function runsOf(values: Values, { x, y }: Plot): string[][] {
  const runs: string[][] = [[]];
  values.forEach((value, index) => {
    if (value === null) runs.push([]);
    else runs[runs.length - 1]?.push(`${x(index)},${y(value)}`);
  });
  return runs.filter((run) => run.length > 0);
}
