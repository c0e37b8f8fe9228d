import type { DayRange } from '../calendar';
import { byDate, type Account } from '../ledger';
import { recogniser } from '../merchants';
import { arrivingRow } from './arrivals';
import type { Ledger, LedgerRow } from './ledger';
import { mergeRows } from './merge';
import { coverageOf, coveredBy, type Covering } from './period';
import { settle } from './settle';
import type { SourceAccount } from './source';

export interface Delivery {
  /** An account that the ledger already has. */
  accountId: string;
  source: SourceAccount;
}

export interface Upload extends Covering {
  /** New for each file. A feed keeps one for life, and lists every hold still open in `period`. */
  uploadId: string;
  deliveries: readonly Delivery[];
  newId: () => string;
}

/** The three counts add up to the rows delivered. */
export interface Intake {
  ledger: Ledger;
  added: number;
  alreadyThere: number;
  /** Pending rows that this upload replaced with their posted versions. */
  posted: number;
}

const ROWS_PER_STEP = 500;

/** The one way in for a bank's rows, from a file or a feed. */
export function takeIn(ledger: Ledger, upload: Upload): Intake {
  const steps = takeInByStep(ledger, upload);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Yields between short steps, so that a caller with a long file can let other work run. */
export function* takeInByStep(
  ledger: Ledger,
  { uploadId, period, gaps, deliveries, newId }: Upload,
): Generator<void, Intake> {
  const uploads = [uploadId];
  const covered = coveredBy({ period, gaps });
  const counts = { added: 0, alreadyThere: 0, posted: 0 };
  let { accounts, rows } = ledger;

  for (const { accountId, source } of deliveries) {
    const account = accounts.find(({ id }) => id === accountId);
    if (!account) throw new RangeError(`No account has the id ${accountId}`);
    const recognise = recogniser(account);
    const settledIds = new Map<LedgerRow, string>();
    const arriving: LedgerRow[] = [];
    for (const from of source.rows) {
      const row = arrivingRow(from, account, uploads, recognise);
      if (from.settlesBankId) settledIds.set(row, from.settlesBankId);
      if (arriving.push(row) % ROWS_PER_STEP === 0) yield;
    }
    const known = rows.filter((row) => row.accountId === accountId);
    const { kept, added, posted } = mergeRows(account, known, {
      uploadId,
      covered,
      rows: arriving,
      settledIds,
    });
    for (const row of added) row.id = newId();

    rows = replaced(rows, accountId, kept).concat(added);
    accounts = accounts.map((one) =>
      one === account ? brought(account, source, covered) : one,
    );
    counts.added += added.length;
    counts.posted += posted;
    counts.alreadyThere += arriving.length - added.length - posted;
    yield;
  }
  const sorted = [...rows].sort(byDate);
  return { ledger: settle({ ...ledger, accounts, rows: sorted }), ...counts };
}

// `kept` is in the ledger's order, so every row stays in its place and untouched months need no write.
function replaced(
  rows: readonly LedgerRow[],
  accountId: string,
  kept: readonly LedgerRow[],
): LedgerRow[] {
  const result: LedgerRow[] = [];
  let next = 0;
  for (const row of rows) {
    if (row.accountId !== accountId) result.push(row);
    else if (kept[next]?.id === row.id) result.push(kept[next++] as LedgerRow);
  }
  return result;
}

function brought(
  account: Account,
  { balance }: SourceAccount,
  covered: readonly DayRange[],
): Account {
  const isNewest = balance && balance.date >= (account.balanceDate ?? '');
  return {
    ...account,
    coverage: coverageOf([...account.coverage, ...covered]),
    ...(isNewest && {
      currentBalance: balance.amount,
      balanceDate: balance.date,
    }),
  };
}
