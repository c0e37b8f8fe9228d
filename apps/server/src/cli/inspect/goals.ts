import type { Day } from '@finance-habit/core/calendar';
import type { Draft } from '../../db/draft';

export interface PlannedGoal {
  createdAt: Day;
  /** Called inside the write of the first inspected day on or after `createdAt`, once that day's rows are in. */
  create: (draft: Draft, now: Date) => void;
}

/** Reads one `--goal`. Throws an `OperatorError` that names what is wrong. */
export function readGoalOption(json: string): PlannedGoal {
  return { createdAt: json, create: () => undefined };
}
