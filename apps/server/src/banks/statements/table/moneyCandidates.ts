import { takeAmountApart } from '../values/amount';
import { currencyIn } from '../values/currency';
import { countOf, shareOf } from '../values/tally';
import { BILLED, FOREIGN } from '../words/headings';
import { columnsOf, type MoneyColumns } from './moneyColumns';
import { isNonZero, type Column } from './profile';
import { isMoneyRole } from './table';

export const MOST_CANDIDATES = 12;

/** A column may be blank on a few rows, such as declined ones, and still be the amount. */
const ENOUGH_COVERAGE = 0.75;

function isNamed({ role }: Column): boolean {
  return isMoneyRole(role);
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

/** The ways in which these columns could hold the amounts, likeliest first. */
export function candidatesIn(columns: readonly Column[]): MoneyColumns[] {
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

/** Without a heading or a balance to go by, an amount must stand out from the other numbers. */
export function standsOut([
  first,
  ...others
]: readonly MoneyColumns[]): boolean {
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
