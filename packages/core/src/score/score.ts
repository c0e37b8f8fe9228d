import { trailingDays, type Day } from '../calendar';
import type { CompassState } from '../compass';
import {
  DAYS_IN_PERIOD,
  ruleKey,
  streakOn,
  type ClosedPeriod,
  type HabitRule,
} from '../habits';
import { within } from '../ledger';
import { clamp, mean } from '../money';

export const BASE_SCORE = 500;
export const TOP_SCORE = 1000;
export const POINTS_PER_STREAK_DAY = 10;
export const MOST_STREAK_DAYS = 20;
export const POINTS_PER_GOAL = 50;
const COMPASS_POINTS: Record<CompassState, number> = {
  on_track: 100,
  drifting: 0,
  off_course: -100,
};
export const SCORE_MEAN_DAYS = 30;

export interface ScoreFacts {
  streakDays: number;
  /** Null without a state, or when the data is stale. */
  compassState: CompassState | null;
  goalsOnPace: number;
}

export interface ItemisedScore extends ScoreFacts {
  value: number;
  streakPoints: number;
  compassPoints: number;
  goalPoints: number;
}

export function itemisedScore(facts: ScoreFacts): ItemisedScore {
  const { streakDays, compassState, goalsOnPace } = facts;
  const streakPoints =
    Math.min(streakDays, MOST_STREAK_DAYS) * POINTS_PER_STREAK_DAY;
  const compassPoints = compassState ? COMPASS_POINTS[compassState] : 0;
  const goalPoints = goalsOnPace * POINTS_PER_GOAL;
  const sum = BASE_SCORE + streakPoints + compassPoints + goalPoints;
  const value = clamp(sum, 0, TOP_SCORE);
  return { ...facts, value, streakPoints, compassPoints, goalPoints };
}

/** The sum of the streaks on `day`. Of identical rules, only the longest counts. */
export function activeStreakDays(
  replays: readonly { habit: HabitRule; periods: readonly ClosedPeriod[] }[],
  day: Day,
): number {
  const longest = new Map<string, number>();
  for (const { habit, periods } of replays) {
    const key = ruleKey(habit);
    const days = streakOn(periods, day) * DAYS_IN_PERIOD[habit.period];
    longest.set(key, Math.max(days, longest.get(key) ?? 0));
  }
  return [...longest.values()].reduce((sum, days) => sum + days, 0);
}

export interface DailyScore {
  date: Day;
  value: number;
}

/** Steadier than the score itself, which the compass alone swings by 200. `scores` are oldest first. */
export function meanScore(scores: readonly DailyScore[], day: Day): number {
  const recent = within(scores, trailingDays(day, SCORE_MEAN_DAYS));
  return Math.round(mean(recent.map(({ value }) => value)));
}
