import { addDays, daysBetween, type Day } from '../calendar';
import { groupBy, type Category } from '../ledger';
import {
  DISMISS_REASONS,
  insightId,
  stepsOf,
  wasShown,
  type Card,
  type DismissReason,
  type InsightState,
} from './card';
import type { RuleName } from './facts';
import type { Subject } from './subject';

const DISMISSED_FACTOR = 0.5;
const ACTED_FACTOR = 1.25;
const MAX_PREFERENCE = 2;
const DISMISSALS_TO_MUTE = 3;
const MUTE_DAYS = 90;

/**
 * Nothing is stored about learning but the member's answers on the cards,
 * so undoing an answer also undoes what it taught.
 */
function answered(cards: readonly Card[]): Card[] {
  return cards.filter(
    (card) => card.teaches && (card.acceptance || isRefused(card)),
  );
}

/** "Later" postpones a card and counts against nothing. */
export function isRefused({ dismissal, teaches }: Card): boolean {
  return teaches && dismissal !== null && dismissal.reason !== 'later';
}

/** `cards` share one topic, oldest first. */
export function preferenceOf(cards: readonly Card[]): number {
  return answered(cards).reduce(
    (preference, card) =>
      Math.min(
        MAX_PREFERENCE,
        preference * (card.acceptance ? ACTED_FACTOR : DISMISSED_FACTOR),
      ),
    1,
  );
}

/** Every third dismissal of a rule silences it for a while. */
export function mutedUntil(
  cards: readonly Card[],
  rule: RuleName,
  today: Day,
): Day | null {
  const days = cards
    .filter(
      (card) => card.facts.rule === rule && wasShown(card) && isRefused(card),
    )
    .map((card) => card.dismissal?.on ?? card.date)
    .sort();
  const muted = days[days.length - (days.length % DISMISSALS_TO_MUTE) - 1];
  const isMuted = muted !== undefined && daysBetween(muted, today) < MUTE_DAYS;
  return isMuted ? addDays(muted, MUTE_DAYS) : null;
}

function isEssentialCard(card: Card): boolean {
  return card.teaches && card.dismissal?.reason === 'essential';
}

/** What a card asks the member to spend less on, if it is one thing. */
function cutSubject(card: Card): Subject | null {
  const [step, another] = stepsOf(card);
  if (another) return null;
  return step
    ? step.subject
    : card.whatIf ||
        card.facts.rule === 'suggestion' ||
        card.facts.rule === 'retired'
      ? card.subject
      : null;
}

export function essentialsOf(cards: readonly Card[]): Subject[] {
  return cards
    .filter(isEssentialCard)
    .flatMap((card) => cutSubject(card) ?? []);
}

/** The whole categories among them, which the compass and the weekly Move leave alone too. */
export function essentialCategories(cards: readonly Card[]): Category[] {
  return essentialsOf(cards)
    .filter(({ merchant }) => !merchant)
    .map(({ category }) => category);
}

export const LESSON_TYPES = ['essential', 'muted', 'less', 'more'] as const;

/** One thing learned, as the member sees it. */
export interface Lesson {
  id: string;
  type: (typeof LESSON_TYPES)[number];
  rule: RuleName;
  subject: Subject | null;
  until: Day | null;
  /** The answers that taught it. Resetting it makes them teach nothing. */
  cardIds: string[];
}

export function lessonsOf(cards: readonly Card[], today: Day): Lesson[] {
  // Taking a plan's steps is no preference: a plan is always shown.
  const taught = answered(cards).filter(
    ({ acceptance, facts }) =>
      !acceptance || !['plan', 'step'].includes(facts.rule),
  );
  const muted = [
    ...groupBy(taught.filter(isRefused), (card) => card.facts.rule),
  ].flatMap(([rule, own]): Lesson[] => {
    const until = mutedUntil(own, rule, today);
    const cardIds = own
      .filter((card) => !isEssentialCard(card))
      .map(({ id }) => id);
    if (!until || cardIds.length === 0) return [];
    return [
      {
        id: insightId('muted', rule),
        type: 'muted',
        rule,
        subject: null,
        until,
        cardIds,
      },
    ];
  });
  const topics = [...groupBy(taught, (card) => card.topic)].map(
    ([topic, own]): Lesson => {
      const essential = own.find(
        (card) => isEssentialCard(card) && cutSubject(card),
      );
      const card = essential ?? (own[0] as Card);
      const leaning = preferenceOf(own) < 1 ? 'less' : 'more';
      return {
        id: insightId(topic),
        type: essential ? 'essential' : leaning,
        rule: card.facts.rule,
        subject: essential ? cutSubject(essential) : card.subject,
        until: null,
        cardIds: own.map(({ id }) => id),
      };
    },
  );
  return [...muted, ...topics];
}

/** Only advice has reasons, and "Essential" needs something that it would cut. */
export function reasonsFor(card: Card): DismissReason[] {
  const isAdvice = card.action !== null || card.whatIf !== null;
  if (!isAdvice || card.acceptance || card.expired) return [];
  return cutSubject(card) ? [...DISMISS_REASONS] : ['wrong', 'later'];
}

/** The card as the member marked it. Putting away advice that was taken, or a report, teaches nothing. */
export function answer(
  card: Card,
  state: InsightState,
  reason: DismissReason | null,
  today: Day,
): Card {
  const reasons = reasonsFor(card);
  if (state === card.state && reason === null) return card;
  // Any dismissal of a lasting state keeps it away for longer.
  if (state !== 'dismissed' || (reasons.length === 0 && card.level === null))
    return { ...card, state, dismissal: null };
  const on = card.dismissal?.on ?? today;
  const given = reasons.find((one) => one === reason) ?? null;
  return { ...card, state, dismissal: { on, reason: given }, teaches: true };
}
