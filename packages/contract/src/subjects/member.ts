import { LANGUAGES } from '@finance-habit/core/member';
import { TIERS } from '@finance-habit/core/tiers';
import { z } from 'zod';
import { amount, currency, day, id, instant, month, name } from '../fields';
import type { Subject } from '../subject';

export const timezone = z.string().min(1).max(64);
export const language = z.enum(LANGUAGES);

const user = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  createdAt: instant,
  tier: z.enum(TIERS),
  trialEndsAt: instant.nullable(),
  friendCode: z.string().length(8),
  timezone,
  language,
  /** The main currency: the member's choice, or else the one with most transactions. */
  currency,
  /** The member's day by the server's clock. */
  today: day,
});

const flows = { income: amount, spend: amount, refunds: amount, net: amount };

/** The month that holds `asOf`, up to that day. */
const monthSummary = z.object({
  month,
  asOf: day,
  currency,
  ...flows,
  otherCurrencies: z.array(z.object({ currency, ...flows })),
});

export type User = z.infer<typeof user>;
export type MonthSummary = z.infer<typeof monthSummary>;

export const memberApi = {
  routes: {
    'GET /me': {
      summary: 'Read the profile and the tier',
      access: 'member',
      output: user,
    },
    'PATCH /me': {
      summary: 'Change the display name, time zone, language or main currency',
      access: 'member',
      body: z
        .object({ displayName: name, timezone, language, currency })
        .partial(),
      output: user,
    },
  },
  lists: {},
  views: { user, month: monthSummary },
} satisfies Subject;
