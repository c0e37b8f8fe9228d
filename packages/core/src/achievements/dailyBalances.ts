import { dayNumber, earlierDay, type Day } from '../calendar';
import type { Account } from '../ledger';
import type { Facts } from './facts';
import { usualFor } from './months';
import { spanOf } from './outcome';
import { addAt, type Tally } from './tally';

/** One value for each day from `start`, in minor units. NaN where a balance is unknown. */
export interface DailyBalances {
  start: Day;
  /** The usual month. Zero while there is none. */
  usual: Float64Array;
  /** Current and savings accounts together. */
  cash: Float64Array;
  cardDebt: Float64Array;
  overdrafts: Float64Array;
  /** Loan money received so far. */
  borrowed: Float64Array;
}

const measured = new WeakMap<Facts, DailyBalances>();

export function dailyBalances(facts: Facts): DailyBalances {
  const balances = measured.get(facts) ?? measure(facts);
  measured.set(facts, balances);
  return balances;
}

function measure({
  history,
  terms,
  asOf,
  allMonths: months,
}: Facts): DailyBalances {
  const start = spanOf(months).from;
  const indexOf = (day: Day): number => dayNumber(day) - dayNumber(start);
  const series = (): Float64Array => new Float64Array(indexOf(asOf) + 1);
  const firstDays = months.map(({ range }) => indexOf(range.from));

  function joined(
    part: (tally: Tally) => Float64Array | undefined,
  ): Float64Array {
    const values = series();
    months.forEach((tally, index) => {
      const first = firstDays[index] as number;
      const days = part(tally)?.subarray(0, values.length - first);
      if (days) values.set(days, first);
    });
    return values;
  }

  function balancesOf(account: Account): Float64Array {
    const outflows = joined((tally) => tally.outflows.get(account.id));
    const balances = series();
    let end = -1;
    for (const covered of account.coverage) {
      if (covered.from > asOf) break;
      const to = earlierDay(covered.to, asOf);
      const first = indexOf(covered.from);
      if (end >= 0) balances.fill(NaN, end + 1, first);
      end = indexOf(to);
      let balance: number = history.balanceOn(account, to) ?? NaN;
      for (let day = end; day >= first; day--) {
        balances[day] = balance;
        balance += outflows[day] as number;
      }
    }
    if (end < 0) return balances;
    // Marking an account closed does not settle what was owed on it.
    const owed = Math.min(0, balances[end] || 0);
    return balances.fill(account.closed ? owed : NaN, end + 1);
  }

  const [usual, cash, cardDebt, overdrafts] = [
    series(),
    series(),
    series(),
    series(),
  ];
  months.forEach((month, index) =>
    usual.fill(usualFor(month), firstDays[index], firstDays[index + 1]),
  );
  for (const account of history.accounts) {
    const { first, since } = terms.types[account.id] ?? { since: start };
    const retyped = indexOf(since);
    balancesOf(account).forEach((balance, day) => {
      const type = (day < retyped && first) || account.type;
      if (type === 'other') return;
      if (type === 'credit') return addAt(cardDebt, day, -balance);
      // Unknown savings can only make the total too low, so they need not hold a badge back.
      const held = type === 'savings' ? balance || 0 : balance;
      addAt(cash, day, held);
      addAt(overdrafts, day, Math.max(0, -held));
    });
  }
  return {
    start,
    usual,
    cash,
    cardDebt,
    overdrafts,
    borrowed: accumulated(joined((tally) => tally.borrowed)),
  };
}

function accumulated(values: Float64Array): Float64Array {
  for (let index = 1; index < values.length; index++) {
    addAt(values, index, values[index - 1] as number);
  }
  return values;
}
