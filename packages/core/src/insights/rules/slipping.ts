import { addDays, type Day } from '../../calendar';
import {
  arrivalAt,
  daysLeft,
  durationOf,
  gapOf,
  REDUCE_WINDOW_DAYS,
  type Standing,
} from '../../goals';
import { largestOf, roundMoney } from '../../money';
import { checkIn, type AdviceAction } from '../action';
import { perWeek } from '../blocks';
import { isArriving } from '../effect';
import { coachedCategory, progressRows } from '../goalEvidence';
import { leverFacts, leversOf } from '../levers';
import type { Finding, GoalRule } from '../rule';
import type { Scene } from '../scene';
import { causeOf, latestSetback } from '../setback';
import { categorySubject } from '../subject';
import { weeklyCap } from '../weeklyCap';

const DAYS_BEHIND = 7;
const FIRST_MONTH_DAYS = 31;
const STEADY_DAYS = 84;
/** A lever is offered only when it would supply this much of what is missing. Otherwise a later date is. */
const LEVER_SHARE = 0.25;
const REACHABLE_TIMES_PACE = 2;
/** A smaller rise in the weekly need changes nothing that the member does. */
const TELLING_TIMES_PLAN = 1.05;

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

/** The first day of the present run of days behind. */
function behindSince({ timeline, goal }: Standing): Day {
  const lastNotBehind = timeline.filter((day) => day.onPace !== false).pop();
  return lastNotBehind ? addDays(lastNotBehind.date, 1) : goal.startDate;
}

function savingSlips(scene: Scene): Finding<'slipping'>[] {
  const { standing, today } = scene;
  const { goal, amount, needed, remaining, monthlyNeed, measuredOn } = standing;
  // Until then, being behind may only mean that the monthly transfer is still to come.
  if (standing.timeline.length <= FIRST_MONTH_DAYS) return [];
  const plannedDaily = goal.targetAmount / durationOf(goal);
  const plannedWeekly = roundMoney(7 * plannedDaily);
  const weeklyNeed = roundMoney(
    (7 * remaining) / Math.max(7, daysLeft(goal, measuredOn)),
  );
  const pace = Math.max(plannedWeekly, 7 * standing.dailyRate);
  // The recent rate catches up by itself.
  if (weeklyNeed <= pace) return [];
  if (weeklyNeed < plannedWeekly * TELLING_TIMES_PLAN) return [];
  const isOutOfReach = weeklyNeed > pace * REACHABLE_TIMES_PACE;
  const setback = latestSetback(standing);
  if (setback <= 0 && !isOutOfReach) return [];
  const lever = isOutOfReach
    ? undefined
    : leversOf(scene).find(
        ({ effect }) =>
          perWeek(effect.amount) >= (weeklyNeed - pace) * LEVER_SHARE,
      );
  // A date that the member's real rate meets, or they would be behind again next month.
  // Twelve weeks of transfers to savings are steady enough to trust even with a distant date. What is left over is not.
  const isTrusted =
    isArriving(standing) ||
    (goal.method === 'savings' &&
      standing.arrival !== null &&
      standing.timeline.length >= STEADY_DAYS);
  const isOwnRate =
    !isOutOfReach && isTrusted && standing.dailyRate < plannedDaily;
  const targetDate = isOwnRate
    ? standing.arrival
    : arrivalAt(plannedDaily, remaining, today);
  const laterDate: AdviceAction = targetDate
    ? { type: 'retarget', targetDate }
    : checkIn(today);
  const laterWeekly = isOwnRate
    ? roundMoney(7 * standing.dailyRate)
    : plannedWeekly;
  const gap = gapOf(standing);
  const evidence = progressRows(scene);
  return [
    {
      facts: {
        rule: 'slipping',
        type: 'save',
        gap,
        amount,
        weeklyNeed: isOutOfReach ? null : weeklyNeed,
        plannedWeekly,
        laterWeekly: lever || !targetDate ? null : laterWeekly,
        cause: causeOf(scene, setback, evidence),
        lever: lever ? leverFacts(lever) : null,
      },
      subject: null,
      // The line moves only on paydays, and a date that is out of reach is said to be so once.
      occasion: isOutOfReach ? goal.targetDate : String(needed),
      behindSince: isOutOfReach ? undefined : behindSince(standing),
      weight: Math.min(gap, monthlyNeed),
      observations: evidence.length,
      evidence,
      action: lever?.action ?? laterDate,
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
  const isOnePurchase = largestOf(evidence) >= amount / 2;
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
      },
      subject: categorySubject(category),
      behindSince: behindSince(scene.standing),
      weight: gap,
      observations: evidence.length,
      evidence,
      action: weeklyCap(scene, category, needed),
    },
  ];
}
