import { isIncome, isSpending } from '../../ledger';
import { money } from '../../money';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { sumOver, type MonthSummary, type View } from '../months';
import {
  earningOver,
  holdOf,
  moreMonthsStanding,
  outcomeOf,
  shortBy,
  windowsOf,
  type Outcome,
} from '../outcome';

const MONTHS = 3;

function keptIn(months: readonly MonthSummary[], view: View): number {
  return sumOver(months, view, 'income') - sumOver(months, view, 'spend');
}

function percentKept(months: readonly MonthSummary[], view: View): number {
  const income = sumOver(months, view, 'income');
  return income > 0 ? (100 * keptIn(months, view)) / income : 0;
}

function keeps(months: readonly MonthSummary[], tier: number): Outcome {
  const outcome = outcomeOf(
    months,
    (view) => percentKept(months, view) >= tier,
  );
  const cashFell = sumOver(months, 'banked', 'cashGain') < 0;
  return outcome === 'met' && cashFell ? 'cashNotUp' : outcome;
}

export function keeper(facts: Facts): Judge {
  const windows = windowsOf(facts.months, MONTHS);
  return {
    earning(tier) {
      const months = windows.find((window) => keeps(window, tier) === 'met');
      if (!months) return undefined;
      const count = Math.floor(percentKept(months, 'edited'));
      return earningOver(
        months,
        [
          {
            label: 'income',
            amount: money(sumOver(months, 'edited', 'income')),
          },
          {
            label: 'spending',
            amount: money(sumOver(months, 'edited', 'spend')),
          },
          { label: 'kept', amount: money(keptIn(months, 'edited')), count },
        ],
        (row) => isIncome(row) || isSpending(row),
      );
    },
    standing(tier) {
      const tooFew = moreMonthsStanding(facts, MONTHS);
      if (tooFew) return tooFew;
      const latest = facts.months.slice(-MONTHS);
      const needed = (sumOver(latest, 'banked', 'income') * tier) / 100;
      return {
        have: Math.floor(percentKept(latest, 'banked')),
        next: shortBy('keepMore', needed - keptIn(latest, 'banked')),
        hold: holdOf(keeps(latest, tier)),
        decidedOn: facts.open.decidedOn,
      };
    },
  };
}
