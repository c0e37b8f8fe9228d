import { ACCOUNT_TYPES } from '@finance-habit/core/ledger';
import { z } from 'zod';
import { amount, currency, day, dayRange, id, instant } from '../fields';
import type { Subject } from '../subject';

const link = z.object({
  id,
  institutionName: z.string(),
  source: z.enum(['sandbox', 'statement']),
  status: z.enum(['connected', 'reauth_required', 'error', 'removed']),
  lastSyncAt: instant.nullable(),
});

const account = z.object({
  id,
  itemId: id,
  name: z.string(),
  mask: z.string(),
  type: z.enum(ACCOUNT_TYPES),
  currency,
  currentBalance: amount.nullable(),
  balanceDate: day.nullable(),
  coverage: z.array(dayRange),
  closed: z.boolean(),
  newlyOpened: z.boolean(),
});

export type LinkRecord = z.infer<typeof link>;
export type AccountRecord = z.infer<typeof account>;

export const linksApi = {
  routes: {},
  lists: { links: link, accounts: account },
  views: {},
} satisfies Subject;
