import { addDays, daysBetween, type Day } from '../calendar';
import { groupBy, type Category } from '../ledger';
import { insightId, type InsightState } from './card';
import type { GoalRuleName } from './facts';
import { DISMISS_REASONS, type DismissReason, type GoalCard } from './goalCard';
import type { Subject } from './subject';

const DISMISSED_FACTOR = 0.5;
const ACTED_FACTOR = 1.25;
const MAX_PREFERENCE = 2;
const DISMISSALS_TO_MUTE = 3;
const MUTE_DAYS = 90;
export const LATER_DAYS = 14;

/**
 * Nothing is stored about learning but the member's answers on the cards,
 * so undoing an answer also undoes what it taught.
 */
function answered(cards: readonly GoalCard[]): GoalCard[] {
  return cards.filter(
    (card) => card.teaches && (card.acceptance || isRefused(card)),
  );
}

/** "Later" postpones a card and counts against nothing. */
export function isRefused({ dismissal, teaches }: GoalCard): boolean {
  return teaches && dismissal !== null && dismissal.reason !== 'later';
}

/** `cards` share one topic, oldest first. */
export function preferenceOf(cards: readonly GoalCard[]): number {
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
  cards: readonly GoalCard[],
  rule: GoalRuleName,
  today: Day,
): Day | null {
  const days = cards
    .filter((card) => card.facts.rule === rule && isRefused(card))
    .map((card) => card.dismissal?.on ?? card.date)
    .sort();
  const muted = days[days.length - (days.length % DISMISSALS_TO_MUTE) - 1];
  const isMuted = muted !== undefined && daysBetween(muted, today) < MUTE_DAYS;
  return isMuted ? addDays(muted, MUTE_DAYS) : null;
}

function isEssentialCard(card: GoalCard): boolean {
  return card.teaches && card.dismissal?.reason === 'essential';
}

/** What a card asks the member to spend less on, if anything. */
function cutSubject({ action, subject, facts }: GoalCard): Subject | null {
  if (facts.rule === 'freedMoney') return null;
  return action?.type === 'habit' ? action.subject : subject;
}

export function essentialsOf(cards: readonly GoalCard[]): Subject[] {
  return cards
    .filter(isEssentialCard)
    .flatMap((card) => cutSubject(card) ?? []);
}

/** The whole categories among them, which the compass and the weekly Move leave alone too. */
export function essentialCategories(cards: readonly GoalCard[]): Category[] {
  return essentialsOf(cards)
    .filter(({ merchant }) => !merchant)
    .map(({ category }) => category);
}

export const LESSON_TYPES = ['essential', 'muted', 'less', 'more'] as const;

/** One thing learned, as the member sees it. */
export interface Lesson {
  id: string;
  type: (typeof LESSON_TYPES)[number];
  rule: GoalRuleName;
  subject: Subject | null;
  until: Day | null;
  /** The answers that taught it. Resetting it makes them teach nothing. */
  cardIds: string[];
}

export function lessonsOf(cards: readonly GoalCard[], today: Day): Lesson[] {
  const taught = answered(cards);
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
      const card = essential ?? (own[0] as GoalCard);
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

/** "Essential" needs something that the card would cut, and a report cannot be put off. */
export function reasonsFor(card: GoalCard): DismissReason[] {
  if (card.acceptance || ['followUp', 'reached'].includes(card.facts.rule))
    return [];
  return cutSubject(card) ? [...DISMISS_REASONS] : ['wrong', 'later'];
}

/** The card as the member marked it. Putting away advice that was taken, or a report, teaches nothing. */
export function answer(
  card: GoalCard,
  state: InsightState,
  reason: DismissReason | null,
  today: Day,
): GoalCard {
  const reasons = reasonsFor(card);
  if (state !== 'dismissed' || reasons.length === 0)
    return { ...card, state, dismissal: null };
  const on = card.dismissal?.on ?? today;
  const given = reasons.find((one) => one === reason) ?? null;
  return { ...card, state, dismissal: { on, reason: given }, teaches: true };
}
