/** Zero for no values, as are `median` and `percentile`. */
export function mean(values: readonly number[]): number {
  if (values.length === 0) return 0;
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

// Allocating a typed array costs more than sorting a short list by insertion.
const SHORT_LIST = 64;

function ascending(values: readonly number[]): ArrayLike<number> {
  if (values.length > SHORT_LIST) return new Float64Array(values).sort();
  const sorted = values.slice();
  for (let next = 1; next < sorted.length; next++) {
    const value = sorted[next] as number;
    let place = next;
    for (; place > 0 && (sorted[place - 1] as number) > value; place--) {
      sorted[place] = sorted[place - 1] as number;
    }
    sorted[place] = value;
  }
  return sorted;
}

/** Each share runs from 0 to 1. Interpolates between neighbours. */
export function percentiles(
  values: readonly number[],
  shares: readonly number[],
): number[] {
  const sorted = ascending(values);
  return shares.map((share) => {
    const position = (sorted.length - 1) * share;
    const below = sorted[Math.floor(position)] ?? 0;
    const above = sorted[Math.ceil(position)] ?? 0;
    return below + (above - below) * (position - Math.floor(position));
  });
}

export function percentile(values: readonly number[], share: number): number {
  return percentiles(values, [share])[0] as number;
}

export function median(values: readonly number[]): number {
  return percentile(values, 0.5);
}

export function medianAmount(rows: readonly { amount: number }[]): number {
  return median(rows.map(({ amount }) => amount));
}

/** The largest outflow, or zero without one. */
export function largestOf(rows: readonly { amount: number }[]): number {
  return rows.reduce((most, { amount }) => Math.max(most, amount), 0);
}

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(highest, Math.max(lowest, value));
}
