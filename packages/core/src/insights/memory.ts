import { daysBetween, type Day } from '../calendar';
import { CARD_LIFE_DAYS, wasShown, type Card } from './card';
import type { Facts } from './facts';
import type { Finding, Rule } from './finding';
import { isRefused, mutedUntil } from './learning';
import { overlap } from './subject';

/** A lasting state is told again when it has gone further by this share, or twice that after a dismissal. */
const CHANGE_SHARE = 0.25;
/** After this long, or twice as long after a dismissal, the same state is news again. */
const FORGOTTEN_DAYS = 140;

const patience = (card: Card): number => (isRefused(card) ? 2 : 1);

/** An idea waits for any card on its category, but never holds up news. */
const isIdea = ({ rule }: Facts): boolean =>
  rule === 'weeklyMove' || rule === 'suggestion';

/** True when the member has not been told this, and has not asked to be spared it. `cards` are oldest first. */
export function isNew(
  finding: Finding,
  { kind, restDays = 0, quietDays = 0 }: Rule,
  cards: readonly Card[],
  today: Day,
): boolean {
  const { topic, occasion, level, subject, facts, worth } = finding;
  const isWithin = (card: Card, days: number): boolean =>
    daysBetween(card.date, today) < days * patience(card);
  const own = cards.filter((card) => card.topic === topic);
  const last = own.at(-1);
  if (last?.dismissal?.reason === 'later')
    return daysBetween(last.dismissal.on, today) >= CARD_LIFE_DAYS;
  if (own.some((card) => card.occasion === occasion)) return false;
  if (worth < 1 && mutedUntil(cards, facts.rule, today)) return false;
  const isCrowded = cards.some(
    (card) =>
      wasShown(card) &&
      (isIdea(facts) || !isIdea(card.facts)) &&
      !!subject &&
      (card.subject?.category === subject.category ||
        overlap(card.subject, subject)) &&
      isWithin(card, quietDays),
  );
  if (isCrowded || (last && isWithin(last, restDays))) return false;
  if (!last || level === undefined || last.level === null) return true;
  const change =
    ((level - last.level) * (kind === 'win' ? -1 : 1)) /
    Math.max(1, last.level);
  return (
    change >= CHANGE_SHARE * patience(last) || !isWithin(last, FORGOTTEN_DAYS)
  );
}

/** What the member last heard on this topic, if they may still remember it. */
export function saidBefore(
  { topic, level }: Finding,
  cards: readonly Card[],
  today: Day,
): Card['before'] {
  const last = cards.filter((card) => card.topic === topic).at(-1);
  if (level === undefined || !last || last.level === null) return null;
  const isRemembered = daysBetween(last.date, today) < FORGOTTEN_DAYS;
  return isRemembered ? { date: last.date, level: last.level } : null;
}
