import { daysBetween, trailingDays, type Day } from '../calendar';
import { usualMonth } from '../compass';
import { isOpen, type Standing } from '../goals';
import type { Habit } from '../habits';
import type { Category, History } from '../ledger';
import type { Card } from './card';
import { essentialsOf } from './learning';
import type { Commitment } from './plan/commitment';
import { holdsSubject, type Subject } from './subject';

/** What is known of a member. */
export interface Known {
  history: History;
  standings: readonly Standing[];
  /** Oldest first. */
  cards: readonly Card[];
  commitments: readonly Commitment[];
  habits: readonly Habit[];
  today: Day;
}

/** What a rule may read. */
export interface Scene extends Known {
  /** Every window ends here: the last day with data, or Sunday for the weekly signals. */
  day: Day;
  /** A usual month's spending, by which sizes are judged. */
  month: number;
}

/** An event is news for this long after the data shows it. */
const NEWS_DAYS = 21;
/** A change of this share of a month is worth the most. */
const TELLING_SHARE = 0.1;

export function sceneOn(known: Known, day: Day): Scene {
  const { history } = known;
  const month =
    usualMonth(history, day)?.average ?? history.spentIn(trailingDays(day, 30));
  return { ...known, day, month: Math.max(1, month) };
}

/** Works something out once for each scene, since several rules ask. */
export function perScene<Value>(
  find: (scene: Scene) => Value,
): (scene: Scene) => Value {
  const found = new WeakMap<Scene, Value>();
  return (scene) => {
    if (!found.has(scene)) found.set(scene, find(scene));
    return found.get(scene) as Value;
  };
}

export function isRecent({ day }: Scene, date: Day): boolean {
  return date <= day && daysBetween(date, day) < NEWS_DAYS;
}

/** From 0 to 0.9, by what `monthly` is to this member. */
export function worthOf({ month }: Scene, monthly: number): number {
  return Math.min(0.9, Math.abs(monthly) / (month * TELLING_SHARE));
}

export function openGoals(scene: Scene, type: 'save' | 'reduce'): Standing[] {
  return scene.standings.filter((one) => one.goal.type === type && isOpen(one));
}

/** A category with a reduce goal belongs to that goal, so that no saving is counted twice. */
export function hasOwnGoal(scene: Scene, category: Category): boolean {
  return openGoals(scene, 'reduce').some(
    ({ goal }) => goal.category === category,
  );
}

const essentialsIn = perScene(({ cards }) => essentialsOf(cards));

export function isEssential(scene: Scene, subject: Subject): boolean {
  return essentialsIn(scene).some((one) => holdsSubject(one, subject));
}

export function lastSaid({ cards }: Scene, topic: string): Card | undefined {
  return cards.filter((card) => card.topic === topic).at(-1);
}
