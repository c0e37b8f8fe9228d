import type {
  InsightRecord,
  LessonRecord,
  ReminderRecord,
} from '@finance-habit/contract';
import {
  isGoalCard,
  reasonsFor,
  type GoalCard,
  type Lesson,
  type Reminder,
} from '@finance-habit/core/insights';
import type { StoredCard } from '../../db/collections/insights';
import type { Wording } from '../../i18n';
import { inCurrency, wordCard } from '../../i18n/advice';

export function presentCard(card: StoredCard, wording: Wording): InsightRecord {
  const common = {
    ...card,
    rule: card.facts.rule,
    relatedTxIds: card.evidence,
    whatIf: card.whatIf ?? null,
  };
  if (!isGoalCard(card)) {
    const text = wording.texts.signals.card(card.facts, wording);
    return {
      ...common,
      ...text,
      goalId: null,
      expired: false,
      action: null,
      reasons: [],
      result: null,
    };
  }
  const say = inCurrency(wording, card.currency);
  const { facts } = card;
  return {
    ...common,
    ...wordCard(say.texts.insights.cards, facts, card.goal, say),
    goalId: card.goal?.id ?? null,
    // A report of what happened stays true. Only its offer lapses.
    expired:
      card.expired &&
      !card.acceptance &&
      !['followUp', 'reached'].includes(facts.rule),
    action: presentAction(card, say),
    reasons: reasonsFor(card),
    result: facts.rule === 'followUp' ? facts.followUp.result : null,
  };
}

function presentAction(
  { action, acceptance, expired }: GoalCard,
  say: Wording,
): InsightRecord['action'] {
  if (!action || (expired && !acceptance)) return null;
  const words = say.texts.insights;
  return {
    type: action.type,
    label: words.offer(action, say),
    done: acceptance && words.done(action, acceptance.on, say),
  };
}

export function presentReminder(
  reminder: Reminder,
  wording: Wording,
): ReminderRecord {
  return {
    ...reminder,
    title: wording.texts.insights.reminder(reminder, wording),
  };
}

export function presentLesson(lesson: Lesson, wording: Wording): LessonRecord {
  return { ...lesson, ...wording.texts.insights.lesson(lesson, wording) };
}
