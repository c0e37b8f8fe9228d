import {
  coversDay,
  daysBetween,
  daysCovered,
  earlierDay,
  type Day,
  type DayRange,
} from '../calendar';
import type { History } from '../ledger';
import { clamp, roundMoney, type Money } from '../money';
import { durationOf, isRunning, type Goal } from './goal';

const MIN_COVERED_DAYS = 7;

/** The straight line from the start (nothing saved, or the baseline) to the target. */
export function neededOn(goal: Goal, day: Day): Money {
  const elapsed = daysBetween(goal.startDate, day) / durationOf(goal);
  const start =
    goal.type === 'save' ? 0 : Math.max(goal.baseline ?? 0, goal.targetAmount);
  return roundMoney(start + (goal.targetAmount - start) * clamp(elapsed, 0, 1));
}

export function canJudge(goal: Goal, { covered }: History, day: Day): boolean {
  const known = daysCovered(covered, { from: goal.startDate, to: day });
  return (
    isRunning(goal, day) && coversDay(covered, day) && known >= MIN_COVERED_DAYS
  );
}

export function lifeOf(goal: Goal, asOf: Day): DayRange {
  const end = earlierDay(goal.targetDate, goal.closedOn ?? asOf);
  return { from: goal.startDate, to: earlierDay(end, asOf) };
}
