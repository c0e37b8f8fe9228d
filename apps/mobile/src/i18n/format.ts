import type { Day, DayRange, Month } from '@finance-habit/core/calendar';
import {
  formatAmount,
  roundedTo,
  toDecimal,
  type Decimal,
  type Money,
} from '@finance-habit/core/money';

export interface MoneyOptions {
  /** The member's main currency unless given. */
  currency?: string;
  /** Without minor units, for estimates and headlines. */
  rounded?: boolean;
  /** A plus before a positive amount. */
  signed?: boolean;
  /** Without its sign. */
  absolute?: boolean;
}

const DAY_STYLES = {
  short: { day: 'numeric', month: 'short' },
  long: { day: 'numeric', month: 'long' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const MONTH_STYLES = {
  short: { month: 'short' },
  long: { month: 'long' },
  full: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Format {
  locale: string;
  /** Takes the API's decimal string, or core's minor units. */
  money: (amount: Decimal | Money, options?: MoneyOptions) => string;
  number: (value: number, decimals?: number) => string;
  /** 0.25 is "25%". */
  percent: (share: number) => string;
  /** Adds the year when it isn't this one. */
  day: (day: Day, style?: keyof typeof DAY_STYLES) => string;
  range: (range: DayRange) => string;
  /** "long" adds the year when it isn't this one. */
  month: (month: Month, style?: keyof typeof MONTH_STYLES) => string;
  /** Monday is 0. */
  weekday: (index: number, style?: 'narrow' | 'short' | 'long') => string;
  /** An ISO instant, by the device's clock. */
  moment: (instant: string) => string;
}

// Building a formatter costs far more than using one.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

function formatDate(
  date: string,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = locale + JSON.stringify(options);
  const formatter =
    dateFormatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
  dateFormatters.set(key, formatter);
  return formatter.format(new Date(date));
}

export function formatFor(
  locale: string,
  mainCurrency: string,
  today: Day,
): Format {
  const calendar = (day: Day, options: Intl.DateTimeFormatOptions): string =>
    formatDate(day, locale, { ...options, timeZone: 'UTC' });
  const yearOf = (date: string): Intl.DateTimeFormatOptions =>
    date.slice(0, 4) === today.slice(0, 4) ? {} : { year: 'numeric' };
  const day: Format['day'] = (date, style = 'short') =>
    calendar(date, { ...DAY_STYLES[style], ...yearOf(date) });

  return {
    locale,
    money(amount, { currency = mainCurrency, ...options } = {}) {
      const exact =
        typeof amount === 'string' ? amount : toDecimal(amount, currency);
      const shown = options.absolute ? exact.replace('-', '') : exact;
      const plus = options.signed && Number(shown) > 0 ? '+' : '';
      const { rounded } = options;
      const text = formatAmount(shown, { locale, currency, rounded });
      return plus + text.replace('-', '−');
    },
    number: (value, decimals = 0) =>
      roundedTo(value, decimals).toLocaleString(locale, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      }),
    percent: (share) =>
      roundedTo(share, 2).toLocaleString(locale, { style: 'percent' }),
    day,
    range: ({ from, to }) =>
      from === to ? day(from) : `${day(from)} – ${day(to)}`,
    month: (month, style = 'long') =>
      calendar(`${month}-01`, {
        ...MONTH_STYLES[style],
        ...(style === 'long' && yearOf(month)),
      }),
    // 2024 began on a Monday.
    weekday: (index, weekday = 'long') =>
      calendar(`2024-01-0${index + 1}`, { weekday }),
    moment: (instant) =>
      formatDate(instant, locale, {
        ...DAY_STYLES.short,
        hour: 'numeric',
        minute: '2-digit',
      }),
  };
}
