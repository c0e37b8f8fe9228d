import type {
  BadgeProgress,
  Milestone,
  Proof,
  SinceJoining,
  Terms,
  Unlock,
} from '@finance-habit/core/achievements';
import { collection, single } from '../collection';

export interface StoredAchievement extends Unlock {
  /** Equal to `code`, so that a badge is held at most once. */
  id: string;
  unlockedAt: string;
  discoveredAt: string;
  /** Found in history that arrived later, so it is celebrated with the others and sends no notice. */
  backfilled: boolean;
  celebrated: boolean;
  /** Earned on sample data, and erased with it. */
  isSample: boolean;
  currency: string;
}

// Not declared `earned`: badges from real accounts outlive a try of the sample bank.
export const achievements = collection<StoredAchievement>('achievements');

export interface StoredMilestone extends Omit<Milestone, 'earning'> {
  proof: Proof;
  currency: string;
  isFromBeforeJoining: boolean;
}

export const milestones = collection<StoredMilestone>('milestones', {
  earned: true,
});

export const joining = single<
  SinceJoining & { currency: string; goalsReached: string[] }
>('sinceJoining');

export const badgeProgress = single<BadgeProgress[]>('badgeProgress');

/** Set from the starting point on: before it, nothing is earned from the history. */
export const badgeTerms = single<Terms>('badgeTerms', { earned: true });
