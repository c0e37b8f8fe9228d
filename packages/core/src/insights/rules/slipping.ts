import {
  arrivalAt,
  daysLeft,
  durationOf,
  gapOf,
  REDUCE_WINDOW_DAYS,
} from '../../goals';
import { roundMoney } from '../../money';
import { checkIn } from '../action';
import { largestOf, perWeek } from '../blocks';
import { coachedCategory, progressRows } from '../goalEvidence';
import { leverFacts, leversOf } from '../levers';
import type { Finding, GoalRule } from '../rule';
import type { Scene } from '../scene';
import { categorySubject } from '../subject';
import { weeklyCap } from '../weeklyCap';

const DAYS_BEHIND = 7;
/** A lever is offered only when it would supply this much of what is missing. Otherwise a later date is. */
const LEVER_SHARE = 0.25;

/** Behind its line for a week, by a material amount. */
export const slipping: GoalRule<'slipping'> = {
  name: 'slipping',
  goalTypes: ['save', 'reduce'],
  cooldownDays: 14,
  about: 'goal',
  find(scene) {
    const { goal, timeline } = scene.standing;
    const week = timeline.slice(-DAYS_BEHIND);
    const isBehind =
      week.length === DAYS_BEHIND && week.every((day) => day.onPace === false);
    if (!isBehind || gapOf(scene.standing) < scene.material) return [];
    return goal.type === 'save' ? savingSlips(scene) : cutSlips(scene);
  },
};

function savingSlips(scene: Scene): Finding<'slipping'>[] {
  const { standing, today } = scene;
  const { goal, amount, needed, remaining, monthlyNeed, measuredOn } = standing;
  const plannedDaily = goal.targetAmount / durationOf(goal);
  const weeklyNeed = roundMoney(
    (7 * remaining) / Math.max(7, daysLeft(goal, measuredOn)),
  );
  const plannedWeekly = roundMoney(7 * plannedDaily);
  if (weeklyNeed <= plannedWeekly) return [];
  const missing = weeklyNeed - Math.max(plannedWeekly, 7 * standing.dailyRate);
  // The recent rate catches up by itself.
  if (missing <= 0) return [];
  const lever = leversOf(scene).find(
    ({ effect }) => perWeek(effect.amount) >= missing * LEVER_SHARE,
  );
  const targetDate = arrivalAt(plannedDaily, remaining, today);
  const gap = gapOf(standing);
  const evidence = progressRows(scene);
  return [
    {
      facts: {
        rule: 'slipping',
        type: 'save',
        gap,
        amount,
        weeklyNeed,
        plannedWeekly,
        lever: lever ? leverFacts(lever) : null,
      },
      subject: null,
      // The line moves only on paydays, and there is nothing new to say until it does.
      occasion: String(needed),
      weight: Math.min(gap, monthlyNeed),
      observations: evidence.length,
      evidence,
      action:
        lever?.action ??
        (targetDate ? { type: 'retarget', targetDate } : checkIn(today)),
    },
  ];
}

function cutSlips(scene: Scene): Finding<'slipping'>[] {
  const { amount, needed } = scene.standing;
  const category = coachedCategory(scene);
  if (!category) return [];
  const gap = gapOf(scene.standing);
  const evidence = progressRows(scene);
  const weeklyCut = roundMoney((7 * gap) / REDUCE_WINDOW_DAYS);
  // One purchase will leave the window by itself, and no weekly cap would have stopped it.
  const isOnePurchase = largestOf(evidence) >= Math.max(gap, amount / 2);
  if (isOnePurchase) return [];
  return [
    {
      facts: {
        rule: 'slipping',
        type: 'reduce',
        category,
        gap,
        amount,
        weeklyCut,
        lever: null,
      },
      subject: categorySubject(category),
      weight: gap,
      observations: evidence.length,
      evidence,
      action: weeklyCap(scene, category, needed),
    },
  ];
}
