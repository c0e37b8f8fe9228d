import { daysBetween } from '@finance-habit/core/calendar';
import { coach, lessonsOf, type GoalCard } from '@finance-habit/core/insights';
import { goals } from '../../db/collections/goals';
import { habits } from '../../db/collections/habits';
import {
  commitments,
  goalCards,
  insights,
  lessons,
  plainCards,
  reminders,
} from '../../db/collections/insights';
import type { Draft } from '../../db/draft';
import type { Derivation } from '../derivation';
import { goalStandings } from './goals';

const PAST_REMINDER_DAYS = 7;

export function deriveGoalInsights(derivation: Derivation): void {
  const { draft, history, today, now, changedFrom } = derivation;
  for (const card of goalCards(draft)) followOwners(draft, card);
  for (const reminder of draft.all(reminders)) {
    const goal = draft.get(goals, reminder.goalId);
    const isOver =
      !goal ||
      goal.closedOn !== null ||
      daysBetween(reminder.due, today) > PAST_REMINDER_DAYS;
    if (isOver) draft.remove(reminders, reminder.id);
    else draft.put(reminders, { ...reminder, goalName: goal.name });
  }
  const coached = coach({
    history,
    standings: goalStandings(derivation),
    habits: draft.all(habits),
    cards: goalCards(draft),
    commitments: draft.all(commitments),
    otherCardsToday: plainCards(draft).filter((card) => card.date === today),
    today,
    now: now.toISOString(),
    changedFrom,
  });
  const kept = new Set(coached.cards.map(({ id }) => id));
  for (const { id } of goalCards(draft)) {
    if (!kept.has(id)) draft.remove(insights, id);
  }
  for (const card of coached.cards) draft.put(insights, card);
  draft.replaceAll(commitments, coached.commitments);
  draft.replaceAll(lessons, lessonsOf(coached.cards, today));
}

/** A card goes with its accounts and its goal, and follows the goal's name. */
function followOwners(draft: Draft, card: GoalCard): void {
  const { accounts } = draft.ledger;
  const isLinked = card.accountIds.every((id) =>
    accounts.some((account) => account.id === id),
  );
  const goal = card.goal && draft.get(goals, card.goal.id);
  // A dismissal outlives its goal, so that the same advice does not return for the next one.
  const isOrphan = card.goal && !goal && !card.dismissal;
  if (!isLinked || isOrphan) {
    for (const kept of [insights, commitments, reminders])
      draft.remove(kept, card.id);
  } else if (card.goal && goal && goal.name !== card.goal.name) {
    draft.put(insights, { ...card, goal: { ...card.goal, name: goal.name } });
  }
}
