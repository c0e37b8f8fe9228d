import type { Goal, GoalStatus } from '@finance-habit/core/goals';
import type { Day } from '@finance-habit/core/calendar';
import type { Money } from '@finance-habit/core/money';
import { collection } from '../collection';

export interface StoredGoal extends Goal {
  /** The accounts that its method or baseline was fixed on. It is fixed afresh once all of them are gone. */
  basisAccountIds: string[];
}

export interface GoalWithProgress extends Goal {
  status: GoalStatus;
  amount: Money;
  putAway: Money;
  shortfall: Money;
  gap: Money;
  progress: number;
  monthlyNeed: Money;
  arrival: Day | null;
  reachedOn: Day | null;
  needsAttention: boolean;
}

export const goals = collection<StoredGoal>('goals');

/** Derived: one for each goal, under the same id. */
export const goalProgress = collection<GoalWithProgress>('goalProgress');
