import type { Transaction } from '../ledger';
import type { Money } from '../money';
import { isNearAmount } from './charges';

export const SERIES_STATUSES = ['detected', 'confirmed', 'ignored'] as const;

export type SeriesStatus = (typeof SERIES_STATUSES)[number];

/** What a member said about a series. It names a merchant and a price, so it outlives any one run of charges. */
export interface SeriesDecision {
  merchantKey: string;
  amount: Money;
  status: Exclude<SeriesStatus, 'detected'>;
}

/** The decision about one merchant's `charges`: the nearest in price, when two could be meant. */
export function decisionFor<Decision extends SeriesDecision>(
  decisions: readonly Decision[],
  charges: readonly Transaction[],
): Decision | undefined {
  if (decisions.length === 0) return undefined;
  const distance = ({ amount }: Decision): number =>
    charges.reduce(
      (least, charge) =>
        isNearAmount(charge.amount, amount)
          ? Math.min(least, Math.abs(charge.amount - amount))
          : least,
      Infinity,
    );
  return decisions
    .filter(({ merchantKey }) => merchantKey === charges[0]?.merchantKey)
    .filter((decision) => distance(decision) < Infinity)
    .sort((a, b) => distance(a) - distance(b))[0];
}
