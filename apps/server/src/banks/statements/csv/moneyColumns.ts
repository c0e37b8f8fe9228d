import type { ColumnChoice } from '../reading';
import { takeAmountApart, toMoney } from '../values/amount';
import { currencyIn } from '../values/currency';
import { bestOf, countOf, shareOf } from '../values/tally';
import { BILLED, FOREIGN } from '../words/headings';
import { isNonZero, type Column } from './profile';

/** Where a file keeps its amounts. */
export type MoneyColumns =
  /** One signed column, or one for each currency. */
  | { kind: 'signed'; columns: Column[] }
  /** `isPresumed` when no heading says which is which. */
  | {
      kind: 'sides';
      out: Column | null;
      in: Column | null;
      isPresumed: boolean;
    };

export interface MoneyPlan {
  amounts: MoneyColumns;
  balance: Column | null;
  /** Only where the balance shows that it is charged on top of the amount. */
  fee: Column | null;
}

const MOST_CANDIDATES = 12;
/** The share of rows whose balance must move by the amount for that to be no accident. */
const PROVING_FIT = 0.5;
/** A column may be blank on a few rows, such as declined ones, and still be the amount. */
const ENOUGH_COVERAGE = 0.75;

export function columnsOf(amounts: MoneyColumns): Column[] {
  if (amounts.kind === 'signed') return amounts.columns;
  return [amounts.out, amounts.in].filter((column) => column !== null);
}

function isNamed({ role }: Column): boolean {
  return (
    role === 'amount' ||
    role === 'moneyOut' ||
    role === 'moneyIn' ||
    role === 'flag'
  );
}

function hasFractions({ values }: Column): boolean {
  return values.some((cell) => /[.,]\d{1,2}(\D|$)|\p{Sc}/u.test(cell));
}

function hasNegatives({ values }: Column): boolean {
  return values.some((cell) => takeAmountApart(cell)?.negative);
}

/** Account and reference numbers. */
function isNumbering({ values }: Column): boolean {
  return values.some((cell) => /^0\d+$|\d{10}/.test(cell));
}

/** Unsigned whole numbers are more often a cheque number or a count, though a spreadsheet saves 100.00 so too. */
function isPlainCount(column: Column): boolean {
  return !isNamed(column) && !hasFractions(column) && !hasNegatives(column);
}

function pairOf(first: Column, second: Column): MoneyColumns | null {
  const isExclusive =
    shareOf(
      [...first.cells.keys()],
      (at) =>
        isNonZero(first.cells[at] ?? '') && isNonZero(second.cells[at] ?? ''),
    ) === 0;
  const roles = [first.role, second.role];
  const isStated = roles.includes('moneyOut') && roles.includes('moneyIn');
  const isNeighbour =
    second.index - first.index <= 2 &&
    [first, second].every(
      ({ name, values }) => !FOREIGN.test(name) && values.some(isNonZero),
    );
  if (!isStated && !(isExclusive && isNeighbour)) return null;
  if (
    first.role === 'amount' &&
    second.role === 'amount' &&
    currencyIn(first.heading) !== currencyIn(second.heading)
  ) {
    return { kind: 'signed', columns: [first, second] };
  }
  const isTurned = first.role === 'moneyIn' || second.role === 'moneyOut';
  const isPresumed = !roles.includes('moneyOut') && !roles.includes('moneyIn');
  return {
    kind: 'sides',
    out: isTurned ? second : first,
    in: isTurned ? first : second,
    isPresumed,
  };
}

function singleOf(column: Column): MoneyColumns {
  if (column.role !== 'moneyOut' && column.role !== 'moneyIn')
    return { kind: 'signed', columns: [column] };
  const isOut = column.role === 'moneyOut';
  return {
    kind: 'sides',
    out: isOut ? column : null,
    in: isOut ? null : column,
    isPresumed: false,
  };
}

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

function coverageOf(amounts: MoneyColumns): number {
  const columns = columnsOf(amounts);
  return shareOf([...(columns[0]?.cells.keys() ?? [])], (at) =>
    columns.some(({ cells }) => isNonZero(cells[at] ?? '')),
  );
}

function rankOf(amounts: MoneyColumns): number {
  const columns = columnsOf(amounts);
  const count = (test: (column: Column) => unknown): number =>
    Math.min(1, countOf(columns, test));
  return (
    8 * countOf(columns, isNamed) +
    4 * columns.length +
    2 * count(({ role }) => role === 'amount') * (2 - columns.length) +
    3 * count(({ name }) => BILLED.test(name)) +
    count(({ heading }) => currencyIn(heading)) -
    20 * count(({ name }) => FOREIGN.test(name)) -
    3 * countOf(columns, isPlainCount)
  );
}

function candidatesIn(columns: readonly Column[]): MoneyColumns[] {
  const usable = columns
    .filter((column) =>
      isNamed(column)
        ? column.holdsAmounts ||
          (column.values.length === 0 && column.role !== 'flag')
        : column.role === null &&
          column.holdsAmounts &&
          column.values.some(isNonZero) &&
          (hasFractions(column) || !isNumbering(column)),
    )
    .slice(0, MOST_CANDIDATES);
  const all = [
    ...usable.flatMap((first, at) =>
      usable.slice(at + 1).flatMap((second) => pairOf(first, second) ?? []),
    ),
    ...usable.map(singleOf),
  ];
  const named = all.filter((amounts) =>
    columnsOf(amounts).some((column) => isNamed(column) && column.holdsAmounts),
  );
  const pool = named.length > 0 ? named : all;
  const best = Math.max(...pool.map(coverageOf));
  return pool
    .filter((amounts) => coverageOf(amounts) >= ENOUGH_COVERAGE * best)
    .sort((a, b) => rankOf(b) - rankOf(a));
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

/** Without a heading or a balance to go by, an amount must stand out from the other numbers. */
function standsOut([first, ...others]: readonly MoneyColumns[]): boolean {
  if (!first) return false;
  const columns = columnsOf(first);
  if (columns.some(isNamed)) return true;
  const counts = countOf(columns, isPlainCount);
  const rivals = others.filter(
    (other) =>
      countOf(columnsOf(other), isPlainCount) <= counts &&
      !columnsOf(other).every((column) => columns.includes(column)),
  );
  if (columns.length === 2)
    return counts < 2
      ? rivals.every((other) => columnsOf(other).length === 1)
      : rivals.length === 0;
  return (
    rivals.length === 0 ||
    (columns.some(hasNegatives) &&
      !rivals.flatMap(columnsOf).some(hasNegatives))
  );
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
  return {
    amounts,
    balance:
      namedBalances.find((column) => !columnsOf(amounts).includes(column)) ??
      null,
    fee: null,
  };
}
