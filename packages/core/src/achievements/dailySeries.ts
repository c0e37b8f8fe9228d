/** One value for each day. NaN where it is unknown, which then fails every comparison. */
export type Daily = ArrayLike<number>;

/** For each day, the lowest of the `days` values that end there. */
export function lowestOver(values: Daily, days: number): Float64Array {
  const lowest = new Float64Array(values.length).fill(NaN);
  // Indexes of the window's values that no later value is below, oldest first.
  const rising: number[] = [];
  let oldest = 0;
  let known = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index] as number;
    known = Number.isNaN(value) ? 0 : known + 1;
    while (
      rising.length > oldest &&
      !((values[rising[rising.length - 1] as number] as number) < value)
    ) {
      rising.pop();
    }
    rising.push(index);
    if ((rising[oldest] as number) <= index - days) oldest++;
    if (known >= days)
      lowest[index] = values[rising[oldest] as number] as number;
  }
  return lowest;
}

export function highestOver(values: Float64Array, days: number): Float64Array {
  const negate = (value: number): number => -value;
  return lowestOver(values.map(negate), days).map(negate);
}
