import { findUnusual, isCharge, type UnusualCharge } from '../../analysis';
import { addDays, daysBetween, trailingDays } from '../../calendar';
import {
  categoryIs,
  categoryOf,
  nameOf,
  through,
  within,
  type Transaction,
} from '../../ledger';
import { monthlyBills } from '../bills';
import type { Rule } from '../finding';
import { lastSaid, worthOf, type Scene } from '../scene';
import { tripsIn } from './trip';

const RECENT_DAYS = 7;
const LEAST_EXCESS_SHARE = 0.02;
/** It must be this many times the merchant's largest of the past year. */
const RECORD_FACTOR = 1.5;
const RECORD_DAYS = 365;
/** Heard within a day, a wrong charge can still be stopped. */
const JUST_NOW_WORTH = 0.8;
const EARLIER_CHARGES_SHOWN = 5;

/** The week's unusual charges that are large for this member, top the merchant's past year, and have no plain explanation. */
export const unusualCharge: Rule = {
  kind: 'unusual',
  find(scene) {
    const { history, today, month } = scene;
    const least = month * LEAST_EXCESS_SHARE;
    // What the first day had no room for stays flagged on its row, and does not trickle in later.
    const linked = lastSaid(scene, 'summary')?.date ?? today;
    const week = trailingDays(today, RECENT_DAYS);
    if (linked < today && linked > week.from) week.from = linked;
    const large = within(history.spending, week).filter(
      (row) => row.amount >= least && !isExplained(row),
    );
    if (large.length === 0) return [];
    const merchants = new Set(large.map((row) => row.merchantKey));
    const charges = through(history.transactions, today).filter(
      (row) => merchants.has(row.merchantKey) && isCharge(row),
    );
    return findUnusual(charges, history.accounts, week.from)
      .filter(
        ({ row, usual }) =>
          large.includes(row) &&
          row.amount - usual >= least &&
          !isOnTrip(row, scene) &&
          !isNewPrice(row, scene),
      )
      .flatMap((unusual) => {
        const { row, reason, usual } = unusual;
        const { date, amount, merchantKey } = row;
        const pastYear = within(
          charges,
          trailingDays(addDays(date, -1), RECORD_DAYS),
        ).filter((one) => one.merchantKey === merchantKey);
        if (pastYear.some((one) => one.amount * RECORD_FACTOR > amount))
          return [];
        return {
          facts: {
            rule: 'unusualCharge',
            reason,
            merchantName: nameOf(row),
            date,
            amount,
            usual,
            percent: Math.round((100 * amount) / month),
          },
          topic: 'unusualCharge',
          // Not the row's id, so that a hold and its posted charge alert once.
          occasion: `${merchantKey} ${date}`,
          worth: weigh(unusual, scene),
          rows: [row, ...pastYear.slice(-EARLIER_CHARGES_SHOWN)],
        };
      });
  },
};

/** The member has sorted it, or its kind says what it was: a lender, a council, a hotel, a cash machine. */
function isExplained(row: Transaction): boolean {
  const category = categoryOf(row);
  const isPlain = ['travel', 'taxes', 'cash', 'housing', 'debt'].includes(
    category,
  );
  return row.userCategory !== null || isPlain;
}

/** A bill's median may be years old. Beside its last charge this is a new price, which `billChange` tells. */
function isNewPrice(row: Transaction, scene: Scene): boolean {
  return monthlyBills(scene).some(
    ({ last, charges }) =>
      last.merchantKey === row.merchantKey &&
      row.amount <=
        3 * (through(charges, addDays(row.date, -1)).at(-1)?.amount ?? 0),
  );
}

/** Two fees on its day are those of a card used abroad, before the trip is long enough to be told as one. */
function isOnTrip(row: Transaction, scene: Scene): boolean {
  const fees = within(scene.history.spending, {
    from: row.date,
    to: row.date,
  }).filter((one) => categoryOf(one) === 'fees');
  return (
    fees.length > 1 || tripsIn(scene).some(({ rows }) => rows.includes(row))
  );
}

/** A charge far above a merchant's usual may be a mistake. A first payment is mostly the member's own doing, so only its size makes it news. */
function weigh({ row, reason, usual }: UnusualCharge, scene: Scene): number {
  const size = worthOf(scene, (row.amount - usual) / 3);
  const category = categoryOf(row);
  if (reason === 'newMerchant' && categoryIs(category, 'bill')) return 0;
  // A big shop is no surprise to the one who pushed the trolley.
  if (category === 'groceries') return size / 4;
  if (daysBetween(row.date, scene.today) <= 1)
    return Math.max(size, JUST_NOW_WORTH);
  return reason === 'large' ? 0.5 + size / 2 : size * 0.6;
}
