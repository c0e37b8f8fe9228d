import type { Day } from '@finance-habit/core/calendar';
import { startGoal, type GoalTerms } from '@finance-habit/core/goals';
import { goals } from '../db/collections/goals';
import type { Draft } from '../db/draft';
import { refusal } from '../http/refusal';

const MAX_GOALS = 50;

/** From the goal form, or by accepting a suggested goal. */
export function addGoal(
  draft: Draft,
  id: string,
  terms: GoalTerms,
  today: Day,
  now: Date,
): void {
  if (draft.all(goals).length >= MAX_GOALS) {
    throw refusal(400, 'too_many', (texts) => texts.goals.tooMany(MAX_GOALS));
  }
  const { history } = draft;
  draft.put(goals, {
    ...startGoal({ id, createdAt: now.toISOString() }, terms, history, today),
    basisAccountIds: history.accounts.map((account) => account.id),
  });
}
