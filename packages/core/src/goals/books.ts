import { addDays, covers, type Day, type DayRange } from '../calendar';
import {
  categoryOf,
  flowsOf,
  FRESH_DAYS,
  changesWealth,
  isOneOff,
  isUnlinkedSaving,
  within,
  type Category,
  type History,
  type Transaction,
} from '../ledger';
import { money, total, type Money } from '../money';
import { findPaydays, payCycles, type Payday } from '../recurring';
import type { SaveMethod } from './goal';

/** A history indexed for goals. Nothing in it looks ahead, so one serves every day of a replay. */
export interface Books {
  history: History;
  paydays: () => readonly Payday[];
  cycles: () => readonly DayRange[];
  savingsIds: ReadonlySet<string>;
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
    savingsIds: new Set(savingsIds),
    cycles: once(() => {
      const from = history.covered[0]?.from;
      const to = history.asOf;
      return from && to ? payCycles(paydays(), { from, to }) : [];
    }),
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

/** What a row adds to savings and investments: a linked savings account's own leg, or else the leg that we can see. */
export function putAwayBy(
  { savingsIds }: Pick<Books, 'savingsIds'>,
  row: Transaction,
): number {
  if (!savingsIds.has(row.accountId))
    return isUnlinkedSaving(row) && !row.excluded ? row.amount : 0;
  const staysSaved = isUnlinkedSaving(row) && categoryOf(row) === 'investing';
  return staysSaved || (row.excluded && !isOneOff(row)) ? 0 : -row.amount;
}

/** The rows that put money away or took it back. */
export function savingsMoves(history: History, range: DayRange): Transaction[] {
  const books = booksOf(history);
  return within(history.transactions, range).filter(
    (row) => putAwayBy(books, row) !== 0,
  );
}

/** Negative when more was taken back than put away. */
export function putAwayIn(history: History, range: DayRange): Money {
  const books = booksOf(history);
  return money(
    within(history.transactions, range).reduce(
      (sum, row) => sum + putAwayBy(books, row),
      0,
    ),
  );
}

/** The rows that a save goal's progress over `range` is made of. */
export function savingRows(
  books: Books,
  method: SaveMethod,
  range: DayRange,
): Transaction[] {
  return within(books.history.transactions, range).filter(
    (row) =>
      putAwayBy(books, row) !== 0 ||
      (method === 'leftOver' && changesWealth(row)),
  );
}

/** Income less spending, with one-offs, since that money did move. */
export function keptIn(history: History, range: DayRange): Money {
  const rows = within(history.transactions, range);
  return money(flowsOf(rows).net - total(rows.filter(isOneOff)));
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
