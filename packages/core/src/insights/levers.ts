import { monthOf, monthRange, type Month } from '../calendar';
import {
  COMPARED_MONTHS,
  GENTLE_CUT,
  monthsSpentOn,
  type MonthTotal,
} from '../goals';
import {
  categoryOf,
  fullMonthsBefore,
  within,
  type Transaction,
} from '../ledger';
import { largestOf, median, roundMoney, total } from '../money';
import { amountCap, type HabitAction } from './action';
import { perWeek } from './blocks';
import { monthlyEffect } from './effect';
import type { Lever } from './facts';
import {
  cuttableRows,
  hasHabitOn,
  isOwnCategory,
  isRegular,
  type Scene,
  type Setting,
} from './scene';
import {
  byCategory,
  byMerchant,
  holdsSubject,
  type SubjectRows,
} from './subject';

const RECENT_MONTHS = 3;
/** A month far below today's level was a month away, not a way of living. */
const DEEPEST_CUT = 0.5;
const DEEPEST_GROCERY_CUT = 0.3;
const SMALLEST_SHARE_OF_MATERIAL = 0.1;

export interface FoundLever extends Lever {
  /** The purchases of both months. */
  evidence: Transaction[];
  action: HabitAction;
}

/**
 * The best monthly savings for the scene's goal, largest first: categories for a save goal, and
 * for a reduce goal its category or the merchants in it. Those with a habit already are left out.
 */
export function leversOf(scene: Scene): FoundLever[] {
  const { standing } = scene;
  if (isAtTarget(scene)) return [];
  const levers = findLevers(scene, (rows) => {
    const own = rows.filter((row) => isOwnCategory(scene, categoryOf(row)));
    const taxis = own.filter((row) => categoryOf(row) === 'transport');
    const isSave = standing.goal.type === 'save';
    return [...byCategory(own), ...byMerchant(isSave ? taxis : own)];
  });
  return levers.map((lever) => ({
    ...lever,
    effect: monthlyEffect(standing, lever.effect.amount),
  }));
}

/** A reduce goal whose typical month is within its target needs no further cut. */
function isAtTarget({ standing: { goal }, history, day }: Scene): boolean {
  const months = goal.category
    ? monthsSpentOn(history, goal.category, day)
    : [];
  return months.length > 0 && typicalMonth(months).amount <= goal.targetAmount;
}

export function findLevers(
  setting: Setting,
  subjectsOf: (rows: readonly Transaction[]) => SubjectRows[],
): FoundLever[] {
  const { history, day } = setting;
  const months = fullMonthsBefore(history.covered, day, COMPARED_MONTHS);
  if (months.length === 0) return [];
  const rows = cuttableRows(setting, { from: `${months[0]}-01`, to: day });
  return (
    subjectsOf(rows)
      .filter(({ subject }) => !hasHabitOn(setting, subject))
      .filter((one) => isRegular(setting, one.rows))
      // Trips are booked in bursts, which no weekly cap fits.
      .filter(({ subject }) => subject.category !== 'travel')
      .flatMap((one) => leverIn(one, months, setting) ?? [])
      .sort((a, b) => b.effect.amount - a.effect.amount)
  );
}

function leverIn(
  { subject, rows }: SubjectRows,
  months: readonly Month[],
  setting: Setting,
): FoundLever | null {
  const totals = months.map((month) => ({
    month,
    amount: total(within(rows, monthRange(month))),
  }));
  const now = typicalMonth(totals);
  const deepest =
    subject.category === 'groceries' ? DEEPEST_GROCERY_CUT : DEEPEST_CUT;
  // The very lowest month is usually a fluke, when there are enough to tell.
  const lived = ascending(totals)
    .slice(totals.length > RECENT_MONTHS ? 1 : 0)
    .find(({ amount }) => amount >= now.amount * (1 - deepest));
  const trimmed = {
    month: null,
    amount: roundMoney(now.amount * (1 - GENTLE_CUT)),
  };
  const managed = lived && lived.amount <= trimmed.amount ? lived : trimmed;
  const saving = now.amount - managed.amount;
  if (saving < setting.material * SMALLEST_SHARE_OF_MATERIAL) return null;
  const isOnePurchase =
    now.amount - largestOf(within(rows, monthRange(now.month))) <
    managed.amount / 2;
  // A weekly cap below the price of one visit can only be kept by never going.
  const isBan = perWeek(managed.amount) < median(rows.map((row) => row.amount));
  if (isOnePurchase || (isBan && subject.merchant)) return null;
  return {
    subject,
    now,
    managed,
    effect: { amount: roundMoney(saving), days: null },
    evidence: rows.filter((row) =>
      [now.month, managed.month].includes(monthOf(row.date)),
    ),
    action: amountCap(
      subject,
      perWeek(managed.amount),
      setting.history.currency,
    ),
  };
}

/** The latest month, or the middle one of the last three when the latest was a spike. */
function typicalMonth(totals: readonly MonthTotal[]): MonthTotal {
  const latest = totals[totals.length - 1] as MonthTotal;
  const middle = ascending(totals.slice(-RECENT_MONTHS))[1] ?? latest;
  return middle.amount < latest.amount ? middle : latest;
}

function ascending(totals: readonly MonthTotal[]): MonthTotal[] {
  return [...totals].sort((a, b) => a.amount - b.amount);
}

export function leverFacts({ subject, now, managed, effect }: Lever): Lever {
  return { subject, now, managed, effect };
}

const LEVERS_SHOWN = 3;
const LEAST_SHARE_OF_CATEGORY = 0.5;

/** For a goal's own screen. A category and its merchants would count one saving twice, so the merchants stand for it if they hold enough of that. */
export function topLevers(scene: Scene): FoundLever[] {
  const levers = leversOf(scene);
  const isSplit = ({ subject, effect }: Lever): boolean => {
    const parts = levers
      .filter(
        (one) =>
          one.subject.merchant && one.subject.category === subject.category,
      )
      .slice(0, LEVERS_SHOWN)
      .map((one) => one.effect);
    return (
      !subject.merchant &&
      parts.length > 1 &&
      total(parts) >= effect.amount * LEAST_SHARE_OF_CATEGORY
    );
  };
  const kept = levers.filter((lever) => !isSplit(lever));
  return kept
    .filter(
      (lever) =>
        !kept.some(
          (other) =>
            other !== lever && holdsSubject(other.subject, lever.subject),
        ),
    )
    .slice(0, LEVERS_SHOWN);
}
