import { rowReader } from './arrivals';
import type { RowChoices } from './choices';
import { ledgerOf, rowsByAccount } from './derive';
import type { BankRow, Delivery, Facts } from './facts';
import type { Ledger, LedgerRow } from './ledger';
import { mergeRows } from './merge';
import type { SourceRow } from './source';

export interface Delivered<Row = SourceRow> {
  delivery: Delivery;
  rows: readonly Row[];
}

/** The three counts add up to the rows delivered. */
export interface Counts {
  added: number;
  alreadyThere: number;
  /** Pending rows that this upload replaced with their posted versions. */
  posted: number;
}

export interface Intake extends Counts {
  ledger: Ledger;
  /** The new facts to store: the bank's rows, and the edits that our own export brought. Its rules are in `ledger`. */
  delivered: Delivered<BankRow>[];
  choices: Map<string, RowChoices>;
}

/** What `deriveLedger` would give once `arriving` is among the facts, at the cost of those rows alone. */
export function takeIn(
  ledger: Ledger,
  facts: Facts,
  arriving: readonly Delivered[],
): Intake {
  const counts = { added: 0, alreadyThere: 0, posted: 0 };
  const held = rowsByAccount(ledger);
  const deliveries = [...facts.deliveries];
  const choices = new Map<string, RowChoices>();
  const merchantRules = new Map(facts.merchantRules);

  const delivered = arriving.map(({ delivery, rows: bankRows }) => {
    const { accountId } = delivery;
    const account = facts.accounts.find(({ id }) => id === accountId);
    if (!account) throw new RangeError(`No account has the id ${accountId}`);
    const rows = rowReader(account, facts.firstKeys)(delivery, bankRows);
    const merged = mergeRows(
      held.get(accountId) ?? [],
      deliveries.filter((one) => one.accountId === accountId),
      { delivery, bankRows, rows },
    );
    held.set(accountId, merged.rows);
    deliveries.push(delivery);

    const knownIds = new Map<LedgerRow, string>();
    let posted = 0;
    for (const [row, twin] of merged.pairs) {
      knownIds.set(twin, row.id);
      if (row.pending && !twin.pending) posted++;
    }
    counts.added += merged.added.length;
    counts.posted += posted;
    counts.alreadyThere += rows.length - merged.added.length - posted;

    const stored = bankRows.map((bankRow, place): BankRow => {
      const row = rows[place] as LedgerRow;
      const knownAs = knownIds.get(row);
      if (knownAs) return { ...bankRow, knownAs };
      const { choices: own, rule } = bankRow;
      if (own) choices.set(Object.assign(row, own).id, own);
      // An old export never undoes what the member has said since.
      if (rule && !merchantRules.has(row.merchantKey)) {
        merchantRules.set(row.merchantKey, rule);
      }
      return bankRow;
    });
    return { delivery, rows: stored };
  });
  const next = ledgerOf({ ...facts, deliveries, merchantRules }, held);
  return { ledger: next, delivered, choices, ...counts };
}
