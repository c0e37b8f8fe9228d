import type { Day } from '@finance-habit/core/calendar';
import type { Language } from '@finance-habit/core/member';
import { formatAmount, toDecimal } from '@finance-habit/core/money';
import { statements as en } from '../../i18n/en/statements';
import { statements as es } from '../../i18n/es/statements';
import { LIMITS } from './limits';
import type {
  Answers,
  Caution,
  Doubt,
  Limit,
  Proof,
  Question,
  Refusal,
} from './reading';

export interface WordedQuestion {
  text: string;
  /** The member's own rows, cell by cell. */
  rows: string[][];
  /** Reading again with a choice's `answers` settles the question. */
  choices: { label: string; answers: Answers }[];
}

const CATALOGUES: Record<Language, typeof en> = { en, es };

function longDay(day: Day, language: Language): string {
  const locale = language === 'en' ? 'en-GB' : language;
  return new Date(day).toLocaleDateString(locale, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
}

export function wordQuestion(
  question: Question,
  language: Language,
): WordedQuestion {
  const words = CATALOGUES[language].questions;
  if (question.about === 'amountColumn') {
    const choices = question.candidates.map(({ index, header, example }) => ({
      label: words.column(header, index + 1, example),
      answers: { columns: { amount: index } },
    }));
    return {
      text: words.amountColumn(choices.map(({ label }) => label)),
      rows: [],
      choices,
    };
  }
  const rows = question.rows.map(({ date, description, amount }) => [
    date,
    description,
    amount,
  ]);
  const [date = '', description = '', amount = ''] = rows[0] ?? [];
  switch (question.about) {
    case 'dateOrder': {
      const [dmy, mdy] = [
        longDay(question.dmy, language),
        longDay(question.mdy, language),
      ];
      return {
        text: words.dateOrder(date, dmy, mdy),
        rows,
        choices: [
          { label: words.dayFirst(dmy), answers: { dateOrder: 'dmy' } },
          { label: words.monthFirst(mdy), answers: { dateOrder: 'mdy' } },
        ],
      };
    }
    case 'outflow': {
      const ifReceived =
        question.ifSpent === 'negative' ? 'positive' : 'negative';
      return {
        text: words.outflow(amount, description || date),
        rows,
        choices: [
          { label: words.spent, answers: { outflow: question.ifSpent } },
          { label: words.received, answers: { outflow: ifReceived } },
        ],
      };
    }
    case 'decimalMark':
      return {
        text: words.decimalMark(amount),
        rows,
        choices: [
          { label: words.thousands, answers: { decimalMark: ',' } },
          { label: words.decimals, answers: { decimalMark: '.' } },
        ],
      };
  }
}

function wordDoubt(doubt: Doubt, language: Language): string {
  const words = CATALOGUES[language].doubts;
  if (doubt.cause === 'unclearRows') return words.unclearRows;
  const { gap, currency } = doubt;
  return words.doesNotAddUp(
    formatAmount(toDecimal(gap, currency), { locale: language, currency }),
  );
}

/** The member can overrule such a refusal, with `ReadOptions.trustsRows`. */
export function isDoubt(refusal: Refusal): refusal is Doubt {
  return refusal.cause in en.doubts;
}

function isLimit(refusal: Refusal): refusal is { cause: Limit } {
  return refusal.cause in LIMITS;
}

/** One line that names the cause and what to do. */
export function wordRefusal(refusal: Refusal, language: Language): string {
  const { refusals, limits, otherFormat } = CATALOGUES[language];
  if ('row' in refusal)
    return refusals[refusal.cause](refusal.row, refusal.value);
  if (isDoubt(refusal)) return `${wordDoubt(refusal, language)} ${otherFormat}`;
  if (isLimit(refusal))
    return limits[refusal.cause](
      LIMITS[refusal.cause].toLocaleString(language),
    );
  return refusals[refusal.cause];
}

export function wordProof(proof: Proof, language: Language): string {
  return typeof proof === 'string'
    ? CATALOGUES[language].proofs[proof]
    : wordDoubt(proof, language);
}

export function wordCaution(
  { about, row, count }: Caution,
  language: Language,
): string {
  return CATALOGUES[language].cautions[about](count, row);
}

/** The code pages that a member can choose from, with the one in use. */
export function wordCodePages(
  current: string,
  language: Language,
): [string, string][] {
  const names: Record<string, string> = CATALOGUES[language].codePages;
  return Object.entries({ ...names, [current]: names[current] }).map(
    ([code, name]) => [code, name ? `${name} (${code})` : code],
  );
}
