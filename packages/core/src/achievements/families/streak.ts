import { addDays, trailingDays } from '../../calendar';
import {
  countsAgainst,
  DAYS_IN_PERIOD,
  firstPeriod,
  QUALIFYING_WEEKS,
  qualifiesForBadges,
  replayHabit,
  usedBy,
  type ClosedPeriod,
  type Habit,
} from '../../habits';
import { within } from '../../ledger';
import { TIERS, type Judge } from '../badge';
import type { Facts } from '../facts';
import { bestOf, notStarted } from '../judges';
import { SETTLING_DAYS } from '../months';
import { holdOf, type Outcome } from '../outcome';

const DAYS_IN_WEEK = DAYS_IN_PERIOD.week;

/** Any habit earns the first tier, as soon as its last day closes. */
const OPEN_TIER = TIERS.streak[0];

function habitJudge(facts: Facts, habit: Habit): Judge {
  const { history, banked, today } = facts;
  const length = DAYS_IN_PERIOD[habit.period];
  const periods = replayHabit(habit, history, today);
  const rows = banked.rowsIn({
    from: addDays(habit.since, -DAYS_IN_WEEK),
    to: today,
  });
  const lookback = (QUALIFYING_WEEKS + 1) * DAYS_IN_WEEK;
  const looksHard = qualifiesForBadges(habit, history);
  const qualifies =
    looksHard &&
    qualifiesForBadges(
      habit,
      facts.bankedHistory(trailingDays(habit.since, lookback)),
    );

  function outcomeOf(period: ClosedPeriod): Outcome {
    if (period.outcome === 'broken') return 'missed';
    const flaw = facts.flawIn(period, 0);
    if (flaw || period.outcome === 'waiting') return flaw ?? 'uncovered';
    const week = within(rows, trailingDays(period.to, DAYS_IN_WEEK));
    if (week.length === 0) return 'quiet';
    const used = within(week, period).filter((row) =>
      countsAgainst(habit, row),
    );
    return usedBy(habit, used) <= habit.limit ? 'met' : 'edits';
  }

  const outcomes = periods.map(outcomeOf);
  let run = 0;
  const runs = outcomes.map((one) => (run = one === 'met' ? run + 1 : 0));
  const periodsFor = (tier: number): number => Math.ceil(tier / length);
  const settlingFor = (tier: number): number =>
    tier === OPEN_TIER ? 0 : SETTLING_DAYS;

  return {
    earning(tier) {
      if (tier !== OPEN_TIER && !qualifies) return undefined;
      const needed = periodsFor(tier);
      const end = periods.findIndex(
        (period, index) =>
          (runs[index] ?? 0) >= needed &&
          !facts.flawIn(period, settlingFor(tier)),
      );
      const first = periods[end + 1 - needed];
      const last = periods[end];
      if (!first || !last) return undefined;
      const count = needed * length;
      return {
        period: { from: first.from, to: last.to },
        figures: [{ label: 'habitDays', name: habit.name, count }],
        rows: periods
          .slice(end + 1 - needed, end + 1)
          .flatMap((one) => one.rows),
      };
    },
    standing(tier) {
      if (tier !== OPEN_TIER && !qualifies) {
        const hold = looksHard ? 'edits' : 'easyHabit';
        return notStarted('startHabit', hold).standing(tier);
      }
      // Days that are only waiting for data hold the run, as they hold the streak.
      let known = periods.length - 1;
      while (periods[known]?.outcome === 'waiting') known--;
      const kept = runs[known] ?? 0;
      const count = (periodsFor(tier) - kept) * length;
      const from = periods[known]?.closesOn ?? firstPeriod(habit).from;
      const isShorter = kept < (periods[known]?.streak ?? 0);
      const cause = isShorter ? outcomes[known - kept] : undefined;
      const day = addDays(from, count - 1);
      return {
        have: kept * length,
        next:
          count > 0
            ? {
                kind: habit.period === 'week' ? 'moreWeeks' : 'moreDays',
                name: habit.name,
                count: count / length,
              }
            : { kind: 'holdLonger', day },
        hold: holdOf(known < periods.length - 1 ? 'uncovered' : cause),
        decidedOn: addDays(day, settlingFor(tier) || 1),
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
