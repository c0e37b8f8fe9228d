import { trailingDays, type Day } from '../../calendar';
import { categoryOf, within, type Category, type History } from '../../ledger';
import { total, type Money } from '../../money';
import type { Finding } from './finding';
import { flexibleTrends } from './flexibleTrends';

const FALL = 0.85;
/** Long enough to hold any monthly bill, so that one not yet charged is no win. */
const BILL_CYCLE_DAYS = 35;
/** Shows what stopped, when nothing was bought lately. */
const EARLIER_DAYS = 65;

export interface WinFacts {
  rule: 'weeklyWin';
  category: Category;
  recent: Money;
  average: Money;
}

export function weeklyWin(history: History, day: Day): Finding<WinFacts>[] {
  const lastDays = (category: Category, days: number): History['spending'] =>
    within(history.spending, trailingDays(day, days)).filter(
      (row) => categoryOf(row) === category,
    );
  return flexibleTrends(history, day)
    .filter(
      ({ category, recent, average, material }) =>
        recent <= average * FALL &&
        average - recent >= material &&
        average - total(lastDays(category, BILL_CYCLE_DAYS)) >= material / 2,
    )
    .sort((a, b) => b.average - b.recent - (a.average - a.recent))
    .map(({ category, recent, average, rows }) => ({
      subject: category,
      facts: { rule: 'weeklyWin', category, recent, average },
      rows: rows.length > 0 ? rows : lastDays(category, EARLIER_DAYS),
    }));
}
