import {
  formatDay,
  formatInstant,
  someDayOn,
  type Day,
  type DayRange,
  type Month,
} from '@finance-habit/core/calendar';
import {
  formatAmount,
  roundedTo,
  toDecimal,
  type Decimal,
  type Money,
} from '@finance-habit/core/money';
import { knowsTimezone } from '@/services/device';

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

const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;

export interface Format {
  locale: string;
  /** Takes the API's decimal string, or core's minor units. */
  money: (amount: Decimal | Money, options?: MoneyOptions) => string;
  /** In the main currency and without minor units, for estimates and headlines. */
  roundedMoney: (amount: Decimal | Money) => string;
  number: (value: number, decimals?: number) => string;
  /** 0.25 is "25%". */
  percent: (share: number) => string;
  /** Adds the year when it isn't this one. "full" stands alone, so it starts with a capital. */
  day: (day: Day, style?: keyof typeof DAY_STYLES) => string;
  range: (range: DayRange) => string;
  /** "long" adds the year when it isn't this one. */
  month: (month: Month, style?: keyof typeof MONTH_STYLES) => string;
  /** Monday is 0. */
  weekday: (index: number, style?: 'narrow' | 'short' | 'long') => string;
  /** "HH:MM", as the member's region writes it. */
  time: (time: string) => string;
  /** An ISO instant, in the member's time zone. */
  moment: (instant: string) => string;
}

/** Spanish writes months and weekdays in lower case, except as a title. */
function cased(text: string, style: string): string {
  return style === 'full' ? text.charAt(0).toUpperCase() + text.slice(1) : text;
}

export function formatFor(
  locale: string,
  mainCurrency: string,
  today: Day,
  timeZone?: string,
): Format {
  const calendar = (day: Day, options: Intl.DateTimeFormatOptions): string =>
    formatDay(day, locale, options);
  const yearOf = (date: string): Intl.DateTimeFormatOptions =>
    date.slice(0, 4) === today.slice(0, 4) ? {} : { year: 'numeric' };
  const day: Format['day'] = (date, style = 'short') =>
    cased(calendar(date, { ...DAY_STYLES[style], ...yearOf(date) }), style);
  const money: Format['money'] = (
    amount,
    { currency = mainCurrency, ...options } = {},
  ) => {
    const exact =
      typeof amount === 'string' ? amount : toDecimal(amount, currency);
    const shown = options.absolute ? exact.replace('-', '') : exact;
    const plus = options.signed && Number(shown) > 0 ? '+' : '';
    const { rounded } = options;
    const text = formatAmount(shown, { locale, currency, rounded });
    return plus + text.replace('-', '−');
  };

  return {
    locale,
    money,
    roundedMoney: (amount) => money(amount, { rounded: true }),
    number: (value, decimals = 0) =>
      roundedTo(value, decimals).toLocaleString(locale, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      }),
    percent: (share) =>
      roundedTo(share, 2).toLocaleString(locale, { style: 'percent' }),
    day,
    range({ from, to }) {
      if (from === to) return day(from);
      const isOneYear = from.slice(0, 4) === to.slice(0, 4);
      return `${isOneYear ? calendar(from, DAY_STYLES.short) : day(from)} – ${day(to)}`;
    },
    month: (month, style = 'long') =>
      cased(
        calendar(`${month}-01`, {
          ...MONTH_STYLES[style],
          ...(style === 'long' && yearOf(month)),
        }),
        style,
      ),
    weekday: (index, weekday = 'long') =>
      calendar(someDayOn(index), { weekday }),
    time: (time) =>
      formatInstant(`2024-01-01T${time}:00Z`, locale, {
        ...CLOCK,
        timeZone: 'UTC',
      }),
    moment: (instant) =>
      formatInstant(instant, locale, {
        ...DAY_STYLES.short,
        ...yearOf(instant),
        ...CLOCK,
        ...(timeZone && knowsTimezone(timeZone) && { timeZone }),
      }),
  };
}
