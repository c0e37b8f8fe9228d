import type { Choice } from './Chip';

/** Options in the order of `values`, named from a catalogue. */
export function choicesOf<Value extends string>(
  values: readonly Value[],
  labels: Record<NoInfer<Value>, string>,
): Choice<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
