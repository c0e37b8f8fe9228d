import { addDays, monthOf } from '../../calendar';
import { savingsMoves } from '../../goals';
import { gainOf, wentWell, type Commitment } from '../../insights';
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
import type { Milestone } from './milestone';

/** Whether the last whole month of `pair` cost less than the usual month when the step was taken. */
function spentLessInAll(
  facts: Facts,
  { acceptedOn }: Commitment,
  pair: FollowUpPair,
): boolean {
  const { to } = daysOf(pair);
  const last = facts.months.filter(({ range }) => range.to <= to).at(-1);
  const start = facts.monthHolding(acceptedOn);
  return !!last && !!start && last.spend < usualFor(start);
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
  const pair = goodPairs(
    facts,
    commitment,
    (one) => wentWell(one) && gainOf(one) > one.elsewhere,
  ).find((one) => isSaving || spentLessInAll(facts, commitment, one));
  if (!pair) return [];
  const { from, to } = daysOf(pair);
  const gain = pair.reduce((sum, one) => sum + gainOf(one) - one.elsewhere, 0);
  return [
    {
      id: `stepHeld ${commitment.id}`,
      date: to,
      news: {
        kind: 'stepHeld',
        name: subject?.merchant?.name,
        category: subject?.category,
        amount: money(gain),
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
