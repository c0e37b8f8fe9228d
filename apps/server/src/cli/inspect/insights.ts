import type { Inspected } from './section';

/**
 * The cards that the member has now, by id. With `--days` it is called at the end of
 * each day with the ids already `seen`, to leave out, and each card is kept as it first appeared.
 */
export function inspectInsights(
  _inspected: Inspected,
  _seen: ReadonlySet<string>,
): Map<string, object> {
  return new Map();
}
