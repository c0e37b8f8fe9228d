import {
  isGoalCard,
  type Commitment,
  type GoalCard,
  type Lesson,
  type Reminder,
} from '@finance-habit/core/insights';
import type { PlainCard } from '@finance-habit/core/insights/plain';
import { collection } from '../collection';
import type { Member } from '../member';

export type StoredCard = PlainCard | GoalCard;

export const insights = collection<StoredCard>('insights', { earned: true });
export const commitments = collection<Commitment>('commitments', {
  earned: true,
});
export const reminders = collection<Reminder>('reminders', { earned: true });

/** Derived from the member's answers on the goal cards. */
export const lessons = collection<Lesson>('lessons');

export function goalCards(member: Member): GoalCard[] {
  return member.all(insights).filter(isGoalCard);
}

export function plainCards(member: Member): PlainCard[] {
  return member
    .all(insights)
    .filter((card): card is PlainCard => !isGoalCard(card));
}
