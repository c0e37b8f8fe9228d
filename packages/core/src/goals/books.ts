import { addDays, covers, type Day, type DayRange } from '../calendar';
import {
  categoryOf,
  flowsOf,
  FRESH_DAYS,
  isCounted,
  within,
  type Category,
  type History,
  type Transaction,
} from '../ledger';
import { money, total, type Money } from '../money';
import type { SaveMethod } from './goal';
import { findPaydays, payCycles, type Payday } from './pay';

/** A history indexed for goals. Nothing in it looks ahead, so one serves every day of a replay. */
export interface Books {
  history: History;
  paydays: () => readonly Payday[];
  cycles: () => readonly DayRange[];
  /** Every counted row of the linked savings accounts. */
  savingsRows: () => readonly Transaction[];
  spendingOn: (category: Category, range: DayRange) => Transaction[];
}

const opened = new WeakMap<History, Books>();

export function booksOf(history: History): Books {
  const books = opened.get(history) ?? openBooks(history);
  opened.set(history, books);
  return books;
}

function openBooks(history: History): Books {
  const paydays = once(() => findPaydays(history.transactions));

  const savingsIds = history.accounts
    .filter((account) => account.type === 'savings')
    .map((account) => account.id);
  return {
    history,
    paydays,
    cycles: once(() => {
      const from = history.covered[0]?.from;
      const to = history.asOf;
      return from && to ? payCycles(paydays(), { from, to }) : [];
    }),
    savingsRows: once(() =>
      history.transactions.filter(
        (row) => savingsIds.includes(row.accountId) && !row.excluded,
      ),
    ),
    spendingOn: (category, range) =>
      within(history.spending, range).filter(
        (row) => categoryOf(row) === category,
      ),
  };
}

function once<Value>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}

/** The rows that a save goal's progress over `range` is made of. */
export function savingRows(
  books: Books,
  method: SaveMethod,
  range: DayRange,
): Transaction[] {
  if (method === 'savings') return within(books.savingsRows(), range);
  return within(books.history.transactions, range).filter(isCounted);
}

/** Negative when more was taken out, or spent, than came in. */
export function savedIn(
  books: Books,
  method: SaveMethod,
  range: DayRange,
): Money {
  return method === 'savings'
    ? money(-total(within(books.savingsRows(), range)))
    : flowsOf(within(books.history.transactions, range)).net;
}

/** The latest `limit` covered pay cycles that had been completed by `day`, oldest first. */
export function cyclesBefore(
  books: Books,
  day: Day,
  limit: number = Infinity,
): DayRange[] {
  return books
    .cycles()
    .filter((cycle) => cycle.to < day && covers(books.history.covered, cycle))
    .slice(-limit);
}

/** No data is not no saving: false when a savings account's statements have stopped, or none is linked. */
export function knowsSavings({ history }: Books, day: Day): boolean {
  const oldest = addDays(day, -FRESH_DAYS);
  const open = history.accounts.filter(
    ({ type, closed, coverage }) =>
      type === 'savings' && !closed && coverage.some(({ from }) => from <= day),
  );
  return (
    open.length > 0 &&
    open.every(({ coverage }) =>
      coverage.some(({ from, to }) => from <= day && to >= oldest),
    )
  );
}
