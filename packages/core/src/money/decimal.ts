import { decimalsOf } from './currency';
import { money, type Money } from './money';

/** An amount as the API writes it, such as "-12.50". */
export type Decimal = string;

// Keeps the sum of any accepted ledger within the integers that a double holds exactly.
const MAX_DIGITS = 13;

export function toDecimal(amount: Money, currency: string): Decimal {
  const decimals = decimalsOf(currency);
  if (decimals === 0) return String(amount);
  const digits = String(Math.abs(amount)).padStart(decimals + 1, '0');
  const sign = amount < 0 ? '-' : '';
  return `${sign}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** Reads back what `toDecimal` wrote. Any other text needs `parseDecimal`. */
export function fromDecimal(text: Decimal): Money {
  return money(Number(text.replace('.', '')));
}

/** Null when the text is no decimal, is too large, or is finer than the currency allows. */
export function parseDecimal(text: Decimal, currency: string): Money | null {
  const match = /^([+-]?)(?=\.?\d)(\d*)(?:\.(\d*))?$/.exec(text);
  if (!match) return null;
  const [, sign, whole = '', fraction = ''] = match;
  const decimals = decimalsOf(currency);
  if (/[1-9]/.test(fraction.slice(decimals))) return null;
  const units = Number(
    whole + fraction.slice(0, decimals).padEnd(decimals, '0'),
  );
  if (units >= 10 ** MAX_DIGITS) return null;
  return money(sign === '-' ? -units : units);
}

/**
 * Reads an amount as a member types it: "12.50", "12,50", "1,200" or "1.200,50".
 * A last separator before exactly three digits groups thousands, unless the currency has three decimals.
 */
export function parseTypedAmount(text: string, currency: string): Money | null {
  const typed = text.replace(/[\s'’\p{Sc}]/gu, '');
  const isGrouped = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/.test(typed);
  const hasOneSeparator = /^\d*[.,]\d*$/.test(typed);
  if (isGrouped && !(hasOneSeparator && decimalsOf(currency) === 3)) {
    return parseDecimal(typed.replace(/[.,]/g, ''), currency);
  }
  const match = /^(\d*|\d{1,3}(?:[.,]\d{3})+)(?:[.,](\d*))?$/.exec(typed);
  if (!match) return null;
  const [, whole = '', fraction = ''] = match;
  return parseDecimal(`${whole.replace(/[.,]/g, '')}.${fraction}`, currency);
}
