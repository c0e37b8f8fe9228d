import type { Inspected } from './section';

/** The `compass` key. With `--days` it is also called at the end of each day, for `days`. */
export function inspectCompass(_inspected: Inspected): object | null {
  return null;
}

export function inspectRecurring(_inspected: Inspected): object[] {
  return [];
}
