import type { ColumnChoice } from '../reading';
import { takeAmountApart, toMoney } from '../values/amount';
import { bestOf, shareOf } from '../values/tally';
import { WITHOUT_FEES } from '../words/headings';
import { candidatesIn, MOST_CANDIDATES, standsOut } from './moneyCandidates';
import { columnsOf, type MoneyColumns, type MoneyPlan } from './moneyColumns';
import type { Column } from './profile';

/** The share of rows whose balance must move by the amount for that to be no accident. */
const PROVING_FIT = 0.5;

function numbersIn({ cells }: Column): (number | null)[] {
  return cells.map((cell) => {
    const written = takeAmountApart(cell);
    return written && toMoney(written, 'USD', null);
  });
}

/** The share of steps down the balance column that are as large as the amount on either row. */
function fitOf(
  { amounts, balance, fee }: MoneyPlan,
  numbers: Map<Column, (number | null)[]>,
): number {
  const balances = (balance && numbers.get(balance)) ?? [];
  const columns = columnsOf(amounts);
  const sizeAt = (at: number): number =>
    Math.abs(
      columns.reduce(
        (sum, column) => sum + (numbers.get(column)?.[at] ?? 0),
        0,
      ) - Math.abs((fee && numbers.get(fee)?.[at]) ?? 0),
    );
  const stated = [...balances.keys()].filter((at) => balances[at] !== null);
  const steps = stated
    .slice(1)
    .map((at, index) => [stated[index] ?? 0, at] as const);
  return shareOf(steps, ([above, at]) => {
    const step = Math.abs((balances[at] ?? 0) - (balances[above] ?? 0));
    return step > 0 && (step === sizeAt(at) || step === sizeAt(above));
  });
}

function chosenIn(
  columns: readonly Column[],
  choice: Partial<ColumnChoice>,
): MoneyColumns | null {
  const [amount, out, into] = [
    choice.amount,
    choice.moneyOut,
    choice.moneyIn,
  ].map((index) => columns[index ?? -1] ?? null);
  if (amount) return { kind: 'signed', columns: [amount] };
  return out || into
    ? { kind: 'sides', out: out ?? null, in: into ?? null, isPresumed: false }
    : null;
}

/** Null when the member has to say which column it is. */
export function planMoney(
  columns: readonly Column[],
  choice: Partial<ColumnChoice>,
): MoneyPlan | null {
  const numeric = columns
    .filter(({ holdsAmounts }) => holdsAmounts)
    .slice(0, 2 * MOST_CANDIDATES);
  const chosen = chosenIn(columns, choice);
  const candidates = chosen
    ? [chosen]
    : candidatesIn(columns).slice(0, MOST_CANDIDATES);
  const namedBalances = numeric.filter(({ role }) => role === 'balance');
  // Of a balance before and a balance after each row, the later column is the one after.
  const balances = (
    namedBalances.length > 0
      ? namedBalances
      : numeric.filter(({ role }) => role === null)
  ).toReversed();
  const fees = [
    null,
    ...numeric.filter(({ role }) => role === 'fee').slice(0, 1),
  ];
  const numbers = new Map(numeric.map((column) => [column, numbersIn(column)]));
  const plans = candidates.flatMap((amounts) =>
    balances
      .filter((balance) => !columnsOf(amounts).includes(balance))
      .flatMap((balance) => fees.map((fee) => ({ amounts, balance, fee }))),
  );
  const proven = bestOf(plans, (plan) => fitOf(plan, numbers));
  if (proven && fitOf(proven, numbers) >= PROVING_FIT) return proven;
  const [amounts] = candidates;
  if (!amounts || !standsOut(candidates)) return null;
  const leavesFeeOut = columnsOf(amounts).some(({ name }) =>
    WITHOUT_FEES.test(name),
  );
  return {
    amounts,
    balance:
      namedBalances.find((column) => !columnsOf(amounts).includes(column)) ??
      null,
    fee: leavesFeeOut ? (fees[1] ?? null) : null,
  };
}
