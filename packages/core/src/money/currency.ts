import { money, type Money } from './money';
import REGIONS from './regions.json';

// ISO 4217. Intl is not asked, because engines disagree and stored amounts must not change meaning.
const WITHOUT_DECIMALS = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const WITH_THREE_DECIMALS = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

export function decimalsOf(currency: string): number {
  if (WITHOUT_DECIMALS.has(currency)) return 0;
  return WITH_THREE_DECIMALS.has(currency) ? 3 : 2;
}

/** `wholeUnits(20, 'USD')` is twenty dollars. */
export function wholeUnits(units: number, currency: string): Money {
  return money(units * 10 ** decimalsOf(currency));
}

export const COMMON_CURRENCIES: readonly string[] = Object.keys(REGIONS);

/** The currency of a region such as "GB", among the common ones. */
export function currencyOfRegion(region: string): string | undefined {
  return Object.entries(REGIONS).find(([, regions]) =>
    regions.split(' ').includes(region.toLowerCase()),
  )?.[0];
}
