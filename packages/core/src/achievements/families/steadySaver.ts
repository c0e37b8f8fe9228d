import { putAwayBy } from '../../goals';
import { money } from '../../money';
import type { Figure, Judge } from '../badge';
import type { Facts } from '../facts';
import { judgeRun } from '../monthRun';
import { sumOver, type MonthSummary } from '../months';
import { outcomeOf, type Outcome } from '../outcome';

const SAVED_PERCENT = 2;

function leastFor(income: number): number {
  return Math.max(1, Math.ceil((income * SAVED_PERCENT) / 100));
}

export function savesEnough(month: MonthSummary): Outcome {
  return outcomeOf([month], month.saved >= leastFor(month.income));
}

export function savedFigure({ month, saved, income }: MonthSummary): Figure {
  return {
    label: 'monthSaved',
    month,
    amount: money(saved),
    against: money(income),
  };
}

export function steadySaver(facts: Facts): Judge {
  const { open, months } = facts;
  // Until this month's pay arrives, last month's is the best guess at it.
  const income = Math.max(open.income, sumOver(months.slice(-1), 'income'));
  const short = leastFor(income) - open.saved;
  return judgeRun(facts, {
    outcome: savesEnough,
    figures: (run) => run.map(savedFigure),
    isEvidence: (row, month) => putAwayBy(month, row) !== 0,
    next: {
      kind: short > 0 ? 'saveMore' : 'savedEnough',
      month: open.month,
      amount: money(short > 0 ? short : open.saved),
    },
  });
}
