import {
  addDays,
  eachDay,
  eachMonth,
  earlierDay,
  laterDay,
  monthOf,
  trailingDays,
  type Day,
  type DayRange,
} from '@finance-habit/core/calendar';
import { countOnPace } from '@finance-habit/core/goals';
import { replayHabit } from '@finance-habit/core/habits';
import { FRESH_DAYS, groupBy, within } from '@finance-habit/core/ledger';
import {
  activeStreakDays,
  itemisedScore,
  meanScore,
  SCORE_MEAN_DAYS,
  type DailyScore,
  type ItemisedScore,
} from '@finance-habit/core/score';
import { storedSnapshots } from '../../db/collections/compass';
import { habits } from '../../db/collections/habits';
import { score, scoreMonths } from '../../db/collections/score';
import type { Draft } from '../../db/draft';
import type { Derivation } from '../derivation';
import { goalStandings } from './goals';

const CHART_DAYS = 90;

/** Scores today, any days missed since the last run, and the charted days whose data changed. */
export function deriveScore(derivation: Derivation): void {
  const { draft, history, today, changedFrom } = derivation;
  const needed = trailingDays(today, CHART_DAYS + SCORE_MEAN_DAYS);
  const lastScored = draft.view(score)?.date;
  const firstDue = [
    changedFrom,
    lastScored && addDays(lastScored, 1),
  ].reduce<Day>((first, day) => earlierDay(first, day ?? today), today);
  const firstKnown = history.covered[0]?.from ?? today;
  const from = earlierDay(
    [firstDue, needed.from, firstKnown].reduce(laterDay),
    today,
  );

  const scoreOn = scorer(derivation, from);
  store(
    draft,
    eachDay({ from, to: today }).map((date) => ({
      date,
      value: scoreOn(date).value,
    })),
  );

  const scores = storedScores(draft, needed);
  draft.set(score, {
    date: today,
    ...scoreOn(today),
    mean: meanScore(scores, today),
    history: within(scores, trailingDays(today, CHART_DAYS)).map((one) => ({
      ...one,
      mean: meanScore(scores, one.date),
    })),
  });
}

function scorer(
  derivation: Derivation,
  from: Day,
): (day: Day) => ItemisedScore {
  const { draft, history, today } = derivation;
  const replays = draft
    .all(habits)
    .map((habit) => ({ habit, periods: replayHabit(habit, history, today) }));
  const timelines = new Map(
    goalStandings(derivation).map(({ goal, timeline }) => [goal.id, timeline]),
  );
  const snapshots = storedSnapshots(draft, {
    from: addDays(from, -FRESH_DAYS),
    to: today,
  });
  return (day) => {
    // Only a covered day has a snapshot, so the latest fresh one also says when goals can be judged.
    const latest = within(snapshots, trailingDays(day, FRESH_DAYS + 1)).at(-1);
    return itemisedScore({
      streakDays: activeStreakDays(replays, day),
      compassState: latest?.state ?? null,
      goalsOnPace: latest ? countOnPace(timelines, latest.date) : 0,
    });
  };
}

function store(draft: Draft, scores: readonly DailyScore[]): void {
  for (const [id, days] of groupBy(scores, ({ date }) => monthOf(date))) {
    const first = (days[0] as DailyScore).date;
    const stored = draft.get(scoreMonths, id)?.days ?? [];
    const earlier = stored.filter(({ date }) => date < first);
    draft.put(scoreMonths, { id, days: [...earlier, ...days] });
  }
}

function storedScores(draft: Draft, { from, to }: DayRange): DailyScore[] {
  return eachMonth(monthOf(from), monthOf(to)).flatMap(
    (month) => draft.get(scoreMonths, month)?.days ?? [],
  );
}
