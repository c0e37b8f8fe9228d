import { single } from '../collection';
import type { Draft } from '../draft';

/** Removed accounts are no longer remembered. Earned badges stay as they are. */
export function upgradeAchievements(draft: Draft): void {
  draft.set(single('seenAccounts'), null);
  draft.set(single('seenSampleAccounts'), null);
}
