import type { Day } from '../../calendar';
import { byDate } from '../../ledger';
import { DAYS_IN_PERIOD, firstTestedOn, replayHabit } from '../../habits';
import { clamp } from '../../money';
import type { Earning } from '../badge';
import type { Facts } from '../facts';
import { saveGoalJudges } from '../families/goalGetter';
import { runEnding } from '../families/streak';
import type { Milestone } from './milestone';

const QUARTERS = [25, 50, 75, 100];
const FIRST_RECORD_DAYS = 14;
/** A record is told again once it has grown by a third, or by this many days at least and at most. */
const GROWTH_DAYS = [28, 56] as const;

export function goalQuarters(facts: Facts): Milestone[] {
  return [...saveGoalJudges(facts)].flatMap(([{ id, name }, judge]) => {
    const reached = QUARTERS.flatMap((count) => {
      const earning = judge.earning(count);
      if (!earning) return [];
      const [target, saved] = earning.figures;
      const figures = { amount: saved?.amount, against: target?.amount };
      return {
        id: `goalQuarter ${id} ${count}`,
        date: earning.period.to,
        news: { kind: 'goalQuarter' as const, name, count, ...figures },
        earning: () => earning,
      };
    });
    // One large deposit is one piece of news.
    return reached.filter((one, at) => one.date !== reached[at + 1]?.date);
  });
}

/** A streak that a badge or a milestone has told of. Its habit may be gone. */
export interface ToldStreak {
  date: Day;
  days: number;
}

function nextRecord(told: number): number {
  if (told < FIRST_RECORD_DAYS) return FIRST_RECORD_DAYS;
  return told + clamp(told / 3, ...GROWTH_DAYS);
}

/** A streak longer than any that the member's habits have had. */
export function longestStreaks(
  facts: Facts,
  earlier: readonly ToldStreak[],
): Milestone[] {
  const { habits, history, today } = facts;
  const kept = habits.flatMap((habit) => {
    const testedOn = firstTestedOn(habit, history);
    const periods = replayHabit(habit, history, today);
    return periods.flatMap((period, end) => {
      const counts = testedOn !== null && testedOn <= period.to;
      if (period.outcome !== 'kept' || !counts) return [];
      const days = period.streak * DAYS_IN_PERIOD[habit.period];
      const earning = (): Earning => runEnding(habit, periods, end);
      return { date: period.to, habit, period, days, earning };
    });
  });
  let told = 0;
  const toldOnes = earlier.map((one) => ({ ...one, habit: null }));
  return [...toldOnes, ...kept].sort(byDate).flatMap((one) => {
    if (one.habit === null) {
      told = Math.max(told, one.days);
      return [];
    }
    const { date, habit, period, days, earning } = one;
    const isRecord = days >= nextRecord(told) && days > habit.earlierBestDays;
    if (!isRecord || facts.flawIn(period)) return [];
    told = days;
    const news = {
      kind: 'longestStreak' as const,
      name: habit.name,
      count: days,
    };
    return { id: `longestStreak ${date}`, date, news, earning };
  });
}
