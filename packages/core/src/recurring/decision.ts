import type { Transaction } from '../ledger';
import type { Money } from '../money';
import { isNearAmount } from './charges';
import type { AddedSeries } from './follow';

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

/** All that a member has said about their bills. */
export interface BillChoices {
  decisions: readonly SeriesDecision[];
  additions: readonly (AddedSeries & { isIgnored: boolean })[];
}

export const NO_BILL_CHOICES: BillChoices = { decisions: [], additions: [] };

export function statusOf(
  { charges, isAdded }: { charges: readonly Transaction[]; isAdded: boolean },
  { decisions, additions }: BillChoices,
): SeriesStatus {
  if (!isAdded) return decisionFor(decisions, charges)?.status ?? 'detected';
  const added = additions.find(({ id }) => id === charges[0]?.id);
  return added?.isIgnored ? 'ignored' : 'confirmed';
}
