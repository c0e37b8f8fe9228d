import { COMPASS_STATES } from '@finance-habit/core/compass';
import { z } from 'zod';
import { amount, day, dayRange, done, id, month } from '../fields';
import type { Subject } from '../subject';

const finishedMonth = z.object({
  month,
  /** Null with no earlier month to compare. */
  state: z.enum(COMPASS_STATES).nullable(),
  headline: z.string(),
  reason: z.string(),
  /** Income and refunds less spending. Negative when more left than came in. */
  kept: amount,
});

const recap = z.object({
  id,
  uploadIds: z.array(id),
  arrived: z.object({
    transactionIds: z.array(id),
    /** Null when the update brought only quiet days. */
    range: dayRange.nullable(),
    spend: amount,
    income: amount,
  }),
  /** The latest month that the update completed. */
  finishedMonth: finishedMonth.nullable(),
  /** What the month under way came to before. Null when it had not begun. */
  earlier: z.object({ asOf: day, spent: amount }).nullable(),
  /** How far each goal’s amount and each streak moved. */
  goals: z.array(z.object({ id, change: amount })),
  habits: z.array(z.object({ id, change: z.number() })),
  unusualIds: z.array(id),
});

export type RecapRecord = z.infer<typeof recap>;

export const recapApi = {
  routes: {
    'GET /recap': {
      summary: 'What the statements since the last recap that was seen changed',
      access: 'member',
      output: z.object({ recap: recap.nullable() }),
    },
    'PUT /recap/seen': {
      summary: 'Mark a recap as seen, so that the next update starts a new one',
      access: 'member',
      body: z.object({ id }),
      output: done,
    },
  },
  lists: {},
  views: { recap: z.object({ id, isSeen: z.boolean() }) },
} satisfies Subject;
