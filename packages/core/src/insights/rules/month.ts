import {
  addDays,
  addMonths,
  covers,
  dayOfMonth,
  daysBetween,
  eachMonth,
  monthOf,
  monthRange,
  monthToDate,
  type Month,
} from '../../calendar';
import { booksOf, metTarget, type Goal } from '../../goals';
import {
  categoryIs,
  groupBy,
  nameOf,
  type Category,
  type History,
} from '../../ledger';
import { money, roundMoney, total, ZERO, type Money } from '../../money';
import type { CardAction } from '../card';
import { QUIET_WORTH, type Rule } from '../finding';
import { offerOf } from '../plan/plan';
import { plansOf } from '../plan/plans';
import { inWholeUnits } from '../plan/step';
import { isRecent, openGoals, type Scene } from '../scene';
import { categorySubject } from '../subject';

/** Runs of equal months that are worth a word. */
const TOLD_RUNS = [1, 3, 6, 12];
/** Of the target. A month that is near it, and this far from the month before, is news too. */
const MOVED_SHARE = 0.3;
/** A new target must stay this far under the baseline. */
const STILL_A_CUT = 0.95;
const RUNWAY_USED = 0.8;
/** With less than this share of the target left for each week, the month is lost. */
const RUNWAY_LEAST_WEEK = 0.02;
const RUNWAY_LAST_DAY = 20;
const RUNWAY_LEAST_DAYS = 7;

/** A reduce goal's covered months through `last`, oldest first. */
export function monthsOf(
  goal: Goal,
  history: History,
  last: Month,
): { month: Month; amount: Money }[] {
  const first = addMonths(monthOf(addDays(goal.startDate, -1)), 1);
  return eachMonth(first, last)
    .filter((month) => covers(history.covered, monthRange(month)))
    .map((month) => ({
      month,
      amount: total(
        booksOf(history).spendingOn(
          goal.category as Category,
          monthRange(month),
        ),
      ),
    }));
}

/** A reduce goal's month ended differently from the one before, or made a run. */
export const monthResult: Rule = {
  kind: 'goal',
  find: (scene) =>
    openGoals(scene, 'reduce').flatMap(({ goal }) => {
      const { history, day } = scene;
      const { targetAmount: target, category, baseline } = goal;
      const month = addMonths(monthOf(addDays(day, 1)), -1);
      const range = monthRange(month);
      if (!category || !baseline || !isRecent(scene, range.to)) return [];
      const months = monthsOf(goal, history, month).reverse();
      const [latest, previous] = months;
      if (latest?.month !== month) return [];
      const isMet = latest.amount <= target;
      const differs = months.findIndex(
        ({ amount }) => amount <= target !== isMet,
      );
      const run = differs < 0 ? months.length : differs;
      const isNear = latest.amount <= target * (1 + MOVED_SHARE);
      const hasMoved =
        !!previous &&
        isNear &&
        Math.abs(latest.amount - previous.amount) >= target * MOVED_SHARE;
      const isNews = TOLD_RUNS.includes(run) || hasMoved;
      if (!isNews && !isMet && run > 2) return [];
      const rows = booksOf(history).spendingOn(category, range);
      const [main = null] = [...groupBy(rows, nameOf)]
        .map(([name, own]) => ({
          name,
          amount: total(own),
          purchases: own.length,
        }))
        .sort((a, b) => b.amount - a.amount);
      return {
        facts: {
          rule: 'monthResult',
          category,
          month,
          spent: latest.amount,
          target,
          previous: previous?.amount ?? null,
          run,
          main,
          spentLess: money(baseline * months.length - total(months)),
        },
        topic: `month ${goal.id}`,
        occasion: month,
        worth: isNews ? 0.85 : QUIET_WORTH,
        goal,
        subject: categorySubject(category),
        rows:
          rows.length > 0
            ? rows
            : booksOf(history).spendingOn(category, {
                from: `${addMonths(month, -6)}-01`,
                to: range.to,
              }),
        action: isMet ? null : wayBack(scene, goal, run, months),
      };
    }),
};

/** After one miss, the steps not taken yet. After a run of them, a target that a recent month has met. */
function wayBack(
  scene: Scene,
  goal: Goal,
  run: number,
  months: readonly { amount: Money }[],
): CardAction | null {
  if (run === 1) {
    const offer = offerOf(plansOf(scene).get(goal.id));
    return offer?.type === 'steps' ? offer : null;
  }
  const missed = months.slice(0, run).map(({ amount }) => amount);
  const targetAmount = metTarget(
    missed,
    roundMoney((goal.baseline ?? 0) * STILL_A_CUT),
    goal.currency,
  );
  return targetAmount && TOLD_RUNS.includes(run)
    ? { type: 'retarget', targetAmount }
    : null;
}

/** Most of the month's target has gone early, and there is still time to keep to it. */
export const reduceRunway: Rule = {
  kind: 'goal',
  restDays: 75,
  quietDays: 7,
  find: (scene) =>
    openGoals(scene, 'reduce').flatMap(({ goal }) => {
      const { history, day, today } = scene;
      const { targetAmount: target, category, startDate } = goal;
      const { from, to: until } = monthRange(monthOf(day));
      const daysLeft = daysBetween(today, until) + 1;
      const isInTime =
        dayOfMonth(day) <= RUNWAY_LAST_DAY && daysLeft >= RUNWAY_LEAST_DAYS;
      if (
        !category ||
        !categoryIs(category, 'everyday') ||
        !isInTime ||
        from < startDate
      )
        return [];
      const rows = booksOf(history).spendingOn(category, monthToDate(day));
      const spent = total(rows);
      const limit = inWholeUnits(
        ((target - spent) * 7) / daysLeft,
        history.currency,
        Math.floor,
      );
      if (spent < target * RUNWAY_USED || limit < target * RUNWAY_LEAST_WEEK)
        return [];
      const subject = categorySubject(category);
      const habit = { limitType: 'amount', limit } as const;
      return {
        facts: {
          rule: 'reduceRunway',
          category,
          through: day,
          spent,
          target,
          daysLeft,
        },
        topic: `runway ${goal.id}`,
        occasion: monthOf(day),
        worth: 0.6,
        goal,
        subject,
        rows,
        action: scene.habits.some(({ scopeValue }) => scopeValue === category)
          ? null
          : {
              type: 'steps',
              steps: [
                {
                  kind: 'cap',
                  subject,
                  usual: target,
                  monthly: ZERO,
                  habit,
                  until,
                },
              ],
            },
      };
    }),
};
