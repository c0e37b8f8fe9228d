import {
  addDays,
  earlierDay,
  laterDay,
  weekOf,
  type Day,
  type DayRange,
} from '../calendar';
import { coveredFrom, within, type History, type Transaction } from '../ledger';
import { money, sumMoney, ZERO, type Money } from '../money';
import { coverageKindOf, type CoverageKind } from '../analysis';
import { grossOf, type Gross } from './gross';
import { heldIn, type StatedBalance } from './held';

export const USUAL_WEEKS = 13;

interface Movement extends DayRange, Gross {
  net: Money;
}

export interface CashWeek extends Movement {
  coverage: CoverageKind;
  /** At the week's end: the balance, or else the change since the first week began. Null when unknown. */
  running: Money | null;
}

export interface CashFlow extends Movement {
  currency: string;
  /** Oldest first. The first and last are cut to the days we hold. */
  weeks: CashWeek[];
  /** False when no week's balance is known, so that `running` is only a change. */
  hasBalance: boolean;
  /** The accounts whose balance is unknown in some week. */
  withoutBalance: string[];
  /** The balance before the first week. */
  opening: Money | null;
  hasPending: boolean;
  /** Both legs of the moves between these accounts that cancel out within a week. */
  internalIds: string[];
}

/** Every row that moved the balance of the history's accounts in its last `count` weeks. Null before any data. */
export function cashFlow(
  history: History,
  count: number,
  stated: readonly StatedBalance[] = [],
): CashFlow | null {
  const { asOf: to, covered, currency, transactions } = history;
  if (!to) return null;
  const starts = history.accounts.map((account) => coveredFrom(account) ?? to);
  const firstMonday = weekOf(addDays(to, 7 - 7 * count)).from;
  const from = laterDay(firstMonday, starts.reduce(earlierDay, to));
  const held = heldIn(history, stated);
  const periods = weeksOf({ from, to });
  const hasBalance = periods.some((days) => held.on(days.to) !== null);
  const unknown = new Set(periods.flatMap((days) => held.unknownOn(days.to)));

  const weeks: CashWeek[] = [];
  const internalIds: string[] = [];
  let change = ZERO;
  for (const days of periods) {
    const rows = within(transactions, days);
    const internal = pairedWithin(rows);
    internalIds.push(...internal);
    const gross = grossOf(rows.filter((row) => !internal.has(row.id)));
    const net = money(gross.moneyIn - gross.moneyOut);
    change = money(change + net);
    const coverage = coverageKindOf(covered, days, rows);
    const running = hasBalance ? held.on(days.to) : change;
    weeks.push({
      ...days,
      ...gross,
      net,
      coverage,
      running: coverage === 'none' ? null : running,
    });
  }
  return {
    from,
    to,
    currency,
    weeks,
    moneyIn: sumMoney(weeks.map((week) => week.moneyIn)),
    moneyOut: sumMoney(weeks.map((week) => week.moneyOut)),
    net: change,
    hasBalance,
    withoutBalance: [...unknown].map(({ name }) => name),
    opening: hasBalance ? held.on(addDays(from, -1)) : null,
    hasPending: within(transactions, { from, to }).some((row) => row.pending),
    internalIds,
  };
}

function weeksOf({ from, to }: DayRange): DayRange[] {
  const weeks: DayRange[] = [];
  for (let day: Day = from; day <= to; day = addDays(weekOf(day).to, 1)) {
    weeks.push({ from: day, to: earlierDay(weekOf(day).to, to) });
  }
  return weeks;
}

// A move that lands in the next week stays in both, since each week's balance did change.
function pairedWithin(rows: readonly Transaction[]): Set<string> {
  const byId = new Map(rows.map((row) => [row.id, row]));
  const paired = rows.filter((row) => {
    const other = byId.get(row.transferPairId ?? '');
    return other?.transferPairId === row.id && other.amount === -row.amount;
  });
  return new Set(paired.map((row) => row.id));
}
