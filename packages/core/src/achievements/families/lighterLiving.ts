import { isFlexible, isSpending } from '../../ledger';
import { money } from '../../money';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { areComparable, sumOver, type MonthSummary } from '../months';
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

interface Halves {
  before: MonthSummary[];
  after: MonthSummary[];
}

function halve(months: readonly MonthSummary[]): Halves {
  return { before: months.slice(0, MONTHS), after: months.slice(MONTHS) };
}

function percentCut({ before, after }: Halves): number {
  const was = sumOver(before, 'flexible');
  return was > 0 ? (100 * (was - sumOver(after, 'flexible'))) / was : 0;
}

function cuts(halves: Halves, tier: number): Outcome {
  const { before, after } = halves;
  const outcome = outcomeOf([...before, ...after], percentCut(halves) >= tier);
  if (outcome !== 'met') return outcome;
  if (!before.every((a) => after.every((b) => areComparable(a, b)))) {
    return 'accountsDiffer';
  }
  return sumOver(after, 'movable') < sumOver(before, 'movable')
    ? 'met'
    : 'spendingMoved';
}

export function lighterLiving(facts: Facts): Judge {
  const windows = windowsOf(facts.months, 2 * MONTHS).map(halve);
  return {
    earning(tier) {
      const halves = windows.find((window) => cuts(window, tier) === 'met');
      if (!halves) return undefined;
      const was = money(sumOver(halves.before, 'flexible'));
      const now = money(sumOver(halves.after, 'flexible'));
      const count = Math.floor(percentCut(halves));
      return earningOver(
        [...halves.before, ...halves.after],
        [
          { label: 'flexibleBefore', amount: was },
          { label: 'flexibleAfter', amount: now, count },
        ],
        (row) => isSpending(row) && isFlexible(row),
      );
    },
    standing(tier) {
      const tooFew = moreMonthsStanding(facts, 2 * MONTHS);
      if (tooFew) return tooFew;
      const latest = halve(facts.months.slice(-2 * MONTHS));
      const was = sumOver(latest.before, 'flexible');
      const now = sumOver(latest.after, 'flexible');
      return {
        have: Math.floor(percentCut(latest)),
        next: shortBy('spendLess', (now - (was * (100 - tier)) / 100) / MONTHS),
        hold: holdOf(cuts(latest, tier)),
        decidedOn: facts.open.decidedOn,
      };
    },
  };
}
