import { money } from '../../money';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { savedBy } from '../figures';
import { judgeRun } from '../monthRun';
import { sumOver } from '../months';
import { outcomeOf } from '../outcome';

const SAVED_PERCENT = 2;

function isEnough(saved: number, income: number): boolean {
  return income > 0 && 100 * saved >= SAVED_PERCENT * income;
}

export function steadySaver(facts: Facts): Judge {
  const { open, months, savingsIds } = facts;
  // Until this month's pay arrives, last month's is the best guess at it.
  const lastIncome = sumOver(months.slice(-1), 'edited', 'income');
  const income = Math.max(open.edited.income, lastIncome);
  const { saved } = open.edited;
  const short = Math.ceil((income * SAVED_PERCENT) / 100) - saved;
  return judgeRun(facts, {
    outcome: (month) =>
      outcomeOf([month], (view) =>
        isEnough(month[view].saved, month[view].income),
      ),
    // Moving money that was already there is not saving.
    confirm: (run) =>
      isEnough(
        sumOver(run, 'banked', 'cashGain'),
        sumOver(run, 'banked', 'income'),
      )
        ? 'met'
        : 'cashNotUp',
    figures: (run) =>
      run.map(({ month, edited }) => ({
        label: 'monthSaved',
        month,
        amount: money(edited.saved),
        against: money(edited.income),
      })),
    isEvidence: (row) => savedBy(row, savingsIds) !== 0,
    next:
      short <= 0 && saved > 0
        ? { kind: 'savedEnough', month: open.month, amount: money(saved) }
        : {
            kind: 'saveMore',
            month: open.month,
            amount: money(Math.max(1, short)),
          },
  });
}
