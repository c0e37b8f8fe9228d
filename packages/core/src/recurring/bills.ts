import { addDays, daysBetween, trailingDays, type Day } from '../calendar';
import {
  categoryOf,
  within,
  type Category,
  type History,
  type Transaction,
} from '../ledger';
import { roundMoney, type Money } from '../money';
import { MONTHLY, scheduleOf } from './cadence';
import {
  chargesByMerchant,
  haveOnePrice,
  latestOf,
  medianAmount,
} from './charges';

const MIN_GAP_DAYS = 24;
const MAX_GAP_DAYS = 38;
export const BILL_GRACE_DAYS = 7;
const LOOK_BACK_DAYS = 200;

/** A monthly charge of any amount: looser than a series, since a forecast must expect the power bill too. */
export interface Bill {
  merchantKey: string;
  merchantName: string;
  category: Category;
  /** The latest two or three, oldest first. */
  charges: readonly Transaction[];
  amount: Money;
  /** May be up to seven days past. */
  nextDate: Day;
}

/** The bills that are alive at the end of `day`. */
export function findBills(history: History, day: Day): Bill[] {
  const recent = within(history.spending, trailingDays(day, LOOK_BACK_DAYS));
  return chargesByMerchant(recent)
    .map((charges) => charges.slice(-3))
    .filter(isMonthly)
    .map(billOf)
    .filter((bill) => addDays(bill.nextDate, BILL_GRACE_DAYS) >= day);
}

function isMonthly(charges: readonly Transaction[]): boolean {
  const isSpaced = charges.slice(1).every((charge, index) => {
    const gap = daysBetween((charges[index] as Transaction).date, charge.date);
    return gap >= MIN_GAP_DAYS && gap <= MAX_GAP_DAYS;
  });
  if (!isSpaced || charges.length < 2) return false;
  return charges.length > 2 || haveOnePrice(charges);
}

function billOf(charges: readonly Transaction[]): Bill {
  const last = latestOf(charges);
  return {
    merchantKey: last.merchantKey,
    merchantName: last.merchantName ?? last.description,
    category: categoryOf(last),
    charges,
    amount: roundMoney(medianAmount(charges)),
    nextDate: scheduleOf(charges, MONTHLY)(1),
  };
}
