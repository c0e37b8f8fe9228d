import { monthOf, monthRange, type Day } from '../calendar';
import { monthShare, paceOf, type Pace, type UsualMonth } from '../compass';
import { money, roundMoney, type Money } from '../money';
import type { Target } from './baseline';
import { monthlyChange, weekly, type Change } from './change';

export interface Shift<Value = Money> {
  before: Value;
  after: Value;
}

export interface MoneyShift extends Shift {
  change: Money;
}

/** The compass's view of the month under way. */
export interface MonthUnderWay {
  day: Day;
  spent: Money;
  forecast: Money;
  usual: UsualMonth;
}

export interface Preview {
  /** A whole month's and a whole week's spending, whatever the day. */
  month: MoneyShift;
  week: MoneyShift;
  /** The target's own month. */
  target: MoneyShift;
}

export interface MonthEndPreview {
  forecast: MoneyShift;
  /** What the dial would read on the month's last day. */
  pace: Shift<Pace | null>;
}

function shifted(before: Money, change: number): MoneyShift {
  const after = money(Math.max(0, before + change));
  return { before, after, change: money(after - before) };
}

export function previewOf(
  typicalMonth: Money,
  { monthly }: Target,
  change: Change,
): Preview {
  const added = monthlyChange(monthly, change);
  return {
    month: shifted(typicalMonth, added),
    week: shifted(weekly(typicalMonth), weekly(added)),
    target: shifted(monthly, added),
  };
}

/** The change from tomorrow on. What is already spent stays spent. */
export function monthEndPreview(
  { day, spent, forecast, usual }: MonthUnderWay,
  { monthly, stillToCome }: { monthly: Money; stillToCome: Money },
  change: Change,
): MonthEndPreview {
  const added = monthlyChange(monthly, change);
  // An extra weekly amount is new spending, so it doesn't follow the target's usual days.
  const isExtra = change.weeklyAmount !== null && added > 0;
  const shareLeft = isExtra ? 1 - monthShare(day) : stillToCome / monthly;
  const rest = Math.max(spent - forecast, roundMoney(added * shareLeft));
  const lastDay = monthRange(monthOf(day)).to;
  const ending = shifted(forecast, rest);
  return {
    forecast: ending,
    pace: {
      before: paceOf(ending.before, usual, lastDay),
      after: paceOf(ending.after, usual, lastDay),
    },
  };
}
