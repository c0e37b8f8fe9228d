import { formatDay, type Day, type Month } from '@finance-habit/core/calendar';
import type { Category } from '@finance-habit/core/ledger';
import type { Language } from '@finance-habit/core/member';
import { formatAmount, toDecimal, type Money } from '@finance-habit/core/money';
import { en, type Texts } from './en';
import { es } from './es';

/** A member's language and main currency, ready to put facts into words. */
export interface Wording {
  language: Language;
  texts: Texts;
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

// British English puts the day first, and American English writes "$" without "US".
const DATE_LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es' };
const MONEY_LOCALES: Record<Language, string> = { en: 'en-US', es: 'es' };

export function textsFor(language: Language): Texts {
  return TEXTS[language];
}

export function wordingFor({
  language,
  currency: mainCurrency,
}: {
  language: Language;
  currency: string;
}): Wording {
  const texts = textsFor(language);
  const moneyWriter =
    (rounded: boolean) =>
    (amount: Money, currency: string = mainCurrency): string =>
      formatAmount(toDecimal(amount, currency), {
        locale: MONEY_LOCALES[language],
        currency,
        rounded,
      });
  const dateWriter =
    (parts: Intl.DateTimeFormatOptions) =>
    (dayOrMonth: string): string =>
      formatDay(dayOrMonth, DATE_LOCALES[language], parts);
  const [day, month, year] = ['numeric', 'long', 'numeric'] as const;
  return {
    language,
    texts,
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
