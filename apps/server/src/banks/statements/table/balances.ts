import { money, type Money } from '@finance-habit/core/money';

/** Enough rows to show which way a balance runs. */
export const ROWS_TO_FOLLOW = 200;

export interface Step {
  row: number;
  /** What the row adds to the balance. */
  change: number;
  balance: Money | null;
}

export interface Chain {
  /** How many balances follow from another. */
  links: number;
  /** The rows whose balance follows from no other, apart from the first. */
  gaps: number[];
  /** The balance after everything, or null when the last rows carry none. */
  closing: Money | null;
}

/**
 * Follows a running balance down rows that are oldest first. Banks order a day's rows
 * freely, so a balance may follow from any other and not only from the one above.
 */
export function followBalance(steps: readonly Step[], sign: 1 | -1): Chain {
  const stated: { row: number; before: number; after: Money }[] = [];
  let change = 0;
  for (const step of steps) {
    change += sign * step.change;
    if (step.balance === null) continue;
    stated.push({
      row: step.row,
      before: step.balance - change,
      after: step.balance,
    });
    change = 0;
  }
  const starts = stated.filter(
    ({ before }, at) => before !== stated[at - 1]?.after,
  );
  const ends = stated.filter(
    ({ after }, at) => after !== stated[at + 1]?.before,
  );
  const unused = new Map<number, number>();
  for (const { after } of ends) unused.set(after, (unused.get(after) ?? 0) + 1);
  // One run can't follow from itself, even when it ends where it began.
  const loose = starts.filter(({ before }) => {
    const left = starts.length > 1 ? (unused.get(before) ?? 0) : 0;
    if (left > 0) unused.set(before, left - 1);
    return left === 0;
  });
  const last = ends.findLast(({ after }) => unused.get(after)) ?? ends.at(-1);
  return {
    links: stated.length - Math.max(1, loose.length),
    gaps: loose.slice(1).map(({ row }) => row),
    closing: last ? money(last.after + change) : null,
  };
}

/** 1 when the balance rises with `change`, -1 when it falls, and null when it shows neither. */
export function balanceSign(steps: readonly Step[]): 1 | -1 | null {
  const stated = steps.filter(({ balance }) => balance !== null).length;
  if (stated < 2) return null;
  const [along, against] = [
    followBalance(steps, 1).links,
    followBalance(steps, -1).links,
  ];
  if (along === against || 2 * Math.max(along, against) < stated - 1)
    return null;
  return along > against ? 1 : -1;
}
