import type { Day } from '../../calendar';
import type { Category, History } from '../../ledger';
import { roundMoney, type Money } from '../../money';
import type { Finding } from './finding';
import { flexibleTrends } from './flexibleTrends';

const CUT_PERCENT = 20;
/** Food at home can be trimmed, but only a little. */
const GROCERIES_CUT_PERCENT = 10;
/** A category that is already well down needs no nudge. */
const STILL_USUAL = 0.9;

export interface MoveFacts {
  rule: 'weeklyMove';
  category: Category;
  average: Money;
  percent: number;
  monthlySaving: Money;
}

/** What-ifs worth trying, the category furthest above its average first. */
export function weeklyMove(history: History, day: Day): Finding<MoveFacts>[] {
  return flexibleTrends(history, day)
    .filter(({ recent, average }) => recent >= average * STILL_USUAL)
    .sort((a, b) => b.recent - b.average - (a.recent - a.average))
    .flatMap(({ category, average, material, rows }) => {
      const percent =
        category === 'groceries' ? GROCERIES_CUT_PERCENT : CUT_PERCENT;
      const monthlySaving = roundMoney((average * percent) / 100);
      if (monthlySaving < material) return [];
      return {
        subject: category,
        facts: {
          rule: 'weeklyMove',
          category,
          average,
          percent,
          monthlySaving,
        },
        rows,
        whatIf: { scope: 'category', target: category, changePct: -percent },
      };
    });
}
