import { ASIDE_REASONS, TRAITS } from '@finance-habit/core/ledger';
import { z } from 'zod';
import { amount, category, currency, day, id, sentCategory } from '../fields';
import type { Subject } from '../subject';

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
    isTransfer: z.boolean(),
  })
  .partial();

/** The category that was found never changes, so a caller who sends `category` means the member's own. */
function withUserCategory(sent: unknown): unknown {
  return sent instanceof Object && 'category' in sent
    ? { userCategory: sent.category, ...sent }
    : sent;
}

export type TransactionRecord = z.infer<typeof transaction>;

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
      summary: 'Recategorise a transaction, exclude it or mark it a transfer',
      access: 'member',
      body: z.preprocess(withUserCategory, transactionEdit),
      output: transaction,
    },
  },
  lists: { transactions: transaction },
  views: {},
} satisfies Subject;
