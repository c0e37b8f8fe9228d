import {
  coversDay,
  monthRange,
  monthToDate,
  trailingDays,
  type Day,
  type DayRange,
} from '../calendar';
import { finishOf, paceOf } from '../compass/pace';
import { usualMonth, type UsualMonth } from '../compass/usualMonth';
import {
  categoryOf,
  type Category,
  type History,
  type Transaction,
} from '../ledger';
import { money, total, type Money } from '../money';
import type { Question } from './questions';

/** In order of urgency. Only the first two stand in place of an alarm or a notice. */
export const STAKES = ['dial', 'goal', 'usualMonth'] as const;

export type Stake = (typeof STAKES)[number];

/** Of the usual month. Near a boundary any payment changes the state, and a small one must not hush it. */
const LEAST_SHARE = 0.08;
/** An alarm waits this long for an answer. */
const NEW_FOR_DAYS = 10;
/** Of the usual month: so large a part of it spoils every comparison, whatever today's state. */
const SPOILING_SHARE = 0.2;

/** How far a goal is from its line, and which rows brought it there. */
export interface GoalMargin {
  since: Day;
  /** Positive when it is behind. */
  gap: number;
  /** On a goal to spend less. */
  category: Category | null;
}

/** What would change if the rows asked about proved to be neither spending nor income. */
export function stakeOf(
  { rows, guess }: Question,
  history: History,
  forecast: Money | null,
  goals: readonly GoalMargin[],
): Stake | null {
  const { asOf } = history;
  const usual = asOf && usualMonth(history, asOf);
  // Whatever a regular bill or wage is called, it stays in the totals.
  if (!usual || ['housing', 'bill', 'pay', 'sideIncome'].includes(guess))
    return null;
  const least = usual.average * LEAST_SHARE;
  const paid = rows.filter((row) => row.amount > 0);

  const soFar = monthToDate(asOf);
  const now = totalIn(paid, [soFar]);
  const before = totalIn(paid, usual.months.map(monthRange));
  const spent = history.spentIn(soFar);
  const without = { ...usual, spent: money(usual.spent - before) };
  // Early rent alone puts the pace off course, and then the outlook decides about an alarm.
  const states = (less: number, month: UsualMonth): string =>
    [
      paceOf(money(spent - less), month, asOf)?.state,
      forecast === null ? null : finishOf(forecast - less, month),
    ].join();
  const turnsDial =
    Math.max(now, before / usual.over) >= least &&
    states(0, usual) !== states(now, without);
  const isNew = totalIn(rows, [trailingDays(asOf, NEW_FOR_DAYS)]) !== 0;
  if (turnsDial && isNew && now >= least) return 'dial';

  const turns = ({ since, gap, category }: GoalMargin): boolean => {
    const own = category
      ? paid.filter((row) => categoryOf(row) === category)
      : rows;
    const moved = totalIn(own, [{ from: since, to: asOf }]);
    return Math.abs(moved) >= least && gap > 0 !== gap - moved > 0;
  };
  if (isNew && goals.some(turns)) return 'goal';
  return turnsDial || before > usual.spent * SPOILING_SHARE
    ? 'usualMonth'
    : null;
}

function totalIn(
  rows: readonly Transaction[],
  ranges: readonly DayRange[],
): number {
  return total(rows.filter(({ date }) => coversDay(ranges, date)));
}
