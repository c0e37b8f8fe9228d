import {
  addDays,
  covers,
  eachDay,
  lengthOf,
  weekdayOf,
  type DayRange,
} from '../../calendar';
import { nextPayday } from '../../goals';
import { through, within, type Transaction } from '../../ledger';
import { largestOf, mean, roundMoney, total } from '../../money';
import { remind } from '../action';
import { perMonth } from '../blocks';
import { monthlyEffect } from '../effect';
import type { GoalRule } from '../rule';
import { isRecent, ownRows } from '../scene';
import { categorySubject } from '../subject';

const SURGE_DAYS = 3;
const TIMES_USUAL = 1.5;
/** With weekly pay, the days after payday are simply the weekend. */
const MIN_CYCLE_DAYS = 13;

/** Flexible spending jumps in the three days after each of the last three paydays. */
export const paydaySurge: GoalRule<'paydaySurge'> = {
  name: 'paydaySurge',
  goalTypes: ['save', 'reduce'],
  cooldownDays: 56,
  about: 'money',
  find(scene) {
    const { books, day, standing } = scene;
    const payday = through(books.paydays(), addDays(day, -SURGE_DAYS)).pop();
    if (!payday || payday.cycleDays < MIN_CYCLE_DAYS) return [];
    if (!isRecent(scene, payday.date, payday.cycleDays)) return [];
    const surges = [...payday.earlier, payday.deposit].map(({ date }) => ({
      from: addDays(date, 1),
      to: addDays(date, SURGE_DAYS),
    }));
    const span = {
      from: (surges[0] as DayRange).from,
      to: addDays(payday.date, SURGE_DAYS),
    };
    if (!covers(scene.history.covered, span)) return [];
    const rows = ownRows(scene, span);
    const bursts = surges.map((surge) => within(rows, surge));
    const evidence = bursts.flat();
    const surgeDays = SURGE_DAYS * surges.length;
    const spent = total(evidence);
    const usualDaily = (total(rows) - spent) / (lengthOf(span) - surgeDays);
    const isSurge = bursts.every(
      (burst) =>
        burst.length > 0 &&
        total(burst) >= usualDaily * SURGE_DAYS * TIMES_USUAL,
    );
    if (!isSurge || largestOf(evidence) > spent / 2) return [];
    if (spent < onLikeDays(rows, surges, span) * TIMES_USUAL) return [];
    const excess = (spent - usualDaily * surgeDays) / surges.length;
    const effect = monthlyEffect(standing, perMonth(excess, payday.cycleDays));
    if (effect.amount < scene.material) return [];
    const { category } = standing.goal;
    return [
      {
        facts: {
          rule: 'paydaySurge',
          category,
          daily: roundMoney(spent / surgeDays),
          usualDaily: roundMoney(usualDaily),
          effect,
        },
        subject: category && categorySubject(category),
        weight: effect.amount,
        observations: evidence.length,
        evidence,
        action: remind(
          'payday',
          nextPayday(books.paydays(), payday),
          roundMoney(excess),
        ),
      },
    ];
  },
};

/** What the same weekdays as those of `surges` cost in other weeks. Pay on a Friday is always followed by a weekend. */
function onLikeDays(
  rows: readonly Transaction[],
  surges: readonly DayRange[],
  span: DayRange,
): number {
  const surgeDays = surges.flatMap((surge) => eachDay(surge));
  const otherDays = eachDay(span).filter((day) => !surgeDays.includes(day));
  return surgeDays.reduce((sum, surgeDay) => {
    const like = otherDays
      .filter((day) => weekdayOf(day) === weekdayOf(surgeDay))
      .map((day) => total(within(rows, { from: day, to: day })));
    return sum + mean(like);
  }, 0);
}
