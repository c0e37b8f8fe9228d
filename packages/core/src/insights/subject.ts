import {
  categoryOf,
  groupBy,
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
  return subject ? `${subject.category}/${subject.merchant?.key ?? ''}` : '';
}

/** True when `inner` is `outer` or one of its merchants. */
export function holdsSubject(outer: Subject, inner: Subject): boolean {
  const isWithin =
    !outer.merchant || outer.merchant.key === inner.merchant?.key;
  return outer.category === inner.category && isWithin;
}

export interface SubjectRows {
  subject: Subject;
  /** Oldest first. */
  rows: Transaction[];
}

/** Bought by choice, one purchase at a time. A subscription is flexible, but no weekly habit changes it. */
export function isEveryday(row: Transaction): boolean {
  return isFlexible(row) && categoryOf(row) !== 'subscriptions';
}

/** True for a purchase that advice about `subject` is measured by. Without a subject, that is every everyday one. */
export function isAbout(subject: Subject | null, row: Transaction): boolean {
  return subject
    ? holdsSubject(subject, merchantSubject(row))
    : isEveryday(row);
}

/** Transport is left out: only its taxis are flexible, and a habit on it would count the bus too. */
export function byCategory(rows: readonly Transaction[]): SubjectRows[] {
  return [...groupBy(rows, categoryOf)]
    .filter(([category]) => category !== 'transport')
    .map(([category, own]) => ({
      subject: categorySubject(category),
      rows: own,
    }));
}

export function byMerchant(rows: readonly Transaction[]): SubjectRows[] {
  const named = rows.filter((row) => row.merchantKey !== '');
  return [...groupBy(named, categoryOf).values()]
    .flatMap((own) => [...groupBy(own, (row) => row.merchantKey).values()])
    .map((own) => ({
      subject: merchantSubject(own[0] as Transaction),
      rows: own,
    }));
}
