import {
  daysCovered,
  monthOf,
  trailingDays,
  type Day,
  type DayRange,
} from '../calendar';
import { categoryOf, isSpending, within, type History } from '../ledger';
import { sumMoney, total, type Money } from '../money';
import {
  DIMENSION_CATEGORIES,
  DIMENSIONS,
  ORDINARY_SHARES,
  type Dimension,
} from './dimensions';

const PERSONALITY_WINDOW_DAYS = 90;
export const PERSONALITY_MIN_DAYS = 60;

const MOST_LEANINGS = 3;
const FOCUSED_SHARE = 0.5;

/** In the order of `DIMENSIONS`: each is named for the part of spending that stands out most. */
export const PERSONALITY_CODES = [
  'cook',
  'socialiser',
  'curator',
  'mover',
  'explorer',
  'fan',
  'nurturer',
  'nester',
] as const;

export const PERSONALITY_TRAITS = [...DIMENSIONS, 'focused', 'varied'] as const;

export type PersonalityCode = (typeof PERSONALITY_CODES)[number];
export type PersonalityTrait = (typeof PERSONALITY_TRAITS)[number];

export interface PersonalityPart {
  dimension: Dimension;
  amount: Money;
  share: number;
  purchases: number;
}

export interface Personality {
  code: PersonalityCode;
  traits: PersonalityTrait[];
  /** The shares of `DIMENSIONS`, which add up to 1. */
  vector: number[];
  range: DayRange;
  /** Largest first, without the empty ones. */
  parts: PersonalityPart[];
}

function daysKnownAt(history: History, day: Day): number {
  const window = trailingDays(day, PERSONALITY_WINDOW_DAYS);
  return daysCovered(history.covered, window);
}

/** The window moves once a month. Until then it is read again, so that corrections show. */
export function monthlyPersonality(
  history: History,
  lastReadAt: Day | null,
): Personality | null {
  const { asOf } = history;
  if (!asOf) return null;
  const holds =
    lastReadAt && lastReadAt <= asOf && monthOf(lastReadAt) === monthOf(asOf);
  return (
    (holds && personalityAt(history, lastReadAt)) ||
    personalityAt(history, asOf)
  );
}

/** Null with too few days, or with no spending in any dimension. */
function personalityAt(history: History, day: Day): Personality | null {
  if (daysKnownAt(history, day) < PERSONALITY_MIN_DAYS) return null;
  const range = trailingDays(day, PERSONALITY_WINDOW_DAYS);
  const spending = within(history.transactions, range).filter(isSpending);
  const sums = DIMENSIONS.map((dimension) => {
    const rows = spending.filter((row) =>
      DIMENSION_CATEGORIES[dimension].includes(categoryOf(row)),
    );
    return { dimension, amount: total(rows), purchases: rows.length };
  });
  const whole = sumMoney(sums.map(({ amount }) => amount));
  if (whole === 0) return null;

  const parts = sums.map((sum) => ({ ...sum, share: sum.amount / whole }));
  const vector = parts.map(({ share }) => share);
  const leans = parts.map(leanOf);
  const leanings = parts
    .filter((part) => leanOf(part) > 0)
    .sort((a, b) => leanOf(b) - leanOf(a))
    .slice(0, MOST_LEANINGS);
  return {
    code: PERSONALITY_CODES[
      leans.indexOf(Math.max(...leans))
    ] as PersonalityCode,
    traits: [
      ...leanings.map(({ dimension }) => dimension),
      Math.max(...vector) >= FOCUSED_SHARE ? 'focused' : 'varied',
    ],
    vector,
    range,
    parts: parts
      .filter(({ amount }) => amount > 0)
      .sort((a, b) => b.amount - a.amount),
  };
}

/** The root lets a small dimension stand out without one purchase deciding it. */
function leanOf({ dimension, share }: PersonalityPart): number {
  const ordinary = ORDINARY_SHARES[dimension];
  return (share - ordinary) / Math.sqrt(ordinary);
}
