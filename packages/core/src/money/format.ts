import { decimalsOf } from './currency';
import type { Decimal } from './decimal';

export interface MoneyStyle {
  locale: string;
  currency: string;
  /** Leaves out the minor units, for estimates and headlines. */
  rounded?: boolean;
}

// Building a formatter costs far more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

export function formatAmount(amount: Decimal, style: MoneyStyle): string {
  const decimals = style.rounded ? 0 : decimalsOf(style.currency);
  const key = `${style.locale} ${style.currency} ${decimals}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(style.locale, {
      style: 'currency',
      currency: style.currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    formatters.set(key, formatter);
  }
  const value = Number(amount);
  return formatter.format(roundedTo(value, decimals));
}

/** Halves go away from zero, and zero has no sign. Left to its formatter, an iPhone shows 12.5 as 12. */
export function roundedTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.round(Math.abs(value) * scale)) / scale || 0;
}
