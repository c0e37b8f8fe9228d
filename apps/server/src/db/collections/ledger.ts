import type { MerchantRule } from '@finance-habit/core/intake';
import type { Account } from '@finance-habit/core/ledger';
import { collection } from '../collection';

// Written only through `Draft.setLedger`.
export const accounts = collection<Account>('accounts');
export const merchantRules = collection<{ id: string } & MerchantRule>(
  'merchantRules',
);
