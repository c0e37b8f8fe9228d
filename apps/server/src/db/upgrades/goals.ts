import { collection } from '../collection';
import { goals, type StoredGoal } from '../collections/goals';
import type { Draft } from '../draft';
import { upgradeCards } from './cards';

type OldGoal = Omit<StoredGoal, 'earlier'> &
  Record<'highestTarget' | 'revision' | 'revisedOn', unknown>;

/** Format 1 kept no earlier terms, so a goal's present ones stand for its whole past. */
export function upgradeGoals(draft: Draft): void {
  for (const old of draft.all(collection<OldGoal>('goals'))) {
    const {
      highestTarget: _highest,
      revision: _revision,
      revisedOn: _on,
      ...goal
    } = old;
    draft.put(goals, { ...goal, earlier: [] });
  }
  upgradeCards(draft);
}
