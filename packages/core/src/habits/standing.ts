import { daysBetween, laterDay, type Day, type DayRange } from '../calendar';
import type { History } from '../ledger';
import { DAYS_IN_PERIOD, ruleKey, type Habit, type HabitRule } from './habit';
import { firstTestedOn } from './qualifying';
import {
  bestDays,
  canBeJudged,
  firstPeriod,
  periodOf,
  replayHabit,
  rowsByPeriod,
  streakOn,
  usedBy,
  type ClosedPeriod,
  type PeriodOutcome,
} from './replay';

export const RECENT_PERIODS = 7;
const CORRECTION_SHOWN_DAYS = 3;

export const HABIT_STATUSES = [
  'notStarted',
  'within',
  'over',
  'waiting',
  'otherCurrency',
] as const;

export type HabitStatus = (typeof HABIT_STATUSES)[number];

/** A closed period changed its outcome after the fact. */
export interface StreakCorrection {
  on: Day;
  reason: 'purchaseAdded' | 'purchaseRemoved';
}

/** Where a habit stands on `today`. Streaks are in periods. */
export interface HabitStanding extends Habit {
  today: Day;
  currentStreak: number;
  bestStreak: number;
  /** The best in days, which a daily habit that became weekly cannot give in whole weeks. */
  bestDays: number;
  /** The last day of the latest period that was kept or broken. */
  lastEvaluated: Day | null;
  status: HabitStatus;
  /** The period under way, or the first one while that is still to come. */
  open: DayRange & { used: number };
  recent: { from: Day; outcome: PeriodOutcome }[];
  brokenPeriods: number;
  lastBreach: DayRange | null;
  correction: StreakCorrection | null;
  qualifies: boolean;
}

/** `previous` is the standing last shown: a streak that differs from it in hindsight is explained. */
export function habitStanding(
  habit: Habit,
  history: History,
  today: Day,
  previous?: HabitStanding,
): HabitStanding {
  const periods = replayHabit(habit, history, today);
  const judged = periods.filter(({ outcome }) => outcome !== 'waiting');
  const broken = judged.filter(({ outcome }) => outcome === 'broken');
  const breach = broken[broken.length - 1];
  const open = periodOf(habit.period, laterDay(today, firstPeriod(habit).from));
  const rows = rowsByPeriod(habit, history, open).get(open.from) ?? [];
  const used = usedBy(habit, rows);

  function status(): HabitStatus {
    if (!canBeJudged(habit, history)) return 'otherCurrency';
    if (open.from > today) return 'notStarted';
    if (used > habit.limit) return 'over';
    const isWaiting = periods[periods.length - 1]?.outcome === 'waiting';
    return isWaiting || !history.asOf ? 'waiting' : 'within';
  }

  return {
    ...habit,
    today,
    currentStreak: streakOn(periods, today),
    bestStreak: Math.floor(
      bestDays(habit, periods) / DAYS_IN_PERIOD[habit.period],
    ),
    bestDays: bestDays(habit, periods),
    lastEvaluated: judged[judged.length - 1]?.to ?? null,
    status: status(),
    open: { ...open, used },
    recent: periods
      .slice(-RECENT_PERIODS)
      .map(({ from, outcome }) => ({ from, outcome })),
    brokenPeriods: broken.length,
    lastBreach: breach ? { from: breach.from, to: breach.to } : null,
    correction:
      previous?.since === habit.since && ruleKey(previous) === ruleKey(habit)
        ? correctionSince(previous, broken, today)
        : null,
    qualifies: firstTestedOn(habit, history) !== null,
  };
}

function correctionSince(
  previous: HabitStanding,
  broken: readonly ClosedPeriod[],
  today: Day,
): StreakCorrection | null {
  const added =
    broken.filter(({ closesOn }) => closesOn <= previous.today).length -
    previous.brokenPeriods;
  if (added !== 0) {
    return {
      on: today,
      reason: added > 0 ? 'purchaseAdded' : 'purchaseRemoved',
    };
  }
  const { correction } = previous;
  return correction && daysBetween(correction.on, today) < CORRECTION_SHOWN_DAYS
    ? correction
    : null;
}

/** A new rule restarts the current streak and keeps the best. The same rule changes nothing. */
export function withRule(
  habit: Habit,
  rule: HabitRule,
  history: History,
  today: Day,
): Habit {
  if (ruleKey(rule) === ruleKey(habit) && canBeJudged(habit, history)) {
    return habit;
  }
  return {
    ...habit,
    ...rule,
    currency: history.currency,
    since: today,
    earlierBestDays: bestDays(habit, replayHabit(habit, history, today)),
  };
}
