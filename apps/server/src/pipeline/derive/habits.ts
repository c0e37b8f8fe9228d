import { habitStanding, type Habit } from '@finance-habit/core/habits';
import type { History } from '@finance-habit/core/ledger';
import { habits, habitStandings } from '../../db/collections/habits';
import { commitments } from '../../db/collections/insights';
import type { Derivation } from '../derivation';

export function deriveHabits({ draft, history, today }: Derivation): void {
  // A cap for the rest of a month takes its habit with it, unless the member has changed that.
  for (const { id, step } of draft.all(commitments)) {
    const isLapsed = step.until !== undefined && step.until < today;
    if (isLapsed && draft.get(habits, id)?.limit === step.habit?.limit)
      draft.remove(habits, id);
  }
  const standings = draft.all(habits).map((habit) => {
    const previous = draft.get(habitStandings, habit.id);
    return {
      ...habitStanding(habit, history, today, previous),
      merchantName: merchantNameOf(habit, history),
    };
  });
  draft.replaceAll(habitStandings, standings);
}

function merchantNameOf(habit: Habit, history: History): string | null {
  if (habit.scope !== 'merchant') return null;
  const latest = history.transactions.findLast(
    (row) => row.merchantKey === habit.scopeValue,
  );
  return latest?.merchantName ?? habit.scopeValue;
}
