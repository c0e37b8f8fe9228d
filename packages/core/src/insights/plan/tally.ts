import {
  addDays,
  addMonths,
  DAYS_PER_MONTH,
  lengthOf,
  monthOf,
  monthToDate,
  type DayRange,
} from '../../calendar';
import { putAwayIn, savingsMoves, type Standing } from '../../goals';
import type { History, Transaction } from '../../ledger';
import {
  money,
  roundMoney,
  sumMoney,
  total,
  ZERO,
  type Money,
} from '../../money';
import { monthsOf } from '../rules/month';
import type { Commitment } from './commitment';
import { spendingOn, stretchOf } from './followUp';
import { levelOf } from './step';

/** The stretch under way: what has been spent or put away in it, of what the step allows or asks. */
export interface SoFar {
  range: DayRange;
  amount: Money;
  aim: Money;
  rows: Transaction[];
}

export function soFar(
  { step, acceptedOn }: Commitment,
  history: History,
): SoFar {
  const day = history.asOf ?? acceptedOn;
  let index = 0;
  while (stretchOf(step, acceptedOn, index).to < day) index++;
  const range =
    step.kind === 'cap' ? stretchOf(step, acceptedOn, index) : monthToDate(day);
  if (step.kind === 'transfer') {
    const amount = money(Math.max(0, putAwayIn(history, range)));
    return {
      range,
      amount,
      aim: money(step.usual + step.monthly),
      rows: savingsMoves(history, range),
    };
  }
  const rows = spendingOn(step, history, range);
  const months = step.kind === 'cap' ? lengthOf(range) / DAYS_PER_MONTH : 1;
  return {
    range,
    amount: total(rows),
    aim: roundMoney(levelOf(step) * months),
    rows,
  };
}

/** A goal's running totals since it began. A dear stretch counts against a light one, so `spentLess` may be negative. */
export function tallyOf(
  { goal, timeline }: Standing,
  commitments: readonly Commitment[],
  history: History,
): { putAway: Money; spentLess: Money } {
  const last = timeline.at(-1);
  if (goal.baseline !== null && last) {
    const months = monthsOf(
      goal,
      history,
      addMonths(monthOf(addDays(last.date, 1)), -1),
    );
    return {
      putAway: ZERO,
      spentLess: money(goal.baseline * months.length - total(months)),
    };
  }
  const cuts = commitments.filter(
    ({ goalId, step }) => goalId === goal.id && step.kind !== 'transfer',
  );
  return {
    putAway: last?.putAway ?? ZERO,
    spentLess: sumMoney(cuts.map(({ gained }) => gained)),
  };
}
