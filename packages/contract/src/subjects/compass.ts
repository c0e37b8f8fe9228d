import { COMPASS_STATES } from '@finance-habit/core/compass';
import { z } from 'zod';
import { amount, day, month } from '../fields';
import type { Subject } from '../subject';
import { compassDetail } from './compassDetail';

const snapshot = z.object({
  date: day,
  /** Null, like `ratio`, while there is nothing to compare with. */
  state: z.enum(COMPASS_STATES).nullable(),
  ratio: z.number().nullable(),
  /** The dial warns, but the month is heading for its usual total. */
  calm: z.boolean(),
});

const compassMonth = z.object({ id: month, snapshots: z.array(snapshot) });

const compass = snapshot.extend({
  spent: amount,
  average: amount.nullable(),
  expected: amount.nullable(),
  forecast: amount.nullable(),
  roughForecast: amount.nullable(),
  low: amount.nullable(),
  high: amount.nullable(),
  outlookRatio: z.number().nullable(),
  reason: z.string(),
  /** Why there is no state. */
  unrated: z.enum(['learning', 'missingDays', 'noUsual']).nullable(),
  /** Covered days so far, while learning. */
  learnedDays: z.number().nullable(),
  early: z.boolean(),
  stale: z.boolean(),
});

const report = compassDetail.extend({ compass });

export type CompassRecord = z.infer<typeof compass>;
export type SnapshotRecord = z.infer<typeof snapshot>;
export type CompassReportRecord = z.infer<typeof report>;

export const compassApi = {
  routes: {
    'GET /compass': {
      summary: 'Explain the compass, now or as it stood on an earlier day',
      access: 'member',
      query: z.object({ day: day.optional() }),
      output: report,
    },
  },
  lists: { compassMonths: compassMonth },
  views: { compass },
} satisfies Subject;
