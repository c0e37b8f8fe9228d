import type { Day } from '../calendar';
import {
  areSameRows,
  byDate,
  isSpending,
  type History,
  type Transaction,
} from '../ledger';
import { follow, type AddedSeries, type Trail } from './follow';

interface Followed {
  payments: readonly Transaction[];
  start: Day;
  trails: Trail[];
}

// Rows never change in place, so an edit costs only the merchants whose rows it replaced.
const followed = new WeakMap<Transaction, Followed>();
const unaided = new WeakMap<History, Trail[]>();
const grouped = new WeakMap<History, Map<string, Transaction[]>>();

/** Every bill that `history` has held, with those that the member added. */
export function trailsOf(
  history: History,
  additions: readonly AddedSeries[] = [],
): readonly Trail[] {
  const known = additions.length === 0 && unaided.get(history);
  if (known) return known;
  const trails: Trail[] = [];
  const start = history.transactions.find(isSpending)?.date ?? '';
  const added = new Set(additions.map(({ id }) => id));
  for (const payments of paymentsByMerchant(history).values()) {
    const hasAdded = added.size > 0 && payments.some(({ id }) => added.has(id));
    trails.push(
      ...(hasAdded
        ? follow(inOrder(payments), start, additions)
        : detected(payments, start)),
    );
  }
  if (additions.length === 0) unaided.set(history, trails);
  return trails;
}

function detected(payments: readonly Transaction[], start: Day): Trail[] {
  const first = payments[0] as Transaction;
  const known = followed.get(first);
  if (known?.start === start && areSameRows(known.payments, payments)) {
    return known.trails;
  }
  const trails = follow(inOrder(payments), start, []);
  followed.set(first, { payments, start, trails });
  return trails;
}

// Banks list one day's rows in any order, which must not decide anything.
function inOrder(payments: readonly Transaction[]): Transaction[] {
  return [...payments].sort((a, b) => byDate(a, b) || a.amount - b.amount);
}

function paymentsByMerchant(history: History): Map<string, Transaction[]> {
  let merchants = grouped.get(history);
  if (merchants) return merchants;
  merchants = new Map();
  for (const row of history.transactions) {
    if (row.amount <= 0 || row.merchantKey === '') continue;
    const payments = merchants.get(row.merchantKey);
    if (payments) payments.push(row);
    else merchants.set(row.merchantKey, [row]);
  }
  grouped.set(history, merchants);
  return merchants;
}
