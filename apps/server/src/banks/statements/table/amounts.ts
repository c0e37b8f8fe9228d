import {
  decimalsOf,
  money,
  roundMoney,
  type Money,
} from '@finance-habit/core/money';
import type { DecimalMark, ReadOptions } from '../reading';
import { ask, ROWS_TO_SHOW } from '../stop';
import {
  AMOUNTS_TO_SAMPLE,
  decimalMarkOf,
  isAmbiguous,
  requireMoney,
  takeAmountApart,
  toMoney,
  type WrittenAmount,
} from '../values/amount';
import { currencyIn, currencyOf } from '../values/currency';
import { commonest, countOf, spreadOf } from '../values/tally';
import { remembering, tidy } from '../values/text';
import type { Direction } from '../words/directions';
import { isTotalLabel } from '../words/figures';
import type { Plan } from './columns';
import { cellOf, descriptionOf, shownRow, type Entry } from './entries';
import { columnsOf } from './moneyColumns';
import { isBlank, isNonZero, type Column } from './profile';

export interface Valued {
  entry: Entry;
  /** With the file's own sign. Of two columns, the one for money out is negative. */
  value: Money;
  /** From letters beside the amount. */
  mark: Direction | null;
  hasPlus: boolean;
  fee: Money | null;
  balance: Money | null;
  currency: string;
  description: string;
  bankType: string | undefined;
  bankCategory: string | undefined;
}

export interface NumberStyle {
  /** The currency of rows that name none, and whether the file named it. */
  currency: string;
  isNamed: boolean;
  decimalMark: DecimalMark | null;
}

/** These have cents only on paper. */
const WITHOUT_COINS = new Set(['IDR', 'COP', 'HUF']);

function writtenIn(
  entries: readonly Entry[],
  columns: readonly (Column | null)[],
): WrittenAmount[] {
  return entries.flatMap((entry) =>
    columns.flatMap((column) => takeAmountApart(cellOf(entry, column)) ?? []),
  );
}

export function numberStyleOf(
  entries: readonly Entry[],
  plan: Plan,
  titled: string | null,
  options: ReadOptions,
): NumberStyle {
  const columns = columnsOf(plan.amounts);
  const written = writtenIn(spreadOf(entries, AMOUNTS_TO_SAMPLE), [
    ...columns,
    plan.balance,
  ]);
  const named =
    columns.map(({ heading }) => currencyIn(heading)).find(Boolean) ??
    commonest(
      plan.currency?.cells.flatMap((cell) => currencyOf(cell) ?? []) ?? [],
    ) ??
    commonest(written.flatMap(({ currency }) => currency ?? [])) ??
    currencyIn(plan.balance?.heading ?? '') ??
    titled;
  const currency = named ?? options.currency;
  const decimalMark =
    decimalMarkOf(written, currency) ?? options.decimalMark ?? null;
  // Nothing but "12.500" and "4.350": thousands of rupiah, or dollars padded with a zero.
  const isUnclear =
    !decimalMark &&
    decimalsOf(currency) === 2 &&
    !WITHOUT_COINS.has(currency) &&
    written.length > 0 &&
    written.every(
      ({ figures }) => isAmbiguous(figures) && figures.includes('.'),
    );
  if (isUnclear)
    ask({
      about: 'decimalMark',
      rows: entries
        .slice(0, ROWS_TO_SHOW)
        .map((entry) => shownRow(entry, plan)),
    });
  return { currency, isNamed: named !== null, decimalMark };
}

/** In a column for one side, the usual sign is the plain one and the other marks a reversal. */
function usualSign(entries: readonly Entry[], column: Column | null): number {
  const filled = entries.filter((entry) => isNonZero(cellOf(entry, column)));
  const written = writtenIn(spreadOf(filled, AMOUNTS_TO_SAMPLE), [column]);
  return 2 * countOf(written, ({ negative }) => negative) > written.length
    ? -1
    : 1;
}

export function readBalance(
  cell: string,
  currency: string,
  decimalMark: DecimalMark | null,
): Money | null {
  const written = cell ? takeAmountApart(cell) : null;
  return (
    written &&
    toMoney(
      { ...written, negative: written.negative || written.direction === 'out' },
      currency,
      decimalMark,
    )
  );
}

const namesMinorUnits = remembering((name) =>
  /(^| )(cents|pence|minor)( |$)/.test(name),
);

/** Under a heading such as "amount_cents", 450 is 4.50. */
function inUnitsOf({ name }: Column, currency: string, read: Money): Money {
  return namesMinorUnits(name)
    ? roundMoney(read / 10 ** decimalsOf(currency))
    : read;
}

export function readAmounts(
  entries: readonly Entry[],
  plan: Plan,
  style: NumberStyle,
): Valued[] {
  const { amounts } = plan;
  const parts = columnsOf(amounts).map((column) => ({
    column,
    currency: currencyIn(column.heading),
    sign:
      amounts.kind === 'signed'
        ? 1
        : usualSign(entries, column) * (column === amounts.out ? -1 : 1),
  }));
  const currencyInCell = remembering(currencyOf);
  const figureIn = (
    entry: Entry,
    column: Column | null,
    currency: string,
  ): Money | null => {
    const read = readBalance(
      cellOf(entry, column),
      currency,
      style.decimalMark,
    );
    return read && column ? inUnitsOf(column, currency, read) : read;
  };
  const valued: Valued[] = [];
  entries.forEach((entry) => {
    let currency =
      currencyInCell(cellOf(entry, plan.currency)) ?? style.currency;
    let value = 0;
    let mark: Direction | null = null;
    let hasPlus = false;
    for (const part of parts) {
      const cell = cellOf(entry, part.column);
      if (isBlank(cell)) continue;
      const written = takeAmountApart(cell);
      if (value === 0)
        currency = part.currency ?? written?.currency ?? currency;
      value +=
        part.sign *
        inUnitsOf(
          part.column,
          currency,
          requireMoney(written, currency, style.decimalMark, {
            row: entry.row,
            cell,
          }),
        );
      mark = written?.direction ?? null;
      hasPlus = cell.includes('+');
    }
    valued.push({
      entry,
      value: money(value),
      mark,
      hasPlus,
      fee: figureIn(entry, plan.fee, currency),
      balance: figureIn(entry, plan.balance, currency),
      currency,
      description: descriptionOf(entry, plan),
      bankType: tidy(cellOf(entry, plan.type)) || undefined,
      bankCategory: tidy(cellOf(entry, plan.category)) || undefined,
    });
  });
  return withoutBalances(withoutTotal(valued));
}

/** "Total" is also a petrol station, so a dated last row is a total only when it adds up the others. */
function withoutTotal(rows: Valued[]): Valued[] {
  const last = rows.at(-1);
  if (!last || rows.length < 3 || !isTotalLabel(last.description)) return rows;
  const others = rows.slice(0, -1);
  return others.reduce((sum, { value }) => sum + value, 0) === last.value
    ? others
    : rows;
}

/** Balances under labels that we don't know show by the rows between leading from one to the other. */
function withoutBalances(rows: Valued[]): Valued[] {
  const between = rows.slice(1, -1);
  const change = between.reduce((sum, { value }) => sum + value, 0);
  const isMixed =
    between.some(({ value }) => value < 0) &&
    between.some(({ value }) => value > 0);
  const step = (rows.at(-1)?.value ?? 0) - (rows[0]?.value ?? 0);
  const [first, last] = [rows[0]?.description, rows.at(-1)?.description];
  const areAlike = first
    ?.split(' ')
    .some((word) => word.length > 3 && last?.includes(word));
  return isMixed &&
    areAlike &&
    first !== last &&
    change !== 0 &&
    Math.abs(step) === Math.abs(change)
    ? between
    : rows;
}
