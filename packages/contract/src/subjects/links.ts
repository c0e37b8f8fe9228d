import { ACCOUNT_TYPES } from '@finance-habit/core/ledger';
import { z } from 'zod';
import {
  amount,
  currency,
  day,
  dayRange,
  done,
  id,
  instant,
  name,
} from '../fields';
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

const accountEdit = account
  .pick({ type: true, currency: true, closed: true, newlyOpened: true })
  .extend({
    name,
    /** Days that no statement covers, on which nothing happened. */
    wasIdle: z.array(dayRange).max(100),
  })
  .partial();

const upload = z.object({
  id,
  fileName: z.string(),
  uploadedAt: instant,
  period: dayRange,
  accountIds: z.array(id),
  /** The rows that were new when it was uploaded. */
  added: z.number(),
});

// Only the app's own schemes, so that the page can never lead to another site.
const appUrl = z
  .string()
  .max(80)
  .regex(/^(financehabit[\w-]*|exps?):\/\/[\w.:/-]*$/);

export type LinkRecord = z.infer<typeof link>;
export type AccountRecord = z.infer<typeof account>;
export type UploadRecord = z.infer<typeof upload>;

export const linksApi = {
  routes: {
    'POST /links/session': {
      summary: 'Get a short-lived address of the linking page, for one link',
      access: 'member',
      body: z.object({
        /** Adds a statement to this link, or signs in to its bank again. */
        linkId: id.optional(),
        /** Opens the page on the statements that wait for an answer. */
        onWaiting: z.boolean().optional(),
        /** Where the finished page leads back to, on a phone. */
        returnUrl: appUrl.optional(),
        /** The device's currency, suggested for a first file that names none. */
        currency: currency.optional(),
        /** The app's own look. Without it the page follows the system. */
        appearance: z.enum(['light', 'dark']).optional(),
      }),
      output: z.object({ id, url: z.string(), expiresAt: instant }),
    },
    'GET /links': {
      summary: 'List linked institutions',
      access: 'member',
      output: z.object({
        links: z.array(link),
        /** The linking sessions that were finished lately. */
        finishedSessionIds: z.array(id),
      }),
    },
    'DELETE /links/:id': {
      summary: 'Remove a link with its accounts and transactions',
      access: 'member',
      output: done,
    },
    'PATCH /accounts/:id': {
      summary: 'Correct an account, or say when it was not in use',
      access: 'member',
      body: accountEdit,
      output: account,
    },
    'GET /uploads': {
      summary: 'List uploaded statements, newest first',
      access: 'member',
      output: z.object({ uploads: z.array(upload) }),
    },
    'DELETE /uploads/:id': {
      summary: 'Undo an upload, keeping the rows that other files also hold',
      access: 'member',
      output: done,
    },
  },
  lists: { links: link, accounts: account, uploads: upload },
  views: {},
} satisfies Subject;
