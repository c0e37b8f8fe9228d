import { daysBetween, monthRange } from '../../calendar';
import { monthsSpentOn } from '../../goals';
import { coachedCategory, progressRows } from '../goalEvidence';
import type { Finding, GoalRule } from '../rule';
import { isRecent, type Scene } from '../scene';
import { weeklyCap } from '../weeklyCap';

const NEWS_DAYS = 10;

type Found = Pick<
  Finding<'reached'>,
  'facts' | 'occasion' | 'evidence' | 'action'
>;

/** A save goal is complete, or a whole month stayed within a reduce goal's target. */
export const reached: GoalRule<'reached'> = {
  name: 'reached',
  goalTypes: ['save', 'reduce'],
  statuses: ['onPace', 'behind', 'achieved'],
  cooldownDays: 28,
  about: 'goal',
  find(scene) {
    const { goal } = scene.standing;
    const found = goal.type === 'save' ? savedUp(scene) : monthKept(scene);
    if (!found) return [];
    return [
      { ...found, subject: null, weight: Infinity, observations: Infinity },
    ];
  },
};

function savedUp(scene: Scene): Found | null {
  const { goal, status, amount } = scene.standing;
  const daysEarly = daysBetween(scene.today, goal.targetDate);
  if (status !== 'achieved' || daysEarly < 0) return null;
  const target = goal.targetAmount;
  return {
    facts: { rule: 'reached', type: 'save', amount, target, daysEarly },
    occasion: String(target),
    evidence: progressRows(scene),
    action: { type: 'closeGoal' },
  };
}

function monthKept(scene: Scene): Found | null {
  const { targetAmount: target, baseline, startDate } = scene.standing.goal;
  const category = coachedCategory(scene);
  const latest =
    category && monthsSpentOn(scene.history, category, scene.day).pop();
  if (!category || !latest || baseline === null) return null;
  const { month, amount } = latest;
  const range = monthRange(month);
  const isNews =
    range.from >= startDate && isRecent(scene, range.to, NEWS_DAYS);
  if (!isNews || amount > target) return null;
  return {
    facts: {
      rule: 'reached',
      type: 'reduce',
      category,
      month,
      amount,
      target,
      baseline,
    },
    occasion: month,
    evidence: scene.books.spendingOn(category, range),
    action: weeklyCap(scene, category, target),
  };
}
