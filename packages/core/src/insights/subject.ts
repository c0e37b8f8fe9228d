import {
  categoryOf,
  categoryIs,
  isFlexible,
  nameOf,
  type Category,
  type Transaction,
} from '../ledger';

/** What a piece of advice is about: a category, or one merchant within it. */
export interface Subject {
  category: Category;
  merchant: { key: string; name: string } | null;
}

export function categorySubject(category: Category): Subject {
  return { category, merchant: null };
}

export function merchantSubject(row: Transaction): Subject {
  return {
    category: categoryOf(row),
    merchant: { key: row.merchantKey, name: nameOf(row) },
  };
}

export function subjectKey(subject: Subject | null): string {
  return subject?.merchant
    ? `at ${subject.merchant.key}`
    : (subject?.category ?? '');
}

/** True when `inner` is `outer` or one of its merchants. */
export function holdsSubject(outer: Subject, inner: Subject): boolean {
  return outer.merchant
    ? outer.merchant.key === inner.merchant?.key
    : outer.category === inner.category;
}

export function overlap(a: Subject | null, b: Subject | null): boolean {
  return !!a && !!b && (holdsSubject(a, b) || holdsSubject(b, a));
}

export function isAbout(
  { category, merchant }: Subject,
  row: Transaction,
): boolean {
  return merchant
    ? merchant.key === row.merchantKey
    : category === categoryOf(row);
}

/** Bought by choice, one purchase at a time. Cash counts, and trips do not: they come in bursts, which no weekly cap fits. */
export function isEveryday(row: Transaction): boolean {
  const category = categoryOf(row);
  if (category === 'travel' || !categoryIs(category, 'everyday')) return false;
  return isFlexible(row) || category === 'cash';
}
