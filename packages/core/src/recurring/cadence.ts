import {
  addDays,
  addMonths,
  dayInMonth,
  dayOfMonth,
  DAYS_PER_MONTH,
  daysBetween,
  monthOf,
  weekdayOf,
  type Day,
} from '../calendar';

/** How far a charge may fall from its rhythm. */
export const SLACK_DAYS = 3;

const ANCHOR_CHARGES = 6;
const SATURDAY = 5;
const WEEKEND_DAYS = 2;
const WEEKEND_MISFIT = 0.125;

export const CADENCE_NAMES = [
  'weekly',
  'fortnightly',
  'monthly',
  'quarterly',
  'yearly',
  'other',
] as const;

export interface Cadence {
  name: (typeof CADENCE_NAMES)[number];
  days: number;
  /** Zero for a cadence that counts days and ignores the calendar. */
  months: number;
}

export const MONTHLY: Cadence = { name: 'monthly', days: 30, months: 1 };

// Exactly 28 days is a four-weekly charge, which moves through the month.
const NAMED_CADENCES: readonly [from: number, to: number, Cadence][] = [
  [6, 8, { name: 'weekly', days: 7, months: 0 }],
  [13, 16, { name: 'fortnightly', days: 14, months: 0 }],
  [28.5, 33, MONTHLY],
  [59, 62, { name: 'other', days: 61, months: 2 }],
  [88, 94, { name: 'quarterly', days: 91, months: 3 }],
  [180, 185, { name: 'other', days: 183, months: 6 }],
  [362, 368, { name: 'yearly', days: 365, months: 12 }],
];

export function snapCadence(gap: number): Cadence {
  const named = NAMED_CADENCES.find(([from, to]) => from <= gap && gap <= to);
  return named?.[2] ?? { name: 'other', days: Math.round(gap), months: 0 };
}

/** How many charges fall in an average month. */
export function chargesPerMonth({ days, months }: Cadence): number {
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
  if (cadence.months === 0) return (nth) => addDays(last, nth * cadence.days);
  const anchor = anchorOf(dates);
  const month = monthOf(nearestAnchored(last, anchor));
  return (nth) => dayInMonth(addMonths(month, nth * cadence.months), anchor);
}

// The day of the month that best explains the dates: 31 January and 28 February are both "the 31st".
function anchorOf(dates: readonly Day[]): number {
  const candidates = [...new Set(dates.map(dayOfMonth).reverse())];
  if (candidates.length === 1) return candidates[0] as number;
  const misfits = candidates.map((anchor) =>
    dates.reduce((days, date) => days + misfit(date, anchor), 0),
  );
  return candidates[misfits.indexOf(Math.min(...misfits))] as number;
}

// A charge that left a weekend for the Friday before or the Monday after all but kept its day.
function misfit(date: Day, anchor: number): number {
  const due = nearestAnchored(date, anchor);
  const days = Math.abs(daysBetween(date, due));
  const leftWeekend =
    days <= WEEKEND_DAYS && isWeekend(due) && !isWeekend(date);
  return leftWeekend ? days * WEEKEND_MISFIT : days;
}

function isWeekend(day: Day): boolean {
  return weekdayOf(day) >= SATURDAY;
}

// A charge due on the 31st may land on the 2nd, and one due on the 1st may land on the 30th.
function nearestAnchored(date: Day, anchor: number): Day {
  const months = Math.round((dayOfMonth(date) - anchor) / 31);
  return dayInMonth(addMonths(monthOf(date), months), anchor);
}
