import type {
  InsightRecord,
  LessonRecord,
  ReminderRecord,
} from '@finance-habit/contract';
import {
  reasonsFor,
  type Card,
  type CardAction,
  type Lesson,
  type Reminder,
} from '@finance-habit/core/insights';
import type { Wording } from '../../i18n';
import { inCurrency, prose, wordCard } from '../../i18n/advice';

/** These cards are nothing but their offer. Any other reports something, which stays true when its offer lapses. */
const ADVICE = ['plan', 'suggestion', 'reduceRunway', 'step', 'retired'];

export function presentCard(card: Card, wording: Wording): InsightRecord {
  const { facts, largest, before, subject } = card;
  const say = inCurrency(wording, card.currency);
  const words = say.texts.insights;
  const { title, body } = wordCard(card, wording);
  return {
    ...card,
    rule: facts.rule,
    title,
    body: prose(
      body,
      words.largest(largest, say),
      before && subject && words.before(before, subject.category, say),
    ),
    relatedTxIds: card.evidence,
    goalId: card.goal?.id ?? null,
    expired: card.expired && ADVICE.includes(facts.rule),
    action: presentAction(card, say),
    reasons: reasonsFor(card),
    result: facts.rule === 'followUp' ? facts.followUp.result : null,
  };
}

type Offer = NonNullable<InsightRecord['action']>;

function typeOf(action: CardAction): Offer['type'] {
  if (action.type !== 'steps') return action.type;
  if (action.steps.length > 1) return 'plan';
  return ['cap', 'fees'].includes(action.steps[0]?.kind ?? '')
    ? 'habit'
    : 'reminder';
}

function presentAction(
  { action, acceptance, expired }: Card,
  say: Wording,
): Offer | null {
  if (!action || expired || acceptance?.state === 'over') return null;
  const words = say.texts.steps;
  const running =
    action.type === 'steps'
      ? {
          ...action,
          steps: action.steps.filter(
            (_, index) => !acceptance?.takings[index]?.endedOn,
          ),
        }
      : action;
  return {
    type: typeOf(action),
    label: words.offer(action, say),
    done: acceptance && words.done(running, acceptance, say),
    canUndo: acceptance?.state === 'undoable',
  };
}

export function presentReminder(
  reminder: Reminder,
  wording: Wording,
): ReminderRecord {
  return {
    ...reminder,
    title: wording.texts.steps.reminder(reminder, wording),
  };
}

export function presentLesson(lesson: Lesson, wording: Wording): LessonRecord {
  return { ...lesson, ...wording.texts.insights.lesson(lesson, wording) };
}
