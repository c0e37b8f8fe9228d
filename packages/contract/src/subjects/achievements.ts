import {
  BADGES,
  FAMILIES,
  MILESTONE_KINDS,
} from '@finance-habit/core/achievements';
import { z } from 'zod';
import {
  amount,
  category,
  currency,
  day,
  dayRange,
  done,
  id,
  instant,
} from '../fields';
import type { Subject } from '../subject';

const badge = z.object({
  code: z.string(),
  family: z.enum(FAMILIES),
  /** Its place in the family, from 1 to `levels`. */
  level: z.number(),
  levels: z.number(),
  title: z.string(),
  /** Such as "3 months". Null in a family of one. */
  tierName: z.string().nullable(),
  rule: z.string(),
});

const proof = z.object({
  ruleVersion: z.number(),
  period: dayRange,
  figures: z.array(
    z.object({
      label: z.string(),
      value: z.string(),
      note: z.string().optional(),
    }),
  ),
  accounts: z.array(z.object({ id, name: z.string() })),
  /** The largest of the `rowCount` transactions behind it, as they were then. */
  rows: z.array(
    z.object({ id, date: day, amount, name: z.string(), category }),
  ),
  rowCount: z.number(),
});

const achievement = badge.extend({
  /** Equal to `code`. */
  id,
  /** What it certifies, without amounts or names, so that it is safe to share. */
  claim: z.string(),
  /** The member's own day on which it was earned. `unlockedAt` starts with it. */
  earnedOn: day,
  unlockedAt: instant,
  discoveredAt: instant,
  /** Found in history that arrived later. */
  backfilled: z.boolean(),
  celebrated: z.boolean(),
  currency,
  proof,
});

const lockedBadge = badge.extend({
  /** From 0 to below 1. */
  share: z.number(),
  /** Such as "2 of 3 months". Null when there is nothing to count. */
  status: z.string().nullable(),
  missing: z.string(),
  /** Why it is held back, when it is. */
  waiting: z.string().nullable(),
  /** The soonest day on which it can be decided. */
  decidedOn: day.nullable(),
  /** False when the history offers no way to earn it. It then stays out of the total. */
  applies: z.boolean(),
  /** What the member can do about it. */
  action: z.enum(['link', 'goal', 'habit', 'insights']).nullable(),
});

const badgeProgress = z.object({
  nearest: z.array(z.string()),
  locked: z.array(lockedBadge),
});

const milestone = z.object({
  /** Its kind and occasion. No route takes it. */
  id: z.string(),
  kind: z.enum(MILESTONE_KINDS),
  date: day,
  title: z.string(),
  body: z.string(),
  /** The one that it is about, if any. */
  category: category.nullable(),
  /** False for one from before joining, or one that an insight already tells. */
  inFeed: z.boolean(),
  currency,
  proof,
});

const stretch = dayRange.extend({ amount }).nullable();

const sinceJoining = z.object({
  joinedOn: day,
  currency,
  /** The usual month on joining, with the months that it averages. */
  before: stretch,
  /** Null until a full month has followed. */
  lately: stretch,
  /** False when the two were spent from different accounts. */
  isLikeForLike: z.boolean(),
  /** Negative when more was taken back out of savings and investments. */
  putAway: amount,
  goalsReached: z.array(z.string()),
  /** The categories whose usual month changed most, either way. */
  changes: z.array(z.object({ category, before: amount, lately: amount })),
});

export type MilestoneRecord = z.infer<typeof milestone>;
export type SinceJoiningRecord = z.infer<typeof sinceJoining>;
export type BadgeRecord = z.infer<typeof badge>;
export type AchievementRecord = z.infer<typeof achievement>;
export type LockedBadgeRecord = z.infer<typeof lockedBadge>;
export type BadgeProgressRecord = z.infer<typeof badgeProgress>;

export const achievementsApi = {
  routes: {
    'POST /achievements/celebrated': {
      summary: 'Note that the member has seen these badges unlock',
      access: 'member',
      body: z.object({ codes: z.array(id).max(BADGES.length) }),
      output: done,
    },
  },
  lists: { achievements: achievement, milestones: milestone },
  views: { badgeProgress, sinceJoining },
} satisfies Subject;
