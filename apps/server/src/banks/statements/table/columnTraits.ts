import { currencyOf } from '../values/currency';
import { bestOf, commonest, shareOf } from '../values/tally';
import { hasWords, tidy } from '../values/text';
import { directionOfFlag } from '../words/directions';
import {
  CREATED,
  FOREIGN,
  PURCHASE_DATE,
  VALUE_DATE,
  type Role,
} from '../words/headings';
import { columnsOf, type MoneyPlan } from './moneyColumns';
import type { Column } from './profile';

const MOST_ACCOUNTS = 30;
const MOST_STATES = 3;
const LONGEST_STATE = 12;
const LONGEST_ANSWER = 5;
const TEXT_RANKS: Partial<Record<Role | 'none', number>> = {
  payee: 40,
  description: 30,
  none: 20,
  memo: 20,
  note: 18,
  type: 10,
  payer: 5,
  category: 1,
  status: 1,
};

export function ranked(
  columns: readonly Column[],
  rankOf: (column: Column) => number,
): Column[] {
  return columns.toSorted((a, b) => rankOf(b) - rankOf(a));
}

function isConstant({ values, cells, filledShare }: Column): boolean {
  return values.length === 1 && cells.length * filledShare >= 4;
}

export function headingDateRank(name: string): number {
  return (
    (PURCHASE_DATE.test(name) ? 2 : 0) +
    (name === 'date' ? 1 : CREATED.test(name) ? 0.5 : 0) -
    (VALUE_DATE.test(name) ? 3 : 0)
  );
}

export function dateRank(column: Column): number {
  const { role, name, filledShare } = column;
  return (
    (filledShare >= 0.5 ? 16 : 0) +
    (role === 'date' ? 8 : role ? 0 : 4) +
    headingDateRank(name) -
    (isConstant(column) ? 3 : 0)
  );
}

/** Headings outrank content, so that two exports from one bank describe a row alike. */
export function textRank(column: Column): number {
  const { role, values, cells, filledShare } = column;
  // A heading such as "What the amount is for" names money above words.
  const rank = TEXT_RANKS[role === 'amount' ? 'none' : (role ?? 'none')];
  const isTelling = role === 'payee' || role === 'description';
  if (!rank || column.holdsDates || (column.holdsAmounts && !isTelling))
    return 0;
  // A shop may be called "76", so a column without words is kept as the last resort.
  if (!values.some(hasWords))
    return isTelling || values.some((cell) => cell.includes(' ')) ? 0.5 : 0;
  const variety = values.length / cells.length;
  const spaced = shareOf(
    values,
    (cell) => /\p{L}{3}/u.test(cell) && !/^\S*\d\S*$/.test(cell),
  );
  // A constant "Name" is the member's own.
  if (column.name === 'name' && isConstant(column)) return 1;
  return (
    rank +
    (isTelling
      ? variety < 0.1
        ? -1
        : 0
      : 4 * spaced + 3 * variety + 2 * filledShare - column.index / 4)
  );
}

/** A column of a few short words, such as "Yes" and "No", describes no row, even one with an empty description. */
export function isSwitch({ role, values }: Column): boolean {
  const longest =
    role === 'status' ? LONGEST_STATE : role === null ? LONGEST_ANSWER : 0;
  return (
    values.length <= MOST_STATES &&
    values.every((cell) => cell.length <= longest && !cell.includes(' '))
  );
}

/** A name that pays on some rows and is paid on the others. */
export function nameOnEveryRow(payer: Column, payee: Column): string | null {
  const name = commonest([...payer.cells, ...payee.cells].filter(Boolean));
  if (!name || !payer.values.includes(name) || !payee.values.includes(name))
    return null;
  const isOnEveryRow = payer.cells.every(
    (cell, at) => !cell || cell === name || payee.cells[at] === name,
  );
  return isOnEveryRow && payer.cells.length > 2 ? name : null;
}

export function isFlag({ role, values, cells }: Column): boolean {
  if (role === 'flag') return true;
  if (
    role === 'status' ||
    role === 'reference' ||
    role === 'account' ||
    role === 'payee'
  )
    return false;
  const filled = cells.filter(Boolean);
  if (new Set(filled).size > 12) return false;
  const directions = new Set(filled.map(directionOfFlag));
  if (directions.has('in') && directions.has('out'))
    return shareOf(filled, directionOfFlag) >= (role === 'category' ? 1 : 0.5);
  // A lone "C" may mean cleared, and a lone "Deposit" may be all that a description says.
  return (
    (role === null || role === 'type') &&
    values.length > 0 &&
    !directions.has(null) &&
    values.every(({ length }) => length > 1 || role === 'type')
  );
}

/** A number such as "IBAN" is as often the other party's, which shows in how it varies. */
export function isOwnAccount({
  role,
  name,
  values,
  cells,
  filledShare,
}: Column): boolean {
  if (
    role !== 'account' ||
    filledShare < 1 ||
    /holder|owner|inhaber|titular/.test(name)
  )
    return false;
  if (/^account( name)?$/.test(name))
    return (
      values.length <= Math.min(MOST_ACCOUNTS, Math.max(4, cells.length / 2))
    );
  if (/^(iban|kontonummer|konto)$/.test(name))
    return values.length === 1 && cells.length > 2;
  return (
    values.length === 1 ||
    (values.length <= MOST_ACCOUNTS && 4 * values.length <= cells.length)
  );
}

/** A week's export has too few rows to show whose numbers these are, but the member's earlier files tell. */
export function namesKnownAccounts(
  { role, values, filledShare }: Column,
  keys: readonly string[] = [],
): boolean {
  return (
    role === 'account' &&
    filledShare === 1 &&
    values.every((cell) => keys.includes(accountKeyOf(cell)))
  );
}

export function accountKeyOf(cell: string): string {
  return tidy(cell).replace(/^'/, '');
}

/** A balance may have a flag and a currency too. The amount's own are the nearest, and usually follow it. */
export function distanceFromAmount(
  index: number,
  { amounts }: MoneyPlan,
): number {
  return Math.abs(index - (columnsOf(amounts)[0]?.index ?? 0) - 0.5);
}

export function currencyColumn(
  columns: readonly Column[],
  money: MoneyPlan,
): Column | null {
  const amountAt = columnsOf(money.amounts)[0]?.index ?? 0;
  const isForeign = ({ name }: Column): boolean => FOREIGN.test(name);
  const holdsCodes = ({ role, values, filledShare }: Column): boolean =>
    (role === null ||
      role === 'currency' ||
      role === 'date' ||
      role === 'amount') &&
    filledShare >= 0.75 &&
    values.every(currencyOf);
  // A currency follows its amount, so one that follows another number is that number's.
  const followsOther = ({ index }: Column): boolean => {
    const before = columns.find((column) => column.index === index - 1);
    return before?.role === 'amount' && before.index !== amountAt;
  };
  const candidates = columns.filter(
    (column) =>
      holdsCodes(column) &&
      isForeign(column) === columnsOf(money.amounts).some(isForeign),
  );
  return (
    bestOf(
      candidates,
      (column) =>
        -distanceFromAmount(column.index, money) -
        (followsOther(column) ? 100 : 0) -
        10 * column.values.length,
    ) ?? null
  );
}
