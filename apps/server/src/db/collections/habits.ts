import type { Habit, HabitStanding } from '@finance-habit/core/habits';
import { collection } from '../collection';

export interface StoredStanding extends HabitStanding {
  merchantName: string | null;
}

export const habits = collection<Habit>('habits');

/** Derived: one for each habit, under the same id. */
export const habitStandings = collection<StoredStanding>('habitStandings', {
  earned: true,
});
