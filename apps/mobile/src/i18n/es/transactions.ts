import type { transactions as source } from '../en/transactions';

export const transactions: typeof source = {};
