import {
  ACCOUNT_PARTS,
  COMPASS_STATES,
  CONTRIBUTION_KINDS,
  GROUP_KINDS,
  TARGETS,
} from '@finance-habit/core/compass';
import { z } from 'zod';
import { amount, category, currency, day, id, month } from '../fields';

const transactionIds = z.array(id);

const chartDay = z.object({
  date: day,
  spent: amount.nullable(),
  expected: amount.nullable(),
  usual: amount.nullable(),
  likely: amount.nullable(),
  low: amount.nullable(),
  high: amount.nullable(),
});

const cause = z.object({
  kind: z.enum(CONTRIBUTION_KINDS),
  category: category.nullable(),
  name: z.string().nullable(),
  /** Positive is above usual. */
  amount,
});

const namedCharge = z.object({ name: z.string(), amount, transactionId: id });

const wayBack = z.object({
  target: z.enum(TARGETS),
  daysLeft: z.number(),
  room: amount.nullable(),
  perDay: amount.nullable(),
  usualPerDay: amount,
  cuts: z.array(
    z.object({ category, percent: z.number(), usual: amount, amount }),
  ),
  landing: amount,
  backOn: day.nullable(),
});

const explanation = z.object({
  averagedMonths: z.array(z.object({ month, spent: amount })),
  oneOffs: z.array(namedCharge.extend({ month })),
  gap: amount,
  breakdown: z.array(cause.extend({ spent: amount, transactionIds })),
  billsDue: amount,
  everydayLeft: amount,
  /** What followed this date in the averaged months, bills aside. */
  everydayIds: transactionIds,
  bills: z.array(
    namedCharge.extend({ date: day, paid: z.boolean(), varies: z.boolean() }),
  ),
  wayBack: wayBack.nullable(),
  clearsOn: day.nullable(),
});

const monthEnd = z.object({
  month,
  spent: amount,
  average: amount.nullable(),
  state: z.enum(COMPASS_STATES).nullable(),
  ratio: z.number().nullable(),
  cause: cause.nullable(),
  midMonthForecast: amount.nullable(),
});

export const compassDetail = z.object({
  chart: z.array(chartDay),
  explanation: explanation.nullable(),
  monthEnds: z.array(monthEnd),
  accuracy: z
    .object({ withinPercent: z.number(), months: z.number() })
    .nullable(),
  accounts: z.array(
    z.object({
      id,
      name: z.string(),
      part: z.enum(ACCOUNT_PARTS),
      coveredThrough: day.nullable(),
    }),
  ),
  groups: z.array(
    z.object({ kind: z.enum(GROUP_KINDS), currency, amount, transactionIds }),
  ),
  omittedIds: transactionIds,
});
