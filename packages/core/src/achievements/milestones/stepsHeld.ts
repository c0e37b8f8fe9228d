import { addDays, monthOf } from '../../calendar';
import { savingsMoves } from '../../goals';
import {
  gainOf,
  wentWell,
  type Commitment,
  type FollowUp,
} from '../../insights';
import { groupBy } from '../../ledger';
import { money } from '../../money';
import type { Earning } from '../badge';
import type { Facts } from '../facts';
import {
  daysOf,
  goodPairs,
  spentLessOver,
  type FollowUpPair,
} from '../families/madeItStick';
import { usualFor } from '../months';
import { MATERIAL_SHARE_OF_USUAL, type Milestone } from './milestone';

function netGain(pair: FollowUpPair): number {
  return pair.reduce((sum, one) => sum + gainOf(one) - one.elsewhere, 0);
}

/** All that was spent in the last month to end within `pair`. */
function lastMonthsSpend({ months }: Facts, pair: FollowUpPair): number {
  const { to } = daysOf(pair);
  return months.filter(({ range }) => range.to <= to).at(-1)?.spend ?? Infinity;
}

function movedOver({ history }: Facts, pair: FollowUpPair): Earning {
  return {
    period: daysOf(pair),
    figures: pair.map(({ date, amount }) => ({
      label: 'monthMoved',
      month: monthOf(addDays(date, -1)),
      amount,
    })),
    rows: savingsMoves(history, daysOf(pair)),
  };
}

function held(facts: Facts, commitment: Commitment): Milestone[] {
  const { kind, subject } = commitment.step;
  const isSaving = kind === 'transfer';
  // A bill that was not charged at all has only slipped or paused.
  const isGood = (one: FollowUp): boolean =>
    wentWell(one) &&
    gainOf(one) > one.elsewhere &&
    (kind !== 'review' || one.amount > 0);
  const start = facts.monthHolding(commitment.acceptedOn);
  const usual = start ? usualFor(start) : 0;
  const pair = goodPairs(facts, commitment, isGood).find(
    (one) =>
      netGain(one) >= MATERIAL_SHARE_OF_USUAL * usual &&
      (isSaving || lastMonthsSpend(facts, one) < usual),
  );
  if (!pair) return [];
  const { from, to } = daysOf(pair);
  return [
    {
      id: `stepHeld ${commitment.id}`,
      date: to,
      news: {
        kind: 'stepHeld',
        name: subject?.merchant?.name,
        category: subject?.category,
        amount: money(netGain(pair)),
        day: from,
      },
      earning: () =>
        isSaving
          ? movedOver(facts, pair)
          : spentLessOver(facts, commitment, pair),
    },
  ];
}

/** Steps that went well twice running. Those of one plan hold on the same day, so the largest speaks for them. */
export function stepsHeld(facts: Facts): Milestone[] {
  const all = facts.commitments
    .flatMap((commitment) => held(facts, commitment))
    .sort((a, b) => (b.news.amount ?? 0) - (a.news.amount ?? 0));
  return [...groupBy(all, ({ date }) => date).values()].flatMap((day) =>
    day.slice(0, 1),
  );
}
