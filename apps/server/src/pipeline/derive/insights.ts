import { isOpen, type Standing } from '@finance-habit/core/goals';
import {
  commitmentOf,
  editCards,
  keptUp,
  lessonsOf,
  reminderFor,
  takenSteps,
} from '@finance-habit/core/insights';
import { byDate } from '@finance-habit/core/ledger';
import type { Day } from '@finance-habit/core/calendar';
import { openQuestion } from '../../db/collections/checkUp';
import { compass } from '../../db/collections/compass';
import { habits } from '../../db/collections/habits';
import {
  commitments,
  insights,
  lessons,
  reminders,
} from '../../db/collections/insights';
import type { Derivation } from '../derivation';
import { goalStandings } from './goals';

export function deriveInsights(derivation: Derivation): void {
  const { draft, history, today, hour, now, changedFrom } = derivation;
  const standings = goalStandings(derivation);
  const present = { standings, habits: draft.all(habits), today };
  const accountIds = draft.ledger.accounts.map(({ id }) => id);
  const earlier = keptUp(draft.all(insights).sort(byDate), {
    ...present,
    accountIds,
  });
  const goalOf = (id: string | null): Standing | undefined =>
    standings.find(({ goal }) => goal.id === id);
  const taken = takenSteps(
    earlier.filter(({ currency }) => currency === history.currency),
  ).map((step) =>
    commitmentOf(
      step,
      history,
      lastDayOf(goalOf(step.goalId)),
      draft
        .get(commitments, step.id)
        ?.followUps.filter(
          ({ date }) => changedFrom === null || date <= changedFrom,
        ),
    ),
  );
  const cards = editCards({
    ...present,
    history,
    cards: earlier,
    commitments: taken,
    hour,
    now: now.toISOString(),
    lastDay: draft.saved.profile.today,
    lastKnown: draft.saved.view(compass)?.date ?? null,
    changedFrom,
    doubtedIds: draft.view(openQuestion)?.transactionIds ?? [],
  });
  draft.replaceAll(insights, cards);
  draft.replaceAll(commitments, taken);
  draft.replaceAll(lessons, lessonsOf(cards, today));
  draft.replaceAll(
    reminders,
    taken.flatMap((step) => {
      const reminder = reminderFor(step, history, today);
      return reminder
        ? { ...reminder, goalName: goalOf(step.goalId)?.goal.name ?? null }
        : [];
    }),
  );
}

function lastDayOf(standing: Standing | undefined): Day | null {
  if (!standing || isOpen(standing)) return null;
  return (
    standing.reachedOn ?? standing.goal.closedOn ?? standing.goal.targetDate
  );
}
