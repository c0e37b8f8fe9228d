import {
  addMonths,
  DAYS_PER_MONTH,
  daysBetween,
  monthOf,
  monthRange,
  type Day,
} from '../calendar';
import { usualMonth } from '../compass';
import {
  FLEXIBLE_CATEGORIES,
  SPENDING_CATEGORIES,
  type Category,
  type History,
} from '../ledger';
import {
  money,
  percentile,
  roundMoney,
  sumMoney,
  wholeUnits,
  type Money,
} from '../money';
import { baselineOf, monthsSaved, monthsSpentOn, saveMethodOf } from './basis';
import type { GoalType, SaveMethod } from './goal';
import { usualSaving } from './rate';
import { gentleTarget } from './realism';
import { isOpen, type Standing } from './standing';

const SAVE_MONTHS = 6;
const REDUCE_MONTHS = 3;
/** Of a usual month's leftover, so that one dear month does not sink the plan. */
const SUGGESTED_SHARE = 0.8;
const GOOD_MONTH_PERCENTILE = 0.2;
const STARTER_SHARE_OF_MONTH = 0.25;
const LARGEST_CUT = 0.3;

export interface CategoryOutlook {
  category: Category;
  baseline: Money;
  /** Recent full months, oldest first. */
  months: Money[];
  suggestedTarget: Money;
}

/** What the goal form prefills from and judges a target by. */
export interface GoalOutlook {
  method: SaveMethod | null;
  leftOver: Money[];
  /** What a usual month saves, as plans and arrivals have it, and what a plan's first cuts would add. */
  usual: Money;
  cuts: Money;
  /** What the open save goals already need each month. */
  committed: Money;
  suggestedSaving: Money | null;

  /** Those with recent spending: flexible ones other than groceries first, then by size. */
  categories: CategoryOutlook[];
}

/** `cuts` is what a plan's first steps would free each month. */
export function goalOutlook(
  history: History,
  standings: readonly Standing[],
  today: Day,
  cuts: number = 0,
): GoalOutlook {
  const leftOver = monthsSaved(history, today).map((month) => month.leftOver);
  const committed = committedBy(standings);
  const { putAway, unspent } = usualSaving(history, today);
  const months =
    daysBetween(today, suggestedDate('save', today)) / DAYS_PER_MONTH;
  const free =
    (putAway + (unspent + cuts) * SUGGESTED_SHARE - committed) * months;
  // With little left over, a first cushion of about a week's spending.
  const starter =
    (usualMonth(history, today)?.average ?? 0) * STARTER_SHARE_OF_MONTH;
  const suggested = money(
    Math.max(
      roundFigure(free, history.currency),
      roundFigure(starter, history.currency, Math.ceil),
    ),
  );
  const isTreat = ({ category }: CategoryOutlook): number =>
    Number(FLEXIBLE_CATEGORIES.includes(category) && category !== 'groceries');
  return {
    method: saveMethodOf(history),
    leftOver,
    usual: roundMoney(putAway + unspent),
    cuts: roundMoney(cuts),
    committed,
    suggestedSaving: suggested > 0 ? suggested : null,

    categories: SPENDING_CATEGORIES.flatMap(
      (category) => categoryOutlook(history, category, today) ?? [],
    ).sort((a, b) => isTreat(b) - isTreat(a) || b.baseline - a.baseline),
  };
}

export function committedBy(standings: readonly Standing[]): Money {
  return sumMoney(
    standings
      .filter((one) => one.goal.type === 'save' && isOpen(one))
      .map((one) => one.monthlyNeed),
  );
}

export function categoryOutlook(
  history: History,
  category: Category,
  today: Day,
): CategoryOutlook | null {
  const baseline = baselineOf(history, category, today);
  if (!baseline) return null;
  const months = monthsSpentOn(history, category, today).map(
    ({ amount }) => amount,
  );
  const level = Math.max(
    percentile(months, GOOD_MONTH_PERCENTILE),
    baseline * (1 - LARGEST_CUT),
  );
  const suggestedTarget = targetNear(level, baseline, history.currency);
  return { category, baseline, months, suggestedTarget };
}

/** A round monthly target at `level`, or else a gentle cut when `level` is less of one. */
export function targetNear(
  level: number,
  baseline: Money,
  currency: string,
): Money {
  const rounded = roundFigure(level, currency, Math.ceil);
  return money(Math.min(rounded, gentleTarget(baseline)));
}

/** The lowest recent month, rounded up: a target that has been met. Null when it would be no cut. */
export function metTarget(
  months: readonly Money[],
  baseline: Money,
  currency: string,
): Money | null {
  const lowest = Math.min(...months);
  const [level] = [roundFigure(lowest, currency, Math.ceil), lowest].filter(
    (one) => one > 0 && one < baseline,
  );
  return level === undefined ? null : money(level);
}

export function suggestedDate(type: GoalType, today: Day): Day {
  const months = type === 'save' ? SAVE_MONTHS : REDUCE_MONTHS;
  return monthRange(addMonths(monthOf(today), months)).to;
}

/** Two significant digits and whole units: 1,284 becomes 1,200, or 1,300 with `Math.ceil`. */
export function roundFigure(
  amount: number,
  currency: string,
  round: (value: number) => number = Math.floor,
): Money {
  if (amount <= 0) return money(0);
  const step = Math.max(
    wholeUnits(1, currency),
    10 ** (Math.floor(Math.log10(amount)) - 1),
  );
  return money(round(amount / step) * step);
}
