import type { Day } from '../../calendar';
import type { Earning, Family, Note } from '../badge';

export const MILESTONE_KINDS = [
  'withinTarget',
  'lightest',
  'mostKept',
  'spentLess',
  'putAway',
  'monthOnTrack',
  'savingRun',
  'monthKept',
  'goalQuarter',
  'longestStreak',
  'stepHeld',
] as const;

export type MilestoneKind = (typeof MILESTONE_KINDS)[number];

/** Less than this share of a usual month is not worth telling. */
export const MATERIAL_SHARE_OF_USUAL = 0.01;

/** Something true and good that is smaller than a badge. It is dated to the end of its period. */
export interface Milestone {
  /** The same for the same event, whenever it is found. */
  id: string;
  news: Note<MilestoneKind>;
  /** Called only for a milestone that is new or has changed, since it reads the rows. */
  earning: () => Earning;
  date: Day;
}

/** These rest on a goal, habit or step, and outlive it. The others follow the ledger as it is corrected. */
export const LASTING_KINDS: readonly MilestoneKind[] = [
  'goalQuarter',
  'longestStreak',
  'stepHeld',
];

/** A badge of this family, earned on the same day, already says it. */
export const SAID_BY: Partial<Record<MilestoneKind, Family>> = {
  withinTarget: 'new_normal',
  monthOnTrack: 'on_course',
  goalQuarter: 'goal_getter',
  stepHeld: 'made_it_stick',
};
