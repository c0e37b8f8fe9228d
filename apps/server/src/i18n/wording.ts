import { formatDay, type Day, type Month } from '@finance-habit/core/calendar';
import type { Category } from '@finance-habit/core/ledger';
import type { Language } from '@finance-habit/core/member';
import { formatAmount, toDecimal, type Money } from '@finance-habit/core/money';
import { en, type Texts } from './en';
import { es } from './es';

/** A member's language and main currency, ready to put facts into words. */
export interface Wording {
  language: Language;
  /** The device's variety of the language, such as "en-US", when it named one. */
  locale?: string;
  texts: Texts;
  /** "1,250" */
  number: (value: number) => string;
  /** "$12.50" */
  money: (amount: Money, currency?: string) => string;
  /** "$13" */
  roundedMoney: (amount: Money, currency?: string) => string;
  /** "12 March" */
  day: (day: Day) => string;
  /** "12 March 2027" */
  dayAndYear: (day: Day) => string;
  /** "March" */
  month: (month: Month) => string;
  /** "March 2027" */
  monthAndYear: (month: Month) => string;
  /** "Friday" */
  weekday: (day: Day) => string;
  category: (category: Category) => string;
}

const TEXTS: Record<Language, Texts> = { en, es };

// For a caller that names no variety. British English puts the day first, and American English writes "$" without "US".
const DATE_LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es' };
const MONEY_LOCALES: Record<Language, string> = { en: 'en-US', es: 'es' };

const LANGUAGE_TAG = /^([a-z]{2})(?:-(?:[A-Za-z]{2}|\d{3}))?$/;

export function textsFor(language: Language): Texts {
  return TEXTS[language];
}

/** The first variety of `language` in an Accept-Language header. One that Intl does not know is the plain language. */
export function localeIn(
  header: string | undefined,
  language: Language,
): string | undefined {
  const asked = header
    ?.split(/[\s,;]+/)
    .find((tag) => LANGUAGE_TAG.exec(tag)?.[1] === language);
  return asked && new Intl.NumberFormat(asked).resolvedOptions().locale;
}

export function wordingFor(
  {
    language,
    currency: mainCurrency,
  }: { language: Language; currency: string },
  locale?: string,
): Wording {
  const numberLocale = locale ?? MONEY_LOCALES[language];
  const texts = textsFor(language);
  const moneyWriter =
    (rounded: boolean) =>
    (amount: Money, currency: string = mainCurrency): string =>
      formatAmount(toDecimal(amount, currency), {
        locale: numberLocale,
        currency,
        rounded,
      });
  const dateWriter =
    (parts: Intl.DateTimeFormatOptions) =>
    (dayOrMonth: string): string =>
      formatDay(dayOrMonth, locale ?? DATE_LOCALES[language], parts);
  const [day, month, year] = ['numeric', 'long', 'numeric'] as const;
  return {
    language,
    locale,
    texts,
    number: (value) => value.toLocaleString(numberLocale),
    money: moneyWriter(false),
    roundedMoney: moneyWriter(true),
    day: dateWriter({ day, month }),
    dayAndYear: dateWriter({ day, month, year }),
    month: dateWriter({ month }),
    monthAndYear: dateWriter({ month, year }),
    weekday: dateWriter({ weekday: 'long' }),
    category: (category) => texts.categories[category],
  };
}
