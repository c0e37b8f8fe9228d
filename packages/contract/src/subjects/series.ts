import {
  ADDED_CADENCES,
  CADENCE_NAMES,
  SERIES_STATUSES,
} from '@finance-habit/core/recurring';
import { z } from 'zod';
import { amount, category, day, done, id } from '../fields';
import type { Subject } from '../subject';

const series = z.object({
  id,
  merchantName: z.string(),
  category,
  avgAmount: amount,
  monthlyAmount: amount,
  cadence: z.enum(CADENCE_NAMES),
  cadenceDays: z.number(),
  /** May be up to three days overdue. */
  nextDate: day,
  /** Every due date in the next 30 days. Empty for a series that is due later. */
  upcoming: z.array(day),
  status: z.enum(SERIES_STATUSES),
  /** The member added it from one payment. */
  added: z.boolean(),
  /** The amount changes from one charge to the next, so `avgAmount` is the middle one of the latest three. */
  varies: z.boolean(),
  /** The due date that passed without a charge. The outlook counts on it again once it is paid. */
  missedOn: day.nullable(),
  /** The latest charges, oldest first. */
  transactionIds: z.array(id),
  premium: z.literal(true),
});

export type SeriesRecord = z.infer<typeof series>;

export const seriesApi = {
  routes: {
    'GET /series': {
      summary: 'List recurring charges, soonest first',
      access: 'premium',
      output: z.object({ series: z.array(series) }),
    },
    'POST /series': {
      summary: 'Add a recurring charge that was not detected, from one payment',
      access: 'premium',
      body: z.object({ transactionId: id, cadence: z.enum(ADDED_CADENCES) }),
      output: series,
    },
    'GET /series/:id': {
      summary: 'Read a recurring charge',
      access: 'premium',
      output: series,
    },
    'PATCH /series/:id': {
      summary: 'Confirm or ignore a recurring charge, or take that back',
      access: 'premium',
      body: z.object({ status: z.enum(SERIES_STATUSES) }),
      output: series,
    },
    'DELETE /series/:id': {
      summary:
        'Remove an added recurring charge, or ignore a detected one, which would otherwise be found again',
      access: 'premium',
      output: done,
    },
  },
  lists: { series },
  views: {},
} satisfies Subject;
