import {
  covers,
  dayOfMonth,
  daysInMonth,
  monthOf,
  monthToDate,
} from '../../calendar';
import { roundMoney, total } from '../../money';
import { coachedCategory } from '../goalEvidence';
import type { GoalRule } from '../rule';
import { categorySubject } from '../subject';
import { weeklyCap } from '../weeklyCap';

const USED_PERCENT = 80;
/** Past this, what is left is too little to plan a week on. */
const GONE_PERCENT = 95;
const LAST_DAY = 20;

/** Most of the month's target has gone with much of the month to come, and some of it is left. */
export const reduceRunway: GoalRule<'reduceRunway'> = {
  name: 'reduceRunway',
  goalTypes: ['reduce'],
  cooldownDays: 14,
  about: 'goal',
  find(scene) {
    const { books, day, history, today } = scene;
    const { targetAmount: target } = scene.standing.goal;
    const category = coachedCategory(scene);
    const month = monthOf(day);
    const isEarly = month === monthOf(today) && dayOfMonth(day) <= LAST_DAY;
    if (!category || !isEarly || !covers(history.covered, monthToDate(day)))
      return [];
    const evidence = books.spendingOn(category, monthToDate(day));
    const spent = total(evidence);
    const used = (100 * spent) / target;
    if (used < USED_PERCENT || used > GONE_PERCENT) return [];
    const daysLeft = daysInMonth(month) - dayOfMonth(day);
    const leftPerWeek = roundMoney((7 * (target - spent)) / daysLeft);
    const overshoot = (spent * daysInMonth(month)) / dayOfMonth(day) - target;
    return [
      {
        facts: {
          rule: 'reduceRunway',
          category,
          month,
          spent,
          target,
          daysLeft,
          leftPerWeek,
        },
        subject: categorySubject(category),
        occasion: month,
        weight: overshoot,
        observations: evidence.length,
        evidence,
        action: weeklyCap(scene, category, target),
      },
    ];
  },
};
