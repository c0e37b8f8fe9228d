import { goals } from '../collections/goals';
import type { Draft } from '../draft';

/** Format 1 kept no earlier terms, so a goal's present ones stand for its whole past. */
export function upgradeGoals(draft: Draft): void {
  for (const goal of draft.all(goals))
    draft.put(goals, { ...goal, earlier: [] });
}
