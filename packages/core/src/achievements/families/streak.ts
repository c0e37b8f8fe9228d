import { addDays } from '../../calendar';
import {
  DAYS_IN_PERIOD,
  firstPeriod,
  firstTestedOn,
  replayHabit,
  type ClosedPeriod,
  type Habit,
} from '../../habits';
import { TIERS, type Earning, type Judge } from '../badge';
import type { Facts } from '../facts';
import { bestOf, notStarted } from '../judges';
import { SETTLING_DAYS } from '../months';
import { holdOf } from '../outcome';

/** Any habit earns the first tier, as soon as its last day closes. */
const OPEN_TIER = TIERS.streak[0];

/** The run of kept periods that ends with `periods[end]`. */
export function runEnding(
  { name, period }: Habit,
  periods: readonly ClosedPeriod[],
  end: number,
): Earning {
  const { streak: length, to } = periods[end] as ClosedPeriod;
  const run = periods.slice(end + 1 - length, end + 1);
  const count = length * DAYS_IN_PERIOD[period];
  return {
    period: { from: (run[0] as ClosedPeriod).from, to },
    figures: [{ label: 'habitDays', name, count }],
    rows: run.flatMap((one) => one.rows),
  };
}

function habitJudge(facts: Facts, habit: Habit): Judge {
  const length = DAYS_IN_PERIOD[habit.period];
  const periods = replayHabit(habit, facts.history, facts.today);
  const testedOn = firstTestedOn(habit, facts.history);
  const settlingFor = (tier: number): number =>
    tier === OPEN_TIER ? 0 : SETTLING_DAYS;

  return {
    earning(tier) {
      const from = tier === OPEN_TIER ? '' : testedOn;
      if (from === null) return undefined;
      const end = periods.findIndex(
        (period) =>
          period.outcome === 'kept' &&
          period.streak * length >= tier &&
          period.to >= from &&
          !facts.flawIn(period, settlingFor(tier)),
      );
      return end < 0 ? undefined : runEnding(habit, periods, end);
    },
    standing(tier) {
      if (tier !== OPEN_TIER && testedOn === null) {
        return notStarted('startHabit', 'easyHabit').standing(tier);
      }
      const known = periods.filter(({ outcome }) => outcome !== 'waiting');
      const last = known.at(-1);
      const kept = last?.streak ?? 0;
      const count = Math.ceil(tier / length) - kept;
      const from = last?.closesOn ?? firstPeriod(habit).from;
      const lastDay = addDays(from, count * length - 1);
      const kind = habit.period === 'week' ? 'moreWeeks' : 'moreDays';
      const isWaiting = periods.at(-1)?.outcome === 'waiting';
      return {
        have: kept * length,
        next:
          count > 0
            ? { kind, name: habit.name, count }
            : { kind: 'figuresMet' },
        hold: holdOf(isWaiting ? 'uncovered' : undefined),
        decidedOn: addDays(lastDay, settlingFor(tier) || 1),
      };
    },
  };
}

export function streak(facts: Facts): Judge {
  return bestOf(
    facts.habits.map((habit) => habitJudge(facts, habit)),
    notStarted('startHabit'),
  );
}
