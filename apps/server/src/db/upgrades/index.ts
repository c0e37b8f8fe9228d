import { profile } from '../collections/profile';
import { Draft } from '../draft';
import type { Member } from '../member';
import { upgradeAchievements } from './achievements';
import { upgradeGoals } from './goals';
import { splitLedger } from './ledger';

/**
 * Brings a member's records to the next format. It reads an old shape through a collection of
 * its own, such as `collection<OldGoal>('goals')`, and writes the new one. A released step is never edited.
 */
type Step = (draft: Draft) => void;

/**
 * Each format's steps, in order, from format 1 on, which release 0.1.0 wrote. A release with a new
 * format also has a migration in `db/migrations`, so that earlier releases refuse its data.
 */
const STEPS: readonly (readonly Step[])[] = [
  // From format 1 to 2.
  [splitLedger, upgradeGoals, upgradeAchievements],
];

/** The shape of the records that this release reads and writes. */
export const RECORD_FORMAT = STEPS.length + 1;

/** The member in the current format, and due to have everything derived again. */
export function upgraded(member: Member, format: number): Draft {
  const draft = new Draft(member);
  for (const step of STEPS.slice(format - 1).flat()) step(draft);
  draft.set(profile, { ...draft.profile, rulesVersion: 0 });
  return draft;
}
