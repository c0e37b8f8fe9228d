import { COVERAGE_KINDS } from '@finance-habit/core/analysis';
import { z } from 'zod';
import { amount, category, currency, dayRange, id, month } from '../fields';
import type { Subject } from '../subject';

const MOST_WEEKS = 1040;

const coverage = z.enum(COVERAGE_KINDS);

const movement = dayRange.extend({
  moneyIn: amount,
  moneyOut: amount,
  net: amount,
});

const cashFlow = movement.extend({
  currency,
  /** Oldest first. */
  weeks: z.array(
    movement.extend({
      coverage,
      /** The balance at the week's end, or without one the change so far. */
      running: amount.nullable(),
    }),
  ),
  hasBalance: z.boolean(),
  /** The accounts whose balance is unknown in some week. */
  withoutBalance: z.array(z.string()),
  opening: amount.nullable(),
  hasPending: z.boolean(),
  /** Moves between these accounts, left out because they cancel within a week. */
  internalIds: z.array(id),
});

const portion = z.object({
  key: z.string(),
  amount,
  /** From 0 to 1. */
  share: z.number(),
  count: z.number(),
});

const merchant = portion.extend({ name: z.string().nullable(), category });

const analysis = dayRange.extend({
  month,
  currency,
  coverage,
  income: amount,
  spend: amount,
  /** These three lists are largest first, and each adds up to `spend`. */
  drivers: z.array(
    portion.extend({ key: category, topMerchant: z.string().nullable() }),
  ),
  merchants: z.array(merchant),
  accounts: z.array(portion.extend({ merchants: z.array(merchant) })),
  comparison: z.object({
    /** The same days of each month that is averaged. */
    ranges: z.array(dayRange),
    categories: z.array(
      z.object({
        category,
        spent: amount,
        average: amount,
        difference: amount,
      }),
    ),
  }),
  drift: z.object({
    recent: dayRange,
    prior: dayRange,
    merchants: z.array(
      z.object({
        merchantKey: z.string(),
        merchantName: z.string(),
        recent: amount,
        priorAverage: amount,
        rise: amount,
        billingTiming: z.boolean(),
      }),
    ),
  }),
  /** Up to twelve months, oldest first. */
  trend: z.array(
    dayRange.extend({
      month,
      coverage,
      spend: amount,
      categories: z.partialRecord(category, amount),
    }),
  ),
  /** Accounts too new to compare, which `comparison` and `drift` leave out. */
  omitted: z.object({ accountIds: z.array(id), transactionIds: z.array(id) }),
});

export type CashFlowReport = z.infer<typeof cashFlow>;
export type AnalysisRecord = z.infer<typeof analysis>;

export const analysisApi = {
  routes: {
    'GET /cashflow': {
      summary: 'Money in and out by week, with the running balance',
      access: 'member',
      query: z.object({
        /** Without it, every account in the main currency. */
        accountId: id.optional(),
        weeks: z.coerce.number().int().min(1).max(MOST_WEEKS).optional(),
      }),
      output: z.object({ cashFlow: cashFlow.nullable() }),
    },
    'GET /analysis': {
      summary: 'A month’s drivers, drift, averages, trend and money flow',
      access: 'premium',
      query: z.object({ month: month.optional() }),
      output: z.object({ analysis: analysis.nullable() }),
    },
  },
  lists: {},
  views: {},
} satisfies Subject;
