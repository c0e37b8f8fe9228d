import {
  addDays,
  addMonths,
  dayInMonth,
  DAYS_PER_MONTH,
  monthOf,
  type Day,
} from '../calendar';
import { anchorOf, nearestAnchored } from './anchor';
import {
  HALF_MONTH_DAYS,
  monthDaysOf,
  twiceMonthlyAfter,
  type MonthDays,
} from './twiceMonthly';

/** How far a charge may fall from its rhythm. */
export const SLACK_DAYS = 3;

const ANCHOR_CHARGES = 6;

export const CADENCE_NAMES = [
  'weekly',
  'fortnightly',
  'twiceMonthly',
  'monthly',
  'quarterly',
  'yearly',
  'other',
] as const;

export interface Cadence {
  name: (typeof CADENCE_NAMES)[number];
  days: number;
  /** Zero for a cadence that is no whole number of months. */
  months: number;
  /** The two days of a twice-monthly cadence. */
  monthDays?: MonthDays;
}

export const EVEN_CADENCES = {
  weekly: { name: 'weekly', days: 7, months: 0 },
  fortnightly: { name: 'fortnightly', days: 14, months: 0 },
  monthly: { name: 'monthly', days: 30, months: 1 },
  quarterly: { name: 'quarterly', days: 91, months: 3 },
  yearly: { name: 'yearly', days: 365, months: 12 },
} satisfies Record<string, Cadence>;

/** Those that a member can give a bill that they add. */
export const ADDED_CADENCES = [
  'weekly',
  'fortnightly',
  'monthly',
  'quarterly',
  'yearly',
] as const;

export type AddedCadence = (typeof ADDED_CADENCES)[number];

export const MONTHLY: Cadence = EVEN_CADENCES.monthly;

// Exactly 28 days is a four-weekly charge, which moves through the month.
const NAMED_CADENCES: readonly [from: number, to: number, Cadence][] = [
  [6, 8, EVEN_CADENCES.weekly],
  [13, 16, EVEN_CADENCES.fortnightly],
  [28.5, 33, MONTHLY],
  [59, 62, { name: 'other', days: 61, months: 2 }],
  [88, 94, EVEN_CADENCES.quarterly],
  [180, 185, { name: 'other', days: 183, months: 6 }],
  [362, 368, EVEN_CADENCES.yearly],
];

function snapCadence(gap: number): Cadence {
  const named = NAMED_CADENCES.find(([from, to]) => from <= gap && gap <= to);
  return named?.[2] ?? { name: 'other', days: Math.round(gap), months: 0 };
}

/** The cadence of `charges`, oldest first, which have lately come `gap` days apart. */
export function cadenceOf(
  charges: readonly { date: Day }[],
  gap: number,
): Cadence {
  const monthDays = monthDaysOf(charges);
  return monthDays
    ? { name: 'twiceMonthly', days: HALF_MONTH_DAYS, months: 0, monthDays }
    : snapCadence(gap);
}

/** How many charges fall in an average month. */
export function chargesPerMonth({ days, months, monthDays }: Cadence): number {
  if (monthDays) return monthDays.length;
  return months > 0 ? 1 / months : DAYS_PER_MONTH / days;
}

/** The date of the nth charge after the latest one, counting from 1. */
export type Schedule = (nth: number) => Day;

/** `charges` are oldest first, and at least one. */
export function scheduleOf(
  charges: readonly { date: Day }[],
  cadence: Cadence,
): Schedule {
  const dates = charges.slice(-ANCHOR_CHARGES).map(({ date }) => date);
  const last = dates[dates.length - 1] as Day;
  if (cadence.monthDays) return twiceMonthlyAfter(last, cadence.monthDays);
  if (cadence.months === 0) return (nth) => addDays(last, nth * cadence.days);
  const anchor = anchorOf(dates);
  const month = monthOf(nearestAnchored(last, anchor));
  return (nth) => dayInMonth(addMonths(month, nth * cadence.months), anchor);
}
