import { covers, trailingDays, weekdayOf } from '../../calendar';
import { groupBy, within, type Transaction } from '../../ledger';
import { largestOf, total } from '../../money';
import { amountCap, countCap } from '../action';
import { perMonth, weeksWith } from '../blocks';
import { monthlyEffect } from '../effect';
import type { Finding, GoalRule } from '../rule';
import { hasHabitOn, ownRows, type Scene } from '../scene';
import { byCategory, type SubjectRows } from '../subject';

export const COSTLY_DAY_WINDOW_WEEKS = 8;
const WINDOW_DAYS = COSTLY_DAY_WINDOW_WEEKS * 7;
const MIN_WEEKS = 6;
const MIN_SHARE = 0.35;
const MONDAY = 0;
const SATURDAY = 5;
/** With fewer weekend rows than this, the bank dates the weekend's purchases on Monday. */
const WEEKEND_SHARE = 0.05;

/** One weekday keeps taking a large share of a category. */
export const costlyDay: GoalRule<'costlyDay'> = {
  name: 'costlyDay',
  goalTypes: ['save', 'reduce'],
  cooldownDays: 56,
  about: 'money',
  find(scene) {
    const window = trailingDays(scene.day, WINDOW_DAYS);
    if (!covers(scene.history.covered, window)) return [];
    const all = within(scene.history.spending, window);
    const atWeekends = all.filter((row) => weekdayOf(row.date) >= SATURDAY);
    const hasTrueMondays = atWeekends.length >= all.length * WEEKEND_SHARE;
    return (
      byCategory(ownRows(scene, window))
        // The weekly shop has to fall on some day.
        .filter(({ subject }) => subject.category !== 'groceries')
        .filter(({ subject }) => !hasHabitOn(scene, subject))
        .flatMap((one) =>
          [...groupBy(one.rows, (row) => weekdayOf(row.date))]
            .filter(([weekday]) => hasTrueMondays || weekday !== MONDAY)
            .flatMap(([weekday, rows]) => findDay(scene, one, weekday, rows)),
        )
    );
  },
};

function findDay(
  scene: Scene,
  { subject, rows }: SubjectRows,
  weekday: number,
  evidence: Transaction[],
): Finding<'costlyDay'>[] {
  const spent = total(evidence);
  const whole = total(rows);
  const weeks = weeksWith(evidence, scene.day);
  const isOnePurchase = largestOf(evidence) > spent / 2;
  if (weeks < MIN_WEEKS || spent < whole * MIN_SHARE || isOnePurchase)
    return [];
  const effect = monthlyEffect(
    scene.standing,
    perMonth(spent / 2, WINDOW_DAYS),
  );
  if (effect.amount < scene.material) return [];
  const oneFewer = Math.round(rows.length / COSTLY_DAY_WINDOW_WEEKS) - 1;
  const weekly = (whole - spent / 2) / COSTLY_DAY_WINDOW_WEEKS;
  const percent = Math.round((100 * spent) / whole);
  return [
    {
      facts: {
        rule: 'costlyDay',
        subject,
        weekday,
        spent,
        percent,
        weeks,
        effect,
      },
      subject,
      weight: effect.amount,
      observations: evidence.length,
      evidence,
      action:
        oneFewer > 0
          ? countCap(subject, oneFewer)
          : amountCap(subject, weekly, scene.history.currency),
    },
  ];
}
