import {
  daysBetween,
  daysInMonth,
  monthOf,
  monthRange,
  type Day,
} from '../calendar';
import { categoryOf, groupBy, isFlexible, type Category } from '../ledger';
import { money, roundMoney, total, type Money } from '../money';
import type { Contribution } from './breakdown';
import { DRIFTING_PERCENT, limitOf, ON_TRACK_PERCENT } from './pace';
import { backOnTrackOn } from './projection';
import type { RatedReading } from './reading';
import { isCalm } from './snapshot';
import type { UsualParts } from './usualParts';

const CUTS = 2;
const MAX_CUT_PERCENT = 50;
/** Nobody halves what they eat at home. */
const MAX_GROCERIES_CUT_PERCENT = 30;
const CUT_STEP_PERCENT = 5;
/** Suggested when the target needs no cut or none can reach it. */
const GENTLE_CUT_PERCENT = 25;
/** A category with less than this share of what is left to spend is not worth the effort. */
const WORTHWHILE_SHARE = 0.05;
/** Of a usual month: a cut that the target does not need must save this much. */
const SMALLEST_SAVING_SHARE = 0.005;

export const WAY_BACK_TARGETS = ['on_track', 'drifting', 'next_month'] as const;

export interface Cut {
  category: Category;
  percent: number;
  /** What the rest of the month would usually cost here. */
  usual: Money;
  amount: Money;
}

export interface WayBack {
  /** The best end to the month that two cuts of at most half can still reach. */
  target: (typeof WAY_BACK_TARGETS)[number];
  daysLeft: number;
  /** What can still be spent, bills aside. Null, like `perDay`, unless it calls for spending less. */
  room: Money | null;
  perDay: Money | null;
  usualPerDay: Money;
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

/** Null unless the warning is in full colour: an exact "left to spend" makes people on track spend more. */
export function wayBackOf(
  reading: RatedReading,
  parts: UsualParts,
  breakdown: readonly Contribution[],
  essentials: readonly Category[],
): WayBack | null {
  if (reading.pace.state === 'on_track' || isCalm(reading)) return null;
  const { day, spent, usual, outlook } = reading;
  const daysLeft = daysBetween(day, monthRange(monthOf(day)).to);
  const choices = leverChoices(reading, parts, breakdown, daysLeft, essentials);
  const plan = (
    [
      ['on_track', limitOf(usual, ON_TRACK_PERCENT)],
      ['drifting', limitOf(usual, DRIFTING_PERCENT)],
    ] as const
  )
    .flatMap(([target, limit]) =>
      choices.map((levers) => ({
        target,
        room: money(limit - spent - outlook.billsDue),
        isMet: outlook.forecast <= limit,
        cuts: cutsSaving(outlook.forecast - limit, levers),
      })),
    )
    .find(({ cuts }) => cuts !== null && daysLeft > 0);
  const gentle = cutBy(GENTLE_CUT_PERCENT, choices[0]);
  const isWorthIt = total(gentle) >= usual.average * SMALLEST_SAVING_SHARE;
  // Room above the usual day would read as an invitation to spend it.
  const needed = plan && !plan.isMet ? plan : null;
  const cuts = needed?.cuts ?? (isWorthIt ? gentle : []);
  return {
    target: plan?.target ?? 'next_month',
    daysLeft,
    room: needed?.room ?? null,
    perDay: needed ? money(Math.floor(needed.room / daysLeft)) : null,
    usualPerDay: roundMoney(outlook.everydayLeft / Math.max(1, daysLeft)),
    cuts,
    landing: money(outlook.forecast - total(cuts)),
    backOn: backOnTrackOn(reading, total(cuts)),
  };
}

function cutsSaving(needed: number, levers: readonly Lever[]): Cut[] | null {
  if (needed <= 0) return [];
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
  const oneOffs = new Set(parts.oneOffs.map((one) => one.transactionId));
  const habitual = parts.everydayRows.filter((row) => !oneOffs.has(row.id));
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
