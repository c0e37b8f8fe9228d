import { categoryIs, categoryOf, type Transaction } from '../ledger';
import { medianAmount } from '../money';

/** How far a charge may be from the usual amount. */
const AMOUNT_SLACK_PERCENT = 10;
/** Leaves room for interest and exchange rates. */
const SAME_PRICE_SHARE = 0.02;

export function isNearAmount(amount: number, usual: number): boolean {
  return 100 * Math.abs(amount - usual) <= AMOUNT_SLACK_PERCENT * usual;
}

export function isSamePrice(amount: number, usual: number): boolean {
  return Math.abs(amount - usual) <= SAME_PRICE_SHARE * usual;
}

export function haveOnePrice(charges: readonly Transaction[]): boolean {
  const usual = medianAmount(charges);
  return charges.every((charge) => isNearAmount(charge.amount, usual));
}

/** How many times the smaller amount goes into the larger. */
export function timesApart(a: number, b: number): number {
  return Math.max(a, b) / Math.min(a, b);
}

/** `charges` must not be empty. */
export function latestOf<Charge>(charges: readonly Charge[]): Charge {
  return charges[charges.length - 1] as Charge;
}

export function hasBillCategory(row: Transaction): boolean {
  return categoryIs(categoryOf(row), 'bill');
}

export function isPayAsYouGo(row: Transaction): boolean {
  return categoryIs(categoryOf(row), 'everyday');
}
