import { COMPASS_STATES } from '@finance-habit/core/compass';
import { z } from 'zod';
import { amount, day, id, month } from '../fields';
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

const cash = z.object({
  accountId: id,
  accountName: z.string(),
  payday: day,
  /** The lowest balance expected before then, and its day. */
  low: amount,
  lowOn: day,
  /** Zero, or the usual low of a member who lives in an overdraft. */
  floor: amount,
  isShort: z.boolean(),
});

const compass = snapshot.extend({
  spent: amount,
  average: amount.nullable(),
  expected: amount.nullable(),
  forecast: amount.nullable(),
  roughForecast: amount.nullable(),
  low: amount.nullable(),
  high: amount.nullable(),
  outlookRatio: z.number().nullable(),
  /** The verdict in a few words. It is the state unless `muted`. */
  headline: z.string(),
  reason: z.string(),
  /** The daily figure as a sentence, or what to do without one. */
  advice: z.string().nullable(),
  /** What the headline says of the month, which gives it its colour. */
  rating: z.enum(COMPASS_STATES).nullable(),
  muted: z.boolean(),
  /** The day that `left`, `daysLeft`, `daily` and `estimate` count from. `date` is the last day with data. */
  today: day,
  /** 1.05 of the usual month, less what is spent, estimated and due. */
  left: amount.nullable(),
  daysLeft: z.number().nullable(),
  daily: z.object({ amount, note: z.string() }).nullable(),
  /** What has probably been spent in today's month since the data ends. */
  estimate: z.object({ since: day, amount }).nullable(),
  cash: cash.nullable(),
  /** The first payday that the data does not show yet. */
  payDue: day.nullable(),
  /** Accounts too new to be on the dial. */
  leftOut: z.array(z.string()),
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
