import {
  daysBetween,
  daysCovered,
  trailingDays,
  type Day,
  type DayRange,
} from '../calendar';
import { usualMonth } from '../compass';
import { booksOf, isOpen, type Books, type Standing } from '../goals';
import type { HabitRule } from '../habits';
import {
  categoryOf,
  within,
  type Category,
  type History,
  type Transaction,
} from '../ledger';
import { weeksWith } from './blocks';
import {
  holdsSubject,
  isEveryday,
  merchantSubject,
  type Subject,
} from './subject';

/** What every rule may read on one day. */
export interface Setting {
  history: History;
  books: Books;
  today: Day;
  /** The last day with data. Every window ends here. */
  day: Day;
  /** The smallest monthly amount worth a card. */
  material: number;
  standings: readonly Standing[];
  habits: readonly HabitRule[];
  /** What the member has said never to suggest cutting. */
  essentials: readonly Subject[];
}

/** A setting, seen for one goal. */
export interface Scene extends Setting {
  standing: Standing;
}

const MATERIAL_SHARE = 0.01;
const REGULAR_WINDOW_WEEKS = 16;
const REGULAR_SHARE = 0.4;

/** Null until there is a usual month to compare with. */
export function settingOf(
  known: Pick<
    Setting,
    'history' | 'today' | 'standings' | 'habits' | 'essentials'
  >,
): Setting | null {
  const { history } = known;
  const usual = history.asOf && usualMonth(history, history.asOf);
  if (!history.asOf || !usual) return null;
  return {
    ...known,
    books: booksOf(history),
    day: history.asOf,
    material: Math.max(1, usual.average * MATERIAL_SHARE),
  };
}

/** A category with a reduce goal belongs to that goal, so that no saving is counted twice. */
export function isOwnCategory(scene: Scene, category: Category): boolean {
  const { goal } = scene.standing;
  if (goal.type === 'reduce') return goal.category === category;
  return !scene.standings.some(
    (other) => other.goal.category === category && isOpen(other),
  );
}

export function isEssential(setting: Setting, subject: Subject): boolean {
  return setting.essentials.some((one) => holdsSubject(one, subject));
}

/** The purchases in `range` that advice may suggest cutting. */
export function cuttableRows(setting: Setting, range: DayRange): Transaction[] {
  const rows = within(setting.history.spending, range).filter(isEveryday);
  if (setting.essentials.length === 0) return rows;
  return rows.filter((row) => !isEssential(setting, merchantSubject(row)));
}

/** Those of them that count toward the scene's goal. */
export function ownRows(scene: Scene, range: DayRange): Transaction[] {
  return cuttableRows(scene, range).filter((row) =>
    isOwnCategory(scene, categoryOf(row)),
  );
}

export function hasHabitOn({ habits }: Setting, subject: Subject): boolean {
  return habits.some(({ scope, scopeValue }) =>
    scope === 'category'
      ? scopeValue === subject.category
      : scopeValue === subject.merchant?.key,
  );
}

/** True when `day` is one of the last `days` days with data. */
export function isRecent(setting: Setting, day: Day, days: number): boolean {
  return day <= setting.day && daysBetween(day, setting.day) < days;
}

/** A weekly cap means nothing for two holidays a year. */
export function isRegular(
  { day, history }: Setting,
  rows: readonly Transaction[],
): boolean {
  const window = trailingDays(day, REGULAR_WINDOW_WEEKS * 7);
  const knownWeeks = daysCovered(history.covered, window) / 7;
  return weeksWith(within(rows, window), day) >= knownWeeks * REGULAR_SHARE;
}
