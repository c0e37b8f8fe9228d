import { dayNumber, daysBetween, monthOf, monthRange } from '../calendar';
import { money, roundMoney, type Money } from '../money';
import type { CashOutlook } from './cash';
import { DRIFTING_PERCENT, limitOf, ON_TRACK_PERCENT } from './pace';
import type { RatedReading } from './reading';
import { usualDay } from './remainder';
import { roundedDown } from './rounding';

/** Less than this share of a usual day is no figure that anyone lives on. */
const LEAST_DAY_SHARE = 1 / 3;
/** A figure beyond this many usual days would only invite spending it. */
const MOST_USUAL_DAYS = 2;

export const TARGETS = ['on_track', 'drifting', 'next_month'] as const;
export const DAILY_LIMITS = ['plan', 'cash', 'plenty'] as const;

/** What can still be spent this month, bills aside. */
export interface Allowance {
  /** 1.05 of the usual month, less what is spent and the bills that are due. */
  left: Money;
  /** After today. */
  daysLeft: number;
  /** The best end to the month that is still within reach. */
  target: (typeof TARGETS)[number];
  /** Null when no figure would help. */
  perDay: Money | null;
  /** What holds `perDay` below what the target alone allows. */
  limitedBy: (typeof DAILY_LIMITS)[number] | null;
  usualPerDay: Money;
}

export function allowanceOf(
  { day, known, spent, usual, outlook }: RatedReading,
  planCut: number,
  cash: CashOutlook | null,
): Allowance {
  const daysLeft = daysBetween(day, monthRange(monthOf(day)).to);
  const roomUnder = (percent: number): Money =>
    money(limitOf(usual, percent) - spent - outlook.billsDue);
  const left = roomUnder(ON_TRACK_PERCENT);
  const { everydayLeft } = outlook;
  const lastKnown = dayNumber(known.asOf ?? day);
  const plenty =
    MOST_USUAL_DAYS *
    Math.max(everydayLeft, daysLeft * usualDay(outlook.past, lastKnown));
  const aims = [
    {
      target: 'on_track',
      room: left - planCut,
      limitedBy: planCut > 0 ? 'plan' : null,
    },
    { target: 'on_track', room: left, limitedBy: null },
    // Room above the usual days would read as an invitation to spend it.
    {
      target: 'drifting',
      room: Math.min(roomUnder(DRIFTING_PERCENT), everydayLeft),
      limitedBy: null,
    },
  ] as const;
  const best = aims.find(({ room }) => room >= everydayLeft * LEAST_DAY_SHARE);
  const aim =
    best && plenty > 0 && best.room > plenty
      ? { ...best, room: plenty, limitedBy: 'plenty' as const }
      : best;
  const wanted = aim && daysLeft > 0 ? aim.room / daysLeft : null;
  const isCashBound =
    cash !== null &&
    (cash.isShort || (wanted !== null && cash.perDay < wanted));
  const figure = isCashBound
    ? Math.min(cash.perDay, wanted ?? Infinity)
    : wanted;
  return {
    left,
    daysLeft,
    target: aim?.target ?? 'next_month',
    perDay: roundedDown(figure ?? 0, known.currency) || null,
    limitedBy: isCashBound ? 'cash' : (aim?.limitedBy ?? null),
    usualPerDay: roundMoney(everydayLeft / Math.max(1, daysLeft)),
  };
}
