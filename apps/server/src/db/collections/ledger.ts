import type {
  AccountSettings,
  Delivery,
  MerchantRule,
  RowChoices,
} from '@finance-habit/core/intake';
import type { Account, AccountType } from '@finance-habit/core/ledger';
import type { Answers } from '../../banks/statements';
import { collection, single } from '../collection';

export interface RememberedReading {
  answers: Answers;
  accountType?: AccountType;
}

/** How to recognise and read an account's next file. */
export interface AccountOrigin {
  /** The numbers or names that its files have given it. */
  keys: string[];
  /** By the signature of the files' layout. */
  readings: Record<string, RememberedReading>;
}

export interface StoredDelivery extends Delivery {
  origin?: AccountOrigin;
  rowCount: number;
  /** See `db/packedRows.ts`. */
  packedRows: string;
}

// What the banks said. A delivery's rows never change.
export const deliveries = collection<StoredDelivery>('deliveries');

// What the member said.
export const accountSettings = collection<AccountSettings>('accountSettings');
export const rowChoices = collection<{ id: string } & RowChoices>('rowChoices');
export const merchantRules = collection<{ id: string } & MerchantRule>(
  'merchantRules',
);

/** The entries of `Facts.firstKeys`, written when the rules change. */
export const firstKeys = single<[string, string][]>('firstKeys');

/** Derived, as are the rows in `db/ledgerMonths.ts`. Both are written only through `Draft.cacheLedger`. */
export const accounts = collection<Account>('accounts');
