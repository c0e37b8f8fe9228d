import { addMonths, monthOf, type Day } from '../calendar';
import type { Ledger, LedgerRow } from '../intake/ledger';
import { groupBy, isSpending, LAST_DAY, nameOf, within } from '../ledger';
import { median, total } from '../money';
import { monthsOf } from './behaviour';
import { guessAbout, type Guess } from './guess';
import { payeesOf } from './payees';
import { unclearRows } from './unclear';

export const FIRST_QUESTIONS = 5;

/** A payee's behaviour is read over a year, and its effect over half of one. */
const BEHAVIOUR_MONTHS = 12;
/** By a row's age in months. The first four are this month and those that make the usual one. */
const WEIGHTS = [1, 1, 1, 1, 0.7, 0.7, 0.7];
/** An answer about a payee that keeps coming back also mends the months ahead. */
const RETURNING_WEIGHT = 2;
/** Of a typical month: a smaller effect is not worth a question unasked. */
const LEAST_EFFECT_SHARE = 0.06;

const FEWEST_ROWS = 20;

/** How likely an answer is to change a total. A mere category counts for less. */
const DOUBT: Record<Guess, number> = {
  own: 1,
  investing: 1,
  passing: 1,
  payout: 1,
  oneOff: 0.6,
  receipt: 0.6,
  person: 0.6,
  large: 0.4,
  purchase: 0.4,
  housing: 0.4,
  bill: 0.3,
  sideIncome: 0.01,
  pay: 0,
};

export interface Question {
  /** The merchant's key, or the bank's text when the rows name none. */
  key: string;
  name: string;
  /** Largest first, and never empty. */
  rows: LedgerRow[];
  guess: Guess;
  /** Its effect on recent figures is large enough to ask without being invited. */
  matters: boolean;
}

export interface Asking {
  currency: string;
  /** The last day that figures are known for. */
  asOf: Day;
  ownName: string;
  /** The first day to ask about. A year back when left out. */
  from?: Day;
}

/** Every payee that is unclear, largest effect on recent figures first. */
export function questionsOf(
  { rows: all, merchantRules }: Pick<Ledger, 'rows' | 'merchantRules'>,
  { currency, asOf, ownName, from = firstDayAsked(asOf) }: Asking,
): Question[] {
  const rows = within(all, { from, to: LAST_DAY }).filter(
    (row) => row.currency === currency,
  );
  const weights = new Map(
    WEIGHTS.map((weight, age) => [addMonths(monthOf(asOf), -age), weight]),
  );
  const typicalMonth = typicalMonthOf(rows, asOf);
  const weighed = ({ date, amount }: LedgerRow): number =>
    Math.abs(amount) * (date > asOf ? 1 : (weights.get(monthOf(date)) ?? 0));

  // Among a handful of rows, any one is a large share of the month.
  const scale = rows.length < FEWEST_ROWS ? Infinity : typicalMonth;
  const invests = rows.some((row) => row.category === 'investing');

  const ranked: { question: Question; effect: number; size: number }[] = [];
  for (const [key, payee] of payeesOf(rows)) {
    const asked = unclearRows(payee, merchantRules, scale).sort(
      (a, b) => Math.abs(b.amount) - Math.abs(a.amount),
    );
    if (!asked[0]) continue;
    const guess = guessAbout(asked, { rows, typicalMonth, ownName, invests });
    const effect =
      asked.reduce((sum, row) => sum + weighed(row), 0) *
      DOUBT[guess] *
      (monthsOf(asked) > 1 ? RETURNING_WEIGHT : 1);
    const matters = effect >= typicalMonth * LEAST_EFFECT_SHARE;
    ranked.push({
      question: { key, name: nameOf(asked[0]), rows: asked, guess, matters },
      effect: matters ? effect : 0,
      size:
        asked.reduce((sum, row) => sum + Math.abs(row.amount), 0) *
        DOUBT[guess],
    });
  }
  return ranked
    .sort((a, b) => b.effect - a.effect || b.size - a.size)
    .map(({ question }) => question);
}

/** A question that was passed over is asked again once this changes. */
export function newestIdOf({ rows }: Question): string {
  return rows.reduce((a, b) =>
    `${b.date} ${b.id}` > `${a.date} ${a.id}` ? b : a,
  ).id;
}

export function firstDayAsked(asOf: Day): Day {
  return `${addMonths(monthOf(asOf), -BEHAVIOUR_MONTHS)}-01`;
}

/** The median, since the mean is what an unclear payment spoils. */
function typicalMonthOf(rows: readonly LedgerRow[], asOf: Day): number {
  const spent = within(rows, { from: firstDayAsked(asOf), to: asOf }).filter(
    isSpending,
  );
  const months = [...groupBy(spent, (row) => monthOf(row.date)).values()];
  const totals = months.map((month) => total(month));
  // With so few, the first and last may be a few days each.
  return totals.length > 3 ? median(totals) : Math.max(1, ...totals);
}
