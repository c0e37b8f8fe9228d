import {
  ASIDE_REASONS,
  NOTE_MAX_LENGTH,
  TRAITS,
} from '@finance-habit/core/ledger';
import { z } from 'zod';
import {
  amount,
  category,
  currency,
  day,
  done,
  id,
  name,
  sentCategory,
} from '../fields';
import type { Subject } from '../subject';

const MOST_ROWS_EDITED = 1000;

const transaction = z.object({
  id,
  accountId: id,
  date: day,
  /** Positive is money out. */
  amount,
  currency,
  description: z.string(),
  merchantName: z.string().nullable(),
  merchantKey: z.string(),
  category,
  userCategory: category.nullable(),
  trait: z.enum(TRAITS).nullable(),
  pending: z.boolean(),
  excluded: z.boolean(),
  excludedAs: z.enum(ASIDE_REASONS).optional(),
  isTransfer: z.boolean(),
  transferPairId: id.nullable(),
  refundOfId: id.nullable(),
  note: z.string().optional(),
  /** What its text and file say, and what the member has said: with these the app can apply an edit offline. */
  found: category,
  foundName: z.string().optional(),
  userTransfer: z.boolean().nullable(),
  userAside: z.enum(['excluded', 'oneOff', 'counted']).optional(),
  /** Why this outflow is unusual, when it is. */
  unusual: z.enum(['large', 'newMerchant']).optional(),
});

const transactionEdit = z
  .object({
    /** Null goes back to the category that was found for it. */
    userCategory: sentCategory.nullable(),
    /** With `userCategory`: use it for this merchant's other and future rows too. */
    alwaysForMerchant: z.boolean(),
    excluded: z.boolean(),
    oneOff: z.boolean(),
    isTransfer: z.boolean(),
    /** Empty removes it. */
    note: z.string().max(NOTE_MAX_LENGTH),
  })
  .partial();

/** What the member has said about a merchant's past and future rows. */
const merchantRule = z.object({
  /** The rows' `merchantKey`. */
  id: z.string(),
  in: category.optional(),
  out: category.optional(),
  name: z.string().optional(),
});

/** The category that was found never changes, so a caller who sends `category` means the member's own. */
function withUserCategory(sent: unknown): unknown {
  return sent instanceof Object && 'category' in sent
    ? { userCategory: sent.category, ...sent }
    : sent;
}

export type TransactionRecord = z.infer<typeof transaction>;
export type MerchantRuleRecord = z.infer<typeof merchantRule>;

export const transactionsApi = {
  routes: {
    'GET /transactions': {
      summary: 'List transactions, newest first',
      access: 'member',
      query: z.object({
        from: day.optional(),
        to: day.optional(),
        search: z.string().max(100).optional(),
        limit: z.coerce.number().int().min(1).optional(),
      }),
      output: z.object({
        count: z.number(),
        transactions: z.array(transaction),
      }),
    },
    'PATCH /transactions/:id': {
      summary:
        'Recategorise a transaction, set it aside, mark it a transfer or add a note',
      access: 'member',
      body: z.preprocess(withUserCategory, transactionEdit),
      output: transaction,
    },
    'PATCH /transactions': {
      summary: 'Make one edit to several transactions',
      access: 'member',
      body: z.object({
        ids: z.array(id).min(1).max(MOST_ROWS_EDITED),
        edit: transactionEdit.omit({ alwaysForMerchant: true }),
      }),
      output: done,
    },
    'PATCH /merchants': {
      summary: 'Rename a merchant, or say what its money in or out is',
      access: 'member',
      // The key is in the body, since an address ends up in logs.
      body: z.object({
        merchantKey: z.string().min(1),
        /** Null takes an answer or a name back. */
        edit: z
          .object({
            in: sentCategory.nullable(),
            out: sentCategory.nullable(),
            name: name.nullable(),
          })
          .partial(),
      }),
      output: done,
    },
  },
  lists: { transactions: transaction, merchantRules: merchantRule },
  views: {},
} satisfies Subject;
