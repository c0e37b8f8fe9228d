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
  const showsAsZero = Math.abs(value) < 0.5 / 10 ** decimals;
  return formatter.format(showsAsZero ? 0 : value);
}
