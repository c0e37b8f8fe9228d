import { daysInMonth, monthOf, type Day } from '../calendar';
import { categoryOf, groupBy, isFlexible, type Category } from '../ledger';
import { money, roundMoney, total, type Money } from '../money';
import type { Allowance } from './allowance';
import type { Contribution } from './breakdown';
import { backOnTrackOn } from './projection';
import type { RatedReading } from './reading';
import { roundedDown } from './rounding';
import { habitualRows, type UsualParts } from './usualParts';

const CUTS = 2;
const MAX_CUT_PERCENT = 50;
/** Nobody halves what they eat at home. */
const MAX_GROCERIES_CUT_PERCENT = 30;
const CUT_STEP_PERCENT = 5;
/** Suggested when the target needs no cut, or there is no target. */
const GENTLE_CUT_PERCENT = 25;
/** A category with less than this share of what is left to spend is not worth the effort. */
const WORTHWHILE_SHARE = 0.05;
/** Of a usual month: cuts that do not bring it back on track must save this much. */
const SMALLEST_SAVING_SHARE = 0.005;

export interface Cut {
  category: Category;
  percent: number;
  /** What the rest of the month would usually cost here. */
  usual: Money;
  amount: Money;
}

export interface WayBack extends Pick<
  Allowance,
  'target' | 'daysLeft' | 'perDay' | 'usualPerDay'
> {
  /** What the daily figure comes to over the days left. */
  room: Money | null;
  cuts: Cut[];
  /** Where the month would end with the cuts. */
  landing: Money;
  backOn: Day | null;
}

interface Lever {
  category: Category;
  /** Still to be spent this month. */
  amount: Money;
}

/** Two cuts that would meet the daily figure, or come nearest to it. `reading` is carried on to today. */
export function wayBackOf(
  reading: RatedReading,
  { target, daysLeft, perDay, usualPerDay }: Allowance,
  parts: UsualParts,
  breakdown: readonly Contribution[],
  essentials: readonly Category[],
): WayBack {
  const { known, usual, outlook } = reading;
  const [preferred, largest] = leverChoices(
    reading,
    parts,
    breakdown,
    daysLeft,
    essentials,
  );
  const room = perDay && money(perDay * daysLeft);
  const needed = outlook.everydayLeft - (room ?? 0);
  const wanted =
    perDay !== null && perDay < roundedDown(usualPerDay, known.currency)
      ? (cutsSaving(needed, preferred) ??
        cutsSaving(needed, largest) ??
        cutBy(MAX_CUT_PERCENT, preferred))
      : cutBy(GENTLE_CUT_PERCENT, preferred);
  const cuts =
    target === 'on_track' ||
    total(wanted) >= usual.average * SMALLEST_SAVING_SHARE
      ? wanted
      : [];
  return {
    target,
    daysLeft,
    room,
    perDay,
    usualPerDay,
    cuts,
    landing: money(outlook.forecast - total(cuts)),
    backOn: backOnTrackOn(reading, total(cuts)),
  };
}

function cutsSaving(needed: number, levers: readonly Lever[]): Cut[] | null {
  for (
    let percent = CUT_STEP_PERCENT;
    percent <= MAX_CUT_PERCENT;
    percent += CUT_STEP_PERCENT
  ) {
    const cuts = cutBy(percent, levers);
    if (total(cuts) >= needed) return cuts;
  }
  return null;
}

function cutBy(wanted: number, levers: readonly Lever[]): Cut[] {
  return levers.map(({ category, amount }) => {
    const most =
      category === 'groceries' ? MAX_GROCERIES_CUT_PERCENT : MAX_CUT_PERCENT;
    const percent = Math.min(wanted, most);
    return {
      category,
      percent,
      usual: amount,
      amount: money(Math.ceil((amount * percent) / 100)),
    };
  });
}

/** First the category furthest above usual with the largest other, then simply the two largest. */
function leverChoices(
  { day, outlook }: RatedReading,
  parts: UsualParts,
  breakdown: readonly Contribution[],
  daysLeft: number,
  essentials: readonly Category[],
): [Lever[], Lever[]] {
  const habitual = habitualRows(parts);
  // The levers are parts of the forecast, so together they never exceed it.
  const share = Math.min(
    daysLeft / daysInMonth(monthOf(day)),
    outlook.everydayLeft / Math.max(1, parts.perMonth(habitual)),
  );
  const largest = [...groupBy(habitual.filter(isFlexible), categoryOf)]
    // Trips are booked in bursts, so no share of one is still to come.
    .filter(([category]) => ![...essentials, 'travel'].includes(category))
    .map(([category, rows]) => ({
      category,
      amount: roundMoney(parts.perMonth(rows) * share),
    }))
    .filter(({ amount }) => amount > outlook.everydayLeft * WORTHWHILE_SHARE)
    .sort((a, b) => b.amount - a.amount || (a.category < b.category ? -1 : 1));
  const [culprit] = breakdown
    .filter(({ kind, amount }) => kind === 'category' && amount > 0)
    .flatMap(({ category }) => largest.filter((l) => l.category === category));
  const culpritFirst = culprit
    ? [culprit, ...largest.filter((lever) => lever !== culprit)]
    : largest;
  return [culpritFirst.slice(0, CUTS), largest.slice(0, CUTS)];
}
