import type { Account, Category } from '@finance-habit/core/ledger';
import { collection } from '../collection';

// Written only through `Draft.setLedger`.
export const accounts = collection<Account>('accounts');
export const merchantRules = collection<{ id: string; category: Category }>(
  'merchantRules',
);
