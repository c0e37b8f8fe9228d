import {
  addMonths,
  eachMonth,
  monthOf,
  monthRange,
  type Day,
} from '../calendar';
import { AVERAGED_MONTHS } from '../compass/usualMonth';
import type { Ledger, LedgerRow } from '../intake/ledger';
import { flowsOf, LAST_DAY, nameOf, within } from '../ledger';
import { median } from '../money';
import { keepsComing } from './behaviour';
import { guessAbout, type Guess } from './guess';
import { payeesOf } from './payees';
import { unclearRows } from './unclear';

export const FIRST_QUESTIONS = 5;

/** A payee's behaviour is read over a year, and its effect over half of one. */
const BEHAVIOUR_MONTHS = 12;
const EFFECT_MONTHS = 6;
/** For the months before those that make the usual one. */
const EARLIER_WEIGHT = 0.7;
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
}

export interface Asking {
  currency: string;
  /** The last day that figures are known for. */
  asOf: Day;
  ownName: string;
  /** Also the payees too small or too long ago to ask about uninvited. */
  everything?: boolean;
}

/** The payees that are unclear, largest effect on recent figures first. */
export function questionsOf(
  { rows: all, merchantRules }: Pick<Ledger, 'rows' | 'merchantRules'>,
  { currency, asOf, ownName, everything = false }: Asking,
): Question[] {
  const from = everything ? '' : firstDayAsked(asOf);
  const rows = within(all, { from, to: LAST_DAY }).filter(
    (row) => row.currency === currency,
  );
  const typicalMonth = typicalMonthOf(rows, asOf);
  const least = typicalMonth * LEAST_EFFECT_SHARE;
  // Among a handful of rows, any one is a large share of the month.
  const scale = rows.length < FEWEST_ROWS ? Infinity : typicalMonth;
  const invests = rows.some((row) => row.category === 'investing');
  const weightOf = weightsOn(asOf);

  const ranked: { question: Question; effect: number; size: number }[] = [];
  for (const [key, payee] of payeesOf(rows)) {
    // This runs after every edit, and most payees are too small to look at.
    if (!everything && sizeOf(payee, weightOf) * RETURNING_WEIGHT < least)
      continue;
    const asked = unclearRows(payee, merchantRules, scale).sort(
      (a, b) => Math.abs(b.amount) - Math.abs(a.amount),
    );
    if (!asked[0]) continue;
    const guess = guessAbout(asked, { rows, typicalMonth, ownName, invests });
    const returning = keepsComing(asked) ? RETURNING_WEIGHT : 1;
    const effect = sizeOf(asked, weightOf) * DOUBT[guess] * returning;
    if (effect < least && !everything) continue;
    ranked.push({
      question: { key, name: nameOf(asked[0]), rows: asked, guess },
      effect: effect < least ? 0 : effect,
      size: sizeOf(asked, () => DOUBT[guess]),
    });
  }
  return ranked
    .sort((a, b) => b.effect - a.effect || b.size - a.size)
    .map(({ question }) => question);
}

type WeightOf = (date: Day) => number;

function weightsOn(asOf: Day): WeightOf {
  const usual = monthsBack(asOf, AVERAGED_MONTHS);
  const earlier = monthsBack(asOf, EFFECT_MONTHS);
  return (date) => (date < earlier ? 0 : date < usual ? EARLIER_WEIGHT : 1);
}

function sizeOf(rows: readonly LedgerRow[], weightOf: WeightOf): number {
  return rows.reduce(
    (sum, row) => sum + Math.abs(row.amount) * weightOf(row.date),
    0,
  );
}

function monthsBack(day: Day, months: number): Day {
  return `${addMonths(monthOf(day), -months)}-01`;
}

/** A question that was passed over is asked again once this changes. */
export function newestIdOf({ rows }: Question): string {
  return rows.reduce((a, b) =>
    `${b.date} ${b.id}` > `${a.date} ${a.id}` ? b : a,
  ).id;
}

export function firstDayAsked(asOf: Day): Day {
  return monthsBack(asOf, BEHAVIOUR_MONTHS);
}

/** The median, since the mean is what an unclear payment spoils. */
function typicalMonthOf(rows: readonly LedgerRow[], asOf: Day): number {
  const totals = eachMonth(monthOf(firstDayAsked(asOf)), monthOf(asOf))
    .map((month) => flowsOf(within(rows, monthRange(month))).spend)
    .filter((spent) => spent > 0);
  // With so few, the first and last may be a few days each.
  return totals.length > 3 ? median(totals) : Math.max(1, ...totals);
}
