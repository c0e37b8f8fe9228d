import type { Cause } from '@finance-habit/core/compass';
import type { Wording } from './wording';

/** What the money went on, to stand inside a sentence. */
export function subjectOf(
  { category, name }: Pick<Cause, 'category' | 'name'>,
  say: Wording,
): string {
  const text = say.texts.compass;
  if (category === null) return text.billsLedBy(name ?? '');
  return name ?? text.spentOn[category] ?? say.category(category).toLowerCase();
}
