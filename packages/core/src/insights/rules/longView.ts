import {
  addDays,
  covers,
  daysBetween,
  monthRange,
  shiftMonths,
  trailingDays,
  type Day,
} from '../../calendar';
import { steady } from '../../goals';
import {
  categoryIs,
  categoryOf,
  fullMonthsBefore,
  groupBy,
  within,
  type Transaction,
} from '../../ledger';
import { mean, money, roundMoney, total } from '../../money';
import { monthlyBills } from '../bills';
import { effectsOf } from '../effect';
import { withoutTwoLargest, type Rule } from '../finding';
import { hasOwnGoal, isRecent, lastSaid, worthOf, type Scene } from '../scene';
import { categorySubject } from '../subject';

const NEW_MONTHS = 3;
const OLD_MONTHS = 6;
const SHIFT_SHARE = 0.2;
/** Of a usual month. */
const LEAST_SHARE = 0.015;
const REST_DAYS = 180;

/** A slow change that no 30 days show: three months running well above, or below, the six before. */
export const newNormal: Rule = {
  kind: 'change',
  restDays: 100,
  quietDays: 21,
  find(scene) {
    const { history, day } = scene;
    const months = fullMonthsBefore(
      history.covered,
      addDays(day, 1),
      NEW_MONTHS + OLD_MONTHS,
    ).map(monthRange);
    const [first, turn, last] = [
      months[0],
      months.at(-NEW_MONTHS),
      months.at(-1),
    ];
    if (
      !first ||
      !turn ||
      !last ||
      months.length < 2 * NEW_MONTHS ||
      !isRecent(scene, last.to)
    )
      return [];
    const range = { from: turn.from, to: last.to };
    const all = within(history.spending, { from: first.from, to: last.to });
    return [...groupBy(all, categoryOf)].flatMap(([category, own]) => {
      if (
        !categoryIs(category, 'everyday') ||
        category === 'travel' ||
        hasOwnGoal(scene, category)
      )
        return [];
      const totals = months.map((month) => total(within(own, month)));
      const [old, now] = [
        totals.slice(0, -NEW_MONTHS),
        totals.slice(-NEW_MONTHS),
      ];
      const [before, after] = [roundMoney(mean(old)), roundMoney(mean(now))];
      const rows = within(own, range);
      const usual = Math.min(
        steady(old),
        withoutTwoLargest(own.slice(0, own.length - rows.length)) / old.length,
      );
      const isUp =
        Math.min(...now) > before * (1 + SHIFT_SHARE) &&
        withoutTwoLargest(rows) / NEW_MONTHS > before;
      const isDown =
        totals.filter((sum) => sum === 0).length <= 1 &&
        Math.max(...now) < Math.min(before * (1 - SHIFT_SHARE), usual);
      if (
        !(isUp || isDown) ||
        Math.abs(after - before) < scene.month * LEAST_SHARE
      )
        return [];
      const subject = categorySubject(category);
      return {
        facts: { rule: 'newNormal', subject, range, before, after },
        topic: `${isUp ? 'more' : 'less'} ${category}`,
        occasion: last.to,
        worth: 0.1 + worthOf(scene, 2 * (after - before)) * 0.8,
        subject,
        rows: rows.length > 0 ? rows : own,
        effects: effectsOf(scene, before - after),
      };
    });
  },
};

const MOVERS = 2;
const HANDOVER_DAYS = 90;
const SETTLED_SHARE = 0.8;
const LEAST_BILLS = 3;
/** Longer than a month, so that no bill falls outside it. */
const BILL_WINDOW_DAYS = 38;

/** Each monthly bill's latest charge as of `day`. */
function billsOn(scene: Scene, day: Day): Transaction[] {
  const { from } = trailingDays(day, BILL_WINDOW_DAYS);
  return monthlyBills({ ...scene, day })
    .map(({ last }) => last)
    .filter((last) => last.date >= from && categoryOf(last) !== 'taxes');
}

/** None for a bill that was ending, which would count beside the one that replaced it. */
function nextCharge(
  { history }: Scene,
  { date, merchantKey }: Transaction,
): Transaction[] {
  const days = {
    from: addDays(date, BILL_WINDOW_DAYS / 2),
    to: addDays(date, BILL_WINDOW_DAYS),
  };
  return within(history.spending, days)
    .filter((row) => row.merchantKey === merchantKey)
    .slice(0, 1);
}

/** Bills creep one at a time, so twice a year they are added up beside a year ago. */
export const billsYear: Rule = {
  kind: 'change',
  restDays: REST_DAYS,
  find(scene) {
    const { history, day, today } = scene;
    const yearAgo = shiftMonths(day, -12);
    const said = lastSaid(scene, 'bills');
    if (said && daysBetween(said.date, today) < REST_DAYS) return [];
    if (!covers(history.covered, trailingDays(yearAgo, 90))) return [];
    const [then, rows] = [
      billsOn(scene, yearAgo).flatMap((row) => nextCharge(scene, row)),
      billsOn(scene, day),
    ];
    const [before, after] = [total(then), total(rows)];
    if (
      rows.length < LEAST_BILLS ||
      Math.abs(after - before) < scene.month * LEAST_SHARE
    )
      return [];
    // While one large bill hands over to another, a day's total holds neither of them.
    const isSettled = (sum: number, other: Day): boolean =>
      total(billsOn(scene, other)) * SETTLED_SHARE <= sum;
    if (
      !isSettled(before, addDays(yearAgo, HANDOVER_DAYS)) ||
      !isSettled(after, addDays(day, -HANDOVER_DAYS))
    )
      return [];
    const signed = [
      ...rows,
      ...then.map((row) => ({ ...row, amount: money(-row.amount) })),
    ];
    // By kind, so that a new lender is set against the old.
    const movers = [...groupBy(signed, categoryOf)]
      .map(([category, own]) => ({ category, amount: total(own) }))
      .filter(({ amount }) => amount * (after - before) > 0)
      .sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount))
      .slice(0, MOVERS);
    const [told] = said?.facts.rule === 'billsYear' ? said.facts.movers : [];
    if (told && told.amount === movers[0]?.amount) return [];
    return [
      {
        facts: {
          rule: 'billsYear',
          on: day,
          count: rows.length,
          before,
          after,
          movers,
        },
        topic: 'bills',
        occasion: day,
        worth: 0.25,
        rows: [...then, ...rows],
      },
    ];
  },
};
