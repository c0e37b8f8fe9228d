import { byDate, groupBy } from '../ledger';
import { accountsOf } from './accounts';
import { rowReader } from './arrivals';
import type { AccountSettings, Facts } from './facts';
import type { Ledger, LedgerRow } from './ledger';
import { mergeRows } from './merge';
import { settle } from './settle';

/** Each account's rows, oldest first. */
export type RowsByAccount = Map<string, readonly LedgerRow[]>;

/** A ledger derived earlier, and the accounts whose rows can no longer be taken from it. */
export interface Cached {
  ledger: Ledger;
  stale: readonly string[];
}

/** The ledger that the facts give. A row that comes out as it was cached keeps its identity. */
export function deriveLedger(facts: Facts, cached?: Cached): Ledger {
  const held: RowsByAccount = cached ? rowsByAccount(cached.ledger) : new Map();
  for (const account of facts.accounts) {
    if (cached && !cached.stale.includes(account.id)) continue;
    held.set(account.id, replay(account, facts));
  }
  const ledger = ledgerOf(facts, held);
  if (!cached?.stale.length) return ledger;
  const before = new Map(cached.ledger.rows.map((row) => [row.id, row]));
  const rows = ledger.rows.map((row) => {
    const old = before.get(row.id);
    return old && isUnchanged(old, row) ? old : row;
  });
  return { ...ledger, rows };
}

export function rowsByAccount({ rows }: Ledger): RowsByAccount {
  return groupBy(rows, ({ accountId }) => accountId);
}

/** Within a day, accounts follow each other in the order in which they first had a delivery. */
export function ledgerOf(facts: Facts, held: RowsByAccount): Ledger {
  const order = new Set(facts.deliveries.map(({ accountId }) => accountId));
  const lists = [...order].map((id) => held.get(id) ?? []);
  return settle({
    accounts: accountsOf(facts, held),
    rows: ([] as LedgerRow[]).concat(...lists).sort(byDate),
    merchantRules: facts.merchantRules,
  });
}

function replay(account: AccountSettings, facts: Facts): LedgerRow[] {
  const read = rowReader(account, facts.firstKeys);
  const own = facts.deliveries.filter((one) => one.accountId === account.id);
  let known: LedgerRow[] = [];
  own.forEach((delivery, place) => {
    const bankRows = facts.rowsOf(delivery);
    const arrival = { delivery, bankRows, rows: read(delivery, bankRows) };
    known = mergeRows(known, own.slice(0, place), arrival).rows;
  });
  return known.map((row) => {
    const choices = facts.choices.get(row.id);
    return choices ? { ...row, ...choices } : row;
  });
}

// `unusual` is judged afterwards, from the first day that changed.
function isUnchanged(was: LedgerRow, is: LedgerRow): boolean {
  const fields = Object.keys({ ...was, ...is }) as (keyof LedgerRow)[];
  return fields.every(
    (field) =>
      was[field] === is[field] ||
      field === 'unusual' ||
      JSON.stringify(was[field]) === JSON.stringify(is[field]),
  );
}
