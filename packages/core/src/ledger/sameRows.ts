/** Rows never change in place, so two lists of the very same objects need not be read, saved or derived from again. */
export function areSameRows(
  a: readonly object[],
  b: readonly object[],
): boolean {
  return a.length === b.length && a.every((row, index) => row === b[index]);
}
