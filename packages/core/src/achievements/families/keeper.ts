import { isIncome, isSpending } from '../../ledger';
import { money } from '../../money';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { sumOver, type MonthSummary } from '../months';
import {
  earningOver,
  moreMonthsStanding,
  outcomeOf,
  shortBy,
  windowsOf,
} from '../outcome';

const MONTHS = 3;

function keptIn(months: readonly MonthSummary[]): number {
  return sumOver(months, 'income') - sumOver(months, 'spend');
}

function percentKept(months: readonly MonthSummary[]): number {
  const income = sumOver(months, 'income');
  return income > 0 ? Math.floor((100 * keptIn(months)) / income) : 0;
}

export function keeper(facts: Facts): Judge {
  const windows = windowsOf(facts.months, MONTHS);
  return {
    earning(tier) {
      const months = windows.find(
        (window) => outcomeOf(window, percentKept(window) >= tier) === 'met',
      );
      if (!months) return undefined;
      const count = percentKept(months);
      return earningOver(
        months,
        [
          { label: 'income', amount: money(sumOver(months, 'income')) },
          { label: 'spending', amount: money(sumOver(months, 'spend')) },
          { label: 'kept', amount: money(keptIn(months)), count },
        ],
        (row) => isIncome(row) || isSpending(row),
      );
    },
    standing(tier) {
      const tooFew = moreMonthsStanding(facts, MONTHS);
      if (tooFew) return tooFew;
      const latest = facts.months.slice(-MONTHS);
      const needed = (sumOver(latest, 'income') * tier) / 100;
      return {
        have: percentKept(latest),
        next: shortBy('keepMore', (needed - keptIn(latest)) / MONTHS),
        decidedOn: facts.open.decidedOn,
      };
    },
  };
}
