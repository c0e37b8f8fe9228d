import { COMPASS_STATES } from '@finance-habit/core/compass';
import { z } from 'zod';
import { day } from '../fields';
import type { Subject } from '../subject';

const score = z.object({
  date: day,
  /** From 0 to 1000. */
  value: z.number(),
  streakDays: z.number(),
  streakPoints: z.number(),
  /** Null while the compass has no state or its data is stale. */
  compassState: z.enum(COMPASS_STATES).nullable(),
  compassPoints: z.number(),
  goalsOnPace: z.number(),
  goalPoints: z.number(),
  /** Of the last 30 days. */
  mean: z.number(),
  /** Up to 90 days, ending with `date`. */
  history: z.array(
    z.object({ date: day, value: z.number(), mean: z.number() }),
  ),
});

export type ScoreRecord = z.infer<typeof score>;

export const scoreApi = {
  routes: {},
  lists: {},
  views: { score },
} satisfies Subject;
